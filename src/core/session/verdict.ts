import { isComplete, isPassed, scoreOf } from './score';
import type { Session } from './session';
import { pointsOf } from './subjects';

export type SessionVerdict =
  'perfect' | 'passed' | 'good' | 'nearly' | 'some' | 'none' | 'away' | 'stopped';

/** Where there is no pass mark, this share right is good work. */
const GOOD_SHARE = 0.7;
/** A pass that was missed by no more than this share of the marks was near. */
const NEAR_SHARE = 0.1;

/** What can truly be said of a session that is over. Praise is only for what the score shows. */
export function verdictOf(session: Session): SessionVerdict {
  if (!isComplete(session)) return session.ending === 'longBreak' ? 'away' : 'stopped';
  const { correct, total } = scoreOf(session);
  const { passScore } = session.plan.policy;
  if (correct === total) return 'perfect';
  if (isPassed(session)) return 'passed';
  if (correct === 0) return 'none';
  if (passScore === undefined) return correct >= GOOD_SHARE * total ? 'good' : 'some';
  const { earned, most } = pointsOf(session);
  return passScore - earned <= Math.ceil(NEAR_SHARE * most) ? 'nearly' : 'some';
}

export function wentWell(session: Session): boolean {
  return ['perfect', 'passed', 'good'].includes(verdictOf(session));
}
