import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useShallow } from 'zustand/shallow';

import type { SpriteProps } from './live';

/** A picture that a store moves about. It takes no touches, and a screen reader passes it by. */
export function Sprite<State>({
  store,
  select,
  faces,
  children,
}: SpriteProps<State>): ReactElement | null {
  const selectSteadily = useShallow(select);
  const pose = useSyncExternalStore(store.subscribe, () => selectSteadily(store.getState()));
  const isStill = useReducedMotion();
  if (!pose) return null;
  const { x, y, face = '', scale = 1, glideMs = 0, testID } = pose;
  return (
    <Animated.View
      testID={testID}
      aria-hidden
      style={[
        styles.sprite,
        {
          transform: [{ translateX: x }, { translateY: y }, { scale }],
          transitionProperty: 'transform',
          transitionDuration: isStill ? 0 : glideMs,
          transitionTimingFunction: 'ease-out',
        },
      ]}
    >
      {faces?.[face] ?? children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sprite: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
