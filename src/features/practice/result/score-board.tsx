import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isPassed, scoreOf } from '@/core/session/score';
import type { Session } from '@/core/session/session';
import { useTranslation, type TFunction } from '@/i18n';
import { clockTime } from '@/i18n/durations';
import { MarksRow } from '@/ui/figures/marks-row';
import { useBySize, useGutter, useLayout } from '@/ui/layout/use-layout';
import { surface } from '@/ui/theme/surface';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';

import { marksOf } from '../marks-of';
import { Cheer } from './cheer';

/** Why it ended as it did, or why there is no stamp. */
function explanation(t: TFunction, session: Session): string | undefined {
  const { policy, source, retryOf } = session.plan;
  if (session.ending === 'longBreak' || session.ending === 'timeUp')
    return t(`practice.result.${session.ending}`);
  if (isPassed(session) || retryOf) return undefined;
  if (policy.passScore !== undefined)
    return t('practice.result.passAt', { score: policy.passScore });
  return source.kind === 'graded' ? t('practice.result.assisted') : undefined;
}

export function ScoreBoard({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isLandscape, isTablet } = useLayout();
  const padding = useGutter();
  const size = useBySize({ short: 44, phone: 68, tablet: 104 });
  const { correct, total } = scoreOf(session);
  const why = explanation(t, session);
  return (
    <View
      style={[
        surface(palette, 'card'),
        styles.board,
        { borderRadius: radius.xl },
        isLandscape && styles.beside,
      ]}
    >
      <Cheer session={session} />
      <View
        style={[
          styles.figures,
          { paddingVertical: padding, gap: padding },
          isLandscape && { width: isTablet ? 400 : 296 },
        ]}
      >
        <Text testID="score" variant="figure" size={size}>
          {correct}
          <Text
            variant="figure"
            color="inkSoft"
            size={Math.round(0.45 * size)}
          >{` / ${total}`}</Text>
        </Text>
        <MarksRow marks={marksOf(session)} />
        <View style={styles.notes}>
          <Text color="inkSoft" centered>
            {`${t('practice.result.time')}  `}
            <Text testID="time-taken" variant="heading">
              {clockTime(session.stopwatch.activeMs)}
            </Text>
          </Text>
          {why && (
            <Text variant="caption" color="inkSoft" centered>
              {why}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, overflow: 'hidden' },
  beside: { flexDirection: 'row' },
  figures: { alignItems: 'center', justifyContent: 'center' },
  notes: { paddingHorizontal: space.sm },
});
