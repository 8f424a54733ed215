/** The slips that a teacher looks for. */
export const SLIP_KINDS = [
  // Of a whole number.
  'skipped',
  'twice',
  'sign',
  'wrongRod',
  'misread',
  'table',
  // Of the fingers, on one rod. A borrow counts as a carry.
  'carryMissed',
  'carryDoubled',
  'five',
  'complement',
  // A guess at a quotient digit that was never corrected.
  'digitTooBig',
  'digitTooSmall',
] as const;
export type SlipKind = (typeof SLIP_KINDS)[number];

export interface Slip {
  /** Undefined where the beads are wrong in no way that has a name. */
  readonly kind?: SlipKind;
  /** For a slip of the fingers, the rod that it left wrong. */
  readonly rod?: number;
  /** That rod was taking a carry, rather than a digit of its own. */
  readonly isInCarry?: boolean;
  /** For the wrong rod, how many rods too far left; negative for too far right. */
  readonly rodsOff?: number;
}

/** One way in which some moves may have come about. */
export interface Account {
  readonly slips: readonly Slip[];
  /** How surprising it is: minus the natural logarithm of its odds against clean, right work. */
  readonly cost: number;
}

export function kindsOf(slips: readonly Slip[]): SlipKind[] {
  return [...new Set(slips.flatMap(({ kind }) => kind ?? []))];
}
