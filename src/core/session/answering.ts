import type { Random } from '../number/random';
import { appendEvent, type BeadChange } from '../soroban/trace';
import { listLike } from '../tasks/compose-lists';
import { mark } from './marking';
import { itemOf, withWork, workOf, type Ending, type Session } from './session';

export function moveBeads(session: Session, change: BeadChange): Session {
  const { trace, spentMs } = workOf(session);
  return withWork(session, { trace: appendEvent(trace, { atMs: spentMs, ...change }) });
}

/** Where a pass is at stake, terms that may have been seen are not flashed a second time. */
export function interruptFlash(session: Session, random: Random): Session {
  const { prompt, task } = itemOf(session);
  const { wasFlashed, freshTask = task } = workOf(session);
  const isCutShort = prompt.kind === 'flashed' && !wasFlashed && !session.attempts[session.index];
  if (!isCutShort || session.plan.policy.passScore === undefined) return session;
  return withWork(session, { freshTask: listLike(freshTask, random) });
}

export function hasAnswer(session: Session): boolean {
  return mark(itemOf(session), workOf(session)).given !== null;
}

/** Turns the work in hand into its item's attempt. In fixed order, the last one ends the session. */
export function answer(session: Session): Session {
  const { index, plan } = session;
  const work = workOf(session);
  const attempt = { ...mark(itemOf(session), work), order: index, activeMs: work.spentMs };
  const attempts = session.attempts.map((earlier, at) => (at === index ? attempt : earlier));
  const { [index]: _marked, ...works } = session.works;
  const isFinished = plan.policy.order === 'fixed' && !attempts.includes(undefined);
  return { ...session, attempts, works, ending: isFinished ? 'finished' : undefined };
}

/** Ends a paper as it stands: all work that shows an answer counts. */
export function handIn(session: Session, ending: Ending): Session {
  const marked = Object.keys(session.works).reduce((paper, index) => {
    const opened = { ...paper, index: Number(index) };
    return hasAnswer(opened) ? answer(opened) : paper;
  }, session);
  return { ...marked, index: session.index, works: {}, ending };
}
