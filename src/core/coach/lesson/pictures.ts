import { abs, shift, type Decimal } from '../../number/decimal';
import { digitAt } from '../../number/digits';
import { digitStep, type DigitStep } from '../../soroban/moves';
import { TABLES } from '../../tasks/course/facts';
import type { Part } from '../../tasks/solution';
import { answerOf, type Task } from '../../tasks/task';

/** Two numbers that make five or ten. */
export interface Pair {
  readonly whole: number;
  readonly part: number;
  /** What goes on and off the beads in place of the part, in order. */
  readonly moves?: readonly [number, number];
}

/** What a child who cannot read is shown of an idea. One that `isAsked` keeps its answer back. */
export type Picture =
  /** So many things. With a `sign`, they are added or taken away. */
  | { kind: 'count'; value: Decimal; sign?: '+' | '−'; isAsked?: boolean }
  | { kind: 'beads'; value: Decimal }
  /** An eye, for beads that are there only for a moment. */
  | { kind: 'look' }
  /** The cards of a flash, face down, waiting to be added up. */
  | { kind: 'cards'; count: number }
  | { kind: 'pairs'; pairs: readonly Pair[]; isAsked?: boolean }
  | { kind: 'groups'; op: 'mul' | 'div'; size: number; count: number; isAsked: boolean }
  /** The factors' digits count out the `rod` on which a multiplication starts. */
  | { kind: 'start'; factors: readonly Decimal[]; rod: number }
  /** A table product takes two rods, with its ones on `rod`. */
  | { kind: 'product'; left: number; right: number; sign: '+' | '−'; rod: number }
  /** Whether the divisor fits the remainder's `head` decides how far a digit hops, `from` there. */
  | { kind: 'placing'; head: number; divisor: number; from: number; rod: number }
  | { kind: 'guess'; into: number; by: number; digit: number; rod: number }
  /** `left` × `right` is more than the beads `have`, down to `rod`. */
  | { kind: 'tooBig'; left: number; right: number; have: number; rod: number }
  /** The divisor's digits count out the `rod` of the quotient's ones. */
  | { kind: 'ones'; divisor: Decimal; rod: number }
  | { kind: 'point'; value: Decimal; onesRod: number }
  | { kind: 'rounding'; value: Decimal; onesRod: number; places: number; isAsked: boolean }
  /** A 1 goes on or comes off `rod`, in front of a `total`. */
  | { kind: 'loan'; sign: '+' | '−'; total: Decimal; rod: number }
  /** The `beads` stand below zero, against a 1 that was borrowed on `rod`. */
  | { kind: 'complement'; beads: Decimal; rod: number; isAsked: boolean }
  /** One answer, as an examiner wants it written and as not. */
  | { kind: 'written'; right: string; wrong: string }
  | { kind: 'total'; value: Decimal };

export type PictureOf<Kind extends Picture['kind']> = Extract<Picture, { kind: Kind }>;

/** More things than this cannot be told apart. */
const MOST_COUNTED = 999;
const MOST_PAIRS = 2;

function countPicture(value: Decimal, sign?: '+' | '−'): Picture | undefined {
  const isCountable = /^\d+$/.test(value) && Number(value) <= MOST_COUNTED;
  return isCountable ? { kind: 'count', value, sign } : undefined;
}

/** Of a task that is answered at a glance, and not worked out on the beads. */
export function questionPicture(task: Task, isAsked: boolean): Picture | undefined {
  const [first = 0, second = 0] = task.operands.map(Number);
  switch (task.op) {
    case 'set':
      return { kind: 'beads', value: task.operands[0] };
    case 'read':
      return countPicture(task.operands[0]) && { kind: 'count', value: task.operands[0], isAsked };
    case 'pair':
      return { kind: 'pairs', pairs: [{ whole: second, part: first }], isAsked };
    case 'mul':
    case 'div': {
      const [size, count] = task.op === 'mul' ? [first, second] : [second, Number(answerOf(task))];
      const isFact = TABLES.includes(size) && TABLES.includes(count);
      return isFact ? { kind: 'groups', op: task.op, size, count, isAsked } : undefined;
    }
    case 'list':
      return undefined;
  }
}

/** Where a part goes, if that has to be found before any bead moves. */
export function placePicture(
  task: Task,
  { purpose, stage, rod, before }: Part,
): PictureOf<'start' | 'placing'> | undefined {
  if (task.op === 'mul' && purpose.kind === 'product' && stage === 0)
    return { kind: 'start', factors: task.operands, rod: rod + 1 };
  if (task.op !== 'div' || purpose.kind !== 'estimate') return undefined;
  const divisor = Number(task.operands[1].replace('.', ''));
  const from = rod - purpose.rodsLeft;
  const head = readRods(before, from, from - String(divisor).length + 1);
  return { kind: 'placing', head, divisor, from, rod };
}

/** Why the beads move as they do in one step of a part. */
export function stepPicture(part: Part, step: DigitStep | undefined): Picture | undefined {
  const { purpose, rod, amount, before, places: [leftPlace = 0, rightPlace = 0] = [] } = part;
  const sign = Number(amount) < 0 ? '−' : '+';
  switch (purpose.kind) {
    case 'product':
      return { ...purpose, sign, rod };
    case 'estimate':
      return { kind: 'guess', into: purpose.into, by: purpose.by, digit: Number(amount), rod };
    case 'lower': {
      const onesRod = leftPlace + rightPlace;
      return { ...purpose, kind: 'tooBig', have: readRods(before, rod - 1, onesRod), rod: onesRod };
    }
    case 'borrow':
    case 'repay':
      return { kind: 'loan', sign, total: sign === '+' ? before : part.after, rod };
    case 'dividend':
      return countPicture(amount) && { kind: 'beads', value: amount };
    default: {
      if (before === '0') return countPicture(amount);
      const pairs = step ? pairsOf(step).slice(0, MOST_PAIRS) : [];
      if (pairs.length > 0) return { kind: 'pairs', pairs };
      return countPicture(abs(step ? shift(step.amount, step.rod - rod) : amount), sign);
    }
  }
}

/** The pair that a step turns on, and then those that its two halves need in their turn. */
function pairsOf({ before, rod, amount, technique }: DigitStep): Pair[] {
  if (technique === 'direct') return [];
  const part = Math.abs(amount);
  const way = Math.sign(amount);
  if (technique === 'five')
    return [{ whole: 5, part, moves: way > 0 ? [5, part - 5] : [5 - part, -5] }];
  const friend = way * (part - 10);
  return [
    { whole: 10, part, moves: way > 0 ? [friend, 10] : [-10, friend] },
    ...pairsOf(digitStep(before, rod, friend)),
    ...pairsOf(digitStep(before, rod + 1, way)),
  ];
}

/** What the rods from one place down to another read, by themselves. */
function readRods(value: Decimal, from: number, to: number): number {
  return from < to ? 0 : 10 * readRods(value, from, to + 1) + digitAt(value, to);
}
