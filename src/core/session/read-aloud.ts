import { abs, isNegative, type Decimal } from '../number/decimal';

export const PACES = ['slow', 'steady', 'fast'] as const;
export type Pace = (typeof PACES)[number];

/** `rate` is relative to the voice's own. The gap after each term is the time to move the beads. */
export const PACING: Readonly<Record<Pace, { readonly rate: number; readonly gapMs: number }>> = {
  slow: { rate: 0.8, gapMs: 3000 },
  steady: { rate: 1, gapMs: 1500 },
  fast: { rate: 1.25, gapMs: 400 },
};

/** One term as a reader calls it. */
export interface Call {
  /** A Japanese reader names the operation only where it changes. */
  readonly lead: 'open' | 'add' | 'addMore' | 'subtract' | 'subtractMore';
  readonly amount: Decimal;
  readonly isLast: boolean;
}

export function callsOf(terms: readonly Decimal[]): Call[] {
  return terms.map((term, index) => ({
    lead: leadOf(terms[index - 1], term),
    amount: abs(term),
    isLast: index === terms.length - 1,
  }));
}

function leadOf(previous: Decimal | undefined, term: Decimal): Call['lead'] {
  if (previous === undefined) return 'open';
  if (isNegative(term)) return isNegative(previous) ? 'subtractMore' : 'subtract';
  return isNegative(previous) ? 'add' : 'addMore';
}
