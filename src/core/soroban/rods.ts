/** The digit on each rod, from the right edge. */
export type Rods = readonly number[];

export function isFiveDown(digit: number): boolean {
  'worklet';
  return digit >= 5;
}

export function onesUp(digit: number): number {
  'worklet';
  return digit % 5;
}

export function digitOf(fiveDown: boolean, ones: number): number {
  'worklet';
  return (fiveDown ? 5 : 0) + ones;
}
