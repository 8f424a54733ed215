import { and, eq, inArray, max, sql } from 'drizzle-orm';

import type { Exercise } from '@/core/exercise';

import type { Records } from './database';
import { sessions } from './schema';

export interface FlashBest {
  readonly exercise: Exercise;
  readonly correct: number | null;
}

/** The best first-try score at each dan and each free setting, the most recently played first. */
export function flashBests(records: Records, learnerId: string): Promise<FlashBest[]> {
  return records.read((db) =>
    db
      .select({ exercise: sessions.exercise, correct: max(sessions.correct) })
      .from(sessions)
      .where(
        and(
          eq(sessions.learnerId, learnerId),
          inArray(sessions.kind, ['dan', 'free-flash']),
          eq(sessions.isRetry, false),
        ),
      )
      .groupBy(sessions.exercise)
      .orderBy(sql`max(${sessions.startedAt}) desc`),
  );
}
