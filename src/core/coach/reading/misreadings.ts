import {
  abs,
  cutOff,
  isNegative,
  minus,
  plus,
  roundHalfUp,
  shift,
  type Decimal,
} from '../../number/decimal';
import {
  decimalPlaces,
  digitAt,
  digitCount,
  figuresOf,
  headPlace,
  placesOf,
} from '../../number/digits';
import { roundedFor, type Task } from '../../tasks/task';

/** The slips that can come between the last bead and the written answer. */
export type Misreading =
  | 'pointMisplaced'
  | 'cutOff'
  /** Rounded at another place, the wrong way, or not at all. */
  | 'misrounded'
  | 'complementMisread'
  | 'signLost'
  | 'notRepaid';

/** How work that came to `quantity` could be written as `given`, if that is not its answer. */
export function misreadingOf(
  task: Task,
  quantity: Decimal,
  given: Decimal,
): Misreading | undefined {
  if (given === roundedFor(task, quantity) || given === '0') return undefined;
  if (task.op === 'list') return signMisreading(task.operands, quantity, given);

  const places = ('places' in task ? task.places : undefined) ?? decimalPlaces(quantity);
  if (given === cutOff(quantity, places)) return 'cutOff';
  if (figuresOf(given) === figuresOf(roundedFor(task, quantity))) return 'pointMisplaced';
  const roundedUp = plus(cutOff(quantity, places), shift(1, -places));
  if (isShortFor(given, quantity) || (given === roundedUp && decimalPlaces(quantity) > places))
    return 'misrounded';
  // A division may have been worked further than it had to be.
  if (decimalPlaces(quantity) > places && cutOff(given, decimalPlaces(quantity)) === quantity)
    return 'misrounded';
  const moved = shift(quantity, headPlace(given) - headPlace(quantity));
  return isShortFor(given, moved) ? 'pointMisplaced' : undefined;
}

function isShortFor(given: Decimal, value: Decimal): boolean {
  return [roundHalfUp, cutOff].some((shorten) => shorten(value, decimalPlaces(given)) === given);
}

function signMisreading(
  terms: readonly Decimal[],
  total: Decimal,
  given: Decimal,
): Misreading | undefined {
  // The beads show the total and the borrowed 1 together.
  const loan = minus(abs(given), total);
  const isAsItStands = figuresOf(loan) === '1';
  if (!isNegative(total)) {
    const isAboveTerms = terms.every((term) => digitCount(term) < digitCount(loan));
    return isAsItStands && isAboveTerms ? 'notRepaid' : undefined;
  }
  if (given === abs(total)) return 'signLost';
  const isMisread = isAsItStands || wrongComplements(abs(total)).includes(abs(given));
  return isMisread ? 'complementMisread' : undefined;
}

/** With every rod made up to 9, every rod but the last zeros, or every rod made up to 10. */
function wrongComplements(debt: Decimal): Decimal[] {
  const places = placesOf(debt);
  const last = places.findLast((place) => digitAt(debt, place) > 0) ?? 0;
  const toTens = places
    .map((place) => shift((digitAt(debt, place) + Number(place > last)) % 10, place))
    .reduce(plus);
  return [minus(debt, '1'), minus(debt, shift(1, last)), toTens];
}
