import { isNegative, plus, shift, type Decimal } from '../number/decimal';
import { digitAt, digitCount, placesOf } from '../number/digits';
import { isFiveDown, onesUp } from './rods';

// A rod is named by its place: 0 is the unit rod, and −1 the tenths.

/** In teaching order. */
export const TECHNIQUES = ['direct', 'five', 'ten', 'combined', 'across50', 'across100'] as const;
export type Technique = (typeof TECHNIQUES)[number];

export type Finger = 'thumb' | 'index';

/** One finger's stroke: ±5 moves the five-bead, ±1 to ±4 that many one-beads. */
export interface BeadMove {
  readonly rod: number;
  readonly amount: number;
  /** The digit on the rod before this move and its partner on the other side of the beam. */
  readonly from: number;
  /** Made at the same moment as the move before it: the second half of a pinch. */
  readonly withPrevious?: boolean;
}

/** Adding one digit to one rod, or subtracting it if `amount` is negative. */
export interface DigitStep {
  readonly rod: number;
  readonly amount: number;
  /** What the whole abacus reads before the step. */
  readonly before: Decimal;
  /** The hardest technique that the step needs, carry or borrow included. */
  readonly technique: Technique;
  readonly moves: readonly BeadMove[];
}

export function fingerOf({ amount }: BeadMove): Finger {
  return amount > 0 && amount < 5 ? 'thumb' : 'index';
}

export function valueAfter(value: Decimal, { rod, amount }: BeadMove | DigitStep): Decimal {
  return plus(value, shift(amount, rod));
}

/** The move at `index`, with the other half of its pinch. */
export function strokeAt(moves: readonly BeadMove[], index: number): BeadMove[] {
  return moves.slice(index, index + (moves[index + 1]?.withPrevious ? 2 : 1));
}

export function isLaterThan(technique: Technique, other: Technique): boolean {
  return TECHNIQUES.indexOf(technique) > TECHNIQUES.indexOf(other);
}

/** Takes one rod from one digit to another, in the order a teacher moves the beads. */
export function movesOnRod(rod: number, from: number, to: number): BeadMove[] {
  const five = { rod, from, amount: 5 * (Number(isFiveDown(to)) - Number(isFiveDown(from))) };
  const ones = { rod, from, amount: onesUp(to) - onesUp(from) };
  if (five.amount > 0 && ones.amount > 0) return [five, { ...ones, withPrevious: true }];
  const inOrder = five.amount > 0 ? [five, ones] : [ones, five];
  return inOrder.filter(({ amount }) => amount !== 0);
}

/** The proper way to add a digit of −9 to 9 to a rod. The result must not be negative. */
export function digitStep(before: Decimal, rod: number, amount: number): DigitStep {
  if (amount < 0 && rod >= digitCount(before))
    throw new RangeError('An abacus cannot go below zero');
  const from = digitAt(before, rod);
  const to = (from + amount + 10) % 10;
  const here = movesOnRod(rod, from, to);
  const exchangesFive =
    here.some((move) => move.amount > 0) && here.some((move) => move.amount < 0);
  if (to === from + amount) {
    return { rod, amount, before, technique: exchangesFive ? 'five' : 'direct', moves: here };
  }
  const next = digitStep(before, rod + 1, Math.sign(amount));
  return {
    rod,
    amount,
    before,
    technique: techniqueWithCarry(exchangesFive, next.technique),
    moves: amount > 0 ? [...here, ...next.moves] : [...next.moves, ...here],
  };
}

function techniqueWithCarry(exchangesFive: boolean, onNextRod: Technique): Technique {
  if (onNextRod === 'direct') return exchangesFive ? 'combined' : 'ten';
  return onNextRod === 'five' ? 'across50' : 'across100';
}

/** Adds a term, or subtracts a negative one, from the left, with its ones on `unitRod`. */
export function termSteps(before: Decimal, term: Decimal, unitRod = 0): DigitStep[] {
  let value = before;
  return placesOf(term)
    .filter((place) => digitAt(term, place) !== 0)
    .map((place) => {
      const step = digitStep(
        value,
        unitRod + place,
        (isNegative(term) ? -1 : 1) * digitAt(term, place),
      );
      value = valueAfter(value, step);
      return step;
    });
}

/** The plainest way from one value to another, rod by rod from the left. */
export function movesBetween(from: Decimal, to: Decimal): BeadMove[] {
  return placesOf(from, to).flatMap((rod) => movesOnRod(rod, digitAt(from, rod), digitAt(to, rod)));
}
