import type { TFunction } from '@/i18n';
import { dateName } from '@/i18n/dates';
import { paperNumber, type WaitingPaper } from '@/records';

/** "Paper 4821 · 7 Jan". */
export function paperLabel(t: TFunction, { id, localDate, isBegun }: WaitingPaper): string {
  const when = isBegun ? t('exam.onPaper.begun') : dateName(t, localDate, 'short');
  return `${t('exam.onPaper.number', { number: paperNumber(id) })} · ${when}`;
}
