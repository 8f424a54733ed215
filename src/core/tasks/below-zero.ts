import { isNegative, runningTotals, type Decimal } from '../number/decimal';
import { digitCount } from '../number/digits';
import type { Entry } from './entry';

const RODS_PER_DOT = 3;

export function goesBelowZero(terms: readonly Decimal[]): boolean {
  return terms.some(isNegative) && runningTotals(terms).some(isNegative);
}

/** The 1 is borrowed on the first dotted rod that leaves room for a 9 in front of the terms. */
export function loanRodOf(terms: readonly Decimal[]): number {
  const debts = runningTotals(terms).filter(isNegative);
  const least = Math.max(...terms.map((term) => digitCount(term) + 1), ...debts.map(digitCount));
  return Math.ceil(least / RODS_PER_DOT) * RODS_PER_DOT;
}

/** The terms in turn. A 1 is borrowed for a subtraction that won't go, and repaid if it comes back. */
export function listEntries(terms: readonly Decimal[], loanRod?: number): Entry[] {
  const entries = terms.map((amount, stage): Entry => ({
    purpose: { kind: 'term' },
    amount,
    rod: 0,
    stage,
  }));
  if (!goesBelowZero(terms)) return entries;

  const rod = loanRod ?? loanRodOf(terms);
  const owes = runningTotals(terms).map(isNegative);
  return entries.flatMap((term, stage): Entry[] => {
    if (owes[stage] === (owes[stage - 1] ?? false)) return [term];
    return owes[stage]
      ? [{ purpose: { kind: 'borrow' }, amount: '1', rod, stage }, term]
      : [term, { purpose: { kind: 'repay' }, amount: '-1', rod, stage }];
  });
}
