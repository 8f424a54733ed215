import { runningTotals } from '../number/decimal';
import { decimalPlaces, digitCount } from '../number/digits';
import type { Frame } from '../soroban/soroban';
import { quotientOffset } from './division';
import { changeOf } from './entry';
import { entriesOf, RIGHT_AT_ONCE } from './solution';
import type { Task } from './task';

/** One abacus that all of these tasks can be worked on. Any rods to spare stand on the left. */
export function frameFor(tasks: readonly Task[], leastRods = 1): Frame {
  const rods = tasks.flatMap(rodsUsedBy);
  const unitRod = Math.abs(Math.min(0, ...rods));
  return { rodCount: Math.max(leastRods, Math.max(0, ...rods) + 1 + unitRod), unitRod };
}

function rodsUsedBy(task: Task): number[] {
  const entries = entriesOf(task, RIGHT_AT_ONCE);
  return [
    ...runningTotals(entries.map(changeOf)).map((total) => digitCount(total) - 1),
    // A table product is counted out on two rods, even if one of them takes a 0.
    ...entries.flatMap(({ purpose, amount, rod }) =>
      purpose.kind === 'product' ? [rod + 1, rod] : rod - decimalPlaces(amount),
    ),
    ...(task.op === 'div' ? [quotientOffset(task.operands[1])] : []),
  ];
}
