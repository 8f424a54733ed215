import { MINUTE_MS } from '../number/days';
import { handIn } from './answering';
import { endPaper } from './on-paper';
import { isTimed } from './plan';
import { withWork, workOf, type Session } from './session';
import { advance, awayMs, start, type Instant } from './stopwatch';

const IDLE_LIMIT_MS = 3 * MINUTE_MS;
const BREAK_LIMIT_MS = 5 * MINUTE_MS;

/** Typing in a paper's answers is not against the clock. */
function limitOf({ plan, pensDown }: Session): number {
  return pensDown ? Infinity : (plan.policy.limitMs ?? Infinity);
}

/** Counts the time up to `now`, for the session and for the item that is being worked. */
export function tick(session: Session, now: Instant): Session {
  const paperMs = limitOf(session);
  // A flash paper has no limit of its own, and can stand behind "Stop now?" for hours.
  const idleMs = paperMs === Infinity ? IDLE_LIMIT_MS : Infinity;
  const stopwatch = advance(session.stopwatch, now, { idleMs, paperMs });
  const isWorking = !session.attempts[session.index] || session.index in session.works;
  if (!isWorking || session.ending) return { ...session, stopwatch };
  const spentMs = workOf(session).spentMs + stopwatch.activeMs - session.stopwatch.activeMs;
  return withWork({ ...session, stopwatch }, { spentMs });
}

/** The child has done something at `now`. */
export function touch(session: Session, now: Instant): Session {
  const ticked = tick(session, now);
  return { ...ticked, stopwatch: { ...ticked.stopwatch, idleMs: 0 } };
}

export function goAway(session: Session, now: Instant): Session {
  const ticked = tick(session, now);
  return { ...ticked, stopwatch: { ...ticked.stopwatch, isRunning: false } };
}

/** Starts the clock, unless the time away has ended the session. */
export function comeBack(session: Session, now: Instant): Session {
  const back = { ...session, stopwatch: start(session.stopwatch, now) };
  if (session.ending) return back;
  // A child at a real soroban works on while the screen is locked, so that is no break.
  if (session.plan.policy.isOnPaper) return isPaperOver(back) ? endPaper(back, 'timeUp') : back;
  if (isPaperOver(back)) return handIn(session, 'timeUp');
  if (awayMs(session.stopwatch, now) <= BREAK_LIMIT_MS) return back;
  return isTimed(session.plan.policy)
    ? handIn(session, 'longBreak')
    : { ...session, ending: 'longBreak' };
}

/** From here the item in hand takes an answer, so any limit on that begins. */
export function openAnswer(session: Session): Session {
  const { answerLimitMs } = session.plan.policy;
  if (answerLimitMs === undefined || workOf(session).dueAtMs !== undefined) return session;
  return withWork(session, { dueAtMs: session.stopwatch.paperMs + answerLimitMs });
}

export function isPaperOver(session: Session): boolean {
  return session.stopwatch.paperMs >= limitOf(session);
}

/** Until the paper, or the answer in hand, is due. Infinity without a limit. */
export function timeLeftMs(session: Session): number {
  const dueAtMs = session.works[session.index]?.dueAtMs ?? limitOf(session);
  const { paperMs, activeMs } = session.stopwatch;
  const { activeLimitMs = Infinity } = session.plan.policy;
  return Math.max(0, Math.min(dueAtMs - paperMs, activeLimitMs - activeMs));
}
