import type { TouchData } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';

import { isWithin, type Disc } from './disc';

const shield = makeMutable<Disc | undefined>(undefined);

/** Keeps new touches off one spot of the window, or off none. */
export function setShield(disc: Disc | undefined): void {
  shield.set(disc);
}

/** A gesture that runs on the UI thread asks this of each finger that lands. */
export function isShielded({ absoluteX: x, absoluteY: y }: TouchData): boolean {
  'worklet';
  return isWithin(shield.get(), { x, y });
}
