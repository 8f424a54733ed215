import { desc, eq, getTableColumns } from 'drizzle-orm';

import type { Records } from './database';
import { certificates, chains, gradePasses } from './schema';

export type GradePass = typeof gradePasses.$inferSelect;
export type Certificate = typeof certificates.$inferSelect;

/** Newest first. */
export function passesOf(records: Records, learnerId: string): Promise<GradePass[]> {
  return records.read((db) =>
    db
      .select()
      .from(gradePasses)
      .where(eq(gradePasses.learnerId, learnerId))
      .orderBy(desc(gradePasses.firstPassedAt)),
  );
}

/** Null unless that sitting earned one. */
export async function loadCertificate(
  records: Records,
  chainId: string,
): Promise<(Certificate & { learnerId: string }) | null> {
  const [certificate = null] = await records.read((db) =>
    db
      .select({ ...getTableColumns(certificates), learnerId: chains.learnerId })
      .from(certificates)
      .innerJoin(chains, eq(chains.id, certificates.chainId))
      .where(eq(chains.id, chainId)),
  );
  return certificate;
}
