import { masteryOf, type SkillRecord } from '../../coach/mastery';
import { TECHNIQUES } from '../../soroban/moves';
import { PATH_UNITS, skillsTaughtBy } from '../../syllabus/course/path';
import type { Unit } from '../../syllabus/course/units';
import { unitsOfDrill } from '../../syllabus/course/views';
import { skillsOfTechnique, type Skill } from '../../tasks/skills';
import { isDone } from './place';
import type { CourseHistory } from './record';

/** The units of every technique in which the coach has seen plenty of work and few slips. */
export function soundUnits(skills: SkillRecord): Unit[] {
  return TECHNIQUES.filter((technique) =>
    ['solid', 'slow'].includes(masteryOf(skills, skillsOfTechnique(technique)).standing),
  ).flatMap(unitsOfDrill);
}

/** What has been taught and has since held up, unless it is slipping now. */
export function solidSkills(history: CourseHistory, slipping: readonly Skill[]): Set<Skill> {
  const sound = soundUnits(history.skills).filter((unit) => isDone(unit, history));
  const sure = [...history.learnt, ...(history.start?.known ?? [])];
  const solid = skillsTaughtBy([...sound, ...PATH_UNITS.filter(({ id }) => sure.includes(id))]);
  slipping.forEach((skill) => solid.delete(skill));
  return solid;
}
