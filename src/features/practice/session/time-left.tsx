import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { TimePie } from '@/ui/figures/time-pie';
import { useBySize } from '@/ui/layout/use-layout';
import { surface } from '@/ui/theme/surface';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';

import type { SessionActor } from './session-machine';
import { useTimeLeft } from './use-time-left';

export function TimeLeft({ actor }: { actor: SessionActor }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const size = useBySize({ short: 15, phone: 17, tablet: 28 });
  const { time, share } = useTimeLeft(actor);
  const pill = {
    gap: size / 4,
    paddingHorizontal: size / 2,
    marginRight: size / 2,
    borderRadius: radius.round,
  };
  return (
    <View
      accessible
      role="timer"
      aria-label={t('practice.timeLeft', { time })}
      style={[surface(palette, 'card'), styles.clock, pill]}
    >
      <TimePie share={share} size={size} />
      <Text testID="time-left" variant="figure" size={size}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
});
