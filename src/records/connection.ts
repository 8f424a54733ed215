import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import {
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

export type Database = SqliteRemoteDatabase;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Execute = (
  sql: string,
  params: SQLiteBindValue[],
  method: 'run' | 'all' | 'values' | 'get',
) => Promise<{ rows: unknown[] }>;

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

/** Over the asynchronous API, which is the one that behaves alike on every platform. */
export function executorOf(sqlite: SQLiteDatabase): Execute {
  // Every call crosses to another thread, and the app has only a few dozen statements to keep.
  // Each has one cursor, so it is taken out while a query runs on it.
  const idle = new Map<string, SQLiteStatement[]>();

  return async (sql, params, method) => {
    // A full disk rolls back by itself, and a second rollback would hide that first error.
    if (sql === 'rollback' && !(await sqlite.isInTransactionAsync())) return { rows: [] };
    if (method === 'run' && params.length === 0) {
      await sqlite.execAsync(sql);
      return { rows: [] };
    }
    const statement = idle.get(sql)?.pop() ?? (await sqlite.prepareAsync(sql));
    try {
      const result = await statement.executeForRawResultAsync(params);
      const rows = await result.getAllAsync();
      idle.set(sql, [...(idle.get(sql) ?? []), statement]);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    } catch (error) {
      // Finalizing a failed statement throws again, less clearly.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  };
}

export function connect(sqlite: SQLiteDatabase): Database {
  return drizzle(executorOf(sqlite));
}
