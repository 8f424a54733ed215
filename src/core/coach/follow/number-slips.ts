import { range } from '../../number/counts';
import type { Entry } from '../../tasks/entry';
import type { Slip, SlipKind } from '../slips';
import { COST } from './costs';

/** A number that may go on the beads in place of the right one. */
export interface WrongNumber {
  readonly count: bigint;
  readonly slip: Slip;
  readonly cost: number;
}

const TABLE_PRODUCTS = [...new Set(range(1, 9).flatMap((a) => range(a, 9).map((b) => a * b)))];

/** The slips of the head that an entry allows. `count` is the entry as the track counts it. */
export function wrongNumbers({ purpose, amount }: Entry, count: bigint): WrongNumber[] {
  const wrong = (kind: SlipKind, instead: bigint, cost: number): WrongNumber => ({
    count: instead,
    slip: { kind },
    cost,
  });
  const digits = amount.replace(/\D/g, '');
  /** One bead on the rod of the last digit, with the entry's sign. */
  const unit = count / BigInt(digits);
  const isWritten = purpose.kind === 'term' || purpose.kind === 'dividend';
  const rarerUnless = (isUsual: boolean): number => (isUsual ? 0 : COST.rarerForm);

  const moved = [1, -1, 2, -2].map((rodsOff): WrongNumber => {
    const scale = BigInt(10 ** Math.abs(rodsOff));
    const keepsDigits = rodsOff > 0 || count % scale === 0n;
    return {
      count: rodsOff > 0 ? count * scale : count / scale,
      slip: { kind: 'wrongRod', rodsOff },
      cost: COST.wrongRod + rarerUnless(scale === 10n) + rarerUnless(keepsDigits),
    };
  });
  const swapped = range(1, digits.length - 1).map((at) => {
    const text = `${digits.slice(0, at - 1)}${digits[at]}${digits[at - 1]}${digits.slice(at + 1)}`;
    return wrong('misread', BigInt(text) * unit, COST.misread + rarerUnless(isWritten));
  });
  const misremembered =
    purpose.kind === 'product'
      ? TABLE_PRODUCTS.map((product) => {
          const { left, right } = purpose;
          const isNeighbour = [left, right].includes(Math.abs(product - left * right));
          return wrong('table', BigInt(product) * unit, COST.table + rarerUnless(isNeighbour));
        })
      : [];

  return [
    wrong('twice', 2n * count, COST.twice),
    wrong('sign', -count, COST.sign + rarerUnless(isWritten || count < 0n)),
    ...moved,
    ...swapped,
    ...misremembered,
  ].filter((number) => number.count !== count && number.count !== 0n);
}
