/** The digit on each rod. Index 0 is the unit rod, at the right. */
export type Rods = readonly number[];

export function digitAt(value: number, place: number): number {
  return Math.floor(Math.abs(value) / 10 ** place) % 10;
}

export function digitCount(value: number): number {
  return String(Math.abs(value)).length;
}

/** The places of a number's digits from the left, which is the order of work on an abacus. */
export function placesOf(value: number): number[] {
  const count = digitCount(value);
  return Array.from({ length: count }, (_, index) => count - 1 - index);
}

export function rodsOf(value: number, rodCount: number): Rods {
  return Array.from({ length: rodCount }, (_, rod) => digitAt(value, rod));
}

export function valueOfRods(rods: Rods): number {
  return rods.reduceRight((value, digit) => value * 10 + digit, 0);
}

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
