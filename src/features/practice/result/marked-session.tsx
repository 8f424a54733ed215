import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isComplete, linesOf, mistakesOf, type Line } from '@/core/session/score';
import { useTranslation } from '@/i18n';
import type { ChainSession } from '@/records';
import { Button } from '@/ui/controls/button';
import { MarkedLine } from '@/ui/figures/marked-line';
import { Card } from '@/ui/layout/card';
import { sessionHref } from '@/ui/navigation/session-links';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

interface MarkedSessionProps {
  session: ChainSession;
  title: string;
  detail: string;
  score: string;
  testID?: string;
  onReview: (line: Line) => void;
}

/** A session's problems with their marks, and the way to retry its mistakes. */
export function MarkedSession({
  session,
  title,
  detail,
  score,
  testID,
  onReview,
}: MarkedSessionProps): ReactElement {
  const { t } = useTranslation();
  // What a child stopped short of is no mistake.
  const lines = linesOf(session).filter(({ attempt }) => attempt || isComplete(session));
  return (
    <>
      <Card testID={testID} style={styles.sheet}>
        <View style={styles.head}>
          <View style={styles.words}>
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            <Text variant="caption" color="inkSoft">
              {detail}
            </Text>
          </View>
          <Text testID="score" variant="title">
            {score}
          </Text>
        </View>
        {lines.map((line, index) => (
          <MarkedLine key={index} line={line} onReview={() => onReview(line)} />
        ))}
      </Card>
      {mistakesOf(session).length > 0 && (
        <Button
          testID="retry"
          label={t('practice.result.retry')}
          onPress={() => router.navigate(sessionHref({ kind: 'retry', sessionId: session.id }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: 0, paddingVertical: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
});
