import { and, desc, eq, exists, getTableColumns, inArray, sql } from 'drizzle-orm';

import { wishSchema, type Wish } from '@/core/planners/wish';
import { sourceSchema, type Source } from '@/core/session/source';

import type { Records } from './database';
import { certificates, chains, sessions } from './schema';
import { readJson } from './stored-json';

const { draft: _draft, ...summaryColumns } = getTableColumns(sessions);

/** A session's figures as they were stored, without its plan. */
export type SessionSummary = Omit<typeof sessions.$inferSelect, 'source' | 'draft'> & {
  readonly source: Source;
};

/** One row of Progress. */
export interface ChainSummary {
  readonly id: string;
  readonly learnerId: string;
  readonly wish: Wish;
  readonly state: (typeof chains.$inferSelect)['state'];
  readonly hasCertificate: boolean;
  readonly sessions: readonly [SessionSummary, ...SessionSummary[]];
}

/** A session that was only opened and left is in no list and no figure. */
export const wasPractised = sql`(${sessions.answered} > 0 or ${sessions.ending} in ('finished', 'timeUp'))`;

export async function lastPracticeDate(
  records: Records,
  learnerId: string,
): Promise<string | undefined> {
  const [last] = await records.read((db) =>
    db
      .select({ date: sessions.localDate })
      .from(sessions)
      .where(and(eq(sessions.learnerId, learnerId), wasPractised))
      .orderBy(desc(sessions.localDate))
      .limit(1),
  );
  return last?.date;
}

/** Newest first. */
export async function chainSummaries(
  records: Records,
  { limit = 1, ...own }: { id?: string; learnerId?: string; kind?: Wish['kind']; limit?: number },
): Promise<ChainSummary[]> {
  const [found, parts] = await records.read((db) => {
    const newest = db
      .select({ id: chains.id })
      .from(chains)
      .where(
        and(
          own.id === undefined ? undefined : eq(chains.id, own.id),
          own.learnerId === undefined ? undefined : eq(chains.learnerId, own.learnerId),
          own.kind && eq(chains.kind, own.kind),
          exists(
            db
              .select({ id: sessions.id })
              .from(sessions)
              .where(and(eq(sessions.chainId, chains.id), wasPractised)),
          ),
        ),
      )
      .orderBy(desc(chains.startedAt))
      .limit(limit);
    return Promise.all([
      db
        .select({ ...getTableColumns(chains), certificate: certificates.chainId })
        .from(chains)
        .leftJoin(certificates, eq(certificates.chainId, chains.id))
        .where(inArray(chains.id, newest)),
      db
        .select(summaryColumns)
        .from(sessions)
        .where(and(inArray(sessions.chainId, newest), wasPractised))
        .orderBy(sessions.chainId, sessions.part),
    ]);
  });

  return found
    .sort((one, other) => other.startedAt.localeCompare(one.startedAt))
    .flatMap(({ id, learnerId, state, certificate, ...row }) => {
      const wish = readJson(wishSchema, row.wish);
      const [first, ...later] = parts.flatMap((part) => {
        const source = part.chainId === id && readJson(sourceSchema, part.source);
        return source ? { ...part, source } : [];
      });
      if (!wish || !first) return [];
      return {
        id,
        learnerId,
        wish,
        state,
        hasCertificate: certificate !== null,
        sessions: [first, ...later],
      };
    });
}
