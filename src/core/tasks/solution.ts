import { decimal, plus, type Decimal } from '../number/decimal';
import { digitAt, placesOf } from '../number/digits';
import { termSteps, type DigitStep } from '../soroban/moves';
import { listEntries } from './below-zero';
import { divisionEntries, type Guess } from './division';
import { changeOf, type Entry } from './entry';
import { answerOf, unroundedOf, type Task } from './task';

/** An entry, with the moves that make it from a given total. */
export interface Part extends Entry {
  readonly before: Decimal;
  readonly after: Decimal;
  readonly steps: readonly DigitStep[];
}

export const RIGHT_AT_ONCE: Guess = ({ rightDigit }) => rightDigit;
const BY_ESTIMATE: Guess = ({ firstGuess }) => firstGuess;

/** The teacher's way through a task. */
export function solve(task: Task, guess = BY_ESTIMATE): Part[] {
  return partsFrom('0', entriesOf(task, guess));
}

/** The proper moves for some entries. No total on the way may be negative. */
export function partsFrom(start: Decimal, entries: readonly Entry[]): Part[] {
  let value = start;
  return entries.map((entry) => {
    const before = value;
    value = plus(before, changeOf(entry));
    return { ...entry, before, after: value, steps: termSteps(before, entry.amount, entry.rod) };
  });
}

export function entriesOf(task: Task, guess = BY_ESTIMATE): Entry[] {
  switch (task.op) {
    case 'pair':
      return entriesOf({ op: 'list', operands: [task.operands[0], answerOf(task)] });
    case 'list':
    case 'set':
    case 'read':
      return listEntries(task.operands);
    case 'mul':
      return productEntries(...task.operands);
    case 'div':
      return divisionEntries(task.operands, unroundedOf(task), guess);
  }
}

/** 両落とし: neither factor is set, and both are read from the left. */
function productEntries(leftFactor: Decimal, rightFactor: Decimal): Entry[] {
  return placesOf(leftFactor)
    .flatMap((leftPlace) =>
      placesOf(rightFactor).map((rightPlace) => ({
        left: digitAt(leftFactor, leftPlace),
        right: digitAt(rightFactor, rightPlace),
        places: [leftPlace, rightPlace] as const,
      })),
    )
    .filter(({ left, right }) => left * right > 0)
    .map(({ left, right, places }, stage) => ({
      purpose: { kind: 'product', left, right },
      amount: decimal(left * right),
      rod: places[0] + places[1],
      stage,
      places,
    }));
}
