import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '../theme/theme';
import { radius, space } from '../theme/tokens';

/** Holds what the companion says. Its tail points left, to where the companion stands. */
export function SpeechBubble({ style, children, ...props }: ViewProps): ReactElement {
  const ground = { backgroundColor: usePalette().accentWash };
  return (
    <View {...props} style={[styles.bubble, ground, style]}>
      <View style={[styles.tail, ground]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    justifyContent: 'center',
    marginLeft: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  tail: {
    position: 'absolute',
    left: -5,
    bottom: space.md,
    width: 14,
    height: 14,
    borderRadius: 3,
    transform: [{ rotate: '45deg' }],
  },
});
