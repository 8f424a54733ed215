import type { Random } from '../number/random';

const DIGITS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

export interface Dealer {
  /** A number of this many digits. */
  number(length: number): number;
  /** Like `number`, but never 1, 10, 100…, which would leave nothing to work out. */
  factor(length: number): number;
}

/** Deals the non-leading digits from a shuffled deck, so that no digit crowds a session. */
export function createDealer(random: Random): Dealer {
  let deck: number[] = [];

  function tail(length: number): number {
    if (length === 0) return 0;
    const before = tail(length - 1);
    if (deck.length === 0) deck = random.shuffle(DIGITS);
    return before * 10 + Number(deck.pop());
  }

  return {
    number: (length) => random.int(1, 9) * 10 ** (length - 1) + tail(length - 1),
    factor(length) {
      const rest = tail(length - 1);
      return random.int(rest === 0 ? 2 : 1, 9) * 10 ** (length - 1) + rest;
    },
  };
}
