import { decimal, plus, shift, type Decimal } from '../number/decimal';
import { digitAt, digitCount, placesOf } from '../number/digits';
import { termSteps, type DigitStep } from '../soroban/moves';
import { answerOf, type Task } from '../tasks/task';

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
  readonly amount: Decimal;
  /** The rod of the amount's last digit. */
  readonly rod: number;
  /** What a slip here is blamed on: a term, a table product, or a quotient digit. From 0. */
  readonly stage: number;
  readonly before: Decimal;
  readonly after: Decimal;
  readonly steps: readonly DigitStep[];
}

type Entry = Pick<Part, 'purpose' | 'amount' | 'rod' | 'stage'>;

/** The teacher's way through a problem. With `guesses` off, each quotient digit is right at once. */
export function solve(task: Task, { guesses = true } = {}): Part[] {
  let value: Decimal = '0';
  return entriesOf(task, guesses).map((entry) => {
    const before = value;
    value = plus(before, shift(entry.amount, entry.rod));
    return { ...entry, before, after: value, steps: termSteps(before, entry.amount, entry.rod) };
  });
}

function entriesOf(task: Task, guesses: boolean): Entry[] {
  switch (task.op) {
    case 'pair':
      return entriesOf({ op: 'list', operands: [task.operands[0], answerOf(task)] }, guesses);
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
      return divide(...task.operands, guesses);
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

/** 商除法. A guess from the divisor's first digit can be too big, but never too small. */
function divide(dividend: Decimal, divisor: Decimal, guesses: boolean): Entry[] {
  const entries: Entry[] = [{ purpose: { kind: 'dividend' }, amount: dividend, rod: 0, stage: 0 }];
  const length = digitCount(divisor);
  const by = digitAt(divisor, length - 1);
  const whole = Number(divisor);
  let remainder = Number(dividend);

  for (let stage = 1; remainder > 0; stage++) {
    const place = digitCount(decimal(Math.floor(remainder / whole))) - 1;
    const quotientRod = place + length + 1;
    const into = Math.floor(remainder / 10 ** (place + length - 1));
    let digit = guesses
      ? Math.min(9, Math.floor(into / by))
      : Math.floor(remainder / (whole * 10 ** place));
    const work = (purpose: Purpose, amount: number, rod: number): void => {
      if (amount !== 0) entries.push({ purpose, amount: decimal(amount), rod, stage });
      if (rod !== quotientRod) remainder += amount * 10 ** rod;
    };

    work({ kind: 'estimate', into, by }, digit, quotientRod);
    for (const divisorPlace of placesOf(divisor)) {
      const right = digitAt(divisor, divisorPlace);
      const rod = place + divisorPlace;
      for (; digit * right * 10 ** rod > remainder; digit--) {
        work({ kind: 'lower' }, -1, quotientRod);
        work({ kind: 'giveBack' }, Math.floor(whole / 10 ** (divisorPlace + 1)), rod + 1);
      }
      work({ kind: 'product', left: digit, right }, -digit * right, rod);
    }
  }
  return entries;
}
