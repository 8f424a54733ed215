import { sum } from '../../number/counts';
import type { Decimal } from '../../number/decimal';
import type { Item } from '../../session/item';
import type { Session } from '../../session/session';
import { unroundedOf, type Task } from '../../tasks/task';
import type { Round } from './record';

// These are rough. They need only be in proportion, since each child's own pace scales them.
const ITEM_MS = 3000;
const STEP_MS = { watch: 5000, guided: 3000, alone: 2000 };
const STEPS_PER_PRODUCT = 3;

const PACE_ROUNDS = 12;
/** A pace is taken to be usual until there is more work than this to say otherwise. */
const PRIOR_MS = 20_000;

/** How long an item takes most children. */
export function usualMs({ task, help }: Pick<Item, 'task' | 'help'>): number {
  return ITEM_MS + stepsOf(task) * STEP_MS[help];
}

function stepsOf(task: Task): number {
  const [left = 0, right = 0] = task.operands.map(lengthOf);
  if (task.op === 'mul') return left * right === 1 ? 1 : left * right * STEPS_PER_PRODUCT;
  if (task.op !== 'div') return task.op === 'pair' ? 1 : sum(task.operands.map(lengthOf));
  const quotient = lengthOf(unroundedOf(task));
  return quotient * right === 1 ? 1 : left + quotient * (right + 1) * STEPS_PER_PRODUCT;
}

/** In digits, less the zeros that lead a decimal. */
function lengthOf(value: Decimal): number {
  return Math.max(1, value.replace(/^[-0.]+|\./g, '').length);
}

/** How many times the usual time this child has lately taken. */
export function paceOf(rounds: readonly Pick<Round, 'activeMs' | 'usualMs'>[]): number {
  const recent = rounds.filter((round) => round.usualMs > 0).slice(-PACE_ROUNDS);
  return (
    (PRIOR_MS + sum(recent.map((round) => round.activeMs))) /
    (PRIOR_MS + sum(recent.map((round) => round.usualMs)))
  );
}

/** As many of the items, from the first, as take no more than this usual time. */
export function fitting(items: readonly Item[], roomMs: number, least: number): Item[] {
  let totalMs = 0;
  return items.filter((item, index) => (totalMs += usualMs(item)) <= roomMs || index < least);
}

export function spentMs(sessions: readonly Session[]): number {
  return sum(sessions.map(({ stopwatch }) => stopwatch.activeMs));
}
