import type { ReactElement } from 'react';

import { CoachCard, SlipCard } from '@/features/coach';
import { FlashReview } from '@/features/flash';

import { AnswerPair } from './answer-pair';
import type { Review } from './use-review';

export function ReviewPanel({ review }: { review: Review }): ReactElement {
  return (
    <>
      <AnswerPair item={review.item} attempt={review.attempt} />
      <Explanation {...review} />
    </>
  );
}

function Explanation({ item, attempt, diagnosis, demonstration }: Review): ReactElement {
  if (demonstration) return <CoachCard {...demonstration.card} />;
  if (item.prompt.kind === 'flashed')
    return <FlashReview terms={attempt.task.operands} intervalMs={item.prompt.intervalMs} />;
  return <SlipCard attempt={attempt} diagnosis={diagnosis} isTyped={item.input.kind !== 'beads'} />;
}
