import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PracticeScreen } from '@/features/practice';

export default function SessionRoute(): ReactElement {
  return <PracticeScreen params={useLocalSearchParams()} />;
}
