import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Answer } from '@/core/session/answer';
import type { Rules } from '@/core/planners/rules';
import { useTranslation } from '@/i18n';
import { Header } from '@/ui/layout/header';
import { Screen } from '@/ui/layout/screen';

import { MistakeReview } from './mistake-review';

interface WithReviewProps {
  title: string;
  children: (review: (answer: Answer, rules: Rules) => void) => ReactNode;
}

/** Lets a page of marked answers open the review of any of them. */
export function WithReview({ title, children }: WithReviewProps): ReactElement {
  const { t } = useTranslation();
  const [reviewed, setReviewed] = useState<{ answer: Answer; rules: Rules }>();
  const close = (): void => setReviewed(undefined);
  usePreventRemove(reviewed !== undefined, close);
  return (
    <>
      {/* Stays mounted under a review, so that the child comes back to the same place. */}
      <View style={reviewed ? styles.hidden : styles.fill}>
        {children((answer, rules) => setReviewed({ answer, rules }))}
      </View>
      {reviewed && (
        <Screen header={<Header title={title} onExit={close} />}>
          <MistakeReview {...reviewed} nextLabel={t('common.back')} onNext={close} />
        </Screen>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
