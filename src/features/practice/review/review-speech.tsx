import ChevronsDown from 'lucide-react-native/icons/chevrons-down';

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Advice, LiveAdvice, type Guidance } from '@/features/coach';
import { useTranslation } from '@/i18n';
import { useLearner } from '@/records';
import { Companion, type CompanionProps } from '@/ui/art/companion';
import { SpeechBubble } from '@/ui/art/speech-bubble';
import { useBySize, useLayout } from '@/ui/layout/use-layout';
import { space } from '@/ui/theme/tokens';

import type { Review } from './use-review';
import { ViewButton } from './view-button';

interface ReviewSpeechProps {
  review: Review;
  /** The companion stays away from an examination, and from its marking. */
  isExam?: boolean;
  /** Stands in the companion's place. */
  speaker?: ReactNode;
}

/** The coach's words, with the ways to act on them. */
export function ReviewSpeech({ review, isExam, speaker }: ReviewSpeechProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const side = useBySize({ short: 48, phone: 58, tablet: 84 });
  const { view, words, guide, index, findingCount: count } = review;
  return (
    <View style={styles.row}>
      {speaker}
      {!speaker &&
        !isExam &&
        (guide ? (
          <Onlooker guide={guide} />
        ) : (
          <Speaker mood={view === 'myBeads' ? 'thinking' : 'waiting'} />
        ))}
      <SpeechBubble style={[styles.bubble, isShort && styles.tight]}>
        {guide ? <LiveAdvice isSmall store={guide.store} /> : <Advice isSmall {...words} />}
      </SpeechBubble>
      {count > 1 && view === 'myBeads' && (
        <ViewButton
          testID="next-slip"
          worksAs="stepper"
          icon={ChevronsDown}
          label={`${index + 1}/${count}`}
          aria-label={t('coach.nextSlip', { number: index + 1, total: count })}
          onPress={review.nextFinding}
          style={{ minWidth: side, minHeight: side }}
        />
      )}
    </View>
  );
}

function Speaker({ mood }: Pick<CompanionProps, 'mood'>): ReactElement {
  const size = useBySize({ short: 40, phone: 60, tablet: 96 });
  return <Companion headOnly animal={useLearner().picture} mood={mood} size={size} />;
}

/** Keeps away while the child works, and comes back pleased. */
function Onlooker({ guide }: { guide: Guidance }): ReactElement | null {
  return useStore(guide.store, ({ isDone }) => isDone) ? <Speaker mood="pleased" /> : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  bubble: { flex: 1 },
  tight: { marginLeft: space.xs, paddingHorizontal: space.sm, paddingVertical: 2 },
});
