import type { ReactElement } from 'react';

import { wishSchema } from '@/core/planners/wish';
import { laterScreen } from '@/features/shell';
import { sessionPath } from '@/ui/navigation/session-links';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { useLink } from '@/ui/navigation/use-link';

const PracticeScreen = laterScreen('PracticeScreen');

export default function SessionRoute(): ReactElement {
  const wish = useLink(wishSchema, { kind: 'graded', style: 'plain' });
  return wish && sessionPath(wish) === '/session' ? <PracticeScreen wish={wish} /> : <LostScreen />;
}
