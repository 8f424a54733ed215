import { fsrs, Rating, type FSRSState } from 'ts-fsrs';

import { daysBetween } from '../../number/days';
import { UNITS, type UnitId } from '../../syllabus/course/units';
import { isDone } from './place';
import type { Place, Round, RoundVerdict } from './record';

const scheduler = fsrs({ maximum_interval: 365 });

const RATINGS: Readonly<Record<RoundVerdict, Rating | undefined>> = {
  open: undefined,
  taught: undefined,
  passed: Rating.Good,
  learnt: Rating.Good,
  shaky: Rating.Hard,
  missed: Rating.Again,
  unseen: Rating.Again,
};

/** Until a unit is learnt, it waits no longer than this for another chance. */
const MOST_DAYS_UNLEARNT = 3;

/** The done units that are due for review, the likeliest to have been forgotten coming first. */
export function dueUnits(place: Place, rounds: readonly Round[], today: string): UnitId[] {
  return UNITS.filter((unit) => isDone(unit, place))
    .flatMap(({ id }) => {
      const memory = memoryOf(rounds.filter(({ unit }) => unit === id));
      if (!memory) return [];
      const { state, last } = memory;
      const days = daysBetween(last.localDate, today);
      const interval = scheduler.next_interval(state.stability, days);
      if (place.learnt.includes(id)) return { id, lateness: days / interval };
      const soonest = last.step === 'alone' ? 1 : MOST_DAYS_UNLEARNT;
      return { id, lateness: days / Math.min(interval, soonest) };
    })
    .filter(({ lateness }) => lateness >= 1)
    .sort((one, other) => other.lateness - one.lateness)
    .map(({ id }) => id);
}

function memoryOf(rounds: readonly Round[]): { state: FSRSState; last: Round } | undefined {
  return rounds.reduce<ReturnType<typeof memoryOf>>((memory, round) => {
    const rating = RATINGS[round.verdict];
    if (rating === undefined) return memory;
    const days = daysBetween((memory?.last ?? round).localDate, round.localDate);
    return { state: scheduler.next_state(memory?.state ?? null, days, rating), last: round };
  }, undefined);
}
