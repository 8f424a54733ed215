import * as z from 'zod/mini';

import { shift, type Decimal } from '../number/decimal';
import { digitAt } from '../number/digits';
import type { Rods } from './rods';

const MOST_RODS = 27;

export const frameSchema = z.object({
  rodCount: z.int().check(z.gte(1), z.lte(MOST_RODS)),
  /** How many rods stand to the right of the unit rod. */
  unitRod: z.int().check(z.gte(0)),
});
export type Frame = z.infer<typeof frameSchema>;

/** Where the beads stand. It is a quantity only once it is read from a unit rod. */
export interface Soroban {
  readonly digits: Rods;
  readonly unitRod: number;
}

/** A frame for whole numbers, with the unit rod at the right. */
export function wholeFrame(rodCount: number): Frame {
  return { rodCount, unitRod: 0 };
}

export function sorobanOf(value: Decimal, { rodCount, unitRod }: Frame): Soroban {
  const digits = Array.from({ length: rodCount }, (_, index) => digitAt(value, index - unitRod));
  return { digits, unitRod };
}

export function valueOf({ digits, unitRod }: Soroban): Decimal {
  return shift([...digits].reverse().join('') as Decimal, -unitRod);
}
