import { answerOf, runningTotals, signOf, type Problem } from './task';
import { digitAt, placesOf } from '../soroban/rods';

/** One line of a problem worked on paper, and the answer so far. */
export interface WorkedLine {
  readonly step: string;
  readonly total: number;
}

/** A list term by term, and a product or a quotient place by place, in the order of the beads. */
export function workingOf(problem: Problem): WorkedLine[] {
  const amounts = amountsOf(problem);
  return runningTotals(amounts).map((total, index) => ({
    step: writeStep(problem, amounts[index] ?? 0, index),
    total,
  }));
}

/** What each line adds to the answer. */
function amountsOf(problem: Problem): readonly number[] {
  if (problem.op === 'list') return problem.operands;
  const [left, right] = problem.operands;
  return problem.op === 'div'
    ? byPlace(answerOf(problem))
    : byPlace(left).map((part) => part * right);
}

function writeStep(problem: Problem, amount: number, index: number): string {
  if (problem.op === 'list') return `${index === 0 ? '' : signOf(amount)}${Math.abs(amount)}`;
  const [, right] = problem.operands;
  return problem.op === 'div' ? `${amount * right} ÷ ${right}` : `${amount / right} × ${right}`;
}

function byPlace(value: number): number[] {
  return placesOf(value)
    .map((place) => digitAt(value, place) * 10 ** place)
    .filter((part) => part > 0);
}
