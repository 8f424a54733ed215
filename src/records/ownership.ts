import { and, eq, inArray, min, sql } from 'drizzle-orm';

import type { Grade } from '@/core/syllabus/grades';

import type { Transaction } from './connection';
import {
  attempts,
  chains,
  evidence,
  gradePasses,
  printedPapers,
  rounds,
  sessions,
  stamps,
  starts,
} from './schema';

/** Deletes sessions, passes, the course and waiting papers. Settings, ticks and purchases stay. */
export async function deleteRecords(tx: Transaction, learnerIds: readonly string[]): Promise<void> {
  await tx.delete(chains).where(inArray(chains.learnerId, learnerIds));
  await tx.delete(printedPapers).where(inArray(printedPapers.learnerId, learnerIds));
  await tx.delete(starts).where(inArray(starts.learnerId, learnerIds));
  await tx.delete(gradePasses).where(inArray(gradePasses.learnerId, learnerIds));
}

/** Gives a chain to another learner, with all that it has earned and shown. */
export async function moveChain(tx: Transaction, id: string, learnerId: string): Promise<void> {
  const chain = await tx.select().from(chains).where(eq(chains.id, id)).get();
  if (!chain) return;
  const isOwnSession = eq(sessions.chainId, id);
  const sessionIds = tx.select({ id: sessions.id }).from(sessions).where(isOwnSession);
  const isOwnAttempt = inArray(attempts.sessionId, sessionIds);
  const attemptIds = tx.select({ id: attempts.id }).from(attempts).where(isOwnAttempt);
  await tx.update(evidence).set({ learnerId }).where(inArray(evidence.attemptId, attemptIds));
  await tx.update(attempts).set({ learnerId }).where(isOwnAttempt);
  await tx.update(rounds).set({ learnerId }).where(inArray(rounds.sessionId, sessionIds));
  await tx.update(starts).set({ learnerId }).where(eq(starts.chainId, id));
  await tx.update(stamps).set({ learnerId }).where(eq(stamps.chainId, id));
  await tx.update(printedPapers).set({ learnerId }).where(eq(printedPapers.id, id));
  await tx.update(sessions).set({ learnerId }).where(isOwnSession);
  await tx.update(chains).set({ learnerId }).where(eq(chains.id, id));
  await recountPasses(tx, [chain.learnerId, learnerId]);
}

async function recountPasses(tx: Transaction, learnerIds: readonly string[]): Promise<void> {
  await tx.delete(gradePasses).where(inArray(gradePasses.learnerId, learnerIds));
  await restorePasses(tx, learnerIds);
}

/** Adds each pass that a stored session earned, unless it is there. */
export async function restorePasses(tx: Transaction, learnerIds: readonly string[]): Promise<void> {
  await tx
    .insert(gradePasses)
    .select(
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
    )
    .onConflictDoNothing();
}
