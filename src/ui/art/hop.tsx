import type { ReactElement, ReactNode } from 'react';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { HOP_MS } from '../theme/tokens';

export interface HopProps {
  times: number;
  height: number;
  children: ReactNode;
}

/** Hops as it appears, then stands still. Under Reduce Motion it only stands. */
export function Hop({ times, height, children }: HopProps): ReactElement {
  const hop: CSSAnimationProperties = {
    animationName: {
      from: { transform: [{ translateY: 0 }] },
      to: { transform: [{ translateY: -height }] },
    },
    animationDuration: HOP_MS / 2,
    animationIterationCount: 2 * times,
    animationDirection: 'alternate',
    animationTimingFunction: 'ease-out',
  };
  return <Animated.View style={useReducedMotion() ? undefined : hop}>{children}</Animated.View>;
}
