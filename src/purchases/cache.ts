import type { EntitlementRow } from '@/records';

import { NO_PRO, type Pro } from './entitlement-service';

export function proOfRow(row: EntitlementRow | undefined): Pro {
  if (!row) return NO_PRO;
  const { proActive, productId, expiresAt, familyShared } = row;
  return { active: proActive, productId, expiresAt, familyShared };
}

export function rowOfPro(
  source: EntitlementRow['source'],
  { active, ...details }: Pro,
): Omit<EntitlementRow, 'trialUsed'> {
  return { source, proActive: active, ...details, checkedAt: new Date().toISOString() };
}
