import { drizzle } from 'drizzle-orm/sqlite-proxy';
import PQueue from 'p-queue';

import { executorOf, openFile, type Database, type Transaction } from './connection';
import { currentFile } from './file-choice';
import { migrate } from './migrate';
import migrations from './migrations/migrations';
import { inOneTrip } from './one-trip';
import { KEEP_JOURNAL, spendReserve } from './reserve';
import { storageStatus } from './storage-status';
import { DamagedDatabaseError, isOutOfRoom, failureOf } from './failure';

type Change = (tx: Transaction) => Promise<unknown>;

/** The open database. All start in turn. Reads may overlap, and a write runs alone. */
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
  const reads = new PQueue();
  function stopIfDamaged(error: unknown): void {
    if (failureOf(error) !== 'damaged' || queue.isPaused) return;
    // Writing on could only spread the damage.
    queue.pause();
    onDamage();
  }
  queue.on('error', stopIfDamaged);
  reads.on('error', stopIfDamaged);
  let writeCount = 0;
  return {
    async read(query) {
      // Wrapped, so that the queue does not wait for it.
      const { result } = await queue.add(() => ({ result: reads.add(() => query(db)) }));
      return result;
    },
    write(change) {
      writeCount++;
      return queue.add(async () => {
        await reads.onIdle();
        if (queue.isPaused) throw new DamagedDatabaseError();
        await writeOrSpendReserve(db, change);
      });
    },
    writeCount: () => writeCount,
  };
}
