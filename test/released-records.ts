import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** The records file that a released version left behind, after any `edits` in SQL. */
export async function releasedRecords(tag: string, edits = ''): Promise<Uint8Array> {
  const db = new (await initSqlJs()).Database();
  db.exec(readFileSync(`test/fixtures/records/${tag}.sql`, 'utf8') + edits);
  const bytes = db.export();
  db.close();
  return bytes;
}
