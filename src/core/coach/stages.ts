import type { Task } from '../tasks/task';
import { slipsIn, type Slip } from './slips';
import { solve, type Part } from './solution';

/** The unit of blame: a term, a table product, the dividend or a quotient digit. */
export interface Stage {
  readonly index: number;
  readonly parts: readonly Part[];
  /** What the abacus reads once it is done, however the beads got there. */
  readonly after: number;
}

export interface Diagnosis {
  /** The first stage that went wrong, from 0. */
  readonly stage: number;
  readonly parts: readonly Part[];
  /** Undefined when the place is certain but no known slip explains it. */
  readonly slip: Slip | undefined;
}

export function stagesOf(task: Task): Stage[] {
  const parts = solve(task, { guesses: false });
  return parts
    .filter((part, at) => part.stage !== parts[at + 1]?.stage)
    .map(({ stage, after }) => ({
      index: stage,
      parts: parts.filter((part) => part.stage === stage),
      after: Number(after),
    }));
}

export function blame({ index, parts }: Stage, error: number): Diagnosis {
  return { stage: index, parts, slip: slipsIn(parts).find((slip) => slip.error === error) };
}

/** Right work passes through states that look like slips, so the last such state tells most. */
export function lastSlipShown(
  { index, parts, after }: Stage,
  values: readonly number[],
): Diagnosis | undefined {
  const slips = slipsIn(parts);
  const shown = values.flatMap((value) => slips.find(({ error }) => error === value - after) ?? []);
  return shown.length > 0 ? { stage: index, parts, slip: shown.at(-1) } : undefined;
}

/** The last stage whose total the beads showed, the one after it, and what they showed since. */
export function departure(
  stages: readonly Stage[],
  values: readonly number[],
): { done?: Stage; next?: Stage; since: number[] } {
  const done = stages.findLast(({ after }) => values.includes(after));
  return {
    done,
    next: stages[done ? done.index + 1 : 0],
    since: values.slice(done ? values.lastIndexOf(done.after) + 1 : 1),
  };
}
