import { eq, isNull, notInArray, sql } from 'drizzle-orm';

import type { Answer, TechniqueTally } from '@/core/session/answer';
import { gradeOf, modeOf, type Exercise } from '@/core/planners/exercise';
import { answerOf } from '@/core/tasks/task';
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

export interface LoggedAnswer {
  /** Its problem's place in the session, from 0. */
  readonly order: number;
  readonly answer: Answer;
  readonly tallies: readonly TechniqueTally[];
}

type Attempt = typeof attempts.$inferSelect;

/** Neither call rejects: a write that fails waits in the outbox. */
export interface SessionLog {
  /** Stores the attempts, their session and any pass that they earn, together. */
  saveAnswers(session: SessionState, answers: readonly LoggedAnswer[]): Promise<void>;
  /** Updates the time and the end. A session without an answer is never stored. */
  saveSession(session: SessionState): Promise<void>;
}

export function createSessionLog(outbox: Outbox): SessionLog {
  return {
    saveAnswers(session, answers) {
      // Fixed now, so that a write that succeeds tomorrow still tells of today.
      const rows = answers.map((logged) => attemptOf(session, logged, new Date()));
      return outbox.post((tx) => insertAttempts(tx, session, rows));
    },
    saveSession: ({ id, activeMs, endedAt }) =>
      outbox.post((tx) =>
        tx.update(sessions).set({ activeMs, endedAt }).where(eq(sessions.id, id)),
      ),
  };
}

function attemptOf(
  session: SessionState,
  { order, answer, tallies }: LoggedAnswer,
  now: Date,
): Attempt {
  const { problem, reading, isCorrect, activeMs, trace } = answer;
  return {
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
}

async function insertAttempts(
  tx: Transaction,
  session: SessionState,
  rows: Attempt[],
): Promise<void> {
  const last = rows.at(-1);
  if (!last) return;
  const { exercise, learnerId } = session;
  const { localDate, isRetry, answeredAt } = last;
  const grade = gradeOf(exercise);
  const mode = modeOf(exercise);
  const row = { ...session, kind: exercise.kind, grade, mode, isRetry, localDate };
  const isEarlier = notInArray(
    attempts.id,
    rows.map(({ id }) => id),
  );
  // Counted from the attempts, so that writing the same attempt twice changes nothing.
  const correct = sql`(select count(*) from ${attempts} where ${attempts.sessionId} = ${session.id} and ${attempts.isCorrect} and ${isEarlier}) + ${rows.filter(({ isCorrect }) => isCorrect).length}`;
  await tx
    .insert(sessions)
    .values({ ...row, correct })
    .onConflictDoUpdate({ target: sessions.id, set: { ...row, correct } });
  await tx.insert(attempts).values(rows).onConflictDoNothing();
  if (session.passesGrade && grade) {
    await tx
      .insert(gradePasses)
      .values({ learnerId, grade, mode, firstPassedAt: answeredAt, localDate })
      .onConflictDoNothing();
  }
}

/** A session that a killed app left open ends, unfinished, at its last answer. */
export function closeOpenSessions(tx: Transaction): Promise<unknown> {
  const lastAnswer = sql`(select max(${attempts.answeredAt}) from ${attempts} where ${attempts.sessionId} = ${sessions.id})`;
  return tx.update(sessions).set({ endedAt: lastAnswer }).where(isNull(sessions.endedAt));
}
