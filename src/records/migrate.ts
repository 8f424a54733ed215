import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteDatabase } from 'expo-sqlite';

import { connect, type Database, type Transaction } from './connection';
import { DamagedDatabaseError, NewerDatabaseError } from './failure';

/** As drizzle-kit writes them. */
interface Migrations {
  readonly journal: { readonly entries: readonly { idx: number; when: number; tag: string }[] };
  readonly migrations: Readonly<Record<string, string>>;
}

// drizzle's own table. Its migrator is not used, since it cannot tell how far it has come.
const CREATE_LOG = `create table if not exists __drizzle_migrations
  (id SERIAL PRIMARY KEY, hash text NOT NULL, created_at numeric)`;
const PAGES_OF_EMPTY_LOG = 3;

/** A megabyte. */
const PAGES_PER_SLICE = 256;
const SLICE = /:slice\b/g;

/** Enough to hold the indexes of ten years, whose keys arrive in random order. */
const MIGRATION_CACHE_KB = 64_000;

/**
 * Brings a database up to date in one transaction. One from a later version is left untouched.
 * `onProgress` hears fractions from 0 to 1, unless the file is so small that it takes no time.
 */
export async function migrate(
  sqlite: SQLiteDatabase,
  migrations: Migrations,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const db = connect(sqlite);
  const applied = await appliedVersion(db);
  if (migrations.journal.entries.every(({ when }) => when < applied))
    throw new NewerDatabaseError();
  const statements = statementsAfter(applied, migrations);
  if (statements.length > 0) {
    // Inside a transaction this pragma does nothing, and with keys on, rebuilding a table would
    // cascade and delete every row that refers to it.
    await sqlite.execAsync('pragma foreign_keys = off');
    if (applied === 0) await createTables(db, statements);
    else await convertTables(db, statements, onProgress);
  }
  await sqlite.execAsync('pragma foreign_keys = on');
}

async function readNumber(db: Database | Transaction, query: SQL): Promise<number> {
  const [row] = await db.values<[number | null]>(query);
  return row?.[0] ?? 0;
}

async function appliedVersion(db: Database): Promise<number> {
  const hasLog = sql`select 1 from sqlite_master where name = '__drizzle_migrations'`;
  if (!(await readNumber(db, hasLog))) return 0;
  return readNumber(db, sql`select max(created_at) from __drizzle_migrations`);
}

function statementsAfter(applied: number, { journal, migrations }: Migrations): string[] {
  return journal.entries
    .filter(({ when }) => when > applied)
    .flatMap(({ idx, when, tag }) => {
      const text = migrations[`m${String(idx).padStart(4, '0')}`];
      if (!text) throw new Error(`Migration ${tag} is missing`);
      return [
        ...text.split('--> statement-breakpoint'),
        `insert into __drizzle_migrations (hash, created_at) values ('', ${when})`,
      ];
    });
}

/** In one call, since a first launch waits for each. */
async function createTables(db: Database, statements: readonly string[]): Promise<void> {
  // A file that has lost its list of tables looks new, but for its size.
  if ((await readNumber(db, sql`pragma page_count`)) > PAGES_OF_EMPTY_LOG)
    throw new DamagedDatabaseError();
  await db.transaction((tx) => tx.run(sql.raw([CREATE_LOG, ...statements].join('\n;'))));
}

async function convertTables(
  db: Database,
  statements: readonly string[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const slices = Math.ceil((await readNumber(db, sql`pragma page_count`)) / PAGES_PER_SLICE);
  const steps = statements.flatMap((statement) => inSlices(statement, slices));
  const report = slices > 1 ? onProgress : undefined;
  const usualCache = await readNumber(db, sql`pragma cache_size`);
  // Android gives SQLite no folder for temporary files.
  await db.run(sql.raw(`pragma temp_store = memory; pragma cache_size = -${MIGRATION_CACHE_KB}`));
  await db.transaction(async (tx) => {
    for (const [index, step] of steps.entries()) {
      report?.(index / steps.length);
      await tx.run(sql.raw(step));
    }
    if (await readNumber(tx, sql`select count(*) from pragma_foreign_key_check`))
      throw new Error('The migration would leave broken references');
  });
  await db.run(sql.raw(`pragma cache_size = ${usualCache}`));
  report?.(1);
}

/** A statement that names `:slice` runs once for each, from 1 to `:slices`. */
function inSlices(statement: string, slices: number): string[] {
  const text = statement.replaceAll(':slices', String(slices));
  if (!text.match(SLICE)) return [text];
  return Array.from({ length: slices }, (_, index) => text.replace(SLICE, String(index + 1)));
}
