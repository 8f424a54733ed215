import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';

/** Takes a local date or an ISO time. Month names come from the catalogue: Hermes gets them wrong. */
export function dateName(t: TFunction, iso: string, length: 'long' | 'short' = 'long'): string {
  const { year, month, day } = DateTime.fromISO(iso);
  return t(`common.date.${length}`, {
    year,
    day,
    month: t('common.date.months').split(' ')[month - 1],
  });
}

/** "Mo", for a local date. */
export function weekdayName(t: TFunction, date: string): string {
  return t('common.date.weekdays').split(' ')[DateTime.fromISO(date).weekday - 1] ?? '';
}
