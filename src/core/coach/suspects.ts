import { sum } from '../number/counts';
import { isNegative, minus, plus, runningTotals, shift, type Decimal } from '../number/decimal';
import { digitAt, placesOf } from '../number/digits';
import type { DigitStep } from '../soroban/moves';
import { changeOf, type Entry } from '../tasks/entry';
import { partsFrom, type Part } from '../tasks/solution';
import { COST } from './follow/costs';
import { wrongNumbers } from './follow/number-slips';
import { scaleOf } from './follow/track';
import type { SlipKind } from './slips';

/** A slip that would explain a mistake. It is only ever put as a question. */
export interface Suspect {
  readonly kind: SlipKind;
  readonly entry: Entry;
}

/** The proper moves from a child's own total, for as long as there is enough to take from. */
export function workableParts(before: Decimal, entries: readonly Entry[]): Part[] {
  const short = runningTotals([before, ...entries.map(changeOf)]).findIndex(isNegative);
  return partsFrom(before, short === -1 ? entries : entries.slice(0, short - 1));
}

/** With no moves to go by: the usual slips that would turn `before` and these entries into `after`. */
export function suspectsInSum(
  before: Decimal,
  entries: readonly Entry[],
  after: Decimal,
): Suspect[] {
  const changes = entries.map(changeOf);
  const expected = changes.reduce(plus, before);
  const error = minus(after, expected);
  const { countOf } = scaleOf([error, ...changes]);
  const parts = workableParts(before, entries);

  const once = parts.flatMap((part, at) => {
    const count = countOf(part.amount, part.rod);
    const instead = count + countOf(error);
    return [
      ...(instead === 0n ? ['skipped' as const] : []),
      ...wrongNumbers(part, count).flatMap(
        (wrong) => (wrong.count === instead && wrong.cost <= COST.table && wrong.slip.kind) || [],
      ),
      ...part.steps.flatMap((step) => fingerKinds(step, error)),
    ].map((kind) => ({ kind, entry: entries[at] ?? part }));
  });
  const [first] = entries;
  const carrying =
    entries[parts.findIndex(({ steps }) => steps.some((step) => carriedRods(step).length > 0))];
  const isShifted = [1, -1].some((rods) => shift(expected, rods) === after);
  return [
    ...(carrying && withoutCarries([before, ...changes]) === after
      ? [{ kind: 'carryMissed' as const, entry: carrying }]
      : []),
    ...(first && isShifted ? [{ kind: 'wrongRod' as const, entry: first }] : []),
    ...once,
  ];
}

/** What a wrong quotient suggests of the first digit in which it differs. */
export function suspectsInQuotient(
  entries: readonly Entry[],
  right: Decimal,
  given: Decimal,
): Suspect[] {
  const digits = entries.filter(({ purpose }) => purpose.kind === 'estimate');
  const entry = digits.find(
    ({ amount, places }) => `${digitAt(given, places?.[0] ?? 0)}` !== amount,
  );
  if (!entry) return [];
  const figures = (value: Decimal): string => value.replace(/[0.]/g, '');
  if (figures(given) === figures(right)) return [{ kind: 'wrongRod', entry }];
  const place = placesOf(given, right).find((at) => digitAt(given, at) !== digitAt(right, at));
  if (place === undefined || place !== entry.places?.[0] || digitAt(given, place) === 0) return [];
  return [
    {
      kind: digitAt(given, place) > digitAt(right, place) ? 'digitTooBig' : 'digitTooSmall',
      entry,
    },
  ];
}

function carriedRods({ rod, moves }: DigitStep): number[] {
  return moves.map((move) => move.rod).filter((each) => each > rod);
}

function fingerKinds(step: DigitStep, error: Decimal): SlipKind[] {
  const sign = Math.sign(step.amount);
  const fiveRods = step.moves.filter(({ amount }) => Math.abs(amount) === 5);
  const fits = {
    carryMissed: carriedRods(step).some((rod) => shift(-sign, rod) === error),
    carryDoubled: carriedRods(step).some((rod) => shift(sign, rod) === error),
    five: fiveRods.some(({ amount, rod }) => shift(-amount, rod) === error),
  };
  return (['carryMissed', 'carryDoubled', 'five'] as const).filter((kind) => fits[kind]);
}

function withoutCarries(numbers: readonly Decimal[]): Decimal {
  const column = (place: number): number =>
    sum(
      numbers.map((value) =>
        isNegative(value) ? 10 - digitAt(value, place) : digitAt(value, place),
      ),
    );
  return placesOf(...numbers)
    .map((place) => shift(column(place) % 10, place))
    .reduce(plus);
}
