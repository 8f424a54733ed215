import type { SkillRecord } from '../../coach/mastery';
import {
  dependsOn,
  HEAD_UNITS,
  PATH_UNITS,
  subjectOf,
  type Stop,
} from '../../syllabus/course/path';
import type { Unit } from '../../syllabus/course/units';
import { isOnlyInExams } from '../../syllabus/course/views';
import { disciplineOf, GRADES } from '../../syllabus/grades';
import { isDone } from './place';
import type { Place, Start } from './record';
import { soundUnits } from './solid';

export const BEGINNER: Start = { known: [], grade: GRADES[0] };

/** A parent's choice: everything before this stop is taken as known. */
export function startAt(stop: Stop, place: Place): Start {
  const known = PATH_UNITS.filter(({ number, grade }) =>
    stop.kind === 'unit' ? number < stop.unit.number : grade >= stop.grade,
  );
  const inHead = HEAD_UNITS.filter((unit) => isDone(unit, place));
  return {
    ...startKnowing([...known, ...inHead]),
    grade: stop.kind === 'unit' ? stop.unit.grade : stop.grade,
  };
}

/** The first gate is that of the last unit known without a gap. */
export function startKnowing(known: readonly Unit[]): Start {
  const gap = PATH_UNITS.findIndex((unit) => !known.includes(unit));
  const last = gap === -1 ? PATH_UNITS.at(-1) : PATH_UNITS[gap - 1];
  return { known: known.map(({ id }) => id), grade: last?.grade ?? BEGINNER.grade };
}

/** Where earlier practice puts a learner. Undefined if it shows nothing known. */
export function startFromRecords(
  { passes, passed }: Place,
  skills: SkillRecord,
): Start | undefined {
  const isCovered = (unit: Unit): boolean =>
    !isOnlyInExams(unit) &&
    passes.some(({ grade, mode }) => mode === subjectOf(unit) && grade <= unit.grade);
  const sound = soundUnits(skills);
  const sums = PATH_UNITS.filter(({ exercise }) => exercise.kind === 'moves');
  const firstUnsound = sums.findIndex((unit) => !isCovered(unit) && !sound.includes(unit));
  const shown = [
    ...PATH_UNITS.filter(isCovered),
    ...(firstUnsound === -1 ? sums : sums.slice(0, firstUnsound)),
  ];
  const worksInHead = passes.some(({ mode }) => disciplineOf(mode) !== 'abacus');
  const known = PATH_UNITS.filter(
    (unit) => passed.includes(unit.id) || shown.some((one) => one === unit || dependsOn(one, unit)),
  );
  const inHead = HEAD_UNITS.filter(({ id }) => worksInHead || passed.includes(id));
  return known.length > 0 ? startKnowing([...known, ...inHead]) : undefined;
}
