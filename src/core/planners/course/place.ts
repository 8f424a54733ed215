import { isGatePassed } from '../../syllabus/course/gates';
import { PATH_UNITS, type Stop } from '../../syllabus/course/path';
import { STAGES } from '../../syllabus/course/stages';
import type { Unit } from '../../syllabus/course/units';
import { unitNeedsPro } from '../../syllabus/course/views';
import { GRADES, gradeNeedsPro, HARDEST_FREE_GRADE, type Grade } from '../../syllabus/grades';
import type { Place } from './record';

/** Passed, or taken as known. */
export function isDone({ id }: Unit, { start, passed }: Place): boolean {
  return passed.includes(id) || (start?.known.includes(id) ?? false);
}

/** A unit that was done with Pro is not gone over again once Pro has lapsed. */
export function isReviewable(unit: Unit, place: Place, hasPro: boolean): boolean {
  return isDone(unit, place) && (hasPro || !unitNeedsPro(unit));
}

/** The first gate beyond all that are passed, or the last that is open to the learner. */
export function gradeInHand({ start, passes }: Place, hasPro: boolean): Grade {
  const next = GRADES.findLastIndex((grade) => isGatePassed(grade, passes)) + 1;
  const grade = GRADES.slice(next).find((one) => one <= (start?.grade ?? one)) ?? 1;
  return gradeNeedsPro(grade) && !hasPro ? HARDEST_FREE_GRADE : grade;
}

/** What is still to teach. No gate holds a beginner back, but a later unit waits for its grade. */
export function unitsAhead(place: Place, hasPro: boolean): Unit[] {
  const furthest = Math.min(STAGES.longDivision, gradeInHand(place, hasPro));
  return PATH_UNITS.filter(
    (unit) => !isDone(unit, place) && unit.grade >= furthest && (hasPro || !unitNeedsPro(unit)),
  );
}

/** Whether all that a grade needs has been taught. */
export function isReached(grade: Grade, place: Place): boolean {
  return PATH_UNITS.every((unit) => unit.grade < grade || isDone(unit, place));
}

/** Where the child stands on the path. */
export function stopInHand(place: Place, hasPro: boolean): Stop {
  const [unit] = unitsAhead(place, hasPro);
  const grade = gradeInHand(place, hasPro);
  const isBeyondGate = PATH_UNITS.some((one) => one.grade < grade && place.passed.includes(one.id));
  return unit && (isBeyondGate || !isReached(grade, place))
    ? { kind: 'unit', unit }
    : { kind: 'gate', grade };
}
