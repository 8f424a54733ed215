import { eq, isNull, sql } from 'drizzle-orm';

import type { Answer, TechniqueTally } from '@/core/answer';
import { gradeOf, modeOf, type Exercise } from '@/core/exercise';
import { answerOf } from '@/core/problem';
import { newId } from '@/platform/ids';
import { localDateOf } from '@/platform/local-day';

import type { Transaction } from './connection';
import type { Outbox } from './outbox';
import { attempts, gradePasses, sessions } from './schema';

export interface SessionState {
  readonly id: string;
  readonly learnerId: string;
  readonly exercise: Exercise;
  readonly parentSessionId: string | null;
  readonly startedAt: string;
  readonly endedAt: string | null;
  readonly activeMs: number;
  readonly total: number;
  readonly passed: boolean;
  readonly passesGrade: boolean;
}

/** Neither call rejects: a write that fails waits in the outbox. */
export interface SessionLog {
  /** Stores the attempt, its session and any pass that it earns, together. */
  saveAnswer(
    session: SessionState,
    order: number,
    answer: Answer,
    tallies: readonly TechniqueTally[],
  ): Promise<void>;
  /** Updates the time and the end. A session without an answer is never stored. */
  saveSession(session: SessionState): Promise<void>;
}

export function createSessionLog(outbox: Outbox): SessionLog {
  return {
    saveAnswer(session, order, { problem, reading, isCorrect, activeMs, trace }, tallies) {
      // Fixed now, so that a write that succeeds tomorrow still tells of today.
      const now = new Date();
      const attempt = {
        id: newId(),
        sessionId: session.id,
        learnerId: session.learnerId,
        order,
        problemJson: problem,
        correctAnswer: answerOf(problem),
        userAnswer: reading?.value ?? null,
        unitRod: reading?.unitRod ?? 0,
        leftOver: reading?.leftOver ?? 0,
        isCorrect,
        isRetry: session.parentSessionId !== null,
        answeredAt: now.toISOString(),
        localDate: localDateOf(now.getTime()),
        activeMs,
        trace,
        tallies,
      };
      return outbox.post((tx) => insertAttempt(tx, session, attempt));
    },
    saveSession: ({ id, activeMs, endedAt }) =>
      outbox.post((tx) =>
        tx.update(sessions).set({ activeMs, endedAt }).where(eq(sessions.id, id)),
      ),
  };
}

async function insertAttempt(
  tx: Transaction,
  session: SessionState,
  attempt: typeof attempts.$inferSelect,
): Promise<void> {
  const { exercise, learnerId } = session;
  const { localDate, isRetry } = attempt;
  const grade = gradeOf(exercise);
  const mode = modeOf(exercise);
  const row = { ...session, kind: exercise.kind, grade, mode, isRetry, localDate };
  // Counted from the attempts, so that writing the same attempt twice changes nothing.
  const correct = sql`(select count(*) from ${attempts} where ${attempts.sessionId} = ${session.id} and ${attempts.isCorrect} and ${attempts.id} != ${attempt.id}) + ${Number(attempt.isCorrect)}`;
  await tx
    .insert(sessions)
    .values({ ...row, correct })
    .onConflictDoUpdate({ target: sessions.id, set: { ...row, correct } });
  await tx.insert(attempts).values(attempt).onConflictDoNothing();
  if (session.passesGrade && grade) {
    await tx
      .insert(gradePasses)
      .values({ learnerId, grade, mode, firstPassedAt: attempt.answeredAt, localDate })
      .onConflictDoNothing();
  }
}

/** A session that a killed app left open ends, unfinished, at its last answer. */
export function closeOpenSessions(tx: Transaction): Promise<unknown> {
  const lastAnswer = sql`(select max(${attempts.answeredAt}) from ${attempts} where ${attempts.sessionId} = ${sessions.id})`;
  return tx.update(sessions).set({ endedAt: lastAnswer }).where(isNull(sessions.endedAt));
}
