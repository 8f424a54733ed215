import { and, between, count, eq, sql } from 'drizzle-orm';

import type { Records } from './database';
import { attempts } from './schema';

export interface DailyStat {
  readonly date: string;
  readonly problems: number;
  readonly correct: number;
  /** The same two, leaving out retries. */
  readonly firstTries: number;
  readonly firstTryCorrect: number;
  readonly activeMs: number;
}

/** The days with practice between two local dates, both included. */
export function dailyStats(
  records: Records,
  learnerId: string,
  from: string,
  to: string,
): Promise<DailyStat[]> {
  return records.read((db) =>
    db
      .select({
        date: attempts.localDate,
        problems: count(),
        correct: sql<number>`sum(${attempts.isCorrect})`,
        firstTries: sql<number>`sum(not ${attempts.isRetry})`,
        firstTryCorrect: sql<number>`sum(${attempts.isCorrect} and not ${attempts.isRetry})`,
        activeMs: sql<number>`sum(${attempts.activeMs})`,
      })
      .from(attempts)
      .where(and(eq(attempts.learnerId, learnerId), between(attempts.localDate, from, to)))
      .groupBy(attempts.localDate),
  );
}
