import { memo, useEffect, useMemo, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useTranslation } from '@/i18n';
import { rodName } from '@/i18n/rod-names';

import { rodLeft } from '../geometry';
import { Bead } from './bead';
import { beadName, type BeadFieldProps } from './bead-field-props';
import { createBeadMotion, type RodMotion } from './bead-motion';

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
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {rods.reverse()}
      </View>
    </GestureDetector>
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
  const digit = useSyncExternalStore(controller.subscribe, () => controller.rods()[rod] ?? 0);
  const place = rod - geometry.unitRod;
  return (
    <View
      testID={`rod-${place}`}
      accessible
      accessibilityRole="adjustable"
      aria-label={rodName(t, place)}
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
        <Bead
          key={bead}
          testID={`bead-${place}-${beadName(bead)}`}
          {...{ geometry, fade, bead, position }}
          isHeld={motion.isHeld}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rod: { position: 'absolute', top: 0, bottom: 0 },
});
