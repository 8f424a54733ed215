import { and, between, count, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';

import { daysBefore, WEEK_DAYS } from '@/core/number/days';
import type { Problem } from '@/core/session/score';
import { sourceSchema, type Source } from '@/core/session/source';

import type { Records } from './database';
import { latestAttempt } from './evidence';
import { attempts, isAnswered, sessions } from './schema';
import { readJson } from './stored-json';

/** A learner's first tries in so many runs of seven days, the latest of which ends today. */
export interface Weeks {
  readonly learnerId: string;
  readonly today: string;
  readonly count: number;
}

interface WeekCounts {
  readonly weeksAgo: number;
  readonly answered: number;
  readonly correct: number;
}

export type WeekOfWork = WeekCounts & { readonly source: Source };
type TimedWeek = WeekCounts & { readonly activeMs: number };

function isWithin(
  { learnerId, today, count }: Weeks,
  sources?: readonly Source[],
): SQL | undefined {
  return and(
    eq(sessions.learnerId, learnerId),
    between(sessions.localDate, daysBefore(today, count * WEEK_DAYS - 1), today),
    eq(sessions.isRetry, false),
    gt(sessions.answered, 0),
    sources &&
      inArray(
        sessions.source,
        sources.map((source) => JSON.stringify(source)),
      ),
  );
}

function weeksAgoOf({ today }: Weeks): SQL.Aliased<number> {
  const days = sql`julianday(${today}) - julianday(${sessions.localDate})`;
  return sql<number>`cast((${days}) / ${WEEK_DAYS} as integer)`.as('weeksAgo');
}

/** One row for each source in each week. */
export async function weeklyWork(records: Records, weeks: Weeks): Promise<WeekOfWork[]> {
  const rows = await records.read((db) =>
    db
      .select({
        source: sessions.source,
        weeksAgo: weeksAgoOf(weeks),
        answered: sql<number>`sum(${sessions.answered})`,
        correct: sql<number>`sum(${sessions.correct})`,
      })
      .from(sessions)
      .where(isWithin(weeks))
      .groupBy(({ weeksAgo }) => [weeksAgo, sessions.source]),
  );
  return rows.flatMap((row) => {
    const source = readJson(sourceSchema, row.source);
    return source ? { ...row, source } : [];
  });
}

/** The time is that of the problems alone, so looking over a mistake slows nobody. */
export function timedWeeks(
  records: Records,
  weeks: Weeks,
  sources: readonly Source[],
): Promise<TimedWeek[]> {
  return records.read((db) =>
    db
      .select({
        weeksAgo: weeksAgoOf(weeks),
        answered: count(),
        correct: sql<number>`sum(${attempts.isCorrect})`,
        activeMs: sql<number>`sum(${attempts.activeMs})`,
      })
      .from(sessions)
      .innerJoin(attempts, and(eq(attempts.sessionId, sessions.id), isAnswered))
      .where(isWithin(weeks, sources))
      .groupBy(({ weeksAgo }) => weeksAgo),
  );
}

export async function latestMistake(
  records: Records,
  weeks: Weeks,
  sources: readonly Source[],
): Promise<Problem | undefined> {
  const ids = sql`(select ${sessions.id} from ${sessions} where ${isWithin(weeks, sources)})`;
  const isWrong = and(inArray(attempts.sessionId, ids), eq(attempts.isCorrect, false), isAnswered);
  return (await latestAttempt(records, isWrong))?.problem;
}
