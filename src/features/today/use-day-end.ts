import { mockToPropose } from '@/core/planners/course/mock';
import type { Wish, WishFor } from '@/core/planners/wish';
import type { ResultProps } from '@/features/practice';
import { useIsPro } from '@/purchases';
import {
  certifiedGrades,
  recentWork,
  useCoursePlace,
  usePreferences,
  useRecordsQuery,
} from '@/records';

interface DayEnding {
  /** A day that a long break has `stopped` is taken up again by going on. */
  readonly ending: 'stamped' | 'placed' | 'stopped';
  readonly goOn: Wish;
  /** A mock examination that the child's pace and accuracy would now pass. */
  readonly mock: WishFor<'exam'> | undefined;
}

export function useDayEnd({ chain: { wish, learnerId }, isDone }: ResultProps): DayEnding {
  const isPro = useIsPro();
  const [{ syllabus }] = usePreferences();
  const place = useCoursePlace(learnerId);
  const [work = [], certified = []] =
    useRecordsQuery(['practice', 'mock', learnerId], (records) =>
      Promise.all([recentWork(records, learnerId), certifiedGrades(records, learnerId)]),
    ).data ?? [];
  if (!isDone) return { ending: 'stopped', goOn: wish, mock: undefined };
  if (wish.kind === 'placement')
    return { ending: 'placed', goOn: { kind: 'today' }, mock: undefined };
  const grade = place && mockToPropose({ ...place, work }, certified, isPro);
  return {
    ending: 'stamped',
    goOn: { kind: 'extra' },
    mock: grade && { kind: 'exam', syllabus, grade, discipline: 'abacus' },
  };
}
