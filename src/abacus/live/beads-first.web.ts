// The frame that answers a finger only slides layers. Whatever needs layout or paint follows in
// the next frame, which the glide causes anyway.

let waiting: Set<() => void> | undefined;

/** Keeps the coming frame for the beads. */
export function reserveFrame(): void {
  if (waiting) return;
  const writes = (waiting = new Set<() => void>());
  requestAnimationFrame(() =>
    requestAnimationFrame(() => {
      waiting = undefined;
      writes.forEach((write) => write());
    }),
  );
}

/** Writes to the page now, or once the reserved frame has been shown. */
export function afterBeads(write: () => void): void {
  if (waiting) waiting.add(write);
  else write();
}
