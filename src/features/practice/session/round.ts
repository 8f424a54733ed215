import type { Answer } from '@/core/session/answer';
import type { Exercise } from '@/core/planners/exercise';
import { isRight, type Reading } from '@/core/session/marking';
import type { Problem } from '@/core/tasks/task';
import { isPass, rulesOf, type Outcome, type Rules } from '@/core/planners/rules';
import type { Trace } from '@/core/soroban/trace';

import { elapsedMs, startedStopwatch, type Stopwatch } from './stopwatch';

export interface SessionPlan {
  readonly id: string;
  readonly learnerId: string;
  readonly exercise: Exercise;
  readonly problems: readonly Problem[];
  /** The session whose wrong problems this one retries. */
  readonly parentSessionId: string | null;
}

/** What the child hands in for a problem. */
export interface Submission {
  readonly reading: Reading | null;
  readonly trace: Trace | null;
}

/** How far a session has come. */
export interface Round {
  readonly plan: SessionPlan;
  readonly rules: Rules;
  readonly startedAtMs: number;
  readonly stopwatch: Stopwatch;
  readonly index: number;
  /** In the order of the problems. An examination can leave gaps. */
  readonly answers: readonly (Answer | undefined)[];
  /** Stopwatch time when the current problem was posed. */
  readonly posedAtMs: number;
  /** Stopwatch time at which the paper, or the answer, is due. */
  readonly dueAtMs: number | undefined;
}

export function startRound(plan: SessionPlan, nowMs: number): Round {
  const rules = rulesOf(plan.exercise);
  return {
    plan,
    rules,
    startedAtMs: nowMs,
    stopwatch: startedStopwatch(nowMs),
    index: 0,
    answers: plan.problems.map(() => undefined),
    posedAtMs: 0,
    dueAtMs: rules.limitMs,
  };
}

export function currentProblem({ plan, index }: Round): Problem {
  const problem = plan.problems[index];
  if (!problem) throw new RangeError(`The session has no problem ${index + 1}`);
  return problem;
}

export function givenAnswers({ answers }: Round): Answer[] {
  return answers.filter((answer) => answer !== undefined);
}

export function isComplete({ answers }: Round): boolean {
  return !answers.includes(undefined);
}

/** The next unanswered problem, coming round again to those that were skipped. */
export function nextOpenIndex({ answers, index }: Round): number {
  const later = answers.indexOf(undefined, index + 1);
  return later === -1 ? answers.indexOf(undefined) : later;
}

export function timeLeftMs({ dueAtMs, stopwatch }: Round, nowMs: number): number {
  return Math.max(0, (dueAtMs ?? Infinity) - elapsedMs(stopwatch, nowMs));
}

export function answersWith(
  round: Round,
  { reading, trace }: Submission,
  nowMs: number,
): Round['answers'] {
  const problem = currentProblem(round);
  const answer: Answer = {
    problem,
    reading,
    trace,
    isCorrect: reading !== null && isRight(problem, reading),
    activeMs: elapsedMs(round.stopwatch, nowMs) - round.posedAtMs,
  };
  return round.answers.map((earlier, index) => (index === round.index ? answer : earlier));
}

/** Handing a paper in marks whatever is still open as unanswered. */
export function answersWithBlanks({ plan, answers }: Round): Answer[] {
  return plan.problems.map(
    (problem, index) =>
      answers[index] ?? { problem, reading: null, trace: null, isCorrect: false, activeMs: 0 },
  );
}

export function outcomeOf(round: Round): Outcome {
  return {
    correct: round.answers.filter((answer) => answer?.isCorrect).length,
    total: round.answers.length,
    isRetry: round.plan.parentSessionId !== null,
  };
}

export function isPassed(round: Round): boolean {
  return isComplete(round) && isPass(round.plan.exercise, outcomeOf(round));
}
