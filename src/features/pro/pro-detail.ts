import type { TFunction } from '@/i18n';
import { dateName } from '@/i18n/dates';
import type { Pro } from '@/purchases';

export function proDetail(t: TFunction, { familyShared, expiresAt }: Pro): string | undefined {
  if (familyShared) return t('pro.shared');
  // In a grace period, or while the store is silent, Pro outlives its date.
  return expiresAt && Date.now() < Date.parse(expiresAt)
    ? t('pro.until', { date: dateName(t, expiresAt) })
    : undefined;
}
