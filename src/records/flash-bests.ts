import { and, eq, max, sql } from 'drizzle-orm';

import type { Exercise } from '@/core/planners/exercise';

import type { Records } from './database';
import { sessions } from './schema';

export interface FlashBest {
  readonly exercise: Exercise;
  readonly correct: number | null;
}

/** The best first-try score at each dan or each free setting, the most recently played first. */
export function flashBests(
  records: Records,
  learnerId: string,
  { kind, limit }: { kind: 'dan' | 'free-flash'; limit: number },
): Promise<FlashBest[]> {
  return records.read((db) =>
    db
      .select({ exercise: sessions.exercise, correct: max(sessions.correct) })
      .from(sessions)
      .where(
        and(
          eq(sessions.learnerId, learnerId),
          eq(sessions.kind, kind),
          eq(sessions.isRetry, false),
        ),
      )
      .groupBy(sessions.exercise)
      .orderBy(sql`max(${sessions.startedAt}) desc`)
      .limit(limit),
  );
}
