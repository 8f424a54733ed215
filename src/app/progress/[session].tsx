import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionDetailScreen } from '@/features/progress';

export default function SessionDetailRoute(): ReactElement {
  return <SessionDetailScreen sessionId={String(useLocalSearchParams().session)} />;
}
