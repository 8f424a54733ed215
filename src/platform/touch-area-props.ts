import type { ViewProps } from 'react-native';

import type { Point } from './disc';

export interface Finger extends Point {
  readonly id: number;
}

export type FingerPhase = 'down' | 'move' | 'up' | 'cancel';

export interface TouchAreaProps extends ViewProps {
  disabled?: boolean;
  /** The way on from this screen. In a browser it takes the keyboard's focus, and Enter. */
  isMain?: boolean;
  /** Follows each finger that lands on the area, whatever other fingers are doing. */
  onFinger: (phase: FingerPhase, finger: Finger) => void;
  /** For a press with no finger: a keyboard's, a switch's or a screen reader's. */
  onActivate: () => void;
}
