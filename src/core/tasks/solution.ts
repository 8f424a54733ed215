import { decimal, isNegative, plus, shift, type Decimal } from '../number/decimal';
import { digitAt, digitCount, placesOf } from '../number/digits';
import { termSteps, type DigitStep } from '../soroban/moves';
import { answerOf, type Task } from './task';

/** Why a number goes on or off the abacus. */
export type Purpose =
  | { readonly kind: 'term' | 'dividend' }
  | { readonly kind: 'product'; readonly left: number; readonly right: number }
  | {
      readonly kind: 'estimate';
      /** The first guess at a quotient digit is how often `by` goes into `into`. */
      readonly into: number;
      readonly by: number;
      /** How far left of the remainder's head the digit stands. */
      readonly rodsLeft: number;
    }
  /** A guess that was too big goes down by one, and what that one took is given back. */
  | { readonly kind: 'lower' | 'giveBack' }
  /** A guess that was too small goes up by one, and the divisor comes off once more. */
  | { readonly kind: 'raise' | 'takeAgain' };

/** One number added or subtracted at its place. */
export interface Part {
  readonly purpose: Purpose;
  readonly amount: Decimal;
  /** The rod of the amount's ones. */
  readonly rod: number;
  /** Which term, table product or quotient digit it belongs to, from 0. A dividend is one too. */
  readonly stage: number;
  readonly before: Decimal;
  readonly after: Decimal;
  readonly steps: readonly DigitStep[];
}

type Entry = Pick<Part, 'purpose' | 'amount' | 'rod' | 'stage'>;

/** Chooses the digit that is tried first at one stage of a division. */
export type Guess = (digits: { right: number; estimate: number; stage: number }) => number;

export const RIGHT_AT_ONCE: Guess = ({ right }) => right;
const BY_ESTIMATE: Guess = ({ estimate }) => estimate;

/** The teacher's way through a task. */
export function solve(task: Task, guess = BY_ESTIMATE): Part[] {
  let value: Decimal = '0';
  return entriesOf(task, guess).map((entry) => {
    const before = value;
    value = plus(before, shift(entry.amount, entry.rod));
    return { ...entry, before, after: value, steps: termSteps(before, entry.amount, entry.rod) };
  });
}

function entriesOf(task: Task, guess: Guess): Entry[] {
  switch (task.op) {
    case 'pair':
      return entriesOf({ op: 'list', operands: [task.operands[0], answerOf(task)] }, guess);
    case 'list':
    case 'set':
    case 'read':
      return task.operands.map((amount, stage) => ({
        purpose: { kind: 'term' },
        amount,
        rod: 0,
        stage,
      }));
    case 'mul':
      return multiply(...task.operands);
    case 'div':
      return divide(...task.operands, answerOf(task), guess);
  }
}

/** 両落とし: neither factor is set, and both are read from the left. */
function multiply(leftFactor: Decimal, rightFactor: Decimal): Entry[] {
  return placesOf(leftFactor)
    .flatMap((leftPlace) =>
      placesOf(rightFactor).map((rightPlace) => ({
        left: digitAt(leftFactor, leftPlace),
        right: digitAt(rightFactor, rightPlace),
        rod: leftPlace + rightPlace,
      })),
    )
    .filter(({ left, right }) => left * right > 0)
    .map(({ left, right, rod }, stage) => ({
      purpose: { kind: 'product', left, right },
      amount: decimal(left * right),
      rod,
      stage,
    }));
}

/** 商除法. */
function divide(dividend: Decimal, divisor: Decimal, quotient: Decimal, guess: Guess): Entry[] {
  const entries: Entry[] = [{ purpose: { kind: 'dividend' }, amount: dividend, rod: 0, stage: 0 }];
  const length = digitCount(divisor);
  const by = digitAt(divisor, length - 1);
  const places = placesOf(quotient).filter((place) => digitAt(quotient, place) > 0);
  let remainder = dividend;

  places.forEach((place, index) => {
    const stage = index + 1;
    const quotientRod = place + length + 1;
    const work = (purpose: Purpose, amount: Decimal | number, rod: number): void => {
      if (amount !== 0) entries.push({ purpose, amount: decimal(amount), rod, stage });
      if (rod !== quotientRod) remainder = plus(remainder, shift(amount, rod));
    };

    const into = Number(digitsFrom(remainder, place + length - 1));
    const right = digitAt(quotient, place);
    let digit = guess({ right, estimate: Math.min(9, Math.floor(into / by)), stage });
    work({ kind: 'estimate', into, by, rodsLeft: into < 10 ? 2 : 1 }, digit, quotientRod);
    for (const divisorPlace of placesOf(divisor)) {
      const factor = digitAt(divisor, divisorPlace);
      const rod = place + divisorPlace;
      for (; isNegative(plus(remainder, shift(-digit * factor, rod))); digit--) {
        work({ kind: 'lower' }, -1, quotientRod);
        const used = digitsFrom(divisor, divisorPlace + 1);
        if (used !== '0') work({ kind: 'giveBack' }, used, rod + 1);
      }
      work({ kind: 'product', left: digit, right: factor }, -digit * factor, rod);
    }
    for (; digit < right; digit++) {
      work({ kind: 'raise' }, 1, quotientRod);
      work({ kind: 'takeAgain' }, decimal(`-${divisor}`), place);
    }
  });
  return entries;
}

/** The digits from a place leftwards, as a whole number. */
function digitsFrom(value: Decimal, place: number): Decimal {
  return decimal(shift(value, -place).replace(/\..*/, ''));
}
