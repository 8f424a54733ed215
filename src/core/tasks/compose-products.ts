import { createDealer } from './dealer';
import { distinctProblems } from './distinct-problems';
import type { ProductRow } from '../syllabus/ladder';
import type { Problem } from './task';
import type { Random } from '../number/random';

/** Multiplications, or divisions that come out exactly, with the row's shapes taking turns. */
export function composeProducts(
  op: 'mul' | 'div',
  { shapes, singleDigit = [2, 9] }: ProductRow,
  count: number,
  random: Random,
): Problem[] {
  const dealer = createDealer(random);
  const turns = Array.from({ length: count }, () => shapes)
    .flat()
    .slice(0, count);
  return distinctProblems(random.shuffle(turns), ([leftLength, rightLength]) => {
    const left = dealer.factor(leftLength);
    const right = rightLength === 1 ? random.int(...singleDigit) : dealer.factor(rightLength);
    if (op === 'mul') return { op, operands: [left, right] };
    return left % 100 === 0 ? undefined : { op, operands: [left * right, right] };
  });
}
