import type { Random } from '../number/random';
import type { Plan } from '../session/plan';
import type { Session } from '../session/session';
import { planFacts } from './course/facts';
import { planPlacement } from './course/placement';
import type { CourseRecord } from './course/record';
import { planExtra, planToday } from './course/today';
import { planUnit } from './course/unit';
import { planDrill, planLesson } from './course/views';
import { planPaperSubject, planSitting } from './exam';
import { planFlash } from './flash';
import { planGraded } from './graded';
import { planRetry } from './retry';
import type { Wish } from './wish';

/** What a planner needs of the learner's records. Most need nothing. */
export interface LearnerRecord {
  /** The session that a retry goes over. */
  readonly retried?: Session;
  /** The papers that a printout holds. */
  readonly printed?: readonly Plan[];
  /** For a wish that `followsCourse`. */
  readonly course?: CourseRecord;
}

/** Whether the finished parts of this wish are kept for the day, when it is left halfway. */
export function hasParts({ kind }: Wish): boolean {
  return ['exam', 'today', 'extra', 'placement', 'unit', 'lesson'].includes(kind);
}

export function followsCourse({ kind }: Wish): boolean {
  return ['today', 'extra', 'placement', 'unit', 'lesson', 'facts'].includes(kind);
}

/** The next plan of a chain, from its sessions so far. Undefined once the wish is fulfilled. */
export function planNext(
  wish: Wish,
  earlier: readonly Session[],
  record: LearnerRecord,
  random: Random,
): Plan | undefined {
  if (earlier.length > 0 && !hasParts(wish)) return undefined;
  switch (wish.kind) {
    case 'graded':
      return planGraded(wish, random);
    case 'drill':
      return planDrill(wish, random);
    case 'dan':
    case 'free-flash':
      return planFlash(wish, random);
    case 'exam':
      return planSitting(wish, earlier, record.printed, random);
    case 'subject':
      return planPaperSubject(wish, random);
    case 'retry':
      return record.retried && planRetry(wish.sessionId, record.retried);
    case 'today':
      return record.course && planToday(earlier, record.course, random);
    case 'extra':
      return record.course && planExtra(earlier, record.course, random);
    case 'placement':
      return planPlacement(earlier, random);
    case 'unit':
      return record.course && planUnit(wish, earlier, record.course, random);
    case 'lesson':
      return planLesson(wish, earlier, random);
    case 'facts':
      return record.course && planFacts(record.course, random);
  }
}
