import { eq } from 'drizzle-orm';

import type { Records } from './database';
import { entitlementCache } from './schema';

export type EntitlementRow = typeof entitlementCache.$inferSelect;

export function readEntitlement(
  records: Records,
  source: EntitlementRow['source'],
): Promise<EntitlementRow | undefined> {
  return records.read((db) =>
    db.select().from(entitlementCache).where(eq(entitlementCache.source, source)).get(),
  );
}

export function writeEntitlement(
  records: Records,
  row: typeof entitlementCache.$inferInsert,
): Promise<void> {
  return records.write((tx) =>
    tx
      .insert(entitlementCache)
      .values(row)
      .onConflictDoUpdate({ target: entitlementCache.source, set: row }),
  );
}
