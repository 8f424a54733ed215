import { cutOff, isNegative, minus, shift, type Decimal } from '../number/decimal';
import { decimalPlaces } from '../number/digits';
import { loanRodOf } from './below-zero';
import { quotientOffset } from './division';
import { unroundedOf, type Task } from './task';

/** What the beads mean at the end of a task, before any rounding. A remainder is no part of it. */
export function quantityOn(task: Task, beads: Decimal, loanRod?: number): Decimal {
  const unrounded = unroundedOf(task);
  if (task.op === 'div')
    return cutOff(shift(beads, -quotientOffset(task.operands[1])), decimalPlaces(unrounded));
  return isNegative(unrounded)
    ? minus(beads, shift(1, loanRod ?? loanRodOf(task.operands)))
    : beads;
}
