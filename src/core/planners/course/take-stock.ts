import { masteryOf, slippingSkills } from '../../coach/mastery';
import { unitTeaching } from '../../syllabus/course/path';
import { SYLLABUSES, type Syllabus } from '../../syllabus/examinations';
import { isFact } from '../../tasks/skills';
import type { CourseHistory, CourseRecord } from './record';
import { solidSkills } from './solid';
import { dueUnits } from './spacing';

/** Works out what needs going over today. */
export function takeStock(
  history: CourseHistory,
  today: string,
  hasPro: boolean,
  syllabus: Syllabus = SYLLABUSES[0],
): CourseRecord {
  const slipping = slippingSkills(history.skills)
    .filter((skill) => !isFact(skill) && unitTeaching(skill))
    .map((skill) => ({ skill, share: masteryOf(history.skills, [skill]).recentSlipShare }))
    .sort((one, other) => other.share - one.share)
    .map(({ skill }) => skill);
  return {
    ...history,
    today,
    hasPro,
    syllabus,
    slipping,
    solid: solidSkills(history, slipping),
    due: dueUnits(history, history.rounds, today),
  };
}
