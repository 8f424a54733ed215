import { and, eq, inArray, min, or, sql } from 'drizzle-orm';

import type { Grade } from '@/core/syllabus/grades';

import type { Transaction } from './connection';
import { attempts, gradePasses, sessions } from './schema';

/** Deletes sessions, attempts and passes. Settings, tutorial ticks and purchases stay. */
export async function deleteRecords(tx: Transaction, learnerIds: readonly string[]): Promise<void> {
  await tx.delete(sessions).where(inArray(sessions.learnerId, learnerIds));
  await tx.delete(gradePasses).where(inArray(gradePasses.learnerId, learnerIds));
}

/** Gives a session to another learner, with the rest of its examination if it is a paper. */
export async function reassignSession(
  tx: Transaction,
  sessionId: string,
  learnerId: string,
): Promise<void> {
  const session = await tx.select().from(sessions).where(eq(sessions.id, sessionId)).get();
  if (!session) return;
  const { exercise } = session;
  const moved = or(
    eq(sessions.id, sessionId),
    exercise.kind === 'exam'
      ? sql`${sessions.exercise} ->> 'sitting' = ${exercise.sitting}`
      : undefined,
  );
  const movedIds = tx.select({ id: sessions.id }).from(sessions).where(moved);
  await tx.update(attempts).set({ learnerId }).where(inArray(attempts.sessionId, movedIds));
  await tx.update(sessions).set({ learnerId }).where(moved);
  if (session.passesGrade) await recountPasses(tx, [session.learnerId, learnerId]);
}

async function recountPasses(tx: Transaction, learnerIds: readonly string[]): Promise<void> {
  await tx.delete(gradePasses).where(inArray(gradePasses.learnerId, learnerIds));
  await tx.insert(gradePasses).select(
    tx
      .select({
        learnerId: sessions.learnerId,
        grade: sql<Grade>`${sessions.grade}`.as('grade'),
        mode: sessions.mode,
        // Beside min(), SQLite takes the other columns from the row that holds the minimum.
        firstPassedAt: min(sessions.endedAt).as('firstPassedAt'),
        localDate: sessions.localDate,
      })
      .from(sessions)
      .where(and(inArray(sessions.learnerId, learnerIds), eq(sessions.passesGrade, true)))
      .groupBy(sessions.learnerId, sessions.grade, sessions.mode),
  );
}
