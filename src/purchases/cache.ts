import type { EntitlementRow } from '@/records';

import { NO_PRO, type Pro } from './entitlement-service';

export function proOfRow(row: EntitlementRow | undefined): Pro {
  if (!row) return NO_PRO;
  const { source, proActive, productId, expiresAt, familyShared } = row;
  // A store may have renewed unseen. A local purchase has no other record than this row, so it
  // is judged by the date and never erased by it: the date may be wrong.
  const active = source === 'local' && expiresAt ? Date.now() < Date.parse(expiresAt) : proActive;
  return { active, productId, expiresAt, familyShared };
}

export function rowOfPro(
  source: EntitlementRow['source'],
  { active, ...details }: Pro,
): Omit<EntitlementRow, 'trialUsed'> {
  return { source, proActive: active, ...details, checkedAt: new Date().toISOString() };
}
