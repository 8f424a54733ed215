import { seededRandom } from '@/core/number/random';
import { needsPro } from '@/core/planners/locks';
import { followsCourse, hasParts, planNext, type LearnerRecord } from '@/core/planners/plan-next';
import type { Wish } from '@/core/planners/wish';
import { isComplete } from '@/core/session/score';
import { restore } from '@/core/session/session';
import { newId, newSeed } from '@/platform/ids';
import { localDateOf } from '@/platform/local-day';
import {
  chainOfSession,
  courseHistory,
  createSessionSaver,
  loadChain,
  loadPrintedPaper,
  unfinishedChain,
  type Chain,
  type ChainSession,
  type OpenRecords,
  type StoredChain,
  type StoredHistory,
} from '@/records';

import { courseOf, saveStampOrStart, settleChain, settleRounds } from './course-record';
import { snapshotAtHand } from './read-ahead';

/** Where a chain stands: in its last session, or over. */
export type ChainStep =
  | { readonly kind: 'session'; readonly chain: Chain; readonly session: ChainSession }
  /** At `done` the wish is fulfilled, and at `stopped` it was cut short. Both have a result. */
  | { readonly kind: 'done' | 'stopped' | 'left'; readonly chain: Chain };

/** Most planners need no records, and then the step is there at once. */
type PendingStep = ChainStep | Promise<ChainStep>;

type ChainServices = OpenRecords & { readonly isPro: boolean };

function printoutOf(wish: Wish): string | undefined {
  return wish.kind === 'exam' ? wish.printout : undefined;
}

function planStep(chain: Chain, record: LearnerRecord): ChainStep {
  const plan = planNext(chain.wish, chain.sessions, record, seededRandom(newSeed()));
  if (!plan) return { kind: 'done', chain };
  const session = { ...restore(plan), id: newId() };
  return { kind: 'session', session, chain: { ...chain, sessions: [...chain.sessions, session] } };
}

function planFromRecords(services: ChainServices, chain: Chain): PendingStep {
  const { wish } = chain;
  if (followsCourse(wish)) return planCourse(services, chain);
  if (printoutOf(wish)) {
    return loadPrintedPaper(services.records, chain.id).then((paper) =>
      planStep(
        { ...chain, learnerId: paper?.learnerId ?? chain.learnerId },
        { printed: paper?.plans },
      ),
    );
  }
  if (wish.kind !== 'retry' || chain.sessions.length > 0) return planStep(chain, {});
  // The mistakes stay with the child who made them.
  return chainOfSession(services.records, wish.sessionId).then((parent) =>
    planStep(
      { ...chain, learnerId: parent?.learnerId ?? chain.learnerId },
      { retried: parent?.sessions.find(({ id }) => id === wish.sessionId) },
    ),
  );
}

function planCourse(
  services: ChainServices,
  chain: Chain,
  localDate = localDateOf(Date.now()),
): PendingStep {
  function planFrom(stored: StoredHistory): PendingStep {
    const history = settleRounds(services, chain, stored, localDate);
    const step = planStep(chain, {
      course: courseOf(services, chain, history, services.isPro, localDate),
    });
    const isFulfilled = step.kind === 'done' && chain.sessions.length > 0;
    return isFulfilled ? saveStampOrStart(services, chain, localDate).then(() => step) : step;
  }
  const snapshot = snapshotAtHand(services.records, chain.learnerId);
  return snapshot
    ? planFrom(snapshot.history)
    : courseHistory(services.records, chain.learnerId).then(planFrom);
}

/** The answers that were given still count towards their unit. */
function cutShort(
  services: ChainServices,
  step: ChainStep,
  localDate = localDateOf(Date.now()),
): PendingStep {
  if (!followsCourse(step.chain.wish)) return step;
  return settleChain(services, step.chain, localDate).then(() => step);
}

/** What follows once the chain's last session has ended. */
export function stepAfter(services: ChainServices, chain: Chain, hasQuit: boolean): PendingStep {
  const last = chain.sessions.at(-1);
  if (last && !isComplete(last)) {
    // Only a paper sat on paper is left with no ending, to be taken up again.
    if (!last.ending) return { kind: 'left', chain };
    // The result of a retry offers the mistakes that it did not get to.
    const kind = last.ending === 'quit' && !last.plan.retryOf ? 'left' : 'stopped';
    return cutShort(services, { kind, chain });
  }
  const next = planFromRecords(services, chain);
  if (!hasQuit) return next;
  // A child who leaves during a last review is shown a result, but is given nothing more to do.
  return unlessDone(next, { kind: 'left', chain });
}

function unlessDone(next: PendingStep, instead: ChainStep): PendingStep {
  return Promise.resolve(next).then((step) => (step.kind === 'done' ? step : instead));
}

/** Today never leads to the gate, so it drops a session whose Pro has lapsed and plans another. */
function takeUp(services: ChainServices, chain: Chain, session: ChainSession): PendingStep {
  const { dayPart, source } = session.plan;
  if (!dayPart || services.isPro || !needsPro(source)) return { kind: 'session', chain, session };
  const dropped = { ...session, ending: 'quit' } as const;
  void createSessionSaver(services.outbox, chain, session)(dropped);
  return planCourse(services, { ...chain, sessions: [...chain.sessions.slice(0, -1), dropped] });
}

/** Takes up the chain that the link names, or today's unfinished one, or else begins `fresh`. */
export function firstStep(
  services: ChainServices,
  fresh: Chain,
  linkedId: string | undefined,
): PendingStep {
  const printout = printoutOf(fresh.wish);
  if (printout && fresh.id !== printout)
    return firstStep(services, { ...fresh, id: printout }, printout);
  if (!linkedId && !hasParts(fresh.wish)) return planFromRecords(services, fresh);
  const today = localDateOf(Date.now());

  function goOn(chain: StoredChain | undefined): PendingStep {
    const last = chain?.sessions.at(-1);
    if (!chain || !last) return planFromRecords(services, fresh);
    if (!last.ending) return takeUp(services, chain, last);
    if (chain.state === 'done') return { kind: 'done', chain };
    const goesOn =
      printout !== undefined || (chain.localDate === today && (!linkedId || isComplete(last)));
    if (goesOn) return planFromRecords(services, chain);
    const stopped: ChainStep = { kind: 'stopped', chain };
    // An earlier day that was closed after its last answer has still earned its stamp.
    return followsCourse(chain.wish) && isComplete(last)
      ? unlessDone(planCourse(services, chain, chain.localDate), stopped)
      : cutShort(services, stopped, chain.localDate);
  }

  if (linkedId) return loadChain(services.records, linkedId).then(goOn);
  const snapshot = fresh.wish.kind === 'today' && snapshotAtHand(services.records, fresh.learnerId);
  return snapshot
    ? goOn(snapshot.halfway)
    : unfinishedChain(services.records, fresh.learnerId, fresh.wish, today).then(goOn);
}
