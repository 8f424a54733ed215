import { runningTotals, shift } from '../../number/decimal';
import type { Attempt } from '../../session/attempt';
import { readBeads } from '../../session/marking';
import { momentsOf, type Moment } from '../../soroban/trace';
import { changeOf, type Entry } from '../../tasks/entry';
import { entriesOf, RIGHT_AT_ONCE } from '../../tasks/solution';
import type { Task } from '../../tasks/task';
import { align } from './align';
import { COST } from './costs';
import { divisionMethod } from './division-method';
import { lineOf, linesOf, type Line } from './lines';
import { interpreterOf } from './interpretations';
import { sumMethod } from './sum-method';
import { trackOf } from './track';

/** Lines the trace up with the task's steps, and marks each. Empty if no bead was moved. */
export function followTrace({ task, trace, given, isCorrect }: Attempt): Line[] {
  const moments = momentsOf(trace ?? []);
  const entries = entriesOf(task, RIGHT_AT_ONCE).filter(({ amount }) => amount !== '0');
  const areBeadsAnswer = given === readBeads(task, moments.at(-1)?.value ?? '0').value;
  return followMoments(task, entries, moments, { isCorrect, areBeadsAnswer });
}

/** The same for any of a task's ways, and any part of a trace. */
export function followMoments(
  task: Task,
  entries: readonly Entry[],
  moments: readonly Moment[],
  { isCorrect, areBeadsAnswer }: { isCorrect: boolean; areBeadsAnswer: boolean },
): Line[] {
  if (moments.length === 1 || entries.length === 0) return [];
  const clean = cleanLines(entries, moments) ?? cleanLines(entriesOf(task), moments);
  if (clean) return clean;

  // A product that ends in 0 moves no bead on its last rod, though another guess would.
  const lowest = shift(1, Math.min(...entries.map(({ rod }) => rod)));
  const track = trackOf(moments, [...entries.map(changeOf), ...task.operands, lowest]);
  const interpreter = interpreterOf(track);

  if (task.op === 'div') {
    const method = divisionMethod(interpreter, task.operands, entries, {
      isCorrect,
      areBeadsAnswer,
    });
    return linesOf(align(track, method), track);
  }
  const proper = align(track, sumMethod(interpreter, entries, areBeadsAnswer));
  const order = likeliestOrder(entries, moments);
  const other =
    order === entries ? proper : align(track, sumMethod(interpreter, order, areBeadsAnswer));
  return linesOf(other.cost + COST.otherOrder < proper.cost ? other : proper, track);
}

/** Most work shows every one of the teacher's totals in turn, and needs no search. */
function cleanLines(entries: readonly Entry[], moments: readonly Moment[]): Line[] | undefined {
  const values = moments.map(({ value }) => value);
  const totals = runningTotals(entries.map(changeOf));
  if (totals.at(-1) !== values.at(-1)) return undefined;
  const lines: Line[] = [];
  let from = 0;
  for (const [at, entry] of entries.entries()) {
    const to = values.indexOf(totals[at] ?? '0', from + 1);
    if (to === -1) return undefined;
    lines.push(lineOf([entry], moments.slice(from, to + 1)));
    from = to;
  }
  return lines;
}

/** Schools take a product's digits in several orders, and any of them is right. */
function likeliestOrder(entries: readonly Entry[], moments: readonly Moment[]): readonly Entry[] {
  const stood = new Set(moments.map(({ value }) => value));
  const seen = (order: Entry[]): number =>
    runningTotals(order.map(changeOf)).filter((total) => stood.has(total)).length;
  const by = (outer: 0 | 1, outerWay: number, innerWay: number): Entry[] => {
    const compare = (one: Entry, other: Entry, factor: number): number =>
      (other.places?.[factor] ?? 0) - (one.places?.[factor] ?? 0);
    return [...entries].sort(
      (one, other) =>
        outerWay * compare(one, other, outer) || innerWay * compare(one, other, 1 - outer),
    );
  };
  const orders = entries[0]?.places
    ? ([0, 1] as const).flatMap((outer) => [by(outer, 1, 1), by(outer, -1, 1), by(outer, -1, -1)])
    : [];
  const counts = orders.map(seen);
  const most = Math.max(...counts);
  return (most > (counts[0] ?? 0) && orders[counts.indexOf(most)]) || entries;
}
