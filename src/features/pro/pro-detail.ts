import type { TFunction } from '@/i18n';
import { dateName } from '@/i18n/dates';
import type { Pro } from '@/purchases';

export function proDetail(t: TFunction, { familyShared, expiresAt }: Pro): string | undefined {
  if (familyShared) return t('pro.shared');
  return expiresAt ? t('pro.until', { date: dateName(t, expiresAt) }) : undefined;
}
