import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBySize } from '../layout/use-layout';
import { usePalette } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { Tappable, type TappableProps } from './tappable';

/** A picture to choose. It keeps its colours when chosen, and gains an outline and a tick. */
export function ChoiceCard({
  isChosen,
  style,
  children,
  ...props
}: TappableProps & { isChosen: boolean }): ReactElement {
  const { accent, card } = usePalette();
  const tickSize = useBySize({ short: 10, phone: 13, tablet: 18 });
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      {...props}
      style={[style, isChosen && { boxShadow: `0 2px 0 ${accent}` }]}
    >
      {children}
      {isChosen && (
        <View style={[styles.outline, { borderColor: accent }]}>
          <View style={[styles.tick, { backgroundColor: accent, margin: tickSize / 3 }]}>
            <Check aria-hidden color={card} size={tickSize} strokeWidth={4} />
          </View>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderRadius: radius.lg,
    pointerEvents: 'none',
  },
  tick: { alignSelf: 'flex-start', padding: space.xs, borderRadius: radius.round },
});
