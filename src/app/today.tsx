import type { ReactElement } from 'react';

import { wishSchema } from '@/core/planners/wish';
import { laterScreen } from '@/features/shell';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { sessionPath } from '@/ui/navigation/session-links';
import { useLink } from '@/ui/navigation/use-link';

const TodayScreen = laterScreen('TodayScreen');

export default function TodayRoute(): ReactElement {
  const wish = useLink(wishSchema, { kind: 'today' });
  return wish && sessionPath(wish) === '/today' ? <TodayScreen wish={wish} /> : <LostScreen />;
}
