import { isNotNull } from 'drizzle-orm';
import type { SQLiteDatabase } from 'expo-sqlite';

import { connect } from '../connection';
import { currentFile, moveToNewFile } from '../file-choice';
import { migrate } from '../migrate';
import { restorePasses } from '../ownership';
import { attempts, gradePasses, learners } from '../schema';
import { withStoredFile, type StoredFile } from '../stored-files';
import { copyRows } from './copy-rows';
import { mendReferences } from './mend-references';
import { readPages } from './pages';
import { tablesOf } from './tables';
import { forestOf } from './trees';
import { migrationsOf } from './version';

/** What was carried into the new file. */
export interface Salvage {
  readonly learners: number;
  readonly answers: number;
  readonly passes: number;
  /** The damage had touched no record. */
  readonly isWhole: boolean;
}

async function salvageInto(
  sqlite: SQLiteDatabase,
  damaged: StoredFile,
  onProgress: (fraction: number) => void,
): Promise<Salvage> {
  const db = connect(sqlite);
  const [pageBytes] = await db.get<[number]>('pragma page_size');
  const forest = forestOf(readPages(damaged, pageBytes));
  await migrate(sqlite, await migrationsOf(forest));
  const tables = await tablesOf(db);
  await db.run('pragma foreign_keys = off');
  const { isWhole } = await db.transaction(async (tx) => {
    const copied = await copyRows(tx, tables, forest, onProgress);
    await mendReferences(tx, tables);
    const family = await tx.select({ id: learners.id }).from(learners);
    await restorePasses(
      tx,
      family.map(({ id }) => id),
    );
    return copied;
  });
  return {
    learners: await db.$count(learners),
    answers: await db.$count(attempts, isNotNull(attempts.userAnswer)),
    passes: await db.$count(gradePasses),
    isWhole,
  };
}

/**
 * Carries every row that can still be read into a new file, which the next launch opens. The new
 * file is made at the old one's version, and so is migrated like any other.
 */
export async function salvageRecords(onProgress: (fraction: number) => void): Promise<Salvage> {
  return withStoredFile(await currentFile(), (damaged) =>
    moveToNewFile((sqlite) => salvageInto(sqlite, damaged, onProgress)),
  );
}
