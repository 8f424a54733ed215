import { max } from 'drizzle-orm';

import type { Round, Start } from '@/core/planners/course/record';

import type { Chain } from './chains';
import type { Transaction } from './connection';
import { rounds, stamps, starts } from './schema';

export function saveRound(
  tx: Transaction,
  learnerId: string,
  sessionId: string,
  round: Round,
): Promise<unknown> {
  return tx
    .insert(rounds)
    .values({ ...round, learnerId, sessionId })
    .onConflictDoNothing();
}

/** `chainId` is that of the placement check which found it, so that the two move together. */
export async function saveStart(
  tx: Transaction,
  learnerId: string,
  start: Start,
  chainId?: string,
): Promise<void> {
  const last = await tx
    .select({ id: max(rounds.id) })
    .from(rounds)
    .get();
  await tx
    .insert(starts)
    .values({ learnerId, chainId, start: JSON.stringify(start), afterRound: last?.id ?? 0 })
    .onConflictDoNothing();
}

export function saveStamp(
  tx: Transaction,
  { id, learnerId }: Chain,
  localDate: string,
): Promise<unknown> {
  return tx.insert(stamps).values({ chainId: id, learnerId, localDate }).onConflictDoNothing();
}
