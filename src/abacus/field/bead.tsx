import sheet from '@assets/images/beads.png';
import { memo, useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { SchemeContext } from '@/ui/theme/theme';

import { SHEET_WOODS } from '../art/bead';
import { beadTop } from '../geometry';
import { beadOpacity, type BeadFieldProps } from './bead-field-props';
import { countsAt } from './touches';

interface BeadProps extends Pick<BeadFieldProps, 'geometry' | 'fade'> {
  testID: string;
  bead: number;
  position: SharedValue<number>;
  isHeld: SharedValue<boolean>;
}

/** Two native views: a window that slides on the rod, and the shared sheet of woods behind it. */
export const Bead = memo(function Bead({
  testID,
  geometry,
  fade,
  bead,
  position,
  isHeld,
}: BeadProps): ReactElement {
  const { pitch: width, beadHeight: height } = geometry;
  const counted = SHEET_WOODS.indexOf('counted');
  const resting = SHEET_WOODS.indexOf(useContext(SchemeContext));
  const sliding = useAnimatedStyle(() => ({
    opacity: beadOpacity(fade, isHeld.get()),
    transform: [{ translateY: beadTop(geometry, bead, position.get()) }],
  }));
  const wood = useAnimatedStyle(() => ({
    transform: [{ translateX: -width * (countsAt(position.get()) ? counted : resting) }],
  }));
  return (
    <Animated.View testID={testID} style={[styles.window, { width, height }, sliding]}>
      <Animated.Image
        source={sheet}
        resizeMode="stretch"
        // Android would fade it in, and shrink it coarsely on every frame.
        fadeDuration={0}
        resizeMethod="resize"
        style={[{ width: SHEET_WOODS.length * width, height }, wood]}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  window: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
