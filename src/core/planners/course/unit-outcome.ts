import type { Session } from '../../session/session';
import type { UnitId } from '../../syllabus/course/units';
import { isPass, judge } from './judge';
import type { Round } from './record';

/** A go at a unit lies within one day, and which day that is changes no pass. */
const SAME_DAY = '';

/** Whether one go at a unit passed it. A go that went badly can end on a pass of an easier unit. */
export function endsInPass(unit: UnitId, sessions: readonly Session[]): boolean {
  const rounds = sessions.reduce<Round[]>(
    (earlier, session) => earlier.concat(judge(session, earlier, SAME_DAY) ?? []),
    [],
  );
  const last = rounds.findLast((round) => round.unit === unit);
  return last !== undefined && isPass(last);
}
