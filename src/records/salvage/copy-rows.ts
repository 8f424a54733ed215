import { sql } from 'drizzle-orm';

import type { Transaction } from '../connection';
import type { Row, TablePage } from './pages';
import { fits, type Table } from './tables';
import { sampleOf, type Forest, type Tree } from './trees';

/** Few enough for the values of one statement to stay under SQLite's limit of 32,766. */
const ROWS_AT_ONCE = 250;
const PAGES_AT_ONCE = 500;

/** A stray tree goes to the one broken table that its rows fit. */
function ownerOf(stray: Tree, broken: readonly Table[]): Table | undefined {
  const sample = sampleOf(stray);
  const fitting = broken.filter((table) => sample.every((row) => fits(table, row)));
  const exact = fitting.filter(({ columns }) => columns.length === sample.at(-1)?.values.length);
  return [fitting, exact].find(({ length }) => length === 1)?.[0];
}

async function insert(tx: Transaction, table: Table, rows: readonly Row[]): Promise<void> {
  for (const width of new Set(rows.map(({ values }) => values.length))) {
    const columns = table.columns.slice(0, width).filter(({ isRowid }) => !isRowid);
    const names = ['rowid', ...columns.map(({ name }) => name)].map(sql.identifier);
    const tuples = rows
      .filter(({ values }) => values.length === width)
      .map(({ rowid, values }) => [
        rowid,
        ...values.filter((_, at) => !table.columns[at]?.isRowid),
      ]);
    for (let at = 0; at < tuples.length; at += ROWS_AT_ONCE) {
      const some = tuples.slice(at, at + ROWS_AT_ONCE).map((tuple) => sql`${tuple}`);
      await tx.run(
        sql`insert or ignore into ${sql.identifier(table.name)} ${names} values ${sql.join(some, sql`, `)}`,
      );
    }
  }
}

/** Copies every row that can be read. It is whole if no row can have been missed. */
export async function copyRows(
  tx: Transaction,
  tables: readonly Table[],
  { named, strays }: Forest,
  onProgress: (fraction: number) => void,
): Promise<{ isWhole: boolean }> {
  const broken = tables.filter(({ name }) => !named.get(name)?.isWhole);
  const owners = strays.map((stray) => ownerOf(stray, broken));
  const pagesOf = (table: Table): TablePage[] =>
    [named.get(table.name), ...strays.filter((_, at) => owners[at] === table)].flatMap(
      (tree) => tree?.pages ?? [],
    );

  const pageCount = tables.flatMap(pagesOf).length;
  let pagesDone = 0;
  let isWhole = broken.length === 0;
  for (const table of tables) {
    const waiting = pagesOf(table);
    while (waiting.length > 0) {
      const pages = waiting.splice(0, PAGES_AT_ONCE);
      const rows = pages.flatMap((page) => page.rows());
      const sound = rows.filter((row) => row !== undefined).filter((row) => fits(table, row));
      await insert(tx, table, sound);
      isWhole &&= sound.length === rows.length;
      pagesDone += pages.length;
      onProgress(pagesDone / pageCount);
    }
  }
  return { isWhole };
}
