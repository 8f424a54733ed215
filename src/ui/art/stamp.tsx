import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '../theme/text';
import { usePalette } from '../theme/theme';

const PETALS = 14;
const petalRadius = 44;
const petalPoint = (index: number): string => {
  const angle = (2 * Math.PI * index) / PETALS;
  return `${50 + petalRadius * Math.cos(angle)} ${50 + petalRadius * Math.sin(angle)}`;
};
// The rim of a hanamaru, the flower that a teacher draws around excellent work.
const RIM = `M${petalPoint(0)}${Array.from({ length: PETALS }, (_, index) => `A12.5 12.5 0 0 1 ${petalPoint(index + 1)}`).join('')}Z`;

interface StampProps {
  label: string;
  size: number;
  testID?: string;
}

export function Stamp({ label, size, testID }: StampProps): ReactElement {
  const { vermilion } = usePalette();
  return (
    <View testID={testID} style={[styles.stamp, { width: size, height: size }]}>
      <Svg
        aria-hidden
        viewBox="0 0 100 100"
        fill="none"
        stroke={vermilion}
        style={StyleSheet.absoluteFill}
      >
        <Path d={RIM} strokeWidth={2} strokeLinejoin="round" />
        <Circle cx={50} cy={50} r={39} strokeWidth={1.6} />
        <Circle cx={50} cy={50} r={36} strokeWidth={0.7} />
      </Svg>
      <Text variant="figure" color="vermilion" size={Math.round(size * 0.165)}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { alignItems: 'center', justifyContent: 'center', transform: [{ rotate: '-10deg' }] },
});
