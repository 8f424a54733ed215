import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type Text as NativeText } from 'react-native';

import type { Decimal } from '@/core/number/decimal';
import type { FlashCue } from '@/core/session/flash-schedule';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';

export interface ProjectorProps {
  terms: readonly Decimal[];
  intervalMs: number;
  termSize: number;
  /** Told of each cue just after it is drawn, so that nothing it does can delay the drawing. */
  onCue: (cue: FlashCue) => void;
}

export function TermSlide({ value, size }: { value: Decimal; size: number }): ReactElement {
  return (
    <Text testID="flash-term" variant="figure" size={size} centered>
      {value}
    </Text>
  );
}

interface CountSlideProps {
  value?: number;
  ref?: Ref<NativeText>;
}

/** Small, blue and ringed, so that a child never adds it to the terms. */
export function CountSlide({ value, ref }: CountSlideProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.ring, { borderColor: palette.accent }]}>
      <Text ref={ref} testID="flash-countdown" variant="figure" size={40} color="accent">
        {value}
      </Text>
    </View>
  );
}

export const { layer } = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});

const styles = StyleSheet.create({
  ring: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.round,
  },
});
