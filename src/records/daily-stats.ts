import { and, between, count, eq, sql } from 'drizzle-orm';

import type { Records } from './database';
import { wasPractised } from './history';
import { attempts, isAnswered, sessions } from './schema';

export interface DailyStat {
  readonly date: string;
  /** Those that were answered. */
  readonly problems: number;
  readonly correct: number;
  /** The same two, leaving out retries. */
  readonly firstTries: number;
  readonly firstTryCorrect: number;
  /** All the practice time of the day's sessions, reviews and skips included. */
  readonly activeMs: number;
}

export function idleDay(date: string): DailyStat {
  return { date, problems: 0, correct: 0, firstTries: 0, firstTryCorrect: 0, activeMs: 0 };
}

/** The days with practice between two local dates, both included. */
export async function dailyStats(
  records: Records,
  learnerId: string,
  from: string,
  to: string,
): Promise<DailyStat[]> {
  const figures = await records.read((db) =>
    Promise.all([
      db
        .select({
          date: attempts.localDate,
          problems: count(),
          correct: sql<number>`sum(${attempts.isCorrect})`,
          firstTries: sql<number>`sum(not ${attempts.isRetry})`,
          firstTryCorrect: sql<number>`sum(${attempts.isCorrect} and not ${attempts.isRetry})`,
        })
        .from(attempts)
        .where(
          and(eq(attempts.learnerId, learnerId), between(attempts.localDate, from, to), isAnswered),
        )
        .groupBy(attempts.localDate),
      db
        .select({ date: sessions.localDate, activeMs: sql<number>`sum(${sessions.activeMs})` })
        .from(sessions)
        .where(
          and(
            eq(sessions.learnerId, learnerId),
            between(sessions.localDate, from, to),
            wasPractised,
          ),
        )
        .groupBy(sessions.localDate),
    ]),
  );
  const days = new Map<string, DailyStat>();
  for (const row of figures.flat())
    days.set(row.date, { ...(days.get(row.date) ?? idleDay(row.date)), ...row });
  return [...days.values()];
}
