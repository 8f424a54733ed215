import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { Tappable } from '@/ui/controls/tappable';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { radius, TOUCH_SIZE } from '@/ui/theme/tokens';

import type { SessionActor } from '../session/session-machine';
import type { StripCell } from './use-strip';

/** A problem's number: underlined once it is answered, and in a broken outline until then. */
export const ProblemCell = memo(function ProblemCell({
  actor,
  index,
  number,
  isAnswered,
  isInHand,
}: StripCell & { actor: SessionActor }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const atRest = isAnswered ? 'accent' : 'inkSoft';
  const color = isInHand ? 'onPrimary' : atRest;
  const ground = isAnswered
    ? { backgroundColor: palette.accentWash }
    : [styles.open, { borderColor: palette.hairline }];
  return (
    <Tappable
      testID={`strip-${index + 1}`}
      tone={isInHand ? 'primary' : 'bare'}
      label={t(isAnswered ? 'exam.strip.answered' : 'exam.strip.open', { number })}
      onPress={() => actor.send({ type: 'GO_TO', index })}
      style={[styles.cell, !isInHand && ground]}
    >
      <Text variant="label" size={18} color={color}>
        {number}
      </Text>
      {isAnswered && <View style={[styles.line, { backgroundColor: palette[color] }]} />}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  cell: {
    width: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  open: { borderWidth: 2, borderStyle: 'dashed' },
  line: { width: 20, height: 4, borderRadius: 2 },
});
