import type { ReactElement } from 'react';

import { laterScreen } from '@/features/shell';
import { LookAhead } from '@/features/shell';

const HomeScreen = laterScreen('HomeScreen');

export default function HomeRoute(): ReactElement {
  return (
    <>
      <HomeScreen />
      <LookAhead />
    </>
  );
}
