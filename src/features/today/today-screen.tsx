import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Wish } from '@/core/planners/wish';
import { ChainRunner } from '@/features/practice';
import { sessionHref } from '@/ui/navigation/session-links';

import { DayEnd } from './day-end';
import { PlacementQuestion } from './placement-question';
import { useFirstDay } from './use-first-day';

/** The day's practice, the extra minutes after it, or the placement check before the first. */
export function TodayScreen({ wish }: { wish: Wish }): ReactElement | null {
  const { state, beginAsNew } = useFirstDay();
  if (state === 'placed' || wish.kind === 'placement')
    return <ChainRunner wish={wish} renderResult={(result) => <DayEnd {...result} />} />;
  if (state === 'reading') return null;
  return (
    <PlacementQuestion
      onBeginner={beginAsNew}
      onPlacement={() => router.replace(sessionHref({ kind: 'placement' }))}
    />
  );
}
