import { range } from '../../number/counts';
import { decimal } from '../../number/decimal';
import { factSkill, type FactSkill } from '../skills';
import type { Task } from '../task';

/** One line of the times tables. It belongs to the table of `left`, as it is chanted. */
export interface Fact {
  readonly left: number;
  readonly right: number;
  readonly skill: FactSkill;
}

export const TABLES = range(1, 9);

export function factsOfTables(tables: readonly number[]): Fact[] {
  return tables.flatMap((left) =>
    TABLES.map((right) => ({ left, right, skill: factSkill(left, right) })),
  );
}

/** 6 × 7, or backwards 42 ÷ 6. */
export function factTask({ left, right }: Fact, op: 'mul' | 'div'): Task {
  const [first, second] = op === 'mul' ? [left, right] : [left * right, left];
  return { op, operands: [decimal(first), decimal(second)] };
}
