import { casesOf } from '../../tasks/course/cases';
import { ownSkills } from '../../tasks/course/exercise';
import type { Skill } from '../../tasks/skills';
import { GRADES, type Grade } from '../grades';
import { unitOf, UNITS, type Unit } from './units';

export const PATH_UNITS = UNITS.filter(({ stage }) => stage !== 'head');

/** They go on beside the path, a minute a day. */
export const HEAD_UNITS = UNITS.filter(({ stage }) => stage === 'head');

export type Stop =
  { readonly kind: 'unit'; readonly unit: Unit } | { readonly kind: 'gate'; readonly grade: Grade };

export const PATH: readonly Stop[] = GRADES.flatMap((grade): Stop[] => [
  ...PATH_UNITS.filter((unit) => unit.grade === grade).map((unit): Stop => ({
    kind: 'unit',
    unit,
  })),
  { kind: 'gate', grade },
]);

/** The graded subject that a unit on the path leads to. */
export function subjectOf({ exercise }: Unit): 'mitori' | 'mul' | 'div' {
  if (exercise.kind === 'rounding') return 'div';
  return 'op' in exercise ? exercise.op : 'mitori';
}

/** Whether a unit cannot be done without an earlier one. Sums and tables do not need each other. */
export function dependsOn(unit: Unit, other: Unit): boolean {
  if (other.number >= unit.number) return false;
  if (unit.stage === 'tables') return other.stage === 'tables';
  return subjectOf(unit) !== 'mitori' || subjectOf(other) === 'mitori';
}

const OWN_SKILLS = new Map(UNITS.map(({ id, exercise }) => [id, ownSkills(exercise)]));

/** Entering a number as it is written comes with the first units, and is no unit's own. */
export function skillsTaughtBy(units: readonly Unit[]): Set<Skill> {
  return new Set(['enter', ...units.flatMap(({ id }) => OWN_SKILLS.get(id) ?? [])]);
}

/** The first unit that has problems for a skill. */
export function unitTeaching(skill: Skill): Unit | undefined {
  if (skill === 'enter') return unitOf('two-digits');
  return UNITS.find(
    ({ id, exercise }) =>
      OWN_SKILLS.get(id)?.includes(skill) &&
      (exercise.kind !== 'moves' || casesOf(exercise).some(({ group }) => group === skill)),
  );
}
