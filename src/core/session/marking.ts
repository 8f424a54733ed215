import { cutOff, minus, shift, type Decimal } from '../number/decimal';
import { decimalPlaces, digitAt, digitCount, placesOf } from '../number/digits';
import { parseTypedNumber } from '../number/typed-number';
import { lastValueOf } from '../soroban/trace';
import { quotientOffset } from '../tasks/division';
import { answerOf, unroundedOf, type Task } from '../tasks/task';
import type { Attempt } from './attempt';
import { frameOf, isProblem, type Item } from './item';
import type { Work } from './work';

/** An answer as it stands on the beads. */
export interface BeadAnswer {
  readonly value: Decimal;
  /** The rod that holds its ones. */
  readonly onesRod: number;
  /** What the beads to the right of that rod still show. */
  readonly leftOver: Decimal;
}

export interface WrongDigit {
  readonly rod: number;
  readonly correctDigit: number;
}

/** Where the proper division method leaves the ones of the quotient. */
export function quotientRod(task: Task): number | undefined {
  return task.op === 'div' ? quotientOffset(task.operands[1]) : undefined;
}

/** A quotient may stand at the unit rod or at the quotient rod; its length tells which is meant. */
export function readBeads(task: Task, beads: Decimal): BeadAnswer {
  const onesRod = quotientRod(task);
  if (onesRod === undefined || digitCount(beads) < digitCount(answerOf(task)) + 2)
    return { value: beads, onesRod: 0, leftOver: '0' };
  const value = cutOff(shift(beads, -onesRod), decimalPlaces(unroundedOf(task)));
  return { value, onesRod, leftOver: minus(beads, shift(value, onesRod)) };
}

export function isRightOnBeads(task: Task, beads: Decimal): boolean {
  const { value, leftOver } = readBeads(task, beads);
  return value === answerOf(task) && leftOver === '0';
}

/** Lines both answers up at their ones and lists the rods that differ. */
export function wrongDigits(task: Task, beads: Decimal): WrongDigit[] {
  const correct = shift(answerOf(task), readBeads(task, beads).onesRod);
  return placesOf(beads, correct)
    .map((rod) => ({ rod, correctDigit: digitAt(correct, rod) }))
    .filter(({ rod, correctDigit }) => digitAt(beads, rod) !== correctDigit);
}

/** Marks the work as it stands. Beads where they started, or text that is no number, give no answer. */
export function mark(item: Item, work: Work): Omit<Attempt, 'order' | 'activeMs'> {
  const { input } = item;
  const task = work.freshTask ?? item.task;
  const trace = frameOf(item) && isProblem(item) ? work.trace : null;
  const beads = trace && lastValueOf(trace);
  const blank = { task, trace, beads, given: null, isCorrect: false };

  if (input.kind === 'beads') {
    if (beads === null || beads === (input.start ?? '0')) return blank;
    return {
      ...blank,
      given: readBeads(task, beads).value,
      isCorrect: isRightOnBeads(task, beads),
    };
  }
  const typed = parseTypedNumber(work.typed, input.kind === 'keypad' ? input : {});
  if (typed.kind !== 'number') return blank;
  return { ...blank, given: typed.value, isCorrect: typed.value === answerOf(task) };
}
