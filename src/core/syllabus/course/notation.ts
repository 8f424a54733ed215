import { range } from '../../number/counts';
import { decimal } from '../../number/decimal';
import type { Technique } from '../../soroban/moves';
import type { Exercise, LongWork, Moves } from '../../tasks/course/exercise';
import type { Pattern } from '../../tasks/course/pattern';
import { PLAIN_PLACES, type Task } from '../../tasks/task';

// The short words that the table of units is written in.

export const set = (value: number): Task => ({ op: 'set', operands: [decimal(value)] });
export const read = (value: number): Task => ({ op: 'read', operands: [decimal(value)] });
export const sum = (...terms: number[]): Task => ({
  op: 'list',
  operands: terms.map((term) => decimal(term)),
});

const ofTwo =
  (op: 'pair' | 'mul' | 'div') =>
  (left: number, right: number): Task => ({ op, operands: [decimal(left), decimal(right)] });
export const pair = ofTwo('pair');
export const times = ofTwo('mul');
export const over = ofTwo('div');

const rounded =
  (rules: { places: number; isYen?: boolean }) =>
  (left: number, sign: '×' | '÷', right: number): Task => ({
    op: sign === '×' ? 'mul' : 'div',
    operands: [decimal(left), decimal(right)],
    ...rules,
  });
export const plain = rounded({ places: PLAIN_PLACES });
export const yen = rounded({ places: 0, isYen: true });

export const ADDED = range(1, 9);
export const TAKEN = ADDED.map((digit) => -digit);
export const either = (digits: readonly number[]): number[] =>
  digits.flatMap((digit) => [digit, -digit]);

/** Where on the abacus a unit's sums are worked. */
export type Ground = Pick<Moves, 'rods' | 'from' | 'lengths' | 'most'>;

export function moves(technique: Technique, amounts: readonly number[], ground: Ground): Exercise {
  return { kind: 'moves', technique, amounts, ...ground };
}

export const numbers = (...patterns: Pattern[]): Exercise => ({ kind: 'numbers', patterns });

export const table = (...tables: number[]): Exercise => ({ kind: 'facts', op: 'mul', tables });

const longWork =
  (op: LongWork['op']) =>
  (
    patterns: LongWork['patterns'],
    skills: LongWork['skills'],
    rest?: Partial<Pick<LongWork, 'by' | 'carries'>>,
  ): Exercise => ({ kind: 'long-work', op, patterns, skills, by: [2, 9], ...rest });
export const products = longWork('mul');
export const quotients = longWork('div');
