import { termSteps, type DigitStep } from '../soroban/moves';
import type { Problem } from '../tasks/task';
import { digitAt, digitCount, placesOf } from '../soroban/rods';

/** Why a number goes on or off the abacus. */
export type Purpose =
  | { readonly kind: 'term' | 'dividend' }
  | { readonly kind: 'product'; readonly left: number; readonly right: number }
  /** A quotient digit, guessed from how often `by` goes into `into`. */
  | { readonly kind: 'estimate'; readonly into: number; readonly by: number }
  /** The guess was too big: it goes down by one, and what that one took is given back. */
  | { readonly kind: 'lower' | 'giveBack' };

/** One number added or subtracted at its place. */
export interface Part {
  readonly purpose: Purpose;
  readonly amount: number;
  /** The rod of the amount's last digit. */
  readonly rod: number;
  /** What a slip here is blamed on: a term, a table product, or a quotient digit. From 0. */
  readonly stage: number;
  readonly before: number;
  readonly after: number;
  readonly steps: readonly DigitStep[];
}

type Entry = Pick<Part, 'purpose' | 'amount' | 'rod' | 'stage'>;

/** The teacher's way through a problem. With `guesses` off, each quotient digit is right at once. */
export function solve(problem: Problem, { guesses = true } = {}): Part[] {
  let value = 0;
  return entriesOf(problem, guesses).map((entry) => {
    const before = value;
    value += entry.amount * 10 ** entry.rod;
    return { ...entry, before, after: value, steps: termSteps(before, entry.amount, entry.rod) };
  });
}

function entriesOf(problem: Problem, guesses: boolean): Entry[] {
  switch (problem.op) {
    case 'list':
      return problem.operands.map((amount, stage) => ({
        purpose: { kind: 'term' },
        amount,
        rod: 0,
        stage,
      }));
    case 'mul':
      return multiply(...problem.operands);
    case 'div':
      return divide(...problem.operands, guesses);
  }
}

/** 両落とし: neither factor is set, and both are read from the left. */
function multiply(leftFactor: number, rightFactor: number): Entry[] {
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
      amount: left * right,
      rod,
      stage,
    }));
}

/** 商除法. A guess from the divisor's first digit can be too big, but never too small. */
function divide(dividend: number, divisor: number, guesses: boolean): Entry[] {
  const entries: Entry[] = [{ purpose: { kind: 'dividend' }, amount: dividend, rod: 0, stage: 0 }];
  const length = digitCount(divisor);
  const by = digitAt(divisor, length - 1);
  let remainder = dividend;

  for (let stage = 1; remainder > 0; stage++) {
    const place = digitCount(Math.floor(remainder / divisor)) - 1;
    const quotientRod = place + length + 1;
    const into = Math.floor(remainder / 10 ** (place + length - 1));
    let digit = guesses
      ? Math.min(9, Math.floor(into / by))
      : Math.floor(remainder / (divisor * 10 ** place));
    const work = (purpose: Purpose, amount: number, rod: number): void => {
      if (amount !== 0) entries.push({ purpose, amount, rod, stage });
      if (rod !== quotientRod) remainder += amount * 10 ** rod;
    };

    work({ kind: 'estimate', into, by }, digit, quotientRod);
    for (const divisorPlace of placesOf(divisor)) {
      const right = digitAt(divisor, divisorPlace);
      const rod = place + divisorPlace;
      for (; digit * right * 10 ** rod > remainder; digit--) {
        work({ kind: 'lower' }, -1, quotientRod);
        work({ kind: 'giveBack' }, Math.floor(divisor / 10 ** (divisorPlace + 1)), rod + 1);
      }
      work({ kind: 'product', left: digit, right }, -digit * right, rod);
    }
  }
  return entries;
}
