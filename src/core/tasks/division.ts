import {
  cutOff,
  decimal,
  divide,
  isNegative,
  minus,
  plus,
  shift,
  type Decimal,
} from '../number/decimal';
import { digitAt, headPlace, placesOf } from '../number/digits';
import { changeOf, type Entry, type Purpose } from './entry';

/** Chooses the digit that is tried first at one stage of a division. */
export type Guess = (digits: { rightDigit: number; firstGuess: number; stage: number }) => number;

/** 商除法: all that can be done for one quotient digit. `at` is a place in the divisor. */
export interface QuotientDigit {
  /** The places of the divisor that make a product, from the left. */
  readonly divisorPlaces: readonly number[];
  estimate(remainder: Decimal, guess: Guess): Entry;
  product(digit: number, at: number): Entry;
  lower(digit: number, at: number): Entry;
  giveBack(at: number): Entry;
  readonly raise: Entry;
  readonly takeAgain: Entry;
}

/** How many rods left of its own place a quotient digit stands; right of it, if negative. */
export function quotientOffset(divisor: Decimal): number {
  return headPlace(divisor) + 2;
}

export function quotientDigit(divisor: Decimal, place: number, stage: number): QuotientDigit {
  const head = headPlace(divisor);
  const rod = place + quotientOffset(divisor);
  const entry = (purpose: Purpose, amount: Decimal | number, on: number, at?: number): Entry => ({
    purpose,
    amount: decimal(amount),
    rod: on,
    stage,
    places: [place, at],
  });
  return {
    divisorPlaces: placesOf(divisor).filter((at) => digitAt(divisor, at) > 0),
    estimate(remainder, guess) {
      const into = Number(digitsFrom(remainder, place + head));
      const by = digitAt(divisor, head);
      const firstGuess = Math.min(9, Math.floor(into / by));
      const rightDigit = digitAt(divide(remainder, divisor), place);
      const digit = guess({ rightDigit, firstGuess, stage });
      const rodsLeft = into < 10 ? 2 : 1;
      return entry({ kind: 'estimate', into, by, firstGuess, rightDigit, rodsLeft }, digit, rod);
    },
    product(left, at) {
      const right = digitAt(divisor, at);
      return entry({ kind: 'product', left, right }, -left * right, place + at, at);
    },
    lower: (left, at) => entry({ kind: 'lower', left, right: digitAt(divisor, at) }, -1, rod, at),
    giveBack: (at) => entry({ kind: 'giveBack' }, digitsFrom(divisor, at + 1), place + at + 1),
    raise: entry({ kind: 'raise' }, 1, rod),
    takeAgain: entry({ kind: 'takeAgain' }, minus('0', divisor), place),
  };
}

export function dividendEntry(dividend: Decimal): Entry {
  return { purpose: { kind: 'dividend' }, amount: dividend, rod: 0, stage: 0 };
}

export function divisionEntries(
  [dividend, divisor]: readonly [Decimal, Decimal],
  quotient: Decimal,
  guess: Guess,
): Entry[] {
  const entries = [dividendEntry(dividend)];
  let remainder = dividend;
  const work = (entry: Entry): void => {
    entries.push(entry);
    remainder = plus(remainder, changeOf(entry));
  };

  const places = placesOf(quotient).filter((place) => digitAt(quotient, place) > 0);
  places.forEach((place, index) => {
    const ways = quotientDigit(divisor, place, index + 1);
    const estimate = ways.estimate(remainder, guess);
    entries.push(estimate);
    let digit = Number(estimate.amount);
    for (const at of ways.divisorPlaces) {
      for (; isNegative(plus(remainder, changeOf(ways.product(digit, at)))); digit--) {
        entries.push(ways.lower(digit, at));
        work(ways.giveBack(at));
      }
      work(ways.product(digit, at));
    }
    for (; digit < digitAt(quotient, place); digit++) {
      entries.push(ways.raise);
      work(ways.takeAgain);
    }
  });
  return entries.filter(({ amount }) => amount !== '0');
}

/** The digits from a place leftwards, as a whole number. */
function digitsFrom(value: Decimal, place: number): Decimal {
  return cutOff(shift(value, -place), 0);
}
