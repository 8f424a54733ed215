import type { TouchData } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';

import { isWithin, type Disc, type Point } from './disc';

let shield: Disc | undefined;
/** The UI thread's copy, which follows a moment behind. */
const shared = makeMutable(shield);

/** Keeps new touches off one spot of the window, or off none. */
export function setShield(disc: Disc | undefined): void {
  shield = disc;
  shared.set(disc);
}

export function isUnderShield(point: Point): boolean {
  return isWithin(shield, point);
}

/** A gesture that runs on the UI thread asks this of each finger that lands. */
export function isShielded({ absoluteX: x, absoluteY: y }: TouchData): boolean {
  'worklet';
  return isWithin(shared.get(), { x, y });
}
