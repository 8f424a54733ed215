import { router, type Href } from 'expo-router';

import { GRADES, gradeNeedsPro, MODES } from '@/core/syllabus/grades';
import { TUTORIAL_STEPS } from '@/core/syllabus/tutorial';
import { useToday, weekOf } from '@/platform/local-day';
import { useChosenGrade, useIsPro } from '@/purchases';
import { dailyStats, hasPass, useLearner, usePasses, useRecordsQuery } from '@/records';
import { sessionHref } from '@/ui/navigation/session-links';

import type { TodayCardProps } from './today-card';

/** The next tutorial step, or else the first open mode without a pass from the chosen grade on. */
function useNextHref(): Href {
  const { lastTutorialStep } = useLearner();
  const chosen = useChosenGrade();
  const isPro = useIsPro();
  const passes = usePasses() ?? [];
  if (lastTutorialStep < TUTORIAL_STEPS.length && passes.length === 0)
    return `/tutorial/${lastTutorialStep + 1}`;
  const unpassed = GRADES.filter((grade) => grade <= chosen && (isPro || !gradeNeedsPro(grade)))
    .flatMap((grade) => MODES.map((mode) => ({ grade, mode })))
    .find(({ grade, mode }) => !hasPass(passes, grade, mode));
  return sessionHref({
    kind: 'graded',
    grade: chosen,
    mode: 'mitori',
    style: 'plain',
    ...unpassed,
  });
}

/** What the Today card shows, and where it leads. */
export function useTodayCard(): Pick<TodayCardProps, 'parts' | 'week' | 'onStart' | 'onOpenPath'> {
  const { id } = useLearner();
  const today = useToday();
  const dates = weekOf(today);
  const [monday = today] = dates;
  const practised = useRecordsQuery(['practice', 'days', id, monday, today], (records) =>
    dailyStats(records, id, monday, today),
  ).data;
  const next = useNextHref();
  return {
    parts: { review: 'waiting', new: 'waiting', head: 'waiting' },
    week: dates.map((date) => ({
      date,
      isToday: date === today,
      isStamped: practised?.some((day) => day.date === date) ?? false,
    })),
    onStart: () => router.navigate(next),
    onOpenPath: () => router.navigate('/tutorial'),
  };
}
