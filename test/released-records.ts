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

/** Edits for `0000_records` that repeat its three days of practice on earlier days. */
export function repeated(times: number): string {
  const newId = (id: string): string =>
    `(select new from ids where ids.days = shifts.days and old = ${id})`;
  const earlier = (time: string): string => `strftime('%FT%R:%fZ', ${time}, shifts.days)`;
  return `
    create temp table shifts as
      with recursive copies(n) as (select ${times} union all select n - 1 from copies where n > 1)
      select (-3 * n) || ' days' as days from copies;
    create temp table ids (days, old, new, primary key (days, old));
    insert into ids select days, id, hex(randomblob(18)) from shifts,
      (select id from sessions union select exercise ->> 'sitting' from sessions where kind = 'exam');
    insert into attempts select hex(randomblob(18)), ${newId('sessionId')}, learnerId, "order",
      problemJson, correctAnswer, userAnswer, unitRod, leftOver, isCorrect, isRetry,
      ${earlier('answeredAt')}, date(localDate, days), activeMs, trace, tallies
      from shifts cross join attempts;
    insert into sessions select ${newId('id')}, learnerId,
      json_replace(exercise, '$.sitting', ${newId(`exercise ->> 'sitting'`)}), kind, grade, mode,
      isRetry, ${newId('parentSessionId')}, ${earlier('startedAt')}, ${earlier('endedAt')},
      date(localDate, days), activeMs, correct, total, passed, passesGrade
      from shifts cross join sessions;`;
}
