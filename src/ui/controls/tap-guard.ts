// A finger is on its way before its owner sees the screen change. These rules keep it from
// pressing what was not there when it set out.

import type { Point } from '@/platform/disc';
import { setShield } from '@/platform/shield';

import { TOUCH_SIZE } from '../theme/tokens';

export const DOUBLE_TAP_MS = 350;
/** Never reaches the middle of a neighbouring control. */
const SPOT_RADIUS = TOUCH_SIZE / 2;

let presses = 0;
let wasJustPressed = false;
/** The controls that have just gone though nobody pressed anything, as when time runs out. */
const vanished = new Set<string>();

/** Counts from the next frame, so that a slow screen does not use the time up unseen. */
function afterRest(done: () => void): void {
  requestAnimationFrame(() => setTimeout(done, DOUBLE_TAP_MS));
}

/** Rests the spot that was pressed, whatever appears there. */
export function notePress(at?: Point): void {
  const press = ++presses;
  wasJustPressed = true;
  setShield(at && { x: at.x, y: at.y, radius: SPOT_RADIUS });
  afterRest(() => {
    if (press !== presses) return;
    wasJustPressed = false;
    setShield(undefined);
  });
}

export function pressCount(): number {
  return presses;
}

export function noteVanished(control: string): void {
  if (wasJustPressed) return;
  if (vanished.size === 0) afterRest(() => vanished.clear());
  vanished.add(control);
}

/** Rests a control that takes the place of different ones by itself. */
export function restIfSudden(control: string, setResting: (isResting: boolean) => void): void {
  if (wasJustPressed || vanished.size === 0 || vanished.has(control)) return;
  setResting(true);
  afterRest(() => setResting(false));
}
