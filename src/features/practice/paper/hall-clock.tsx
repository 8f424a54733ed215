import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { TimePie } from '@/ui/figures/time-pie';
import { useBySize, useGutter, useLayout } from '@/ui/layout/use-layout';
import { Text } from '@/ui/theme/text';
import { COLUMN_WIDTH } from '@/ui/theme/tokens';

import type { SessionActor } from '../session/session-machine';
import { useTimeLeft } from '../session/use-time-left';
import { FinishButton } from './finish-button';

/** The clock on the wall, large enough to read from across a table. */
export function HallClock({ actor }: { actor: SessionActor }): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const gap = useGutter();
  const size = useBySize({ short: 64, phone: 88, tablet: 140 });
  const { time, share } = useTimeLeft(actor);
  // A locked screen could not call the end.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={[styles.page, { gap }]}>
      <View
        accessible
        role="timer"
        aria-label={t('practice.timeLeft', { time })}
        style={[styles.clock, { gap: 2 * gap }, isLandscape && styles.beside]}
      >
        <TimePie share={share} size={2 * size} />
        <Text testID="time-left" variant="figure" size={size}>
          {time}
        </Text>
      </View>
      <Text role="status" color="inkSoft" centered>
        {t('exam.onPaper.working')}
      </Text>
      <FinishButton actor={actor} style={styles.finish} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  clock: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  beside: { flexDirection: 'row' },
  finish: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
