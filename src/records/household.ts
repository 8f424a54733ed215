import { eq } from 'drizzle-orm';

import { preferencesSchema, type Preferences } from '@/core/planners/preferences';
import { newId } from '@/platform/ids';

import type { Transaction } from './connection';
import type { Records } from './database';
import { learners, settings } from './schema';
import { readJson } from './stored-json';

export type Learner = typeof learners.$inferSelect;
export type Settings = typeof settings.$inferSelect;

export const PICTURES = learners.picture.enumValues;

/** The few rows that every screen needs, kept in memory from launch on. */
export interface Household {
  readonly settings: Settings;
  readonly learners: readonly [Learner, ...Learner[]];
}

export function newLearner(name: string, picture: Learner['picture']): Learner {
  return {
    id: newId(),
    name,
    picture,
    grade: 10,
    lastTutorialStep: 0,
    createdAt: new Date().toISOString(),
    preferences: '{}',
  };
}

export function preferencesOf({ preferences }: Learner): Preferences {
  return readJson(preferencesSchema, preferences) ?? preferencesSchema.parse({});
}

/** Creates the first learner and the settings, on a new install or after their loss. */
export async function loadHousehold(records: Records): Promise<Household> {
  const [stored, [first, ...others]] = await records.read((db) =>
    Promise.all([
      db.select().from(settings).get(),
      db.select().from(learners).orderBy(learners.createdAt),
    ]),
  );
  if (stored && first) return { settings: stored, learners: [first, ...others] };

  const learner = first ?? newLearner('', PICTURES[0]);
  await records.write(async (tx) => {
    await saveLearner(tx, learner);
    await tx.insert(settings).values({ id: 1, learnerId: learner.id }).onConflictDoNothing();
  });
  return loadHousehold(records);
}

export function saveLearner(tx: Transaction, learner: Learner): Promise<unknown> {
  return tx
    .insert(learners)
    .values(learner)
    .onConflictDoUpdate({ target: learners.id, set: learner });
}

export function saveSettings(tx: Transaction, patch: Partial<Settings>): Promise<unknown> {
  return tx.update(settings).set(patch);
}

/** Their records go with them. */
export function deleteLearner(tx: Transaction, id: string): Promise<unknown> {
  return tx.delete(learners).where(eq(learners.id, id));
}
