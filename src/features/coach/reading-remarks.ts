import type { ReadingSlip } from '@/core/coach/reading/reading-slip';
import { roundHalfUp, type Decimal } from '@/core/number/decimal';
import { headPlace, writeNumber } from '@/core/number/digits';
import { answerOf, unroundedOf, writeTask, type Task } from '@/core/tasks/task';
import type { TFunction } from '@/i18n';

import type { Caption } from './captions';
import { roundingWords } from './reading-captions';

/** What there was to read, and then the slip: stated if it is certain, and otherwise asked about. */
export function readingRemark(t: TFunction, task: Task, slip: ReadingSlip): Caption {
  return {
    lead: groundsOf(t, task, slip),
    detail: t(`decimals.${slip.isCertain ? 'slip' : 'ask'}.${slip.kind}`),
  };
}

function groundsOf(t: TFunction, task: Task, slip: ReadingSlip): string {
  const { kind, beads, rodsOff } = slip;
  const quantity = writeNumber(slip.quantity);
  if (kind === 'cutOff' || kind === 'misrounded') return roundingWords(t, task, slip.quantity);
  if (task.op !== 'mul' && task.op !== 'div')
    return beads
      ? t('decimals.seen.beads', { beads: writeNumber(beads), quantity })
      : t('decimals.seen.total', { quantity });

  if (rodsOff) {
    const number = Math.abs(rodsOff);
    const rods = t(number === 1 ? 'decimals.seen.oneRod' : 'decimals.seen.rods', { number });
    return t(`decimals.seen.${rodsOff > 0 ? 'left' : 'right'}`, { rods });
  }
  if (slip.quantity !== unroundedOf(task)) return t('decimals.seen.work', { quantity });
  const rough: Task = {
    op: task.op,
    operands: [roughly(task.operands[0]), roughly(task.operands[1])],
  };
  return t('decimals.seen.size', {
    sum: writeTask(rough),
    size: writeNumber(roughly(answerOf(rough))),
  });
}

function roughly(value: Decimal): Decimal {
  return roundHalfUp(value, -headPlace(value));
}
