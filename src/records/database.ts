import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import PQueue from 'p-queue';

import { connect, type Database, type Transaction } from './connection';
import { migrate } from './migrate';
import migrations from './migrations/migrations';
import { troubleOf } from './trouble';

/** The open database. One thing runs on it at a time, as overlapping transactions would fail. */
export interface Records {
  read<T>(query: (db: Database) => Promise<T>): Promise<T>;
  /** All or nothing. */
  write(change: (tx: Transaction) => Promise<unknown>): Promise<void>;
}

// The number of the records file in use is kept outside it, so a damaged one is never written to.
async function withFileChoice<T>(
  task: (choice: SQLiteDatabase, number: number) => Promise<T>,
): Promise<T> {
  const choice = await openDatabaseAsync('file-choice.db');
  try {
    const row = await choice.getFirstAsync<{ user_version: number }>('pragma user_version');
    return await task(choice, row?.user_version ?? 0);
  } finally {
    await choice.closeAsync();
  }
}

/** Leaves the present file as it is, and makes the next launch begin a new one. */
export function setRecordsAside(): Promise<void> {
  return withFileChoice((choice, number) =>
    choice.execAsync(`pragma user_version = ${number + 1}`),
  );
}

/** `onDamage` is called if a later query meets a damaged page. */
export async function openRecords(onDamage: () => void): Promise<Records> {
  const sqlite = await withFileChoice((_, number) => openDatabaseAsync(`records-${number}.db`));
  try {
    await migrate(sqlite, migrations);
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  }
  const db = connect(sqlite);
  const queue = new PQueue({ concurrency: 1 });
  queue.on('error', (error) => {
    if (troubleOf(error) !== 'damaged') return;
    // Writing on could only spread the damage.
    queue.pause();
    onDamage();
  });
  return {
    read: (query) => queue.add(() => query(db)),
    write: async (change) => {
      await queue.add(() => db.transaction(change));
    },
  };
}
