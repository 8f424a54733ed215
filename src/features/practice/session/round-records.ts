import { talliesOf } from '@/core/coach/tally';
import { passesGrade } from '@/core/planners/rules';
import type { LoggedAnswer, SessionState } from '@/records';

import { isComplete, isPassed, outcomeOf, type Round } from './round';
import { elapsedMs } from './stopwatch';

/** A session is over with its last answer, so a pass survives a kill during the last review. */
export function recordOf(round: Round, nowMs: number, isAbandoned = false): SessionState {
  const { id, learnerId, exercise, parentSessionId } = round.plan;
  const { stopwatch } = round;
  const lastActiveMs = stopwatch.isRunning ? nowMs : stopwatch.sinceMs;
  return {
    id,
    learnerId,
    exercise,
    parentSessionId,
    startedAt: new Date(round.startedAtMs).toISOString(),
    endedAt: isAbandoned || isComplete(round) ? new Date(lastActiveMs).toISOString() : null,
    activeMs: elapsedMs(stopwatch, nowMs),
    total: round.answers.length,
    passed: isPassed(round),
    passesGrade: isComplete(round) && passesGrade(exercise, outcomeOf(round)),
  };
}

export function loggedAnswers(
  { answers, rules }: Round,
  orders: readonly number[],
): LoggedAnswer[] {
  return orders.flatMap((order) => {
    const answer = answers[order];
    // Following arrows says nothing about what a child can do.
    return answer ? { order, answer, tallies: rules.isGuided ? [] : talliesOf(answer) } : [];
  });
}
