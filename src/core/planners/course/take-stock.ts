import { slippingSkills } from '../../coach/mastery';
import { isFact, type Skill } from '../../tasks/skills';
import type { CourseHistory, CourseRecord } from './record';
import { dueUnits } from './spacing';

/** Works out what needs going over today. It brings in the scheduler, so load it on demand. */
export function takeStock(history: CourseHistory, today: string, hasPro: boolean): CourseRecord {
  const slips = history.skills.filter((row) => row.slips > 0);
  const countOf = (skill: Skill): number => slips.filter((row) => row.skill === skill).length;
  const slipping = slippingSkills(history.skills)
    .filter((skill) => !isFact(skill))
    .sort((one, other) => countOf(other) - countOf(one));
  return { ...history, today, hasPro, slipping, due: dueUnits(history, history.rounds, today) };
}
