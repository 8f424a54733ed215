import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fitted } from '../layout/fitted';
import { radius, space } from '../theme/tokens';
import { ANIMALS } from './animals';
import { Companion } from './companion';
import { Landscape } from './landscape';

/** All six animals in their country, as wide as the column that it heads. */
export function Parade({ height }: { height: number }): ReactElement {
  return (
    <View style={[styles.picture, { height }]}>
      <Landscape view="country" />
      <Fitted style={StyleSheet.absoluteFill}>
        {({ width }) => (
          <View style={styles.row}>
            {ANIMALS.map((animal) => (
              <Companion key={animal} animal={animal} size={Math.min(width / 6.4, 0.7 * height)} />
            ))}
          </View>
        )}
      </Fitted>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radius.lg, overflow: 'hidden' },
  row: { position: 'absolute', bottom: space.xs, flexDirection: 'row' },
});
