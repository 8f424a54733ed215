import type { ReactElement } from 'react';

import type { WishFor } from '@/core/planners/wish';
import { ChainRunner } from '@/features/practice';

import { ExamResult } from './exam-result';
import { PaperIntro } from './paper-intro';

/** A sitting is a chain of papers, each behind its cover, that are all marked at the end. */
export function ExamScreen({ wish }: { wish: WishFor<'exam'> }): ReactElement {
  return (
    <ChainRunner
      wish={wish}
      renderCover={(cover) => <PaperIntro exam={wish} {...cover} />}
      renderResult={({ chain }) => <ExamResult exam={wish} chain={chain} />}
    />
  );
}
