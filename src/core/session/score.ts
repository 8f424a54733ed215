import type { Attempt } from './attempt';
import { isProblem, type Item } from './item';
import { isTimed } from './plan';
import type { Session } from './session';
import { pointsOf } from './subjects';

/** A problem as it was put, and its attempt if it has one. */
export interface Problem {
  readonly item: Item;
  readonly attempt: Attempt | undefined;
}

export interface Score {
  readonly correct: number;
  readonly answered: number;
  readonly total: number;
}

export function problemsIn({ plan, attempts }: Session): Problem[] {
  return plan.items
    .map((item, index) => {
      const attempt = attempts[index];
      return { item: attempt ? { ...item, task: attempt.task } : item, attempt };
    })
    .filter(({ item }) => isProblem(item));
}

export function scoreOf(session: Session): Score {
  const attempts = session.attempts.filter((attempt) => attempt !== undefined);
  return {
    correct: attempts.filter(({ isCorrect }) => isCorrect).length,
    answered: attempts.filter(({ given }) => given !== null).length,
    total: session.plan.items.filter(isProblem).length,
  };
}

/** Whether it ran to its end, or was a paper that was taken in as it stood. */
export function isComplete({ plan, ending }: Session): boolean {
  if (ending === 'longBreak') return isTimed(plan.policy);
  return ending === 'finished' || ending === 'timeUp';
}

export function isPassed(session: Session): boolean {
  return (
    isComplete(session) && pointsOf(session).earned >= (session.plan.policy.passScore ?? Infinity)
  );
}

/**
 * The problems to try again, in their order. One that was never answered is among them where it
 * cost a mark, or was already a mistake.
 */
export function mistakesOf(session: Session): Item[] {
  const blanksCount = isComplete(session) || session.plan.retryOf !== undefined;
  return problemsIn(session)
    .filter(({ attempt }) => (attempt ? !attempt.isCorrect : blanksCount))
    .map(({ item }) => item);
}
