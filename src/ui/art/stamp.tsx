import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { range } from '@/core/number/counts';

import { Text } from '../theme/text';
import { usePalette } from '../theme/theme';
import { Drawing } from './drawing';
import { flower } from './motifs';
import { at, dot, each, outlined, shape, svgOf } from './svg';

const PETALS = 15;
const PETAL = 'M-9-42.3C-6-50 6-50 9-42.3';

interface StampProps {
  label: string;
  size: number;
  testID?: string;
  /** A figure above the label. */
  children?: ReactNode;
}

/** A hanamaru, the flower that a teacher draws around excellent work. */
export function Stamp({ label, size, testID, children }: StampProps): ReactElement {
  const { vermilion, card } = usePalette();
  const petals = each(range(1, PETALS), (petal) =>
    at(0, 0, shape(PETAL, card), 1, (360 * petal) / PETALS),
  );
  const svg = svgOf(
    [-50, -50, 100, 100],
    dot(0, 0, 43, card),
    outlined(petals + dot(0, 0, 38, 'none'), 2, vermilion),
    children ? '' : flower(0, -22, 0.8, vermilion, card),
  );
  return (
    <View testID={testID} style={[styles.stamp, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Drawing svg={svg} width={size} height={size} />
      </View>
      {children}
      <Text variant="figure" color="vermilion" size={Math.round(size * (children ? 0.15 : 0.17))}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { alignItems: 'center', justifyContent: 'center', transform: [{ rotate: '-10deg' }] },
});
