import { useState, type ReactElement } from 'react';

import { useAbacus } from '@/abacus';
import { mark } from '@/core/session/marking';
import type { Problem } from '@/core/session/score';
import { freshWork } from '@/core/session/work';
import { useTranslation } from '@/i18n';

import { Bench } from '../bench/bench';
import { benchFrame } from '../bench/bench-frame';
import { ReviewActions } from './review-actions';
import { ReviewPanel } from './review-panel';
import { ReviewSpeech } from './review-speech';
import { useReview } from './use-review';

/** The review of a past mistake, or of a blank, on a screen of its own. */
export function MistakeReview({
  problem: { item, attempt },
  isExam,
  opensOnReplay,
  onBack,
}: {
  problem: Problem;
  isExam: boolean;
  opensOnReplay: boolean;
  onBack: () => void;
}): ReactElement | undefined {
  const { t } = useTranslation();
  const [shown] = useState(
    () => attempt ?? { ...mark(item, freshWork(item)), order: 0, activeMs: 0 },
  );
  const abacus = useAbacus(benchFrame(item), shown.beads ?? '0');
  const review = useReview(item, shown, abacus, opensOnReplay);
  return (
    review && (
      <Bench
        panel={<ReviewPanel review={review} />}
        panelHeight={review.panelHeight}
        speech={review.hasSpeech && <ReviewSpeech review={review} isExam={isExam} />}
        beads={review.beads}
        actions={
          <ReviewActions isPast review={review} nextLabel={t('common.back')} onNext={onBack} />
        }
      />
    )
  );
}
