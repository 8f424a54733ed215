import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fingerOf, type BeadMove } from '@/core/soroban/moves';
import { onesUp } from '@/core/soroban/rods';
import { useTranslation } from '@/i18n';
import { Text } from '@/ui/theme/text';
import { palettes, radius, space } from '@/ui/theme/tokens';

import { beadTop, FIVE, rodLeft, type Geometry } from './geometry';

const { primary, pine, onPrimary } = palettes.light;

/** An arrow on the bead to push, with the finger that pushes it. */
export function Cue({ move, geometry }: { move: BeadMove; geometry: Geometry }): ReactElement {
  const { t } = useTranslation();
  const { rod, amount, from } = move;
  const finger = fingerOf(move);
  const farthestOne = onesUp(from) + amount + Number(amount < 0);
  const bead = Math.abs(amount) === 5 ? FIVE : farthestOne;
  const isDown = amount > 0 === (bead === FIVE);
  const size = Math.max(22, geometry.beadHeight * 0.86);
  const color = finger === 'thumb' ? primary : pine;
  const top = beadTop(geometry, bead, Number(amount < 0)) + (geometry.beadHeight - size) / 2;
  // The name goes on the side with room for it.
  const isNamedLeft = rod < geometry.rodCount / 2;
  const centre = rodLeft(geometry, rod) + geometry.pitch / 2;
  const place = isNamedLeft
    ? { right: geometry.width - centre - size / 2 }
    : { left: centre - size / 2 };
  return (
    <View
      testID={`cue-${rod}-${bead || 'five'}`}
      style={[styles.cue, place, { top, flexDirection: isNamedLeft ? 'row-reverse' : 'row' }]}
    >
      <View
        style={[
          styles.disc,
          { width: size, height: size, backgroundColor: color },
          isDown && styles.down,
        ]}
      >
        <ArrowUp aria-hidden color={onPrimary} size={size * 0.68} strokeWidth={2.8} />
      </View>
      <Text
        variant="label"
        size={Math.max(11, Math.round(size * 0.32))}
        style={[styles.name, { backgroundColor: color }]}
      >
        {t(`abacus.finger.${finger}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cue: { position: 'absolute', alignItems: 'center', gap: 2, pointerEvents: 'none' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: onPrimary,
    borderRadius: radius.round,
  },
  down: { transform: [{ rotate: '180deg' }] },
  name: {
    color: onPrimary,
    paddingHorizontal: space.xs + 2,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
});
