export type BeadName = 'five' | 1 | 2 | 3 | 4;

/** The beads to tap, as rod and name, to turn one value into another. It uses none of the app's rules. */
export function tapsBetween(from: number, to: number): [number, BeadName][] {
  const taps: [number, BeadName][] = [];
  for (let rod = String(Math.max(from, to)).length - 1; rod >= 0; rod--) {
    const has = Math.floor(from / 10 ** rod) % 10;
    const wants = Math.floor(to / 10 ** rod) % 10;
    if (has >= 5 !== wants >= 5) taps.push([rod, 'five']);
    if (wants % 5 > has % 5) taps.push([rod, (wants % 5) as BeadName]);
    if (wants % 5 < has % 5) taps.push([rod, ((wants % 5) + 1) as BeadName]);
  }
  return taps;
}
