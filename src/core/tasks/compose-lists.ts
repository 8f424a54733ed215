import { range, sum } from '../number/counts';
import { abs, isNegative, minus, runningTotals, type Decimal } from '../number/decimal';
import { digitCount } from '../number/digits';
import type { Random } from '../number/random';
import { isLaterThan, termSteps, type Technique } from '../soroban/moves';
import { drawDistinct, drawNumber, drawUntil } from './draw';
import { answerOf, type Task } from './task';

export interface ListRow {
  readonly digitsMin: number;
  readonly digitsMax: number;
  readonly terms: number;
  /** The lengths of the terms add up to this, so that a grade’s problems are equally long. */
  readonly totalDigits?: number;
  /** How many terms are subtracted in a problem that has subtraction. */
  readonly minusTerms?: number;
  /** Which lists of each ten subtract, from 1. Otherwise any four do. */
  readonly subtractingLists?: readonly number[];
  /** How many terms at the start and at the end are always added. Otherwise only the first is. */
  readonly addedTerms?: readonly [number, number];
  /** About one list in ten goes below zero, and ends there or recovers. */
  readonly goesBelowZero?: boolean;
  /** The hardest technique that a list needs lies between these two, both included. */
  readonly hardest?: readonly [Technique, Technique];
  /** For a row so narrow that one answer would otherwise keep coming. */
  readonly spreadsAnswers?: boolean;
}

interface Signs extends Pick<ListRow, 'addedTerms'> {
  readonly minusCount: number;
  readonly belowZero?: 'ends' | 'recovers';
}

const SUBTRACTION_SHARE = 0.4;
const BELOW_ZERO_SHARE = 0.1;
/** Reordering keeps the digits even, so it is tried this often before the terms are drawn anew. */
const ARRANGEMENTS_PER_DRAW = 60;
/** Each time that an answer has come already makes it this much less likely to come again. */
const REPEAT_ODDS = 6;

export function composeLists(row: ListRow, count: number, random: Random): Task[] {
  return drawDistinct(signsOfEach(row, count, random), (signs, earlier) => {
    const list = drawList(termLengths(row, random), signs, random);
    if (!list || (row.hardest && !isWithin(list.operands, row.hardest))) return undefined;
    if (!row.spreadsAnswers) return list;
    const repeats = earlier.filter((task) => answerOf(task) === answerOf(list)).length;
    return random.int(1, REPEAT_ODDS ** Math.min(2, repeats)) === 1 ? list : undefined;
  });
}

/** Other terms of the same lengths, all added. */
export function listLike({ operands }: Task, random: Random): Task {
  return drawUntil(() => {
    const list = drawList(operands.map(digitCount), { minusCount: 0 }, random);
    return list?.operands.join() === operands.join() ? undefined : list;
  });
}

function signsOfEach(row: ListRow, count: number, random: Random): Signs[] {
  const { minusTerms = 0, subtractingLists, addedTerms, goesBelowZero } = row;
  const lists = range(0, count - 1);
  const someOf = (from: number[], share: number): number[] =>
    random.shuffle(from).slice(0, Math.round(count * share));
  const subtracting = subtractingLists
    ? lists.filter((index) => subtractingLists.includes((index % 10) + 1))
    : someOf(lists, SUBTRACTION_SHARE);
  const sinking = goesBelowZero ? someOf(subtracting, BELOW_ZERO_SHARE) : [];
  return lists.map((index) => ({
    addedTerms,
    minusCount: subtracting.includes(index) ? minusTerms : 0,
    belowZero: sinking.includes(index) ? random.pick(['ends', 'recovers'] as const) : undefined,
  }));
}

function termLengths(
  { terms, digitsMin, digitsMax, totalDigits }: ListRow,
  random: Random,
): number[] {
  return drawUntil(() => {
    const lengths = Array.from({ length: terms }, () => random.int(digitsMin, digitsMax));
    return totalDigits === undefined || sum(lengths) === totalDigits ? lengths : undefined;
  });
}

function drawList(
  lengths: readonly number[],
  { minusCount, belowZero, addedTerms: [first, last] = [1, 0] }: Signs,
  random: Random,
): Task | undefined {
  const numbers = lengths.map((length) => drawNumber(length, random));
  for (let tries = 0; tries < ARRANGEMENTS_PER_DRAW; tries++) {
    const isMinus = random.shuffle(
      numbers.slice(first + last).map((_, index) => index < minusCount),
    );
    const operands = random
      .shuffle(numbers)
      .map((term, index) => (isMinus[index - first] ? minus('0', term) : term));
    if (isWorkable(operands, belowZero)) return { op: 'list', operands };
  }
  return undefined;
}

function isWorkable(terms: readonly Decimal[], belowZero: Signs['belowZero']): boolean {
  if (terms.some((term, index) => abs(term) === abs(terms[index - 1] ?? '0'))) return false;
  const totals = runningTotals(terms);
  const answer = totals.at(-1) ?? '0';
  return (
    answer !== '0' &&
    totals.some(isNegative) === (belowZero !== undefined) &&
    isNegative(answer) === (belowZero === 'ends')
  );
}

function isWithin(
  terms: readonly Decimal[],
  [least, most]: readonly [Technique, Technique],
): boolean {
  const totals = runningTotals(terms);
  const techniques = terms
    .flatMap((term, index) => termSteps(totals[index - 1] ?? '0', term))
    .map(({ technique }) => technique);
  return (
    techniques.some((technique) => !isLaterThan(least, technique)) &&
    !techniques.some((technique) => isLaterThan(technique, most))
  );
}
