import type { ReactElement } from 'react';

import type { Wish } from '@/core/planners/wish';

import { ChainRunner } from './chain/chain-runner';
import { ResultScreen } from './result/result-screen';

export function PracticeScreen({ wish }: { wish: Wish }): ReactElement {
  return <ChainRunner wish={wish} renderResult={({ last }) => <ResultScreen session={last} />} />;
}
