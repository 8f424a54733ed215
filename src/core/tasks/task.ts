import * as z from 'zod/mini';

import {
  abs,
  cutOff,
  decimalSchema,
  divide,
  isNegative,
  minus,
  plus,
  roundHalfUp,
  times,
  type Decimal,
} from '../number/decimal';
import { writeNumber } from '../number/digits';

const two = z.tuple([decimalSchema, decimalSchema]);

/** The arithmetic of an item, apart from how it is shown or answered. */
export const taskSchema = z.discriminatedUnion('op', [
  // A subtracted term is negative.
  z.object({ op: z.literal('list'), operands: z.array(decimalSchema).check(z.minLength(1)) }),
  z.object({
    op: z.enum(['mul', 'div']),
    operands: two.check(z.refine(([, right]) => right !== '0')),
    /** The answer is rounded half up to this many places. */
    places: z.optional(z.int()),
    /** The left number and the answer are sums of money. */
    isYen: z.optional(z.boolean()),
  }),
  // A number to set on the beads, or to read from them.
  z.object({ op: z.enum(['set', 'read']), operands: z.tuple([decimalSchema]) }),
  // One part and the whole, as in 3 + ? = 5.
  z.object({ op: z.literal('pair'), operands: two }),
]);
export type Task = z.infer<typeof taskSchema>;

/** Examinations round plain numbers to this many places, and money to a whole yen. */
export const PLAIN_PLACES = 3;

export function answerOf(task: Task): Decimal {
  switch (task.op) {
    case 'list':
      return task.operands.reduce(plus);
    case 'mul':
    case 'div':
      return roundedFor(task, (task.op === 'mul' ? times : divide)(...task.operands));
    case 'set':
    case 'read':
      return task.operands[0];
    case 'pair':
      return minus(task.operands[1], task.operands[0]);
  }
}

export function roundedFor(task: Task, value: Decimal): Decimal {
  return 'places' in task && task.places !== undefined ? roundHalfUp(value, task.places) : value;
}

/** What the work comes to before rounding. A division goes one digit past the last place kept. */
export function unroundedOf(task: Task): Decimal {
  if (task.op === 'mul') return times(...task.operands);
  if (task.op !== 'div' || task.places === undefined) return answerOf(task);
  return cutOff(divide(...task.operands), task.places + 1);
}

export function signOf(term: Decimal): '+' | '−' {
  return isNegative(term) ? '−' : '+';
}

/** A term after the first: "+ 2" or "− 4". */
export function writeTerm(term: Decimal): string {
  return `${signOf(term)} ${writeNumber(abs(term))}`;
}

/** A task's first number or an answer to it, which may be money: "¥6,100". */
export function writeAmount(task: Task, value: Decimal): string {
  return `${'isYen' in task && task.isYen ? '¥' : ''}${writeNumber(value)}`;
}

/** The task on one line: "16 + 2 − 4", "84 ÷ 2" or "3 + ? = 5". */
export function writeTask(task: Task): string {
  const { op, operands } = task;
  const first = writeAmount(task, operands[0] ?? '0');
  const second = writeNumber(operands[1] ?? '0');
  switch (op) {
    case 'list':
    case 'set':
    case 'read':
      return [first, ...operands.slice(1).map(writeTerm)].join(' ');
    case 'mul':
      return `${first} × ${second}`;
    case 'div':
      return `${first} ÷ ${second}`;
    case 'pair':
      return `${first} + ? = ${second}`;
  }
}
