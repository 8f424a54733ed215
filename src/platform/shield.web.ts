import type { Disc } from './disc';

const shield = document.createElement('div');
shield.style.cssText =
  'position: fixed; z-index: 2147483647; border-radius: 50%; contain: strict; touch-action: none';
for (const type of ['touchend', 'mousedown']) {
  // No click follows on what lies beneath, no text is selected, and the focus stays.
  shield.addEventListener(type, (event) => event.preventDefault());
}

/** Keeps new touches off one spot of the window, or off none, by laying an unseen disc over it. */
export function setShield(disc: Disc | undefined): void {
  if (!disc) return shield.remove();
  const { x, y, radius } = disc;
  shield.style.inset = `${y - radius}px auto auto ${x - radius}px`;
  shield.style.padding = `${radius}px`;
  document.body.append(shield);
}
