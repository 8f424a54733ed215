import { isGatePassed } from '../../syllabus/course/gates';
import { PATH, type Stop } from '../../syllabus/course/path';
import { unitNeedsPro } from '../../syllabus/course/views';
import { gradeNeedsPro } from '../../syllabus/grades';
import { stopInHand } from './place';
import type { Place } from './record';

/** A stop as the path shows it to one learner. */
export type Stone = Stop & {
  /** `skipped` lies before the starting point. Only a unit is ever `learnt`. */
  readonly state: 'ahead' | 'skipped' | 'passed' | 'learnt';
  readonly isHere: boolean;
  readonly isLocked: boolean;
};

export function stonesOf(place: Place, hasPro: boolean, stops = PATH): Stone[] {
  const here = keyOf(stopInHand(place, hasPro));
  return stops.map((stop) => ({
    ...stop,
    state: stateOf(stop, place),
    isHere: keyOf(stop) === here,
    isLocked:
      !hasPro && (stop.kind === 'unit' ? unitNeedsPro(stop.unit) : gradeNeedsPro(stop.grade)),
  }));
}

/** `unit-12` or `gate-9`. */
export function keyOf(stop: Stop): string {
  return `${stop.kind}-${stop.kind === 'unit' ? stop.unit.number : stop.grade}`;
}

function stateOf(stop: Stop, { start, finished, learnt, passes }: Place): Stone['state'] {
  if (stop.kind === 'gate') {
    if (isGatePassed(stop.grade, passes)) return 'passed';
    return start && stop.grade > start.grade ? 'skipped' : 'ahead';
  }
  if (learnt.includes(stop.unit.id)) return 'learnt';
  if (finished.includes(stop.unit.id)) return 'passed';
  return start?.known.includes(stop.unit.id) ? 'skipped' : 'ahead';
}
