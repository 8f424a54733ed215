import { judge } from '@/core/planners/course/judge';
import { placedStart } from '@/core/planners/course/placement';
import type { CourseHistory, CourseRecord, Round } from '@/core/planners/course/record';
import { takeStock } from '@/core/planners/course/take-stock';
import {
  courseHistory,
  preferencesOf,
  saveRound,
  saveStamp,
  saveStart,
  type Chain,
  type OpenRecords,
  type StoredHistory,
} from '@/records';

/**
 * Judges and stores those of the chain's sessions that have no round yet. The history includes
 * them even while the write waits, so that a full disk does not hold the child at one step.
 */
export function settleRounds(
  { outbox }: OpenRecords,
  chain: Chain,
  history: StoredHistory,
  localDate: string,
): CourseHistory {
  const lastJudged = chain.sessions.findLastIndex(({ id }) =>
    history.rounds.some(({ sessionId }) => sessionId === id),
  );
  const rounds: Round[] = [...history.rounds];
  for (const session of chain.sessions.slice(lastJudged + 1)) {
    const round = judge(session, rounds, localDate);
    if (!round) continue;
    rounds.push(round);
    void outbox.post((tx) => saveRound(tx, chain.learnerId, session.id, round), ['passes']);
  }
  return { ...history, rounds };
}

/** For a chain that goes no further, so that its last answers count towards their unit. */
export async function settleChain(
  open: OpenRecords,
  chain: Chain,
  localDate: string,
): Promise<void> {
  settleRounds(open, chain, await courseHistory(open.records, chain.learnerId), localDate);
}

export function courseOf(
  open: OpenRecords,
  chain: Chain,
  history: CourseHistory,
  hasPro: boolean,
  localDate: string,
): CourseRecord {
  const learner = open.household.getState().learners.find(({ id }) => id === chain.learnerId);
  const syllabus = learner && preferencesOf(learner).syllabus;
  return takeStock(history, localDate, hasPro, syllabus);
}

/** A day that is done earns its stamp, and a placement check gives a starting point. */
export async function saveStampOrStart(
  { outbox }: OpenRecords,
  chain: Chain,
  localDate: string,
): Promise<void> {
  if (chain.wish.kind === 'today') {
    await outbox.post((tx) => saveStamp(tx, chain, localDate), ['practice']);
  } else if (chain.wish.kind === 'placement') {
    const start = placedStart(chain.sessions);
    await outbox.post((tx) => saveStart(tx, chain.learnerId, start, chain.id), ['passes']);
  }
}
