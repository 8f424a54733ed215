import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HAND_BOX, handSvg } from '@/abacus/art/hand';
import { Drawing } from '@/ui/art/drawing';
import { Hop } from '@/ui/art/hop';
import { useBySize } from '@/ui/layout/use-layout';

/** The teacher's hand, tapping its parent, or from `below` the beads above it. It takes no touches. */
export function PointingHand({ from }: { from: 'above' | 'right' | 'below' }): ReactElement {
  const unit = useBySize({ short: 0.42, phone: 0.52, tablet: 0.7 });
  const [left, top, width, height] = HAND_BOX;
  return (
    <View testID="pointing-hand" style={[styles.tip, styles[from]]}>
      <Hop times={3} height={20 * unit}>
        <View style={styles.point}>
          <View style={{ position: 'absolute', left: left * unit, top: top * unit }}>
            <Drawing svg={handSvg('index')} width={width * unit} height={height * unit} />
          </View>
        </View>
      </Hop>
    </View>
  );
}

const styles = StyleSheet.create({
  tip: { position: 'absolute', pointerEvents: 'none' },
  point: { width: 1, height: 1 },
  above: { left: '22%', top: '38%', transform: [{ rotate: '195deg' }] },
  below: { left: '50%', top: '-130%' },
  right: { left: '72%', top: '50%', transform: [{ rotate: '-55deg' }] },
});
