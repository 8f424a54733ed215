import { and, desc, eq, gte, ne, type SQL } from 'drizzle-orm';

import { daysBefore } from '@/core/number/days';
import { wishSchema, type Wish } from '@/core/planners/wish';
import { attemptSchema, type Attempt } from '@/core/session/attempt';
import { planSchema } from '@/core/session/plan';
import { restore, type Session } from '@/core/session/session';

import type { Database } from './connection';
import type { Records } from './database';
import { readDraft } from './drafts';
import { attempts, chains, plans, sessions } from './schema';
import { parseJson, readJson } from './stored-json';

export interface ChainSession extends Session {
  readonly id: string;
}

/** The sessions that one wish has led to, in order. Most wishes lead to one. */
export interface Chain {
  readonly id: string;
  readonly learnerId: string;
  readonly wish: Wish;
  readonly sessions: readonly ChainSession[];
}

export type StoredChain = Chain & Pick<typeof chains.$inferSelect, 'state' | 'localDate'>;

export function attemptOfRow(row: typeof attempts.$inferSelect): Attempt | undefined {
  return attemptSchema.safeParse({
    ...row,
    task: parseJson(row.problemJson),
    given: row.userAnswer,
    trace: parseJson(row.trace),
  }).data;
}

async function sessionsOf(db: Database, chainId: string): Promise<ChainSession[]> {
  const isOwn = eq(sessions.chainId, chainId);
  const [planned, answered] = await Promise.all([
    db
      .select()
      .from(sessions)
      .innerJoin(plans, eq(plans.sessionId, sessions.id))
      .where(isOwn)
      .orderBy(sessions.part),
    db
      .select({ row: attempts })
      .from(sessions)
      .innerJoin(attempts, eq(attempts.sessionId, sessions.id))
      .where(isOwn),
  ]);
  return planned.flatMap(({ sessions: session, plans: stored }) => {
    const plan = readJson(planSchema, stored.plan);
    const own = answered.flatMap(({ row }) =>
      row.sessionId === session.id ? (attemptOfRow(row) ?? []) : [],
    );
    return plan ? { ...restore(plan, own, readDraft(session)), id: session.id } : [];
  });
}

function findChain(records: Records, where: SQL | undefined): Promise<StoredChain | undefined> {
  return records.read(async (db) => {
    const row = await db
      .select()
      .from(chains)
      .where(where)
      .orderBy(desc(chains.startedAt))
      .limit(1)
      .get();
    const wish = row && readJson(wishSchema, row.wish);
    return wish && { ...row, wish, sessions: await sessionsOf(db, row.id) };
  });
}

export function loadChain(records: Records, id: string): Promise<StoredChain | undefined> {
  return findChain(records, eq(chains.id, id));
}

export async function chainOfSession(
  records: Records,
  sessionId: string,
): Promise<StoredChain | undefined> {
  const row = await records.read((db) =>
    db.select({ id: sessions.chainId }).from(sessions).where(eq(sessions.id, sessionId)).get(),
  );
  return row && loadChain(records, row.id);
}

/** The one that was on the screen when the app last closed. */
export function openChain(records: Records): Promise<StoredChain | undefined> {
  return findChain(records, eq(chains.state, 'open'));
}

/** The chain for this wish that the learner left halfway on that day. */
export function unfinishedChain(
  records: Records,
  learnerId: string,
  wish: Wish,
  localDate: string,
): Promise<StoredChain | undefined> {
  // No zone is two days from UTC, so this bounds the search and excludes nothing.
  const earliest = daysBefore(localDate, 2);
  return findChain(
    records,
    and(
      eq(chains.learnerId, learnerId),
      eq(chains.kind, wish.kind),
      gte(chains.startedAt, earliest),
      eq(chains.localDate, localDate),
      eq(chains.wish, JSON.stringify(wishSchema.parse(wish))),
      ne(chains.state, 'done'),
    ),
  );
}
