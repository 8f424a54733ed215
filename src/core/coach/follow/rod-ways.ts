import { isFiveDown, onesUp } from '../../soroban/rods';
import type { SlipKind } from '../slips';
import { COST } from './costs';
import type { RodWork, Stretch } from './track';

/** What one rod was asked to take, and what became of it. `digit` and `carry` share a sign. */
export interface RodCase {
  readonly from: number;
  readonly to: number;
  readonly digit: number;
  readonly carry: number;
  readonly work: RodWork;
}

/** One way in which a rod may have come to its digit. */
export interface RodWay {
  readonly cost: number;
  /** How many carries it owes to the next rod. */
  readonly owed: number;
  readonly slip?: { readonly kind?: SlipKind; readonly isInCarry: boolean };
}

const MOST_CARRIES = 2;

const onRod = (value: number): number => (value + 20) % 10;
const overflow = (value: number): number => Math.abs(Math.floor(value / 10));
const showed = ({ shown }: RodWork, digit: number): boolean => (shown & (1 << digit)) !== 0;

export function waysOnRod(rodCase: RodCase): RodWay[] {
  const { from, to, digit, carry, work } = rodCase;
  if (onRod(from + digit + carry) === to)
    return [{ cost: rightCost(rodCase), owed: overflow(from + digit + carry) }];
  if (digit === 0 && carry === 0)
    return [
      { cost: COST.strayBead + wasteOn(work, from, to), owed: 0, slip: { isInCarry: false } },
    ];
  if (digit === 0 || carry === 0)
    return [slipped(from, digit + carry, to, digit === 0, wasteOn(work, from, to), 0)];
  // From the left the digit comes first, and from the right the carry does.
  return [...slipsInTurn(rodCase, false), ...slipsInTurn(rodCase, true)];
}

/** About the least that slips of the fingers could cost here. It spares weighing most stretches. */
export function leastFingerCost({ start, end, rods }: Stretch, digits: readonly number[]): number {
  const sign = Math.sign(digits.at(-1) ?? 0);
  let [slips, waste] = [0, 0];
  rods.forEach((work, at) => {
    const { visits } = work.lasting ?? work;
    const digit = digits[at] ?? 0;
    const over = onRod(sign * ((end[at] ?? 0) - (start[at] ?? 0) - digit));
    if (over > MOST_CARRIES)
      slips +=
        (over % 5 > MOST_CARRIES ? COST.complement + COST.eachBeadOff : COST.fiveLeftBehind) -
        COST.habit;
    else if (visits > over + Number(digit !== 0)) waste += COST.extraVisit;
  });
  return Math.max(COST.carryMissed, slips + COST.habit) + waste;
}

/** The waste on a rod that ended on the right digit. */
export function rightCost({ from, to, digit, carry, work }: RodCase): number {
  if (work.moves === 0 && carry === 0) return 0;
  const direct = wasteOn(work, from, to);
  if (carry === 0 || (digit === 0 && Math.abs(carry) === 1)) return direct;
  const one = Math.sign(carry);
  return Math.min(
    wasteVia(work, from, onRod(from + digit), onRod(from + digit + one), to),
    wasteVia(work, from, onRod(from + one), onRod(from + carry), to),
    COST.shortcut + direct,
  );
}

function wasteVia(work: RodWork, from: number, first: number, second: number, to: number): number {
  return showed(work, first) && showed(work, second)
    ? wasteOn(work, from, first, second, to)
    : Infinity;
}

/** The rod took two amounts, and one of them went wrong. */
function slipsInTurn({ from, to, digit, carry, work }: RodCase, isCarryFirst: boolean): RodWay[] {
  const [first, second] = isCarryFirst ? [carry, digit] : [digit, carry];
  const ways: RodWay[] = [];
  const wrongStop = onRod(to - second);
  if (showed(work, wrongStop)) {
    const waste = wasteOn(work, from, wrongStop, to);
    ways.push(slipped(from, first, wrongStop, isCarryFirst, waste, overflow(wrongStop + second)));
  }
  const rightStop = onRod(from + first);
  if (showed(work, rightStop)) {
    const waste = wasteOn(work, from, rightStop, to);
    ways.push(slipped(rightStop, second, to, !isCarryFirst, waste, overflow(from + first)));
  }
  return ways;
}

function slipped(
  from: number,
  amount: number,
  to: number,
  isInCarry: boolean,
  waste: number,
  alsoOwed: number,
): RodWay {
  const { kind, cost } = nameSlip(from, amount, to, isInCarry);
  return {
    cost: cost + waste,
    owed: overflow(from + amount) + alsoOwed,
    slip: { kind, isInCarry },
  };
}

/** The slip by which adding `amount` to `from` gave `to`. */
function nameSlip(
  from: number,
  amount: number,
  to: number,
  isInCarry: boolean,
): { kind?: SlipKind; cost: number } {
  const right = onRod(from + amount);
  const off = Math.abs(to - right);
  // A carry that was missed or doubled is for the rod that owed it to tell.
  if (isInCarry && (to === from || to === onRod(right + amount))) return { cost: Infinity };
  if (off === 5)
    return {
      kind: 'five',
      cost: isFiveDown(from) === isFiveDown(to) ? COST.fiveLeftBehind : COST.fiveNeedless,
    };
  const needsFriend = right !== from + amount || (onesUp(right) - onesUp(from)) * amount < 0;
  return needsFriend
    ? { kind: 'complement', cost: COST.complement + off * COST.eachBeadOff }
    : { cost: COST.miscount };
}

/** The cost of whatever the hand did on a rod beyond taking it through these digits. */
export function allWasteOn(work: RodWork, from: number, stops: readonly number[]): number {
  let { strokes, moves, visits } = work;
  let digit = from;
  let onesWay = 0;
  for (const stop of stops) {
    const way = Math.sign(onesUp(stop) - onesUp(digit)) || onesWay;
    const fives = Number(isFiveDown(stop) !== isFiveDown(digit));
    strokes -= fives + Number(way !== onesWay);
    moves -= fives + Number(onesUp(stop) !== onesUp(digit));
    visits -= Number(stop !== digit);
    digit = stop;
    onesWay = way;
  }
  const inPieces = moves > 0 ? COST.beadByBead : 0;
  return Math.max(inPieces, strokes * COST.extraStroke) + Math.max(0, visits) * COST.extraVisit;
}

/** A hand that has fumbled once on a rod is likely to go on fumbling there. */
function wasteOn(work: RodWork, from: number, ...stops: number[]): number {
  const waste = allWasteOn(work, from, stops);
  const fumbled = Math.min(waste, (waste + COST.fumble) / 2);
  if (!work.lasting) return fumbled;
  return Math.min(fumbled, work.flicks * COST.flick + wasteOn(work.lasting, from, ...stops));
}
