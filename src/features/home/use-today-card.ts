import { router } from 'expo-router';

import { DAY_PARTS, type DayPart } from '@/core/session/plan';
import { useToday, weekOf } from '@/platform/local-day';
import { stampedDates, unfinishedChain, useLearner, useRecordsQuery } from '@/records';
import { sessionHref } from '@/ui/navigation/session-links';

import type { TodayCardProps } from './today-card';

/** What the Today card shows, and where it leads. */
export function useTodayCard(): Pick<TodayCardProps, 'parts' | 'week' | 'onStart' | 'onOpenPath'> {
  const { id } = useLearner();
  const today = useToday();
  const dates = weekOf(today);
  const [stamped = [], halfway] =
    useRecordsQuery(['practice', 'today', id, today], (records) =>
      Promise.all([
        stampedDates(records, id, dates[0] ?? today, today),
        unfinishedChain(records, id, { kind: 'today' }, today),
      ]),
    ).data ?? [];
  const isDone = stamped.includes(today);
  const inHand = halfway?.sessions.at(-1)?.plan.dayPart;

  function stateOf(part: DayPart): TodayCardProps['parts'][DayPart] {
    if (isDone || (inHand && DAY_PARTS.indexOf(part) < DAY_PARTS.indexOf(inHand))) return 'done';
    return part === inHand ? 'current' : 'waiting';
  }

  return {
    parts: { review: stateOf('review'), new: stateOf('new'), head: stateOf('head') },
    week: dates.map((date) => ({
      date,
      isToday: date === today,
      isStamped: stamped.includes(date),
    })),
    onStart: () => router.navigate(sessionHref({ kind: isDone ? 'extra' : 'today' })),
    onOpenPath: () => router.navigate('/path'),
  };
}
