import { and, desc, eq, getTableColumns } from 'drizzle-orm';

import type { Grade, Mode } from '@/core/syllabus/grades';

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

export function hasPass(passes: readonly GradePass[], grade: Grade, mode: Mode): boolean {
  return passes.some((pass) => pass.grade === grade && pass.mode === mode);
}

/** Null unless this learner earned one in that sitting. */
export async function loadCertificate(
  records: Records,
  learnerId: string,
  chainId: string,
): Promise<Certificate | null> {
  const [certificate = null] = await records.read((db) =>
    db
      .select(getTableColumns(certificates))
      .from(certificates)
      .innerJoin(chains, eq(chains.id, certificates.chainId))
      .where(and(eq(chains.id, chainId), eq(chains.learnerId, learnerId))),
  );
  return certificate;
}
