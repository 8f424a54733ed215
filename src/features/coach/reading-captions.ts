import { decimal, isNegative, minus, plus, shift, type Decimal } from '@/core/number/decimal';
import { headPlace, writeNumber } from '@/core/number/digits';
import { loanRodOf } from '@/core/tasks/below-zero';
import { hasPoint, needsRounding } from '@/core/tasks/quantity';
import {
  answerOf,
  roundedFor,
  unroundedOf,
  writeAmount,
  writeTask,
  type Task,
} from '@/core/tasks/task';
import type { TFunction } from '@/i18n';
import { rodName } from '@/i18n/rod-names';

import type { Caption } from './captions';

/** How the point is placed before any bead moves: "Count 3 − 1. Start on the tens rod." */
export function pointCaption(t: TFunction, task: Task): Caption {
  const [left = 0, right = 0] = task.operands.map((operand) => headPlace(operand) + 1);
  const count = (...terms: number[]): string =>
    t('decimals.count', {
      sum: writeTask({ op: 'list', operands: terms.map((term) => decimal(term)) }),
    });
  if (task.op === 'mul')
    return {
      lead: count(left, right),
      detail: t('decimals.startOn', { rod: rodName(t, left + right - 1) }),
    };
  const rods = right + 1;
  const way = rods === 0 ? 'stay' : rods > 0 ? 'left' : 'right';
  return { lead: count(right, 1), detail: t(`decimals.ones.${way}`, { rods: Math.abs(rods) }) };
}

/** How to get the answer from the finished beads, without giving it away. */
export function readingCaption(t: TFunction, task: Task): Caption {
  if (isNegative(answerOf(task)))
    return { lead: t('decimals.complement'), detail: t('decimals.typeMissing') };
  const how = needsRounding(task) ? roundingRule(t, task) : pointRule(t, task);
  return how
    ? { lead: how, detail: t('decimals.typeIt') }
    : { lead: t('decimals.typeIt'), detail: '' };
}

/** The answer, and how the teacher's last beads give it. */
export function answerCaption(t: TFunction, task: Task): Caption {
  const answer = answerOf(task);
  if (isNegative(answer)) {
    const beads = writeNumber(plus(answer, shift(1, loanRodOf(task.operands))));
    return {
      lead: t('decimals.reads', { beads, quantity: writeNumber(answer) }),
      detail: t('decimals.complement'),
    };
  }
  if (needsRounding(task))
    return { lead: roundingRule(t, task), detail: roundingWords(t, task, unroundedOf(task)) };
  return {
    lead: t('coach.done', { answer: writeAmount(task, answer) }),
    detail: pointRule(t, task),
  };
}

export function roundingRule(t: TFunction, task: Task): string {
  if (!('places' in task)) return '';
  return t(`decimals.roundTo.${task.isYen ? 'yen' : 'places'}`, { places: task.places });
}

/** "884.5 rounds up to ¥885." */
export function roundingWords(t: TFunction, task: Task, quantity: Decimal): string {
  const rounded = roundedFor(task, quantity);
  const way = rounded === quantity ? 'not' : isNegative(minus(rounded, quantity)) ? 'down' : 'up';
  return t(`decimals.rounds.${way}`, {
    quantity: writeNumber(quantity),
    rounded: writeAmount(task, rounded),
  });
}

function pointRule(t: TFunction, task: Task): string {
  return hasPoint(task) ? t(`decimals.point.${task.op === 'mul' ? 'mul' : 'div'}`) : '';
}
