import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WrongDigit } from '@/core/session/marking';
import { LINE_EM } from '@/ui/figures/fit-figures';
import { Text } from '@/ui/theme/text';
import { useBySize } from '@/ui/layout/use-layout';

import { rodLeft, type Geometry } from './geometry';

/** The height that the right digits take above the frame. */
export function useDigitRoom(): number {
  return useBySize({ short: 24, phone: 34, tablet: 53 });
}

/** Tints each wrong rod, and writes the right digit above it. */
export function WrongRods({
  digits,
  geometry,
}: {
  digits: readonly WrongDigit[];
  geometry: Geometry;
}): ReactElement[] {
  const room = useDigitRoom();
  return digits.map(({ rod, correctDigit }) => {
    const column = { left: rodLeft(geometry, rod), width: geometry.pitch };
    return (
      <Fragment key={rod}>
        <View
          testID={`wrong-rod-${rod}`}
          style={[styles.tint, column, { top: geometry.frame, bottom: geometry.frame }]}
        />
        <Text
          testID={`correct-digit-${rod}`}
          variant="figure"
          color="vermilion"
          size={Math.floor(room / LINE_EM)}
          centered
          style={[styles.digit, column, { top: -room }]}
        >
          {correctDigit}
        </Text>
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  tint: { position: 'absolute', backgroundColor: 'rgba(226, 52, 28, 0.46)', pointerEvents: 'none' },
  digit: { position: 'absolute' },
});
