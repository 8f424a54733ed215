import { sum } from '../../number/counts';
import type { Entry } from '../../tasks/entry';
import type { Account, Slip } from '../slips';
import { COST } from './costs';
import { fingerAccounts, signedDigits, wasteIn } from './finger-slips';
import { wrongNumbers, type WrongNumber } from './number-slips';
import { remembered } from './remembered';
import { allWasteOn, leastFingerCost } from './rod-ways';
import type { Stretch, Track } from './track';

export type LineVerdict =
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
export interface Interpretation {
  readonly from: number;
  readonly to: number;
  /** More than one if no total between them is known. */
  readonly entries: readonly Entry[];
  readonly verdict: LineVerdict;
  readonly accounts: readonly Account[];
}

/** A moment to go on from, and the most that an interpretation up to a later one may cost. */
export interface Spot {
  readonly at: number;
  budget(to: number): number;
}

export interface Interpreter {
  readonly track: Track;
  countOf(entries: readonly Entry[]): bigint;
  /** The entries done right, however long that took. */
  right(entries: readonly Entry[], spot: Spot): Interpretation[];
  /** The entries done wrong in the next few moves. */
  wrong(entries: readonly Entry[], spot: Spot): Interpretation[];
  /** The entries done together with whatever else makes up `change`. */
  mended(entries: readonly Entry[], at: number, change: bigint): Interpretation[];
  /** All the moves that are left, as an answer worked in the head or as work beyond following. */
  rest(entries: readonly Entry[], at: number, verdict: LineVerdict): Interpretation;
}

export function interpretation(
  [from, to]: readonly [number, number],
  entries: readonly Entry[],
  verdict: LineVerdict,
  cost: number,
  ...slips: Slip[]
): Interpretation {
  return { from, to, entries, verdict, accounts: [{ slips, cost }] };
}

/** Beyond a visit for each digit and each carry, and as many again for a number entered twice. */
const SPARE_VISITS = 3;
const STROKES_PER_VISIT = 3;
const MOST_LOST_MOVES = 60;
const MOST_STEPS_NOT_SHOWN = 4;

export function interpreterOf(track: Track): Interpreter {
  const countOfEntry = remembered(
    (entry: Entry) => entry,
    ({ amount, rod }) => track.countOf(amount, rod),
  );
  const wrongNumbersOf = remembered(
    (entry: Entry) => entry,
    (entry) => {
      const byCount = new Map<bigint, WrongNumber[]>();
      for (const number of wrongNumbers(entry, countOfEntry(entry)))
        byCount.set(number.count, [...(byCount.get(number.count) ?? []), number]);
      return byCount;
    },
  );
  const countOf: Interpreter['countOf'] = (entries) =>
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

  function answerOnlyCost(entries: readonly Entry[], at: number): number {
    const mostMoves = track.stretch(at, at).rods.length * 2 * STROKES_PER_VISIT;
    if (entries.length === 1 || track.last - at > mostMoves) return Infinity;
    const coincidences = coincidenceCost(entries, at, track.last);
    // A quotient often comes from the head, however many steps it stands for.
    const isQuotient = entries[0]?.purpose.kind === 'dividend' && coincidences === 0;
    const steps = isQuotient ? 0 : Math.min(MOST_STEPS_NOT_SHOWN, entries.length);
    const begun = at > 0 ? COST.inHead : 0;
    const waste = 2 * directWaste(track.stretch(at, track.last));
    return COST.answerOnly + COST.eachStepNotShown * steps + begun + coincidences + waste;
  }

  function numberAccount(stretch: Stretch, { count, slip, cost }: WrongNumber): Account {
    const { from, to } = stretch;
    if (slip.kind !== 'twice') return { slips: [slip], cost: cost + wasteIn(stretch) };
    const wastes = track
      .reached(from, count / 2n)
      .filter((once) => once < to)
      .map((once) => wasteIn(track.stretch(from, once)) + wasteIn(track.stretch(once, to)));
    // A number went on twice only if it stood there once.
    return {
      slips: [wastes.length > 0 ? slip : {}],
      cost: cost + Math.min(COST.rarerForm + wasteIn(stretch), ...wastes),
    };
  }

  const wrong: Interpreter['wrong'] = (entries, { at, budget }) => {
    if (budget(track.last) < hiddenCost(entries) + COST.carryMissed) return [];
    const count = countOf(entries);
    const digits = signedDigits(count);
    const only = entries.length === 1 ? entries[0] : undefined;
    const mostVisits = 2 * digits.filter(Boolean).length + SPARE_VISITS;
    const hiddenSlip = only ? 0 : COST.slipInHead;
    const lastTwice = (only && track.reached(at, 2n * count)[0]) ?? at;
    const interpretations = only ? [skipping(entries, at)] : [];
    // Once the first entry's own total has stood, the steps are read one by one.
    const firstShown = only ? undefined : track.reached(at, countOf(entries.slice(0, 1)))[0];

    for (let to = at + 1; to < (firstShown ?? track.last + 1); to++) {
      const stretch = track.stretch(at, to);
      const isNear =
        stretch.visits <= mostVisits && stretch.strokes <= mostVisits * STROKES_PER_VISIT;
      if (!isNear && to > lastTwice) break;
      const most = budget(to) - hiddenCost(entries) - hiddenSlip;
      if (stretch.change === count || most < COST.carryMissed) continue;
      const numbers = only && wrongNumbersOf(only).get(stretch.change);
      const accounts = (numbers ?? []).map((number) => numberAccount(stretch, number));
      if (isNear) {
        // Some other number altogether may have gone on.
        const unknown = COST.unknown + stretch.visits * COST.eachUnknownVisit;
        const limit = Math.min(most, 2 * unknown);
        if (leastFingerCost(stretch, digits) <= limit)
          accounts.push(...fingerAccounts(stretch, digits, track.lowestRod, limit));
        if (unknown <= most) accounts.push({ slips: [{}], cost: unknown + wasteIn(stretch) });
      }
      if (accounts.some(({ cost }) => cost <= most))
        interpretations.push(
          dearer(
            { from: at, to, entries, verdict: 'wrong', accounts },
            inHeadCost(entries, at, to) + hiddenSlip,
          ),
        );
    }
    return interpretations;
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
          return interpretation([at, to], entries, 'right', cost);
        }),
    wrong,
    mended: (entries, at, change) =>
      track
        .reached(at, change)
        .map((to) =>
          interpretation([at, to], entries, 'mended', COST.mended + wasteIn(track.stretch(at, to))),
        ),
    rest(entries, at, verdict) {
      const digitCount = sum(entries.map(({ amount }) => amount.length));
      const moveCount = Math.min(MOST_LOST_MOVES, track.last - at);
      const lost = COST.lost + COST.eachLostDigit * digitCount + COST.eachLostMove * moveCount;
      return interpretation(
        [at, track.last],
        entries,
        verdict,
        Math.min(lost, answerOnlyCost(entries, at)),
      );
    },
  };
}

/** No move at all for the first of these entries, nor for any after it. */
export function skipping(entries: readonly Entry[], at: number): Interpretation {
  const more = entries.length > 1 ? COST.rarerForm : 0;
  const accounts: Account[] = [{ slips: [{ kind: 'skipped' }], cost: COST.skipped + more }];
  const [{ amount = '', rod = 0 } = {}] = entries;
  // A lone 5 is also what a five-bead that was left behind looks like.
  const zeros = /^-?5(0*)$/.exec(amount)?.[1];
  if (zeros !== undefined)
    accounts.push({
      slips: [{ kind: 'five', rod: rod + zeros.length }],
      cost: COST.fiveNeedless + more,
    });
  return { from: at, to: at, entries, verdict: 'wrong', accounts };
}

export function dearer(idea: Interpretation, extra: number): Interpretation {
  if (extra === 0) return idea;
  const accounts = idea.accounts.map(({ slips, cost }) => ({ slips, cost: cost + extra }));
  return { ...idea, accounts };
}

/** There is too little on the beads to take the entries from, so nothing done here is a new slip. */
export function withNoRightMove({ from, to, entries, accounts }: Interpretation): Interpretation {
  const least = Math.min(...accounts.map(({ cost }) => cost));
  return interpretation(
    [from, to],
    entries,
    'unjudged',
    Math.max(COST.noRightMove, least - COST.habit),
  );
}

function hiddenCost({ length }: readonly Entry[]): number {
  return length === 1 ? 0 : COST.inHead + (length - 2) * COST.eachMoreInHead;
}

/** The cost of every move beyond taking each rod straight to its last digit. */
function directWaste({ rods, start, end }: Stretch): number {
  return sum(rods.map((work, rod) => allWasteOn(work, start[rod] ?? 0, [end[rod] ?? 0])));
}
