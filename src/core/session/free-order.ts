import { hasAnswer } from './answering';
import { withWork, type Session } from './session';

/** For each item, whether it would count as answered if the paper were handed in now. */
export function answeredItems(session: Session): boolean[] {
  return session.attempts.map(
    (attempt, index) =>
      attempt !== undefined || (index in session.works && hasAnswer({ ...session, index })),
  );
}

/** An answer that was rubbed out and not replaced still stands, so it is put back. */
export function turnTo(session: Session, index: number): Session {
  const attempt = session.attempts[session.index];
  const left =
    attempt?.given && session.index in session.works && !hasAnswer(session)
      ? withWork(session, { typed: attempt.given, trace: attempt.trace ?? [] })
      : session;
  return { ...left, index };
}
