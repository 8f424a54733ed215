import { cutOff, isNegative, minus, shift, type Decimal } from '../number/decimal';
import { decimalPlaces } from '../number/digits';
import { goesBelowZero, loanRodOf } from './below-zero';
import { quotientOffset } from './division';
import { answerOf, unroundedOf, type Task } from './task';

/** What the beads mean at the end of a task, before any rounding. A remainder is no part of it. */
export function quantityOn(task: Task, beads: Decimal): Decimal {
  const unrounded = unroundedOf(task);
  if (task.op === 'div')
    return cutOff(shift(beads, -quotientOffset(task.operands[1])), decimalPlaces(unrounded));
  return isNegative(unrounded) ? minus(beads, shift(1, loanRodOf(task.operands))) : beads;
}

/** Whether the point has to be placed in a product or a quotient. */
export function hasPoint(task: Task): boolean {
  if (task.op !== 'mul' && task.op !== 'div') return false;
  return task.operands.some((operand) => decimalPlaces(operand) > 0);
}

export function needsRounding(task: Task): boolean {
  return 'places' in task && unroundedOf(task) !== answerOf(task);
}

/** Whether the beads are only the working: the answer needs a point, a rounding or a sign as well. */
export function needsReading(task: Task): boolean {
  return hasPoint(task) || needsRounding(task) || goesBelowZero(task.operands);
}
