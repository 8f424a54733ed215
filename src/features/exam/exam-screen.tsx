import { useState, type ReactElement } from 'react';

import type { WishFor } from '@/core/planners/wish';
import { ChainRunner } from '@/features/practice';

import { ExamCover } from './exam-cover';
import { ExamResult } from './exam-result';
import { StartCall } from './start-call';

/** A sitting is a chain of papers, each behind its cover, that are all marked at the end. */
export function ExamScreen({ wish }: { wish: WishFor<'exam'> }): ReactElement {
  // Kept here, since taking up a printed paper changes the wish and so begins another chain.
  const [isCalling, setCalling] = useState(false);
  return (
    <ChainRunner
      wish={wish}
      renderCover={(cover) =>
        isCalling && wish.printout ? (
          <StartCall {...cover} onOver={() => setCalling(false)} />
        ) : (
          <ExamCover {...cover} exam={wish} onCall={() => setCalling(true)} />
        )
      }
      renderResult={({ chain }) => <ExamResult exam={wish} chain={chain} />}
    />
  );
}
