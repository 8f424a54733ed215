import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable, type TappableProps } from './tappable';
import { surface } from '../theme/surface';
import { usePalette } from '../theme/theme';
import { radius } from '../theme/tokens';

/** The one big thing to press, ringed so that it stands out from scenery. */
export function PlayButton({
  size,
  style,
  ...props
}: Omit<TappableProps, 'children'> & { size: number }): ReactElement {
  const palette = usePalette();
  const ring = Math.round(size / 20);
  const light = palette.onPrimary;
  return (
    <Tappable
      tone="bare"
      {...props}
      style={[
        {
          width: size,
          height: size,
          padding: ring,
          paddingBottom: ring + 3,
          borderRadius: radius.round,
        },
        { backgroundColor: light, boxShadow: `0 0 0 ${1.5 * ring}px ${light}59` },
        style,
      ]}
    >
      <View style={[surface(palette, 'primary'), styles.face, { borderRadius: radius.round }]}>
        <Play
          aria-hidden
          color={light}
          fill={light}
          size={0.4 * size}
          style={{ marginLeft: ring / 2 }}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
