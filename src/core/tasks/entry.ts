import { shift, type Decimal } from '../number/decimal';

/** Why a number goes on or off the abacus. */
export type Purpose =
  | { readonly kind: 'term' | 'dividend' }
  /** A 1 is put on a higher rod so that a subtraction will go, and taken off if it comes back. */
  | { readonly kind: 'borrow' | 'repay' }
  | { readonly kind: 'product'; readonly left: number; readonly right: number }
  | {
      readonly kind: 'estimate';
      /** The first guess at a quotient digit is how often `by` goes into `into`, at most 9. */
      readonly into: number;
      readonly by: number;
      readonly firstGuess: number;
      readonly rightDigit: number;
      /** How far left of the remainder's head the digit stands. */
      readonly rodsLeft: 1 | 2;
    }
  /** `left` × `right` will not come off, so the guess `left` goes down by one. */
  | { readonly kind: 'lower'; readonly left: number; readonly right: number }
  /** After lowering a guess, what the one too many took is given back. */
  | { readonly kind: 'giveBack' }
  /** A guess that was too small goes up by one, and the divisor comes off once more. */
  | { readonly kind: 'raise' | 'takeAgain' };

/** One number added or subtracted at its place. */
export interface Entry {
  readonly purpose: Purpose;
  readonly amount: Decimal;
  /** The rod of the amount's ones. */
  readonly rod: number;
  /** Which term, table product or quotient digit it belongs to, from 0. A dividend is one too. */
  readonly stage: number;
  /** Where its digits are written: in the two factors, or in the quotient and the divisor. */
  readonly places?: readonly [left: number, right?: number];
}

/** What the entry does to the reading of the whole abacus. */
export function changeOf({ amount, rod }: Entry): Decimal {
  return shift(amount, rod);
}
