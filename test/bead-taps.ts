export type BeadName = 'five' | 1 | 2 | 3 | 4;

const MOST_PLACES = 15;

function digitAt(value: number, place: number): number {
  const [whole = '', fraction = ''] = String(value).split('.');
  return Number((place < 0 ? fraction[-place - 1] : whole.at(-place - 1)) ?? 0);
}

/** The beads to tap, as place and name, to turn one value into another. It uses none of the app's rules. */
export function tapsBetween(from: number, to: number): [number, BeadName][] {
  const taps: [number, BeadName][] = [];
  for (let place = MOST_PLACES; place >= -MOST_PLACES; place--) {
    const [has, wants] = [digitAt(from, place), digitAt(to, place)];
    if (has >= 5 !== wants >= 5) taps.push([place, 'five']);
    if (wants % 5 > has % 5) taps.push([place, (wants % 5) as BeadName]);
    if (wants % 5 < has % 5) taps.push([place, ((wants % 5) + 1) as BeadName]);
  }
  return taps;
}
