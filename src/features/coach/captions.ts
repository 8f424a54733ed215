import { abs, shift } from '@/core/number/decimal';
import { digitCount, writeNumber } from '@/core/number/digits';
import type { BeadMove, DigitStep } from '@/core/soroban/moves';
import type { Part } from '@/core/tasks/solution';
import type { TFunction } from '@/i18n';
import { rodName } from '@/i18n/rod-names';

/** A bold line and a plain one. */
export interface Caption {
  readonly lead: string;
  readonly detail: string;
}

/** Which beads, on which rod, with which finger. */
export function strokeWords(t: TFunction, [move, pinched]: readonly BeadMove[]): string {
  if (!move) return '';
  const values = { rod: rodName(t, move.rod), beads: Math.abs((pinched ?? move).amount) };
  if (pinched) return t('coach.stroke.pinch', values);
  if (Math.abs(move.amount) === 5)
    return t(`coach.stroke.${move.amount > 0 ? 'fiveDown' : 'fiveUp'}`, values);
  return t(`coach.stroke.${move.amount > 0 ? 'onesUp' : 'onesDown'}`, values);
}

/** Longer terms, and table products, are said digit by digit. */
const MOST_DIGITS_SAID_BY_VALUE = 3;

/**
 * What a step is for and how it goes, in ten words at most: "Add 70. Take 30 away, then carry 100."
 * Without a step, the beads are heading straight for the part's total.
 */
export function stepCaption(t: TFunction, part: Part, step: DigitStep | undefined): Caption {
  const { purpose } = part;
  const amount = writeNumber(abs(part.amount));
  if (purpose.kind === 'estimate')
    return {
      lead: t('coach.purpose.estimate', { ...purpose }),
      detail: t('coach.tryDigit', { amount }),
    };
  if (purpose.kind === 'lower')
    return {
      lead: t('coach.purpose.lower', { ...purpose }),
      detail: t('coach.makeIt', { total: purpose.left - 1 }),
    };
  if (purpose.kind === 'borrow' || purpose.kind === 'repay')
    return {
      lead: t(`decimals.${purpose.kind}.why`),
      detail: t(`decimals.${purpose.kind}.how`, { loan: writeNumber(shift(1, part.rod)) }),
    };

  const why =
    purpose.kind === 'term' ? '' : t(`coach.purpose.${purpose.kind}`, { ...purpose, amount });
  if (!step) return { lead: why, detail: t('coach.makeIt', { total: writeNumber(part.after) }) };

  const size = Math.abs(step.amount);
  const way = step.technique === 'direct' || step.technique === 'five' ? step.technique : 'ten';
  const isByValue = !why && digitCount(part.amount) <= MOST_DIGITS_SAID_BY_VALUE;
  const write = (beads: number): string => writeNumber(shift(beads, isByValue ? step.rod : 0));
  const values = {
    digit: write(size),
    five: write(5),
    ten: write(10),
    friend: write((way === 'five' ? 5 : 10) - size),
    beads: size % 5,
  };
  const verb = step.amount > 0 ? 'add' : 'subtract';
  if (why) return { lead: why, detail: t(`coach.${verb}.brief.${way}`, values) };

  const beads = size === 5 ? 'fiveBead' : size < 5 ? 'oneBeads' : 'both';
  return {
    lead: t(`coach.${verb}.brief.direct`, values),
    detail: t(`coach.${verb}.how.${way === 'direct' ? beads : way}`, values),
  };
}
