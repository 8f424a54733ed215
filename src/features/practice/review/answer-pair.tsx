import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { writeNumber } from '@/core/number/digits';
import type { Attempt } from '@/core/session/attempt';
import type { Item } from '@/core/session/item';
import { readBeads } from '@/core/session/marking';
import { answerOf, writeAmount } from '@/core/tasks/task';
import { useTranslation } from '@/i18n';
import { Mark } from '@/ui/art/mark';
import { Card } from '@/ui/layout/card';
import { fitFigures, LINE_EM } from '@/ui/figures/fit-figures';
import { LiveView } from '@/ui/theme/announcement';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';
import { useBySize, useLayout } from '@/ui/layout/use-layout';
import { useSize } from '@/ui/layout/use-size';

/** "Your answer" beside "Correct answer", in one size of type. */
export function AnswerPair({ item, attempt }: { item: Item; attempt: Attempt }): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const [box, measured] = useSize();
  const { task, beads } = attempt;
  const given = attempt.given === null ? '—' : writeAmount(task, attempt.given);
  const correct = writeAmount(task, answerOf(task));
  const maxSize = useBySize({ short: 24, phone: 36, tablet: 52 });
  const room = { width: box ? box.width / 2 - space.lg : Infinity, height: Infinity };
  const size = fitFigures(room, 1, Math.max(given.length, correct.length), maxSize);
  // One height at any size, so that the fitting moves nothing below.
  const line = { lineHeight: Math.round(maxSize * LINE_EM) };

  const side = (
    testID: string,
    label: string,
    figure: string,
    mark: 'wrong' | 'right',
    note?: string,
  ): ReactElement => (
    <Card style={[styles.side, { paddingVertical: isShort ? space.xs : space.sm }]}>
      <View style={styles.caption}>
        <Mark kind={mark} size={isShort ? 11 : 15} />
        <Text
          variant="caption"
          color="inkSoft"
          size={isShort ? 11 : undefined}
          centered
          style={styles.words}
        >
          {label}
        </Text>
      </View>
      <Text
        testID={testID}
        variant="figure"
        color={mark === 'right' ? 'vermilion' : 'ink'}
        size={size}
        numberOfLines={1}
        style={line}
      >
        {figure}
      </Text>
      {note !== undefined && (
        <Text testID="left-over" variant="caption" color="vermilion" centered>
          {note}
        </Text>
      )}
    </Card>
  );

  const spare = item.input.kind === 'beads' && beads ? readBeads(task, beads).leftOver : '0';
  const leftOver =
    spare === '0' ? undefined : t('practice.leftOver', { beads: writeNumber(spare) });
  return (
    <LiveView role="alert" style={styles.pair} {...measured}>
      {side('your-answer', t('practice.yourAnswer'), given, 'wrong', leftOver)}
      {side('correct-answer', t('practice.correctAnswer'), correct, 'right')}
    </LiveView>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  words: { flexShrink: 1 },
  pair: { flexDirection: 'row', gap: space.sm },
  side: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: space.xs },
});
