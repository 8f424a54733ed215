import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eye from 'lucide-react-native/icons/eye';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { ACTION } from '@/ui/layout/workbench';

import type { Review } from './use-review';
import { ViewButton } from './view-button';

interface ReviewActionsProps {
  review: Review;
  nextLabel: string;
  /** A past mistake leads back, rather than on. */
  isPast?: boolean;
  /** Points a child who may not read to Show me, until they open a view. */
  pointer?: ReactNode;
  onNext: () => void;
}

export function ReviewActions({
  review,
  nextLabel,
  isPast,
  pointer,
  onNext,
}: ReviewActionsProps): ReactElement {
  const { t } = useTranslation();
  const { view, open, hasMoves, canTryAgain } = review;
  return (
    <>
      {hasMoves && (
        <ViewButton
          testID="my-moves"
          icon={RotateCcw}
          label={t('coach.myMoves')}
          isOn={view === 'myMoves'}
          onPress={() => open('myMoves')}
          style={ACTION.minor}
        />
      )}
      <ViewButton
        testID="show-me"
        icon={Eye}
        label={t('coach.showMe')}
        isOn={view === 'showMe'}
        onPress={() => open('showMe')}
        style={ACTION.minor}
      >
        {view === 'myBeads' && pointer}
      </ViewButton>
      {canTryAgain && (
        <ViewButton
          testID="try-again"
          icon={Pointer}
          label={t('coach.tryAgain')}
          isOn={view === 'tryAgain'}
          onPress={() => open('tryAgain')}
          style={styles.brief}
        />
      )}
      <Button
        testID="next"
        icon={isPast ? undefined : ArrowRight}
        label={nextLabel}
        onPress={onNext}
        style={styles.next}
      />
    </>
  );
}

const styles = StyleSheet.create({
  brief: { flex: 0.7 },
  next: { flex: 1.3, flexDirection: 'row-reverse', gap: 2, paddingHorizontal: 0 },
});
