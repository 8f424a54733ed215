import { seededRandom } from '@/core/number/random';
import { hasParts, planNext, type LearnerRecord } from '@/core/planners/plan-next';
import { isComplete } from '@/core/session/score';
import { restore } from '@/core/session/session';
import { newId, newSeed } from '@/platform/ids';
import { localDateOf } from '@/platform/local-day';
import {
  chainOfSession,
  loadChain,
  unfinishedChain,
  type Chain,
  type ChainSession,
  type Records,
} from '@/records';

/** Where a chain stands: in its last session, or over. */
export type ChainStep =
  | { readonly kind: 'session'; readonly chain: Chain; readonly session: ChainSession }
  /** At `done` the wish is fulfilled, and at `stopped` it was cut short. Both have a result. */
  | { readonly kind: 'done' | 'stopped' | 'left'; readonly chain: Chain };

function planStep(chain: Chain, record: LearnerRecord): ChainStep {
  const plan = planNext(chain.wish, chain.sessions, record, seededRandom(newSeed()));
  if (!plan) return { kind: 'done', chain };
  const session = { ...restore(plan), id: newId() };
  return { kind: 'session', session, chain: { ...chain, sessions: [...chain.sessions, session] } };
}

/** Most planners need no records, and then the step is there at once. */
function planFromRecords(records: Records, chain: Chain): ChainStep | Promise<ChainStep> {
  const { wish } = chain;
  if (wish.kind !== 'retry' || chain.sessions.length > 0) return planStep(chain, {});
  // The mistakes stay with the child who made them.
  return chainOfSession(records, wish.sessionId).then((parent) =>
    planStep(
      { ...chain, learnerId: parent?.learnerId ?? chain.learnerId },
      { retried: parent?.sessions.find(({ id }) => id === wish.sessionId) },
    ),
  );
}

/** What follows once the chain's last session has ended. */
export function stepAfter(records: Records, chain: Chain): ChainStep | Promise<ChainStep> {
  const last = chain.sessions.at(-1);
  if (!last || isComplete(last)) return planFromRecords(records, chain);
  // The result of a retry offers the mistakes that it did not get to.
  return { kind: last.ending === 'quit' && !last.plan.retryOf ? 'left' : 'stopped', chain };
}

/** Takes up the chain that the link names, or today's unfinished one, or else begins `fresh`. */
export function firstStep(
  records: Records,
  fresh: Chain,
  linkedId: string | undefined,
): ChainStep | Promise<ChainStep> {
  if (!linkedId && !hasParts(fresh.wish)) return planFromRecords(records, fresh);
  const today = localDateOf(Date.now());
  const found = linkedId
    ? loadChain(records, linkedId)
    : unfinishedChain(records, fresh.learnerId, fresh.wish, today);

  return found.then((chain) => {
    const last = chain?.sessions.at(-1);
    if (!chain || !last) return planFromRecords(records, fresh);
    if (!last.ending) return { kind: 'session', chain, session: last };
    if (chain.state === 'done') return { kind: 'done', chain };
    const goesOn = chain.localDate === today && (!linkedId || isComplete(last));
    return goesOn ? planFromRecords(records, chain) : { kind: 'stopped', chain };
  });
}
