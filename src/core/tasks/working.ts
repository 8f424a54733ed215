import { abs, runningTotals, shift, times, type Decimal } from '../number/decimal';
import { digitAt, placesOf, writeNumber } from '../number/digits';
import { answerOf, signOf, writeTask, type Task } from './task';

/** One line of a task worked on paper, and the answer so far. */
export interface WorkedLine {
  readonly step: string;
  readonly total: Decimal;
}

/** A list term by term, and a product or a quotient place by place, in the order of the beads. */
export function workingOf(task: Task): WorkedLine[] {
  if (task.op !== 'mul' && task.op !== 'div') {
    const steps = task.operands.map(
      (term, index) => `${index === 0 ? '' : signOf(term)}${writeNumber(abs(term))}`,
    );
    return withTotals(steps, task.operands);
  }
  const { op } = task;
  const [left, right] = task.operands;
  const lefts =
    op === 'mul' ? byPlace(left) : byPlace(answerOf(task)).map((part) => times(part, right));
  const parts = lefts.map((part): Task => ({ op, operands: [part, right] }));
  return withTotals(parts.map(writeTask), parts.map(answerOf));
}

function withTotals(steps: readonly string[], amounts: readonly Decimal[]): WorkedLine[] {
  return runningTotals(amounts).map((total, index) => ({ step: steps[index] ?? '', total }));
}

function byPlace(value: Decimal): Decimal[] {
  return placesOf(value)
    .map((place) => shift(digitAt(value, place), place))
    .filter((part) => part !== '0');
}
