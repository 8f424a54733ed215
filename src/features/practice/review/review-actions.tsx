import type { ReactElement } from 'react';

import { PlayerControls } from '@/features/coach';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { ACTION } from '@/ui/layout/workbench';

import type { Review } from './use-review';

interface ReviewActionsProps {
  review: Review;
  nextLabel: string;
  onNext: () => void;
}

export function ReviewActions({ review, nextLabel, onNext }: ReviewActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {review.demonstration ? (
        <PlayerControls player={review.demonstration.player} />
      ) : (
        <Button
          testID="show-me"
          kind="secondary"
          label={t('coach.showMe')}
          onPress={review.showMe}
          style={ACTION.minor}
        />
      )}
      <Button testID="next" label={nextLabel} onPress={onNext} style={ACTION.main} />
    </>
  );
}
