import { sum } from '../../number/counts';
import type { Entry } from '../../tasks/entry';
import type { Account, Slip } from '../slips';
import { COST } from './costs';
import { fingerAccounts, signedDigits, wasteIn } from './finger-slips';
import { wrongNumbers, type WrongNumber } from './number-slips';
import { allWasteOn } from './rod-ways';
import type { Stretch, Track } from './track';

export type Verdict =
  /** Right from the total that the child had. */
  | 'right'
  | 'wrong'
  /** It put an earlier slip right, so that the total is the teacher's again. */
  | 'mended'
  /** As many rods off as the step before, and otherwise right. */
  | 'shifted'
  /** A guess, a step that an earlier slip made impossible, or work that was not on the beads. */
  | 'unjudged';

/** The idea that the moves between two moments were meant for these entries. */
export interface Reading {
  readonly from: number;
  readonly to: number;
  /** More than one if no total between them is known. */
  readonly entries: readonly Entry[];
  readonly verdict: Verdict;
  readonly accounts: readonly Account[];
}

/** A moment to read on from, and what a reading up to a later one may cost and still matter. */
export interface Spot {
  readonly at: number;
  budget(to: number): number;
}

export interface Reader {
  readonly track: Track;
  countOf(entries: readonly Entry[]): bigint;
  /** The entries done right, however long that took. */
  right(entries: readonly Entry[], spot: Spot): Reading[];
  /** The entries done wrong in the next few moves. */
  wrong(entries: readonly Entry[], spot: Spot): Reading[];
  /** The entries done together with whatever else makes up `change`. */
  mended(entries: readonly Entry[], at: number, change: bigint): Reading[];
  /** All the moves that are left, as an answer worked in the head or as work beyond following. */
  rest(entries: readonly Entry[], at: number, verdict: Verdict): Reading;
}

export function reading(
  [from, to]: readonly [number, number],
  entries: readonly Entry[],
  verdict: Verdict,
  cost: number,
  ...slips: Slip[]
): Reading {
  return { from, to, entries, verdict, accounts: [{ slips, cost }] };
}

/** Beyond a visit for each digit and each carry, and as many again for a number entered twice. */
const SPARE_VISITS = 3;
const STROKES_PER_VISIT = 3;

export function readerOf(track: Track): Reader {
  const countOfEntry = remembered((entry) => track.countOf(entry.amount, entry.rod));
  const wrongNumbersOf = remembered((entry) => wrongNumbers(entry, countOfEntry(entry)));
  const countOf: Reader['countOf'] = (entries) =>
    entries.reduce((count, entry) => count + countOfEntry(entry), 0n);

  /** Steps in the head seldom pass through the totals that they hide. */
  function coincidenceCost(entries: readonly Entry[], from: number, to: number): number {
    let count = 0n;
    const stood = entries.slice(0, -1).filter((entry) => {
      count += countOfEntry(entry);
      return (track.reached(from, count)[0] ?? Infinity) <= to;
    });
    return stood.length * COST.coincidence;
  }

  function inHeadCost(entries: readonly Entry[], from: number, to: number): number {
    return hiddenCost(entries) + coincidenceCost(entries, from, to);
  }

  function numberAccount(stretch: Stretch, { count, slip, cost }: WrongNumber): Account {
    const { from, to } = stretch;
    if (slip.kind !== 'twice') return { slips: [slip], cost: cost + wasteIn(stretch) };
    const wastes = track
      .reached(from, count / 2n)
      .filter((once) => once < to)
      .map((once) => wasteIn(track.stretch(from, once)) + wasteIn(track.stretch(once, to)));
    return { slips: [slip], cost: cost + Math.min(COST.rarerForm + wasteIn(stretch), ...wastes) };
  }

  const wrong: Reader['wrong'] = (entries, { at, budget }) => {
    const count = countOf(entries);
    const digits = signedDigits(count);
    const only = entries.length === 1 ? entries[0] : undefined;
    const mostVisits = 2 * digits.filter(Boolean).length + SPARE_VISITS;
    const lastTwice = (only && track.reached(at, 2n * count)[0]) ?? at;
    const readings = only
      ? [reading([at, at], entries, 'wrong', COST.skipped, { kind: 'skipped' })]
      : [];

    for (let to = at + 1; to <= track.last; to++) {
      const stretch = track.stretch(at, to);
      const isNear =
        stretch.visits <= mostVisits && stretch.strokes <= mostVisits * STROKES_PER_VISIT;
      if (!isNear && to > lastTwice) break;
      const most = budget(to) - hiddenCost(entries);
      if (stretch.change === count || most < COST.carryMissed) continue;
      const accounts = (only ? wrongNumbersOf(only) : [])
        .filter((number) => number.count === stretch.change)
        .map((number) => numberAccount(stretch, number));
      if (isNear) {
        const unknown = unknownCost(stretch);
        accounts.push(
          ...fingerAccounts(stretch, digits, track.lowestRod, Math.min(most, unknown + COST.habit)),
        );
        if (unknown <= most) accounts.push({ slips: [{}], cost: unknown });
      }
      if (accounts.length > 0)
        readings.push(
          dearer(
            { from: at, to, entries, verdict: 'wrong', accounts },
            inHeadCost(entries, at, to),
          ),
        );
    }
    return readings;
  };

  return {
    track,
    countOf,
    right: (entries, { at, budget }) =>
      track
        .reached(at, countOf(entries))
        .filter((to) => hiddenCost(entries) <= budget(to))
        .map((to) => {
          const cost = inHeadCost(entries, at, to) + wasteIn(track.stretch(at, to));
          return reading([at, to], entries, 'right', cost);
        }),
    wrong,
    mended: (entries, at, change) =>
      track
        .reached(at, change)
        .map((to) =>
          reading([at, to], entries, 'mended', COST.mended + wasteIn(track.stretch(at, to))),
        ),
    rest(entries, at, verdict) {
      const digitCount = sum(entries.map(({ amount }) => amount.length));
      const lost = COST.lost + COST.eachLostDigit * digitCount;
      const couldBeAnswer =
        track.last - at <= track.stretch(at, at).rods.length * 2 * STROKES_PER_VISIT;
      const answerOnly = couldBeAnswer
        ? COST.answerOnly +
          (at > 0 ? COST.inHead : 0) +
          coincidenceCost(entries, at, track.last) +
          directWaste(track.stretch(at, track.last))
        : Infinity;
      return reading([at, track.last], entries, verdict, Math.min(lost, answerOnly));
    },
  };
}

export function dearer(read: Reading, extra: number): Reading {
  if (extra === 0) return read;
  const accounts = read.accounts.map(({ slips, cost }) => ({ slips, cost: cost + extra }));
  return { ...read, accounts };
}

/** There is too little on the beads to take the entries from, so nothing done here is a new slip. */
export function withNoRightMove({ from, to, entries, accounts }: Reading): Reading {
  const least = Math.min(...accounts.map(({ cost }) => cost));
  return reading([from, to], entries, 'unjudged', Math.max(COST.noRightMove, least - COST.habit));
}

function hiddenCost({ length }: readonly Entry[]): number {
  return length === 1 ? 0 : COST.inHead + (length - 2) * COST.eachMoreInHead;
}

/** The cost of every move beyond taking each rod straight to its last digit. */
function directWaste({ rods, start, end }: Stretch): number {
  return sum(rods.map((work, rod) => allWasteOn(work, start[rod] ?? 0, [end[rod] ?? 0])));
}

/** Some other number altogether went on. */
function unknownCost({ visits, strokes }: Stretch): number {
  const extraStrokes = Math.max(0, strokes - 2 * visits);
  return COST.unknown + visits * COST.eachUnknownVisit + extraStrokes * COST.extraStroke;
}

function remembered<T>(compute: (entry: Entry) => T): (entry: Entry) => T {
  const known = new Map<Entry, T>();
  return (entry) => {
    if (!known.has(entry)) known.set(entry, compute(entry));
    return known.get(entry) as T;
  };
}
