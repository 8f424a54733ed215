import { drizzle } from 'drizzle-orm/sqlite-proxy';
import PQueue from 'p-queue';

import { executorOf, openFile, type Database, type Transaction } from './connection';
import { currentFile } from './file-choice';
import { migrate } from './migrate';
import migrations from './migrations/migrations';
import { inOneTrip } from './one-trip';
import { KEEP_JOURNAL, spendReserve } from './reserve';
import { storageStatus } from './storage-status';
import { isOutOfRoom, failureOf } from './failure';

type Change = (tx: Transaction) => Promise<unknown>;

/** The open database. One thing runs on it at a time, as overlapping transactions would fail. */
export interface Records {
  read<T>(query: (db: Database) => Promise<T>): Promise<T>;
  /** All or nothing. On a full disk, `change` runs a second time. */
  write(change: Change): Promise<void>;
  /** Writes asked for so far. What was read holds until this changes. */
  writeCount(): number;
}

async function openCurrentFile(): Promise<Database> {
  const sqlite = await openFile(await currentFile());
  try {
    await migrate(sqlite, migrations, (migrated) => storageStatus.setState({ migrated }));
    await sqlite.execAsync(KEEP_JOURNAL);
    return drizzle(inOneTrip(executorOf(sqlite)));
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  } finally {
    storageStatus.setState({}, true);
  }
}

async function writeOrSpendReserve(db: Database, change: Change): Promise<void> {
  try {
    await db.transaction(change);
  } catch (error) {
    if (!isOutOfRoom(error)) throw error;
    await db.transaction(spendReserve);
    storageStatus.setState({ isFull: true });
    await db.transaction(change);
  }
}

/** `onDamage` is called if a later query meets a damaged page. */
export async function openRecords(onDamage: () => void): Promise<Records> {
  const db = await openCurrentFile();
  const queue = new PQueue({ concurrency: 1 });
  queue.on('error', (error) => {
    if (failureOf(error) !== 'damaged') return;
    // Writing on could only spread the damage.
    queue.pause();
    onDamage();
  });
  let writeCount = 0;
  return {
    read: (query) => queue.add(() => query(db)),
    write(change) {
      writeCount++;
      return queue.add(() => writeOrSpendReserve(db, change));
    },
    writeCount: () => writeCount,
  };
}
