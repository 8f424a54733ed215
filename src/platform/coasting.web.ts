/** A gliding list scrolls in every frame, so one that has been still for this long has stopped. */
const STILL_MS = 100;

let wasFlung = false;
let scrolledAtMs = -Infinity;

const options = { capture: true, passive: true };
addEventListener('scroll', ({ timeStamp }) => (scrolledAtMs = timeStamp), options);
addEventListener(
  'pointercancel',
  () => {
    wasFlung = true;
    addEventListener('pointerup', () => (wasFlung = false), { ...options, once: true });
  },
  options,
);

/** Whether this touch stops a list that a finger set gliding. Such a touch presses nothing. */
export function isCoasting({ timeStamp }: Event): boolean {
  return wasFlung && timeStamp - scrolledAtMs < STILL_MS;
}
