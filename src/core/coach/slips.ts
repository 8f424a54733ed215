import { abs, type Decimal } from '../number/decimal';
import { digitAt, placesOf } from '../number/digits';
import { digitStep, valueAfter, type DigitStep } from '../soroban/moves';

import type { Part } from './solution';

/** When two kinds fit one error, the earlier is the likelier story. */
const SLIP_KINDS = [
  'skipped',
  'twice',
  'sign',
  'carryMissed',
  'carryDoubled',
  'five',
  'misread',
  'wrongRod',
  'table',
  'complement',
] as const;
export type SlipKind = (typeof SLIP_KINDS)[number];

export interface Slip {
  readonly kind: SlipKind;
  /** How far it puts the abacus off. */
  readonly error: number;
  readonly part: Part;
  /** For a slip of the fingers, the step where it happens. */
  readonly step?: DigitStep;
}

type Possibility = Omit<Slip, 'part'>;

/** Every slip that a teacher looks for in these parts, likeliest kinds first. */
export function slipsIn(parts: readonly Part[]): Slip[] {
  return parts
    .flatMap((part) =>
      [
        ...slipsOfNumber(part),
        ...[...part.steps, ...stepsFromRight(part)].flatMap(slipsOfStep),
      ].map((slip) => ({
        ...slip,
        part,
      })),
    )
    .filter(({ error }) => error !== 0)
    .sort((one, other) => SLIP_KINDS.indexOf(one.kind) - SLIP_KINDS.indexOf(other.kind));
}

function slipsOfNumber({ purpose, amount, rod }: Part): Possibility[] {
  const sign = Math.sign(Number(amount));
  const right = Number(amount) * 10 ** rod;
  const instead = (kind: SlipKind, ...values: number[]): Possibility[] =>
    values.map((value) => ({ kind, error: value - right }));
  const misremembered =
    purpose.kind === 'product'
      ? instead(
          'table',
          ...[purpose.left, purpose.right, -purpose.left, -purpose.right].map(
            (off) => right + off * 10 ** rod,
          ),
        )
      : instead('misread', ...swapsOf(abs(amount)).map((swapped) => sign * swapped * 10 ** rod));
  return [
    ...instead('skipped', 0),
    ...instead('twice', 2 * right),
    ...instead('sign', -right),
    ...instead('wrongRod', right * 10, Math.trunc(right / 10)),
    ...misremembered,
  ];
}

/** A child who works from the right meets other carries and complements. */
function stepsFromRight({ before, steps }: Part): DigitStep[] {
  let value = before;
  return [...steps].reverse().map(({ rod, amount }) => {
    const step = digitStep(value, rod, amount);
    value = valueAfter(value, step);
    return step;
  });
}

function swapsOf(value: Decimal): number[] {
  return placesOf(value)
    .slice(1)
    .map(
      (place) =>
        Number(value) + 9 * (digitAt(value, place) - digitAt(value, place + 1)) * 10 ** place,
    );
}

function slipsOfStep(step: DigitStep): Possibility[] {
  const rods = [...new Set(step.moves.map(({ rod }) => rod))];
  const off = (kind: SlipKind, rod: number, ...amounts: number[]): Possibility[] =>
    amounts.map((amount) => ({ kind, error: amount * 10 ** rod, step }));
  const sign = Math.sign(step.amount);
  const needsComplement = (rod: number): boolean =>
    step.moves.some((move) => move.rod === rod && move.amount * sign < 0);
  return [
    ...rods
      .filter((rod) => rod > step.rod)
      .flatMap((rod) => [...off('carryMissed', rod, -sign), ...off('carryDoubled', rod, sign)]),
    ...rods.flatMap((rod) => off('five', rod, 5, -5)),
    ...rods
      .filter(needsComplement)
      .flatMap((rod) => off('complement', rod, 1, -1, 2, -2, 3, -3, 4, -4)),
  ];
}
