import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Problem } from '@/core/session/score';
import { Coverable } from '@/ui/layout/coverable';
import { Header } from '@/ui/layout/header';
import { Screen } from '@/ui/layout/screen';

import { MistakeReview } from './mistake-review';

interface WithReviewProps {
  title: string;
  isExam?: boolean;
  /** The child's moves play at once, where there are any. */
  opensOnReplay?: boolean;
  children: (review: (problem: Problem) => void) => ReactNode;
}

/** Lets a page of marked answers open the review of any of them. */
export function WithReview({
  title,
  isExam = false,
  opensOnReplay = false,
  children,
}: WithReviewProps): ReactElement {
  const [reviewed, setReviewed] = useState<Problem>();
  const close = (): void => setReviewed(undefined);
  usePreventRemove(reviewed !== undefined, close);
  return (
    <>
      <Coverable isCovered={reviewed !== undefined}>{children(setReviewed)}</Coverable>
      {reviewed && (
        <Screen header={<Header title={title} onExit={close} />}>
          <MistakeReview
            problem={reviewed}
            isExam={isExam}
            opensOnReplay={opensOnReplay}
            onBack={close}
          />
        </Screen>
      )}
    </>
  );
}
