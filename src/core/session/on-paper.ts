import { sum } from '../number/counts';
import { handIn } from './answering';
import type { Ending, Session } from './session';
import { subjectsOf } from './subjects';

/** Ends the work on a paper. One sat on paper is only taken in once its answers have been typed. */
export function endPaper(session: Session, ending: Ending): Session {
  const { plan, stopwatch, pensDown } = session;
  if (!plan.policy.isOnPaper) return handIn(session, ending);
  if (pensDown) return withTimeShared(handIn(session, pensDown.ending), pensDown.workedMs);
  const workedMs = Math.min(stopwatch.paperMs, plan.policy.limitMs ?? Infinity);
  return { ...session, pensDown: { ending, workedMs } };
}

/** Typing an answer is not working it, so the answers share the paper's time by their points. */
function withTimeShared(session: Session, workedMs: number): Session {
  const worths = subjectsOf(session.plan).flatMap(({ count, points }) =>
    Array<number>(count).fill(points),
  );
  const msAPoint = workedMs / sum(worths.filter((_, index) => session.attempts[index]));
  const attempts = session.attempts.map(
    (attempt, index) =>
      attempt && { ...attempt, activeMs: Math.round(msAPoint * (worths[index] ?? 0)) },
  );
  return { ...session, attempts };
}
