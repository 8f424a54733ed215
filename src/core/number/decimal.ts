import Big from 'big.js';
import * as z from 'zod/mini';

/** An exact number, in its one shortest spelling, so that `===` compares values. */
export type Decimal = `${number}`;

const SHORTEST_SPELLING = /^(?!-0$)-?(0|[1-9]\d*)(\.\d*[1-9])?$/;

export const decimalSchema = z.custom<Decimal>(
  (value) => typeof value === 'string' && SHORTEST_SPELLING.test(value),
);

// A quotient is cut off far beyond any place that is kept, so that it is rounded only once.
const Exact = Big();
Exact.RM = Big.roundDown;

export function decimal(value: Big.BigSource): Decimal {
  return new Exact(value).toFixed() as Decimal;
}

export function plus(left: Decimal, right: Decimal): Decimal {
  return decimal(new Exact(left).plus(right));
}

export function minus(left: Decimal, right: Decimal): Decimal {
  return decimal(new Exact(left).minus(right));
}

export function times(left: Decimal, right: Decimal): Decimal {
  return decimal(new Exact(left).times(right));
}

/** Cut off after twenty places. */
export function divide(left: Decimal, right: Decimal): Decimal {
  return decimal(new Exact(left).div(right));
}

export function roundHalfUp(value: Decimal, places: number): Decimal {
  return decimal(new Exact(value).round(places, Big.roundHalfUp));
}

/** Drops every digit after that many places. */
export function cutOff(value: Decimal, places: number): Decimal {
  return decimal(new Exact(value).round(places, Big.roundDown));
}

/** Moves the digits that many places to the left: `shift(25, -1)` is 2.5. */
export function shift(value: Decimal | number, places: number): Decimal {
  return decimal(`${value}e${places}`);
}

export function isNegative(value: Decimal): boolean {
  return value.startsWith('-');
}

export function abs(value: Decimal): Decimal {
  return isNegative(value) ? (value.slice(1) as Decimal) : value;
}

/** The total after each term. */
export function runningTotals(terms: readonly Decimal[]): Decimal[] {
  let total: Decimal = '0';
  return terms.map((term) => (total = plus(total, term)));
}
