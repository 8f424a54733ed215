import type { Decimal } from '../number/decimal';
import { decimalPlaces, digitCount } from '../number/digits';
import { movesBetween, type BeadMove } from '../soroban/moves';
import type { Frame } from '../soroban/soroban';
import { momentsOf, type Trace } from '../soroban/trace';
import { RIGHT_AT_ONCE, solve, type Part } from '../tasks/solution';
import type { Task } from '../tasks/task';
import type { Line } from './follow/lines';
import { workableParts } from './suspects';

/** The child's moves at a line, or around it if it has none. With no line, all of them. */
export function ownMoves(
  trace: Trace,
  lines: readonly Line[],
  line: Line | undefined,
): { startValue: Decimal; moves: BeadMove[] } {
  const at = line ? lines.indexOf(line) : 0;
  const hasMoves = ({ moments }: Line): boolean => moments.length > 1;
  const around = [lines.slice(0, at).findLast(hasMoves), lines.slice(at).find(hasMoves)];
  const shown = line && (hasMoves(line) ? [line] : around).flatMap((each) => each?.moments ?? []);
  const values = (shown ?? momentsOf(trace)).map(({ value }) => value);
  return {
    startValue: values[0] ?? '0',
    moves: values.flatMap((value, index) => movesBetween(values[index - 1] ?? value, value)),
  };
}

/** The right way through a line from the child's own total. Empty if it cannot be done on the frame. */
export function partsToRedo({ before, entries }: Line, { rodCount, unitRod }: Frame): Part[] {
  const parts = workableParts(before, entries);
  const fits = parts.every(
    ({ after }) => digitCount(after) <= rodCount - unitRod && decimalPlaces(after) <= unitRod,
  );
  return fits && parts.length === entries.length ? parts : [];
}

export interface Lesson {
  readonly parts: readonly Part[];
  /** The part to begin at. */
  readonly first: number;
  /** Whether the parts go on to the task's answer. */
  readonly isWhole: boolean;
}

/** From a first slip the teacher goes on to the answer. A later one is shown from the child's total. */
export function lessonAt(task: Task, line: Line | undefined, frame: Frame): Lesson {
  const whole = { parts: solve(task), first: 0, isWhole: true };
  if (!line) return whole;
  for (const parts of [whole.parts, solve(task, RIGHT_AT_ONCE)]) {
    const first = parts.findIndex(
      ({ before, stage }) => before === line.before && stage === line.entries[0]?.stage,
    );
    if (first !== -1) return { parts, first, isWhole: true };
  }
  const parts = partsToRedo(line, frame);
  return parts.length > 0 ? { parts, first: 0, isWhole: false } : whole;
}
