import { decimal, times } from '../number/decimal';
import type { Random } from '../number/random';
import { drawDistinct, drawFactor } from './draw';
import type { Task } from './task';

export interface ProductRow {
  /** Digits of [left factor, right factor], or of [quotient, divisor]. */
  readonly shapes: readonly (readonly [number, number])[];
  /** The range of a one-digit right factor or divisor, where it is narrower than 2 to 9. */
  readonly singleDigit?: readonly [number, number];
}

/** A shape for each problem: they take turns, in no order. */
export function shapeTurns(
  { shapes }: ProductRow,
  count: number,
  random: Random,
): ProductRow['shapes'] {
  return random.shuffle(
    Array.from({ length: count }, () => shapes)
      .flat()
      .slice(0, count),
  );
}

/** Multiplications, or divisions that come out exactly. */
export function composeProducts(
  op: 'mul' | 'div',
  row: ProductRow,
  count: number,
  random: Random,
): Task[] {
  const { singleDigit = [2, 9] } = row;
  return drawDistinct(shapeTurns(row, count, random), ([leftLength, rightLength]) => {
    const left = drawFactor(leftLength, random);
    const right =
      rightLength === 1 ? decimal(random.int(...singleDigit)) : drawFactor(rightLength, random);
    if (op === 'mul') return { op, operands: [left, right] };
    return left.endsWith('00') ? undefined : { op, operands: [times(left, right), right] };
  });
}
