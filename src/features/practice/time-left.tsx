import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { clockTime } from '@/i18n/durations';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

import { timeLeftMs, type Round } from './session/round';

const REFRESH_MS = 200;
const secondsLeft = (round: Round): number => Math.ceil(timeLeftMs(round, Date.now()) / 1000);

/** The examination clock. It ticks on its own, so that the rest of the screen stays still. */
export function TimeLeft({ round }: { round: Round }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [seconds, setSeconds] = useState(() => secondsLeft(round));
  useEffect(() => {
    const timer = setInterval(() => setSeconds(secondsLeft(round)), REFRESH_MS);
    return () => clearInterval(timer);
  }, [round]);

  const time = clockTime(seconds * 1000);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('practice.timeLeft', { time })}
      style={styles.clock}
    >
      <Timer aria-hidden color={palette.accent} size={18} />
      <Text testID="time-left" variant="label" color="accent">
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { flexDirection: 'row', alignItems: 'center', gap: space.xs / 2, marginRight: space.sm },
});
