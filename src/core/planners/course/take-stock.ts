import { masteryOf, slippingSkills } from '../../coach/mastery';
import { isFact } from '../../tasks/skills';
import type { CourseHistory, CourseRecord } from './record';
import { dueUnits } from './spacing';

/** Works out what needs going over today. It brings in the scheduler, so load it on demand. */
export function takeStock(history: CourseHistory, today: string, hasPro: boolean): CourseRecord {
  const slipping = slippingSkills(history.skills)
    .filter((skill) => !isFact(skill))
    .map((skill) => ({ skill, slips: masteryOf(history.skills, [skill]).slips }))
    .sort((one, other) => other.slips - one.slips)
    .map(({ skill }) => skill);
  return { ...history, today, hasPro, slipping, due: dueUnits(history, history.rounds, today) };
}
