import { isWithin, type Disc, type Point } from './disc';

let shield: Disc | undefined;

const cover = document.createElement('div');
cover.style.cssText =
  'position: fixed; z-index: 2147483647; border-radius: 50%; contain: strict; touch-action: none';
for (const type of ['touchend', 'mousedown']) {
  // No click follows on what lies beneath, no text is selected, and the focus stays.
  cover.addEventListener(type, (event) => event.preventDefault());
}

/** Two taps with a bead or a typed digit between them are not a double tap. */
function liftForWork({ target }: Event): void {
  if (shield && (target as Element).closest('input, [role=slider]')) setShield(undefined);
}
for (const type of ['pointerdown', 'input']) addEventListener(type, liftForWork, true);

/** Keeps new touches off one spot of the window, or off none, by laying an unseen disc over it. */
export function setShield(disc: Disc | undefined): void {
  shield = disc;
  if (!disc) return cover.remove();
  const { x, y, radius } = disc;
  cover.style.inset = `${y - radius}px auto auto ${x - radius}px`;
  cover.style.padding = `${radius}px`;
  document.body.append(cover);
}

export function isUnderShield(point: Point): boolean {
  return isWithin(shield, point);
}
