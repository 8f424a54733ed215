import { abs, plus, runningTotals, shift, times, type Decimal } from '../number/decimal';
import { digitAt, placesOf, writeNumber } from '../number/digits';
import type { Entry } from './entry';
import { entriesOf } from './solution';
import { answerOf, signOf, unroundedOf, writeTask, type Task } from './task';

/** One line of a task worked on paper. */
export interface WorkedLine {
  /** Empty on the lines that add up, and round, those above them. */
  readonly step: string;
  /** A term leads to a running total; any other step is a sum that is true as it stands. */
  readonly sign: '→' | '=' | '≈' | '';
  readonly result: Decimal;
  /** Which term it is, or which place of the left factor or of the quotient. */
  readonly key?: number;
}

/** A list term by term, and a product or a quotient place by place, in the order of the beads. */
export function workingOf(task: Task): WorkedLine[] {
  if (task.op !== 'mul' && task.op !== 'div') {
    const terms = entriesOf(task).flatMap(({ purpose, amount }) =>
      purpose.kind === 'term' ? amount : [],
    );
    const totals = runningTotals(terms);
    return terms.map((term, key) => ({
      step: `${key === 0 ? '' : signOf(term)}${writeNumber(abs(term))}`,
      sign: '→',
      result: totals[key] ?? term,
      key,
    }));
  }
  const { op } = task;
  const [left, right] = task.operands;
  const answer = answerOf(task);
  const split = op === 'mul' ? left : unroundedOf(task);
  const lines = placesOf(split)
    .filter((place) => digitAt(split, place) > 0)
    .map((key): WorkedLine => {
      const share = shift(digitAt(split, key), key);
      const part: Task = { op, operands: [op === 'mul' ? share : times(share, right), right] };
      return { step: writeTask(part), sign: '=', result: answerOf(part), key };
    });
  const total = lines.map(({ result }) => result).reduce(plus, '0');
  if (lines.length !== 1) lines.push({ step: '', sign: '', result: total });
  if (total !== answer) lines.push({ step: '', sign: '≈', result: answer });
  return lines;
}

/** The key of the worked line that holds an entry. */
export function workingKeyOf({ purpose, places, stage }: Entry): number | undefined {
  return purpose.kind === 'term' ? stage : places?.[0];
}
