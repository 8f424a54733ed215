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
import { gradeInHand, isDone, stopInHand } from './place';
import type { Place, Start } from './record';
import { soundUnits } from './solid';

export const BEGINNER: Start = { known: [], grade: GRADES[0] };

/**
 * A parent's choice: everything before this stop is taken as known. A grade says nothing of the
 * units that only examinations need, so those are still taught.
 */
export function startAt(stop: Stop, place: Place): Start {
  const known = PATH_UNITS.filter((unit) =>
    stop.kind === 'unit'
      ? unit.number < stop.unit.number
      : unit.grade >= stop.grade && (!isOnlyInExams(unit) || place.finished.includes(unit.id)),
  );
  const inHead = HEAD_UNITS.filter((unit) => isDone(unit, place));
  return {
    ...startKnowing([...known, ...inHead]),
    grade: stop.kind === 'unit' ? stop.unit.grade : stop.grade,
  };
}

/** The stop in hand, looking past the units that the choice of a grade does not skip. */
export function stopAimedAt(place: Place, hasPro: boolean): Stop {
  const stop = stopInHand(place, hasPro);
  return stop.kind === 'unit' && isOnlyInExams(stop.unit)
    ? { kind: 'gate', grade: gradeInHand(place, hasPro) }
    : stop;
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
