import { abs, type Decimal } from './decimal';

// A place is a power of ten: 0 for the ones, 1 for the tens, −1 for the tenths.

export function digitAt(value: Decimal, place: number): number {
  const point = value.includes('.') ? value.indexOf('.') : value.length;
  return Number(value[point - place - Number(place >= 0)]) || 0;
}

/** How many digits stand before the point. */
export function digitCount(value: Decimal): number {
  return abs(value).replace(/\..*/, '').length;
}

/** Every place that any of the numbers is written on, from the left, as an abacus is worked. */
export function placesOf(...values: Decimal[]): number[] {
  const whole = Math.max(...values.map(digitCount));
  const fraction = Math.max(...values.map(decimalPlaces));
  return Array.from({ length: whole + fraction }, (_, index) => whole - 1 - index);
}

/** The place of the first digit that is not zero: 1 for 47.02, and −2 for 0.02. */
export function headPlace(value: Decimal): number {
  return placesOf(value).find((place) => digitAt(value, place) > 0) ?? 0;
}

/** How many digits stand after the point. */
export function decimalPlaces(value: Decimal): number {
  return value.split('.')[1]?.length ?? 0;
}

/** Its sign and digits, without the point or the zeros at either end: "225" for 0.0225 and 22,500. */
export function figuresOf(value: Decimal): string {
  return value.replace('.', '').replace(/^(-?)0+|0+$/g, '$1');
}

/** As on a paper: "−1,562.9". */
export function writeNumber(value: Decimal): string {
  return value.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ',')).replace('-', '−');
}
