import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import {
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

export type Database = SqliteRemoteDatabase;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Never shared, since Android frees a shared connection when any one of its handles is collected. */
export function openFile(name: string): Promise<SQLiteDatabase> {
  return openDatabaseAsync(name, { useNewConnection: true });
}

export async function withFile<T>(
  name: string,
  task: (sqlite: SQLiteDatabase) => Promise<T>,
): Promise<T> {
  const sqlite = await openFile(name);
  try {
    return await task(sqlite);
  } finally {
    await sqlite.closeAsync();
  }
}

/** drizzle over the asynchronous API, which is the one that behaves alike on every platform. */
export function connect(sqlite: SQLiteDatabase): Database {
  // Every call crosses to another thread, and the app has only a few dozen statements to keep.
  const prepared = new Map<string, SQLiteStatement>();

  return drizzle(async (sql, params: SQLiteBindValue[], method) => {
    // A full disk rolls back by itself, and a second rollback would hide that first error.
    if (sql === 'rollback' && !(await sqlite.isInTransactionAsync())) return { rows: [] };
    if (method === 'run' && params.length === 0) {
      await sqlite.execAsync(sql);
      return { rows: [] };
    }
    const statement = prepared.get(sql) ?? (await sqlite.prepareAsync(sql));
    prepared.set(sql, statement);
    try {
      const result = await statement.executeForRawResultAsync(params);
      const rows = await result.getAllAsync();
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    } catch (error) {
      prepared.delete(sql);
      // Finalizing a failed statement throws again, less clearly.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  });
}
