import type { Wish, WishFor } from '@/core/planners/wish';
import { gradeNeedsPro } from '@/core/syllabus/grades';
import { useReadiness } from '@/features/exam';
import type { ResultProps } from '@/features/practice';
import { useIsPro } from '@/purchases';

interface DayEnding {
  /** A day that a long break has `stopped` is taken up again by going on. */
  readonly ending: 'stamped' | 'placed' | 'stopped';
  readonly goOn: Wish;
  /** A mock examination that the child is ready for. */
  readonly mock: WishFor<'exam'> | undefined;
}

export function useDayEnd({ chain: { wish }, isDone }: ResultProps): DayEnding {
  const isPro = useIsPro();
  const readiness = useReadiness(isPro);
  if (!isDone) return { ending: 'stopped', goOn: wish, mock: undefined };
  if (wish.kind === 'placement')
    return { ending: 'placed', goOn: { kind: 'today' }, mock: undefined };
  const isDue = readiness?.verdict === 'ready' && (isPro || !gradeNeedsPro(readiness.exam.grade));
  return {
    ending: 'stamped',
    goOn: { kind: 'extra' },
    mock: isDue ? { kind: 'exam', ...readiness.exam } : undefined,
  };
}
