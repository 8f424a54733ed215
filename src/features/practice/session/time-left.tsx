import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { tick, timeLeftMs } from '@/core/session/timing';
import { useTranslation } from '@/i18n';
import { clockTime } from '@/i18n/durations';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

import type { SessionActor } from './session-machine';

const REFRESH_MS = 200;
function secondsLeft(actor: SessionActor): number {
  const { session, now } = actor.getSnapshot().context;
  return Math.ceil(timeLeftMs(tick(session, now())) / 1000);
}

/** The examination clock. It ticks on its own, so that the rest of the screen stays still. */
export function TimeLeft({ actor }: { actor: SessionActor }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [seconds, setSeconds] = useState(() => secondsLeft(actor));
  useEffect(() => {
    const timer = setInterval(() => {
      const left = secondsLeft(actor);
      // An answer that is being written is no longer due.
      if (left !== Infinity) setSeconds(left);
    }, REFRESH_MS);
    return () => clearInterval(timer);
  }, [actor]);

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
