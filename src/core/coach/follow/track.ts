import { shift, type Decimal } from '../../number/decimal';
import { placesOf } from '../../number/digits';
import { isFiveDown, onesUp, type Rods } from '../../soroban/rods';
import { sorobanOf } from '../../soroban/soroban';
import type { Moment } from '../../soroban/trace';

/** What the hand did on one rod. */
export interface RodWork {
  /** How often it came to the rod. */
  readonly visits: number;
  /** One-beads that go the same way, one after another, are one stroke. */
  readonly strokes: number;
  readonly moves: number;
  /** A bit for each digit that the rod showed. */
  readonly shown: number;
  /** The sign of the last move of the one-beads. */
  readonly onesWay: number;
  /** Moves that were taken straight back, and the work without them. */
  readonly flicks: number;
  readonly lasting: RodWork | undefined;
}

/** The moves between two moments. Its rods are counted from the track's lowest. */
export interface Stretch {
  readonly from: number;
  readonly to: number;
  readonly change: bigint;
  readonly start: Rods;
  readonly end: Rods;
  readonly rods: readonly RodWork[];
  readonly visits: number;
  readonly strokes: number;
  readonly lastRod: number;
  /** The rod of the last move that was not taken back. */
  readonly lastingRod: number;
}

/** The search does thousands of exact sums, so it counts every number in beads of one rod. */
export interface Scale {
  readonly lowestRod: number;
  countOf(amount: Decimal, rod?: number): bigint;
  decimalOf(count: bigint): Decimal;
}

/** A trace, laid out to be searched. */
export interface Track extends Scale {
  readonly moments: readonly Moment[];
  readonly last: number;
  totalAt(moment: number): bigint;
  /** The next few moments after `from` at which the beads had changed by this much. */
  reached(from: number, change: bigint): number[];
  stretch(from: number, to: number): Stretch;
}

const MOST_RETURNS = 4;

export function scaleOf(numbers: readonly Decimal[]): Scale {
  const lowestRod = placesOf(...numbers).at(-1) ?? 0;
  return {
    lowestRod,
    countOf: (amount, rod = 0) =>
      BigInt(rod === lowestRod ? amount : shift(amount, rod - lowestRod)),
    decimalOf: (count) => shift(`${count}` as Decimal, lowestRod),
  };
}

/** `numbers` are those of the task, which may need rods that the child never touched. */
export function trackOf(moments: readonly Moment[], numbers: readonly Decimal[]): Track {
  const all = [...numbers, ...moments.map(({ value }) => value)];
  const scale = scaleOf(all);
  const frame = { rodCount: placesOf(...all).length + 1, unitRod: -scale.lowestRod };
  const digits = moments.map(({ value }) => sorobanOf(value, frame).digits);
  const totals = moments.map(({ value }) => scale.countOf(value));
  const totalAt = (moment: number): bigint => totals[moment] ?? 0n;
  const momentsAt = new Map<bigint, number[]>(totals.map((total) => [total, []]));
  totals.forEach((total, moment) => momentsAt.get(total)?.push(moment));

  const known = moments.map((): Stretch[] => []);
  function stretch(from: number, to: number): Stretch {
    return ((known[from] ?? [])[to - from] ??= measure(from, to));
  }

  function measure(from: number, to: number): Stretch {
    if (to === from) return standstill(from, digits[from] ?? []);
    const whole = extend(stretch(from, to - 1), digits[to] ?? [], totalAt(to) - totalAt(from));
    const isTakenBack = to - 2 >= from && totalAt(to) === totalAt(to - 2);
    return isTakenBack ? withFlick(whole, stretch(from, to - 2)) : whole;
  }

  return {
    ...scale,
    moments,
    last: moments.length - 1,
    totalAt,
    reached: (from, change) =>
      momentsAt
        .get(totalAt(from) + change)
        ?.filter((moment) => moment > from)
        .slice(0, MOST_RETURNS) ?? [],
    stretch,
  };
}

function standstill(at: number, digits: Rods): Stretch {
  const rods = digits.map((digit) => ({
    visits: 0,
    strokes: 0,
    moves: 0,
    shown: 1 << digit,
    onesWay: 0,
    flicks: 0,
    lasting: undefined,
  }));
  return {
    from: at,
    to: at,
    change: 0n,
    start: digits,
    end: digits,
    rods,
    visits: 0,
    strokes: 0,
    lastRod: -1,
    lastingRod: -1,
  };
}

function extend(stretch: Stretch, end: Rods, change: bigint): Stretch {
  let { visits, strokes, lastRod, lastingRod } = stretch;
  const rods = stretch.rods.map((work, rod) => {
    const was = stretch.end[rod] ?? 0;
    const now = end[rod] ?? 0;
    if (was === now) return work;
    const isLastingVisit = rod !== lastingRod;
    const isVisit = rod !== lastRod;
    const lasting =
      work.lasting || isVisit !== isLastingVisit
        ? withMove(work.lasting ?? work, was, now, isLastingVisit)
        : undefined;
    const next = withMove(work, was, now, isVisit, lasting);
    visits += next.visits - work.visits;
    strokes += next.strokes - work.strokes;
    lastRod = lastingRod = rod;
    return next;
  });
  const { from, to, start } = stretch;
  return { from, to: to + 1, change, start, end, rods, visits, strokes, lastRod, lastingRod };
}

function withMove(
  work: RodWork,
  was: number,
  now: number,
  isVisit: boolean,
  lasting?: RodWork,
): RodWork {
  const onesWay = Math.sign(onesUp(now) - onesUp(was)) || work.onesWay;
  const strokes = Number(isFiveDown(was) !== isFiveDown(now)) + Number(onesWay !== work.onesWay);
  return {
    visits: work.visits + Number(isVisit),
    strokes: work.strokes + strokes,
    moves: work.moves + 1,
    shown: work.shown | (1 << now),
    onesWay,
    flicks: work.flicks,
    lasting,
  };
}

/** The last two moves of `whole` undid each other, so what lasts of it is as it was `before` them. */
function withFlick(whole: Stretch, before: Stretch): Stretch {
  const rods = whole.rods.map((work, rod) => {
    const earlier = before.rods[rod];
    return earlier && rod === whole.lastRod
      ? { ...work, flicks: earlier.flicks + 1, lasting: earlier.lasting ?? earlier }
      : work;
  });
  return { ...whole, rods, lastingRod: before.lastingRod };
}
