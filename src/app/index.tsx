import type { ReactElement } from 'react';

import { HomeScreen } from '@/features/home';
import { LookAhead } from '@/features/shell';

export default function HomeRoute(): ReactElement {
  return (
    <>
      <HomeScreen />
      <LookAhead />
    </>
  );
}
