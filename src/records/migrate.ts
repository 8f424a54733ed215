import { migrate as runMigrations } from 'drizzle-orm/expo-sqlite/migrator';
import type { SQLiteDatabase } from 'expo-sqlite';

import { connect } from './connection';
import { NewerDatabaseError } from './trouble';

type Migrations = Parameters<typeof runMigrations>[1];

/** Fails inside the migrator's transaction, while what broke a reference can still be undone. */
const REFERENCE_CHECK = `--> statement-breakpoint
  create temp table orphans (count constraint "broken references" check (count = 0));
  insert into orphans select count(*) from pragma_foreign_key_check;
  drop table orphans;`;

function withReferenceCheck({ journal, migrations }: Migrations): Migrations {
  const checked = Object.entries(migrations).map(([key, sql]) => [key, sql + REFERENCE_CHECK]);
  return { journal, migrations: Object.fromEntries(checked) };
}

async function appliedVersion(sqlite: SQLiteDatabase): Promise<number> {
  if (
    !(await sqlite.getFirstAsync(`select 1 from sqlite_master where name = '__drizzle_migrations'`))
  )
    return 0;
  const row = await sqlite.getFirstAsync<{ version: number | null }>(
    'select max(created_at) as version from __drizzle_migrations',
  );
  return row?.version ?? 0;
}

/** Brings a database up to date in one transaction. One from a later version is left untouched. */
export async function migrate(sqlite: SQLiteDatabase, migrations: Migrations): Promise<void> {
  const latest = Math.max(...migrations.journal.entries.map(({ when }) => when));
  const applied = await appliedVersion(sqlite);
  if (applied > latest) throw new NewerDatabaseError();
  if (applied < latest) {
    // Inside the migrator's transaction this pragma does nothing, and with keys on, rebuilding a
    // table would cascade and delete every row that refers to it.
    await sqlite.execAsync('pragma foreign_keys = off');
    // The migrator is typed for the synchronous driver, but uses only what both drivers share.
    await runMigrations(
      connect(sqlite) as unknown as Parameters<typeof runMigrations>[0],
      withReferenceCheck(migrations),
    );
  }
  await sqlite.execAsync('pragma foreign_keys = on');
}
