import type { Answer } from '../answer';
import { beadsOf } from '../marking';
import { momentsOf } from '../trace';
import { slipsIn, type Slip } from './slips';
import { solve, type Part } from './solution';

export interface Diagnosis {
  /** The first stage that went wrong, from 0. */
  readonly stage: number;
  readonly parts: readonly Part[];
  /** Undefined when the place is certain but no known slip explains it. */
  readonly slip: Slip | undefined;
}

interface Stage {
  readonly parts: readonly Part[];
  /** What the abacus reads once it is done, however the beads got there. */
  readonly after: number;
}

/** A child who adds two terms in the head leaves this many stages in doubt. */
const MOST_IN_DOUBT = 2;

/** Finds where a wrong answer first went wrong. When unsure, it blames nothing. */
export function diagnose({ problem, reading, trace, isCorrect }: Answer): Diagnosis | undefined {
  if (isCorrect || !reading) return undefined;
  const stages = stagesOf(solve(problem, { guesses: false }));
  const error = beadsOf(reading) - (stages.at(-1)?.after ?? 0);
  const values = trace && momentsOf(trace).map(({ value }) => value);

  // In division an error changes the later quotient digits, so it does not ride along to the end.
  if (problem.op === 'div') return values ? firstDeparture(stages, values, false) : undefined;
  if (!values) return onlyExplanation(stages, error);

  const suspects = likeliestStages(stages, values, error);
  if (suspects.length > MOST_IN_DOUBT) return firstDeparture(stages, values, true);
  const findings = suspects.map((stage) =>
    findingAt(stages, stage, (slip) => slip.error === error),
  );
  return single(findings) ?? single(findings.filter(({ slip }) => slip));
}

function single<T>(items: readonly T[]): T | undefined {
  return items.length === 1 ? items[0] : undefined;
}

function stagesOf(parts: readonly Part[]): Stage[] {
  return parts
    .filter((part, index) => part.stage !== parts[index + 1]?.stage)
    .map(({ stage, after }) => ({ parts: parts.filter((part) => part.stage === stage), after }));
}

function findingAt(
  stages: readonly Stage[],
  stage: number,
  fits: (slip: Slip) => boolean,
): Diagnosis {
  const parts = stages[stage]?.parts ?? [];
  return { stage, parts, slip: slipsIn(parts).find(fits) };
}

function onlyExplanation(stages: readonly Stage[], error: number): Diagnosis | undefined {
  return single(
    stages.flatMap(({ parts }, stage) =>
      slipsIn(parts)
        .filter((slip) => slip.error === error)
        .map((slip) => ({ stage, parts, slip })),
    ),
  );
}

/**
 * One slip puts every later total off by the final error. So for each stage, count the right
 * totals before it and the shifted totals from it on that the beads really showed.
 */
function likeliestStages(
  stages: readonly Stage[],
  values: readonly number[],
  error: number,
): number[] {
  const scores = stages.map((_, suspect) =>
    countInOrder(
      stages.map(({ after }, stage) => after + (stage < suspect ? 0 : error)),
      values,
    ),
  );
  const best = Math.max(...scores);
  return scores.flatMap((score, stage) => (score === best ? [stage] : []));
}

/** How many of the totals appear among the values, in order. A value may serve twice running. */
function countInOrder(totals: readonly number[], values: readonly number[]): number {
  let chains = [{ end: 0, length: 0 }];
  for (const total of totals) {
    const longer = chains.map(({ end, length }) => ({
      end: values.indexOf(total, end),
      length: length + 1,
    }));
    // Of the chains of one length, only the one that ends first can matter.
    chains = [...chains, ...longer.filter(({ end }) => end !== -1)]
      .sort((one, other) => one.length - other.length || one.end - other.end)
      .filter((chain, index, all) => chain.length !== all[index - 1]?.length);
  }
  return chains.length - 1;
}

/** Blames the stage after the last right total, if the beads then showed a known slip in it. */
function firstDeparture(
  stages: readonly Stage[],
  values: readonly number[],
  mustCarryOn: boolean,
): Diagnosis | undefined {
  const stage = stages.findLastIndex(({ after }) => values.includes(after)) + 1;
  const [blamed, next] = stages.slice(stage);
  if (!blamed) return undefined;
  const later = values.slice(values.lastIndexOf(stages[stage - 1]?.after ?? 0) + 1);
  const shownAt = ({ error }: Slip): number =>
    mustCarryOn && next && !later.includes(next.after + error)
      ? -1
      : later.lastIndexOf(blamed.after + error);
  // Right work passes through states that look like slips, so the last such state tells most.
  const last = Math.max(...slipsIn(blamed.parts).map(shownAt));
  return last === -1 ? undefined : findingAt(stages, stage, (slip) => shownAt(slip) === last);
}
