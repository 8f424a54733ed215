import { decimal, divide, plus, roundHalfUp, shift, times, type Decimal } from '../number/decimal';
import { digitCount } from '../number/digits';
import type { Random } from '../number/random';
import { shapeTurns, type ProductRow } from './compose-products';
import { drawDistinct, drawFactor } from './draw';
import { answerOf, PLAIN_PLACES, type Task } from './task';

/** A division that is `rounded` does not come out exactly. */
type Kind = 'whole' | 'decimal' | 'rounded';
const KIND_TURNS: readonly Kind[] = ['whole', 'decimal', 'whole', 'rounded'];

type Operands = [Decimal, Decimal] | undefined;

/** A subject of the top grades: plain numbers first and then yen, half of each with a decimal. */
export function composeDecimals(
  op: 'mul' | 'div',
  row: ProductRow,
  count: number,
  random: Random,
): Task[] {
  const half = (length: number, isYen: boolean) => {
    const firstTurn = random.int(0, KIND_TURNS.length - 1);
    const kinds = Array.from(
      { length },
      (_, at) => KIND_TURNS[(firstTurn + at) % KIND_TURNS.length],
    );
    return random.shuffle(kinds).map((kind = 'whole') => ({ kind, isYen }));
  };
  const halves = [...half(Math.floor(count / 2), false), ...half(Math.ceil(count / 2), true)];
  const slots = shapeTurns(row, count, random).map((shape, at) => ({ shape, ...halves[at] }));

  return drawDistinct(slots, ({ shape, kind = 'whole', isYen = false }) => {
    const [left, right] = [drawFactor(shape[0], random), drawFactor(shape[1], random)];
    // A last zero would vanish behind the point, and leave the number short of its length.
    if (kind !== 'whole' && (right.endsWith('0') || (!isYen && left.endsWith('0'))))
      return undefined;
    const operands = (op === 'mul' ? factors : division)(left, right, kind, isYen, random);
    const rules = isYen ? { places: 0, isYen } : { places: PLAIN_PLACES };
    return operands && answerOf({ op, operands, ...rules }) !== '0'
      ? { op, operands, ...rules }
      : undefined;
  });
}

/** From one digit behind the point to two zeros before the first. */
function pointed(digits: Decimal, random: Random): Decimal {
  return shift(digits, -random.int(1, digits.length + 2));
}

function factors(
  left: Decimal,
  right: Decimal,
  kind: Kind,
  isYen: boolean,
  random: Random,
): Operands {
  if (kind === 'whole') return [left, right];
  const leftPlaces = isYen ? 0 : random.int(0, PLAIN_PLACES);
  return [shift(left, -leftPlaces), pointed(right, random)];
}

function division(
  digits: Decimal,
  by: Decimal,
  kind: Kind,
  isYen: boolean,
  random: Random,
): Operands {
  if (digits.endsWith('00')) return undefined;
  if (kind === 'whole') return [times(digits, by), by];
  const divisor = pointed(by, random);
  if (isYen) {
    const dividend = roundHalfUp(times(digits, divisor), 0);
    const quotient = divide(dividend, divisor);
    const answer = roundHalfUp(quotient, 0);
    const fits =
      digitCount(dividend) > 1 && digitCount(answer) === digits.length && !/00$|^10*$/.test(answer);
    return fits && (quotient !== answer) === (kind === 'rounded') ? [dividend, divisor] : undefined;
  }
  if (kind === 'decimal')
    return [times(shift(digits, -random.int(0, PLAIN_PLACES)), divisor), divisor];
  // Less than half the divisor is left over, either way, so the quotient rounds to the same digits.
  const leftOver = random.pick([1, -1]) * random.int(1, Math.ceil(Number(by) / 2) - 1);
  const dividend = times(plus(times(digits, by), decimal(leftOver)), divide(divisor, by));
  return [shift(dividend, -PLAIN_PLACES), divisor];
}
