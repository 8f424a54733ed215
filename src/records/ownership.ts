import { and, eq, inArray, min, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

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

/** A chain with whatever it retries and whatever retries it, however many times removed. */
async function withRetries(tx: Transaction, chainId: string): Promise<string[]> {
  const retried = alias(sessions, 'retried');
  const links = await tx
    .select({ retry: sessions.chainId, original: retried.chainId })
    .from(sessions)
    .innerJoin(retried, eq(retried.id, sessions.parentSessionId));
  const found = [chainId];
  for (const id of found) {
    for (const { retry, original } of links) {
      if (original === id && !found.includes(retry)) found.push(retry);
      if (retry === id && !found.includes(original)) found.push(original);
    }
  }
  return found;
}

/** Gives a chain and its retries to another learner, with all that they have earned and shown. */
export async function moveChain(tx: Transaction, id: string, learnerId: string): Promise<void> {
  const chain = await tx.select().from(chains).where(eq(chains.id, id)).get();
  if (!chain) return;
  const ids = tx
    .select({ id: chains.id })
    .from(chains)
    .where(
      and(inArray(chains.id, await withRetries(tx, id)), eq(chains.learnerId, chain.learnerId)),
    );
  const isOwnSession = inArray(sessions.chainId, ids);
  const sessionIds = tx.select({ id: sessions.id }).from(sessions).where(isOwnSession);
  const isOwnAttempt = inArray(attempts.sessionId, sessionIds);
  const attemptIds = tx.select({ id: attempts.id }).from(attempts).where(isOwnAttempt);
  await tx.update(evidence).set({ learnerId }).where(inArray(evidence.attemptId, attemptIds));
  await tx.update(attempts).set({ learnerId }).where(isOwnAttempt);
  await tx.update(rounds).set({ learnerId }).where(inArray(rounds.sessionId, sessionIds));
  await tx.update(starts).set({ learnerId }).where(inArray(starts.chainId, ids));
  await tx.update(stamps).set({ learnerId }).where(inArray(stamps.chainId, ids));
  await tx.update(printedPapers).set({ learnerId }).where(inArray(printedPapers.id, ids));
  await tx.update(sessions).set({ learnerId }).where(isOwnSession);
  await tx.update(chains).set({ learnerId }).where(inArray(chains.id, ids));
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
