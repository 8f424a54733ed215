import { FADES } from '../session/item';
import { isComplete, scoreOf } from '../session/score';
import type { Session } from '../session/session';
import type { WishFor } from './wish';

const MASTERY_SCORE = 9;

/** The step after a mastered level of fading beads: fainter beads, and at last none. */
export function fainterAfter(session: Session): WishFor<'graded'> | undefined {
  const { source, retryOf } = session.plan;
  if (source.kind !== 'graded' || retryOf || !isComplete(session)) return undefined;
  const level = FADES.findIndex((fade) => fade === source.style);
  if (level === -1 || scoreOf(session).correct < MASTERY_SCORE) return undefined;
  return { ...source, style: FADES[level + 1] ?? 'plain' };
}
