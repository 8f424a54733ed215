import { and, desc, eq } from 'drizzle-orm';

import type { Answer, TechniqueTally } from '@/core/session/answer';
import type { Exercise } from '@/core/planners/exercise';
import type { Grade, Mode } from '@/core/syllabus/grades';
import { TECHNIQUES } from '@/core/soroban/moves';
import { sum } from '@/core/tasks/task';

import type { Records } from './database';
import { attempts, gradePasses, hasTallies, sessions } from './schema';

export type StoredSession = typeof sessions.$inferSelect;
export type GradePass = typeof gradePasses.$inferSelect;

export function loadSession(
  records: Records,
  id: string,
): Promise<(StoredSession & { answers: Answer[] }) | undefined> {
  return records.read(async (db) => {
    const session = await db.select().from(sessions).where(eq(sessions.id, id)).get();
    const rows = await db
      .select()
      .from(attempts)
      .where(eq(attempts.sessionId, id))
      .orderBy(attempts.order);
    const answers = rows.map(
      ({ problemJson, userAnswer, unitRod, leftOver, isCorrect, activeMs, trace }) => ({
        problem: problemJson,
        reading: userAnswer === null ? null : { value: userAnswer, unitRod, leftOver },
        isCorrect,
        activeMs,
        trace,
      }),
    );
    return session && { ...session, answers };
  });
}

/** Newest first. */
export function recentSessions(
  records: Records,
  learnerId: string,
  { limit, kind }: { limit: number; kind?: Exercise['kind'] },
): Promise<StoredSession[]> {
  return records.read((db) =>
    db
      .select()
      .from(sessions)
      .where(and(eq(sessions.learnerId, learnerId), kind && eq(sessions.kind, kind)))
      .orderBy(desc(sessions.startedAt))
      .limit(limit),
  );
}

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

/** Old slips say little about today, and a bound keeps the cost flat. */
const RECENT_ATTEMPTS = 200;

/** Each technique's tally over the learner's latest work on the abacus. */
export async function techniqueRecord(
  records: Records,
  learnerId: string,
): Promise<TechniqueTally[]> {
  const rows = await records.read((db) =>
    db
      .select({ tallies: attempts.tallies })
      .from(attempts)
      .where(and(eq(attempts.learnerId, learnerId), hasTallies))
      .orderBy(desc(attempts.answeredAt))
      .limit(RECENT_ATTEMPTS),
  );
  const tallies = rows.flatMap((row) => row.tallies);
  return TECHNIQUES.map((technique) => {
    const total = (field: 'tries' | 'slips' | 'activeMs'): number =>
      sum(tallies.filter((tally) => tally.technique === technique).map((tally) => tally[field]));
    return { technique, tries: total('tries'), slips: total('slips'), activeMs: total('activeMs') };
  });
}
