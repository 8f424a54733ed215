import { and, eq, max, sql } from 'drizzle-orm';
import * as z from 'zod/mini';

import type { FlashWish } from '@/core/planners/flash';
import { danSchema, freeFlashSchema } from '@/core/session/source';

import type { Records } from './database';
import { wasPractised } from './history';
import { sessions } from './schema';
import { readJson } from './stored-json';

export interface FlashBest {
  readonly wish: FlashWish;
  readonly correct: number | null;
}

/** The best first-try score at each dan or each free setting, the most recently played first. */
export async function flashBests(
  records: Records,
  learnerId: string,
  { kind, limit }: { kind: FlashWish['kind']; limit: number },
): Promise<FlashBest[]> {
  const rows = await records.read((db) =>
    db
      .select({ source: sessions.source, correct: max(sessions.correct) })
      .from(sessions)
      .where(
        and(
          eq(sessions.learnerId, learnerId),
          eq(sessions.kind, kind),
          eq(sessions.isRetry, false),
          wasPractised,
        ),
      )
      .groupBy(sessions.source)
      .orderBy(sql`max(${sessions.startedAt}) desc`)
      .limit(limit),
  );
  const schema = z.union([danSchema, freeFlashSchema]);
  return rows.flatMap(({ source, correct }) => {
    const wish = readJson(schema, source);
    return wish ? { wish, correct } : [];
  });
}
