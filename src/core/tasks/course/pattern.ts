import type { Decimal } from '../../number/decimal';
import type { Random } from '../../number/random';

/** The shape of a number. `#` is any digit but 0, `L` is 1 to 4, `H` is 5 to 9; `#0#` fits 305. */
export type Pattern = string;

export function drawPattern(pattern: Pattern, random: Random): Decimal {
  return pattern.replace(/[#LH]/g, (sign) =>
    String(random.int(sign === 'H' ? 5 : 1, sign === 'L' ? 4 : 9)),
  ) as Decimal;
}
