import { and, eq, inArray, isNull, ne, notInArray, sql } from 'drizzle-orm';

import { wishSchema } from '@/core/planners/wish';
import type { Attempt } from '@/core/session/attempt';
import type { Award } from '@/core/session/plan';
import { isPassed, scoreOf } from '@/core/session/score';
import { draftOf, type Session } from '@/core/session/session';
import { gradeOf, modeOf, sourceSchema } from '@/core/session/source';
import { answerOf } from '@/core/tasks/task';
import { newId } from '@/platform/ids';
import { localDateOf } from '@/platform/local-day';

import type { Chain, ChainSession } from './chains';
import type { Transaction } from './connection';
import { leaveDraft } from './drafts';
import type { Outbox } from './outbox';
import { dropPrintedPaper } from './printed-papers';
import {
  attempts,
  certificates,
  chains,
  gradePasses,
  plans,
  printedPapers,
  sessions,
} from './schema';
import type { Topic } from './topics';

/**
 * Stores whatever has changed in a session, all or nothing: its attempts, its draft and anything
 * that it has earned. It never rejects, since a write that fails waits in the outbox.
 */
export type SaveSession = (session: Session) => Promise<void>;

/** When the child was last there, so that a write that is made tomorrow still tells of today. */
interface When {
  readonly time: string;
  readonly localDate: string;
}

/** `first` is the chain's last session, as it was restored. */
export function createSessionSaver(outbox: Outbox, chain: Chain, first: ChainSession): SaveSession {
  const { id } = first;
  let saved: Session = first;

  return (session) => {
    const before = saved;
    const { ending, stopwatch, plan } = session;
    const isNew = before.stopwatch.readAt === null;
    const marked = session.attempts.flatMap((attempt, order) =>
      attempt && attempt !== before.attempts[order] ? attempt : [],
    );
    const isDraftOnly = !isNew && marked.length === 0 && !ending;
    const isFailing = outbox.state.getState().unsavedCount > 0;
    if (stopwatch.readAt === null || (isDraftOnly && isFailing)) return Promise.resolve();
    saved = session;

    const { wallMs } = stopwatch.readAt;
    const when = { time: new Date(wallMs).toISOString(), localDate: localDateOf(wallMs) };
    const hasJustEnded = ending !== undefined && !before.ending;
    const award = isPassed(session) ? plan.policy.earns : undefined;
    const row = {
      ...scoreOf(session),
      activeMs: stopwatch.activeMs,
      passed: isPassed(session),
      passesGrade: award?.kind === 'grade',
      ending: ending ?? null,
      draft: ending ? null : JSON.stringify(draftOf(session)),
      ...(hasJustEnded && { endedAt: when.time }),
      ...(marked.length > 0 && { localDate: when.localDate }),
    };
    const outdates: Topic[] = isDraftOnly ? [] : ['practice'];
    if (award && hasJustEnded) outdates.push('passes');
    if (isDraftOnly && !stopwatch.isRunning) leaveDraft(id, draftOf(session));

    return outbox.post(async (tx) => {
      if (isNew) await begin(tx, chain, first, when);
      await tx.update(sessions).set(row).where(eq(sessions.id, id));
      for (const attempt of marked) await saveAttempt(tx, chain.learnerId, first, attempt, when);
      if (award && hasJustEnded) await saveAward(tx, chain, award, when);
    }, outdates);
  };
}

export async function closeChain(
  tx: Transaction,
  id: string,
  state: 'left' | 'done',
): Promise<void> {
  await tx.update(chains).set({ state }).where(eq(chains.id, id));
  if (state === 'done') await dropPrintedPaper(tx, id);
}

async function begin(
  tx: Transaction,
  chain: Chain,
  session: ChainSession,
  { time, localDate }: When,
): Promise<void> {
  const { id, plan } = session;
  const { source, retryOf } = plan;
  const start = { learnerId: chain.learnerId, startedAt: time, localDate };
  await leaveOtherChains(tx, chain.id);
  // A schema puts the keys in one order, so that equal wishes and sources are equal text.
  const wish = JSON.stringify(wishSchema.parse(chain.wish));
  await tx
    .insert(chains)
    .values({ ...start, id: chain.id, wish, kind: chain.wish.kind, state: 'open' })
    .onConflictDoUpdate({ target: chains.id, set: { state: 'open', localDate } });
  await tx.insert(sessions).values({
    ...start,
    ...scoreOf(session),
    id,
    chainId: chain.id,
    part: chain.sessions.length - 1,
    source: JSON.stringify(sourceSchema.parse(source)),
    kind: source.kind,
    grade: gradeOf(source),
    mode: modeOf(source),
    parentSessionId: retryOf,
    isRetry: retryOf !== undefined,
    activeMs: 0,
    passed: false,
    passesGrade: false,
  });
  await tx.insert(plans).values({ sessionId: id, plan: JSON.stringify(plan) });
}

/** Only one thing is practised at a time, so whatever else was still open has been left. */
async function leaveOtherChains(tx: Transaction, ownId: string): Promise<void> {
  const isOther = and(eq(chains.state, 'open'), ne(chains.id, ownId));
  const others = tx.select({ id: chains.id }).from(chains).where(isOther);
  // A paper that was sat on paper goes on waiting for its answers.
  const ends = notInArray(
    sessions.chainId,
    tx.select({ id: printedPapers.id }).from(printedPapers),
  );
  const lastAnswer = sql`(select max(${attempts.answeredAt}) from ${attempts} where ${attempts.sessionId} = ${sessions.id})`;
  await tx
    .update(sessions)
    .set({
      ending: 'quit',
      draft: null,
      endedAt: sql`coalesce(${lastAnswer}, ${sessions.startedAt})`,
    })
    .where(and(inArray(sessions.chainId, others), isNull(sessions.ending), ends));
  await tx.update(chains).set({ state: 'left' }).where(isOther);
}

/** On a paper, a later answer to the same item takes the place of the earlier. */
function saveAttempt(
  tx: Transaction,
  learnerId: string,
  { id: sessionId, plan }: ChainSession,
  { task, given, trace, order, ...attempt }: Attempt,
  { time, localDate }: When,
): Promise<unknown> {
  const answer = {
    ...attempt,
    problemJson: JSON.stringify(task),
    correctAnswer: answerOf(task),
    userAnswer: given,
    trace: trace && JSON.stringify(trace),
    isCoached: false,
    answeredAt: time,
    localDate,
  };
  const isRetry = plan.retryOf !== undefined;
  return tx
    .insert(attempts)
    .values({ ...answer, id: newId(), sessionId, learnerId, order, isRetry })
    .onConflictDoUpdate({ target: [attempts.sessionId, attempts.order], set: answer });
}

function saveAward(
  tx: Transaction,
  { id, learnerId }: Chain,
  award: Award,
  { time, localDate }: When,
): Promise<unknown> {
  switch (award.kind) {
    case 'grade':
      return tx
        .insert(gradePasses)
        .values({ learnerId, grade: award.grade, mode: award.mode, firstPassedAt: time, localDate })
        .onConflictDoNothing();
    case 'certificate': {
      const { syllabus, grade, discipline } = award;
      return tx
        .insert(certificates)
        .values({ chainId: id, syllabus, grade, discipline, localDate })
        .onConflictDoNothing();
    }
  }
}
