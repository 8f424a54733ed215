import { answerOf, type Problem } from '../tasks/task';
import { digitAt, digitCount } from '../soroban/rods';

/** An answer as read from the beads or the keypad. */
export interface Reading {
  readonly value: number;
  /** The rod that holds the answer's last digit. */
  readonly unitRod: number;
  /** What the beads to the right of that rod still show. */
  readonly leftOver: number;
}

export interface WrongDigit {
  readonly rod: number;
  readonly correctDigit: number;
}

/** Where the proper division method leaves the last digit of the quotient. */
export function quotientRod(problem: Problem): number | undefined {
  return problem.op === 'div' ? digitCount(problem.operands[1]) + 1 : undefined;
}

export function readTyped(value: number): Reading {
  return { value, unitRod: 0, leftOver: 0 };
}

/** A quotient may stand at the unit rod or at the quotient rod; its length tells which is meant. */
export function readBeads(problem: Problem, beads: number): Reading {
  const unitRod = quotientRod(problem);
  if (unitRod === undefined || digitCount(beads) < digitCount(answerOf(problem)) + 2) {
    return readTyped(beads);
  }
  return { value: Math.floor(beads / 10 ** unitRod), unitRod, leftOver: beads % 10 ** unitRod };
}

/** What the whole abacus showed. */
export function beadsOf({ value, unitRod, leftOver }: Reading): number {
  return value * 10 ** unitRod + leftOver;
}

export function isRight(problem: Problem, { value, leftOver }: Reading): boolean {
  return value === answerOf(problem) && leftOver === 0;
}

/** Lines both answers up at their last digit and lists the rods that differ. */
export function wrongDigits(problem: Problem, reading: Reading): WrongDigit[] {
  const given = beadsOf(reading);
  const correct = answerOf(problem) * 10 ** reading.unitRod;
  return Array.from({ length: digitCount(Math.max(given, correct)) }, (_, rod) => ({
    rod,
    correctDigit: digitAt(correct, rod),
  })).filter(({ rod, correctDigit }) => digitAt(given, rod) !== correctDigit);
}

/** A whole percentage, or undefined when there is nothing to divide by. */
export function accuracyPercent(correct: number, problems: number): number | undefined {
  return problems === 0 ? undefined : Math.round((correct * 100) / problems);
}
