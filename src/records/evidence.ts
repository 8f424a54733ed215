import { and, desc, eq } from 'drizzle-orm';

import { talliesOf, type TechniqueTally } from '@/core/coach/tally';
import { sum } from '@/core/number/counts';
import { planSchema } from '@/core/session/plan';
import { TECHNIQUES } from '@/core/soroban/moves';

import { attemptOfRow } from './chains';
import type { Records } from './database';
import type { Outbox } from './outbox';
import { attempts, awaitsCoach, evidence, plans } from './schema';
import { readJson } from './stored-json';

/** Long enough for the mark to be drawn first. */
const PAUSE_MS = 100;

/** Draws evidence from each stored attempt in the background, so it can never cost an answer. */
export function startCoach(records: Records, outbox: Outbox): void {
  async function coachNext(): Promise<void> {
    const found = await records.read((db) =>
      db
        .select()
        .from(attempts)
        .leftJoin(plans, eq(plans.sessionId, attempts.sessionId))
        .where(awaitsCoach)
        .orderBy(desc(attempts.answeredAt))
        .limit(1)
        .get(),
    );
    if (!found) return;
    const { id, learnerId, answeredAt, order } = found.attempts;
    const attempt = attemptOfRow(found.attempts);
    const item = readJson(planSchema, found.plans?.plan ?? null)?.items[order];
    const rows = (attempt && item?.help === 'alone' ? talliesOf(attempt) : []).map(
      ({ technique, ...tally }) => ({
        ...tally,
        skill: technique,
        attemptId: id,
        learnerId,
        answeredAt,
      }),
    );
    await outbox.post(
      async (tx) => {
        await tx.delete(evidence).where(eq(evidence.attemptId, id));
        if (rows.length > 0) await tx.insert(evidence).values(rows);
        await tx.update(attempts).set({ isCoached: true }).where(eq(attempts.id, id));
      },
      ['skills'],
    );
  }

  let timer: ReturnType<typeof setTimeout> | undefined;
  function wake(): void {
    clearTimeout(timer);
    timer = setTimeout(() => void coachNext().catch(() => undefined), PAUSE_MS);
  }
  outbox.state.subscribe(({ outdated }) => outdated.length > 0 && wake());
  wake();
}

/** Old slips say little about today, and a bound keeps the cost flat. */
const RECENT_ATTEMPTS = 100;

/** Each technique's tally over the learner's latest work on the abacus. */
export function techniqueRecord(records: Records, learnerId: string): Promise<TechniqueTally[]> {
  return Promise.all(
    TECHNIQUES.map(async (technique) => {
      const rows = await records.read((db) =>
        db
          .select()
          .from(evidence)
          .where(and(eq(evidence.learnerId, learnerId), eq(evidence.skill, technique)))
          .orderBy(desc(evidence.answeredAt))
          .limit(RECENT_ATTEMPTS),
      );
      const total = (field: 'tries' | 'slips' | 'activeMs'): number =>
        sum(rows.map((row) => row[field]));
      return {
        technique,
        tries: total('tries'),
        slips: total('slips'),
        activeMs: total('activeMs'),
      };
    }),
  );
}
