import { PRACTICE, type Plan } from '../session/plan';
import { mistakesOf } from '../session/score';
import type { Session } from '../session/session';
import { backOnScreen } from './printed';

/** A session's mistakes again, as ordinary practice. A retry passes nothing. */
export function planRetry(sessionId: string, session: Session): Plan | undefined {
  const items = mistakesOf(session).map((item) => backOnScreen(session.plan, item));
  if (items.length === 0) return undefined;
  return { source: session.plan.source, retryOf: sessionId, items, policy: PRACTICE };
}
