import { and, eq, notInArray } from 'drizzle-orm';

import type { evidenceOf, Sighting } from '@/core/coach/evidence';

import type { Transaction } from './connection';
import type { Records } from './database';
import { dropOldEvidence, latestAttempt } from './evidence';
import type { Outbox } from './outbox';
import { attempts, awaitsCoach, evidence } from './schema';

/** Long enough for the mark to be drawn first. */
const AFTER_ANSWER_MS = 100;
/** Leaves the thread to the screen while a backlog is worked off. */
const BETWEEN_ATTEMPTS_MS = 20;

/** Home does not wait for the coach's code. */
export type LoadCoach = () => Promise<{ evidenceOf: typeof evidenceOf }>;

/**
 * Draws evidence from each stored attempt in the background, newest first. An attempt waits in the
 * records until that has succeeded, so a failure here costs nothing and is tried at the next launch.
 */
export function startCoach(
  records: Records,
  outbox: Outbox,
  loadCoach: LoadCoach,
  onCaughtUp: () => void,
): void {
  const failedIds: string[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasDrawn = false;

  async function coachNext(): Promise<void> {
    const next = await latestAttempt(records, and(awaitsCoach, notInArray(attempts.id, failedIds)));
    if (!next) {
      if (hasDrawn) onCaughtUp();
      hasDrawn = false;
      return;
    }
    const { row, problem } = next;
    const coach = await loadCoach();
    let sightings: Sighting[];
    try {
      sightings = problem?.attempt ? coach.evidenceOf(problem.item, problem.attempt) : [];
    } catch {
      failedIds.push(row.id);
      return wakeIn(BETWEEN_ATTEMPTS_MS);
    }
    await records.write((tx) => saveEvidence(tx, row, sightings));
    hasDrawn = true;
    wakeIn(BETWEEN_ATTEMPTS_MS);
  }

  function wakeIn(delayMs: number): void {
    clearTimeout(timer);
    // If the database refuses, the next answer that it takes wakes the coach again.
    timer = setTimeout(() => void coachNext().catch(() => undefined), delayMs);
  }

  outbox.state.subscribe(
    ({ outdated }) => outdated.includes('practice') && wakeIn(AFTER_ANSWER_MS),
  );
  wakeIn(AFTER_ANSWER_MS);
}

/** Since it was read, the attempt may have been answered again, moved to a sibling, or deleted. */
async function saveEvidence(
  tx: Transaction,
  { id, answeredAt }: typeof attempts.$inferSelect,
  sightings: readonly Sighting[],
): Promise<void> {
  const [owner] = await tx
    .update(attempts)
    .set({ isCoached: true })
    .where(and(eq(attempts.id, id), eq(attempts.answeredAt, answeredAt)))
    .returning({ learnerId: attempts.learnerId });
  if (!owner) return;
  await tx.delete(evidence).where(eq(evidence.attemptId, id));
  const rows = sightings.map((sighting) => ({ ...sighting, ...owner, attemptId: id, answeredAt }));
  if (rows.length === 0) return;
  await tx.insert(evidence).values(rows);
  await dropOldEvidence(tx, id);
}
