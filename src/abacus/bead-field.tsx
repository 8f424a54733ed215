import { memo, useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTranslation } from '@/i18n';
import { rodName } from '@/i18n/rod-names';
import { Drawing } from '@/ui/art/drawing';

import { BEAD_SVG } from './art';
import { beadOpacity, beadTestId, type BeadFieldProps } from './bead-field-props';
import { createBeadMotion, type RodMotion } from './bead-motion';
import { useRodDigit } from './controller';
import { beadTop, rodLeft } from './geometry';

export const BeadField = memo(function BeadField(props: BeadFieldProps): ReactElement {
  const { controller, geometry, locked } = props;
  const motion = useMemo(() => createBeadMotion(controller), [controller]);
  const gesture = useMemo(
    () => motion.gesture(geometry).enabled(!locked),
    [motion, geometry, locked],
  );

  useEffect(() => {
    // A rotation or a lock lets go of every bead.
    motion.rest();
    return controller.subscribe(({ cause }) => cause === 'set' && motion.rest());
  }, [controller, motion, gesture]);

  const rods = motion.rods.map((rodMotion, rod) => (
    <Rod key={rod} {...props} rod={rod} motion={rodMotion} onAdjusted={motion.rest} />
  ));
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {rods.reverse()}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
});

interface RodProps extends BeadFieldProps {
  rod: number;
  motion: RodMotion;
  onAdjusted: () => void;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function Rod({
  controller,
  geometry,
  locked,
  fade,
  rod,
  motion,
  onAdjusted,
}: RodProps): ReactElement {
  const { t } = useTranslation();
  const digit = useRodDigit(controller, rod);
  return (
    <View
      testID={`rod-${rod}`}
      accessible
      accessibilityRole="adjustable"
      aria-label={rodName(t, rod)}
      aria-valuemin={0}
      aria-valuemax={9}
      aria-valuenow={digit}
      aria-valuetext={String(digit)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        if (locked) return;
        controller.commit(
          rod,
          actionName === 'increment' ? Math.min(9, digit + 1) : Math.max(0, digit - 1),
        );
        onAdjusted();
      }}
      style={[styles.rod, { left: rodLeft(geometry, rod), width: geometry.pitch }]}
    >
      {motion.positions.map((position, bead) => (
        <Bead key={bead} {...{ geometry, fade, rod, bead, position }} isHeld={motion.isHeld} />
      ))}
    </View>
  );
}

interface BeadProps extends Pick<RodProps, 'geometry' | 'fade' | 'rod'> {
  bead: number;
  position: SharedValue<number>;
  isHeld: SharedValue<boolean>;
}

const Bead = memo(function Bead({
  geometry,
  fade,
  rod,
  bead,
  position,
  isHeld,
}: BeadProps): ReactElement {
  const moving = useAnimatedStyle(() => ({
    opacity: beadOpacity(fade, isHeld.get()),
    transform: [{ translateY: beadTop(geometry, bead, position.get()) }],
  }));
  return (
    <Animated.View testID={beadTestId(rod, bead)} style={[styles.bead, moving]}>
      <Drawing svg={BEAD_SVG} width={geometry.pitch} height={geometry.beadHeight} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  rod: { position: 'absolute', top: 0, bottom: 0 },
  bead: { position: 'absolute', pointerEvents: 'none' },
});
