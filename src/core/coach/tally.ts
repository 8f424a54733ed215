import { sum } from '../number/counts';
import type { Attempt } from '../session/attempt';
import { TECHNIQUES, valueAfter, type DigitStep, type Technique } from '../soroban/moves';
import { momentsOf, type Moment } from '../soroban/trace';
import { diagnose } from './diagnosis';
import { solve } from './solution';

/** How one attempt went for one technique. */
export interface TechniqueTally {
  readonly technique: Technique;
  readonly tries: number;
  readonly slips: number;
  readonly activeMs: number;
}

/** What one attempt on the beads says about each technique. A mistake that is unexplained says nothing. */
export function talliesOf(attempt: Attempt): TechniqueTally[] {
  const diagnosis = diagnose(attempt);
  if (!attempt.trace || !(attempt.isCorrect || diagnosis)) return [];
  const rightSteps = solve(attempt.task, { guesses: false })
    .filter(({ stage }) => stage < (diagnosis?.stage ?? Infinity))
    .flatMap(({ steps }) => steps);
  const slipped = diagnosis?.slip?.step?.technique;
  const times = stepTimes(rightSteps, momentsOf(attempt.trace));
  return TECHNIQUES.map((technique) => {
    const own = times.filter((_, index) => rightSteps[index]?.technique === technique);
    const slips = Number(technique === slipped);
    return { technique, tries: own.length + slips, slips, activeMs: Math.round(sum(own)) };
  }).filter(({ tries }) => tries > 0);
}

/** Steps whose result never stood on the beads share the time up to the next one that did. */
function stepTimes(steps: readonly DigitStep[], moments: readonly Moment[]): number[] {
  const times: number[] = [];
  let sinceMs = moments[0]?.atMs ?? 0;
  steps.forEach((step, index) => {
    const after = valueAfter(step.before, step);
    const reached = moments.find(({ atMs, value }) => atMs >= sinceMs && value === after);
    const endMs = (reached ?? (index === steps.length - 1 ? moments.at(-1) : undefined))?.atMs;
    if (endMs === undefined) return;
    const shared = index + 1 - times.length;
    times.push(...Array<number>(shared).fill((endMs - sinceMs) / shared));
    sinceMs = endMs;
  });
  return times;
}

export type Standing = 'solid' | 'slow' | 'needsWork' | 'tooLittle';

const ENOUGH_TRIES = 12;
const MOST_SLIP_SHARE = 0.08;
const SLOW_STEP_MS = 6000;

export function secondsPerStep({ tries, slips, activeMs }: TechniqueTally): number {
  return Math.round(activeMs / Math.max(1, tries - slips) / 100) / 10;
}

export function standingOf(tally: TechniqueTally): Standing {
  const { tries, slips } = tally;
  // One slip is an accident; a few are a pattern, however few the tries.
  if (slips >= 2 && slips / Math.max(tries, ENOUGH_TRIES) > MOST_SLIP_SHARE) return 'needsWork';
  if (tries < ENOUGH_TRIES) return 'tooLittle';
  return secondsPerStep(tally) * 1000 > SLOW_STEP_MS ? 'slow' : 'solid';
}

/** The one drill worth suggesting: the earliest technique that slipped today and has before. */
export function drillToSuggest(
  attempts: readonly Attempt[],
  record: readonly TechniqueTally[],
): Technique | undefined {
  const slipped = attempts.map((attempt) => diagnose(attempt)?.slip?.step?.technique);
  return record.find(
    (tally) => slipped.includes(tally.technique) && standingOf(tally) === 'needsWork',
  )?.technique;
}
