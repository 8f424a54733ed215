import * as z from 'zod/mini';

import type { Attempt } from './attempt';
import type { Item } from './item';
import type { Plan } from './plan';
import { stopwatchSchema, UNSTARTED } from './stopwatch';
import { freshWork, workSchema, type Work } from './work';

/** Why a session is over. */
export const ENDINGS = ['finished', 'timeUp', 'longBreak', 'quit'] as const;
export type Ending = (typeof ENDINGS)[number];

/** Where a session stands, beyond what its plan and its attempts tell. */
export const draftSchema = z.object({
  /** Of the item in hand. */
  index: z.int().check(z.gte(0)),
  /** By the index of their items. */
  works: z.record(z.string(), workSchema),
  stopwatch: stopwatchSchema,
  ending: z.optional(z.enum(ENDINGS)),
  /** The work on paper is over, in this way and after this long, and waits to be typed in. */
  pensDown: z.optional(z.object({ ending: z.enum(ENDINGS), workedMs: z.number() })),
});
export type Draft = z.infer<typeof draftSchema>;

export const NO_DRAFT: Draft = { index: 0, works: {}, stopwatch: UNSTARTED };

/** One go through a plan. */
export interface Session extends Draft {
  readonly plan: Plan;
  /** By the index of their items. */
  readonly attempts: readonly (Attempt | undefined)[];
}

/** The only way into a session, a new one included. Its clock stands until `comeBack`. */
export function restore(plan: Plan, stored: readonly Attempt[] = [], draft = NO_DRAFT): Session {
  const attempts = plan.items.map((_, index) => stored.find(({ order }) => order === index));
  const firstOpen = attempts.indexOf(undefined);
  // A draft can have outlived attempts that were never stored.
  const furthest =
    plan.policy.order === 'fixed' && firstOpen !== -1 ? firstOpen : attempts.length - 1;
  return {
    ...draft,
    plan,
    attempts,
    index: Math.min(draft.index, furthest),
    stopwatch: { ...draft.stopwatch, isRunning: false },
  };
}

export function draftOf({ index, works, stopwatch, ending, pensDown }: Session): Draft {
  return { index, works, stopwatch, ending, pensDown };
}

export function itemOf({ plan, index }: Pick<Session, 'plan' | 'index'>): Item {
  const item = plan.items[index];
  if (!item) throw new RangeError(`The plan has no item ${index + 1}`);
  return item;
}

/** The work on the item in hand. An answer that is opened again is as it was left. */
export function workOf(session: Session): Work {
  const work = session.works[session.index];
  const attempt = session.attempts[session.index];
  if (work || !attempt) return work ?? freshWork(itemOf(session));
  const { task, trace, given, activeMs } = attempt;
  return { trace: trace ?? [], typed: given ?? '', spentMs: activeMs, freshTask: task };
}

export function withWork(session: Session, change: Partial<Work>): Session {
  const works = { ...session.works, [session.index]: { ...workOf(session), ...change } };
  return { ...session, works };
}

/** The next item with no attempt, coming round again to those that were skipped. */
export function nextOpenIndex({ attempts, index }: Session): number | undefined {
  const later = attempts.indexOf(undefined, index + 1);
  const open = later === -1 ? attempts.indexOf(undefined) : later;
  return open === -1 ? undefined : open;
}
