import { sql } from 'drizzle-orm';

import type { Database } from '../connection';
import type { Row } from './pages';
import type { Value } from './row-format';

export interface Column {
  readonly name: string;
  readonly type: string;
  readonly isNotNull: boolean;
  readonly hasDefault: boolean;
  /** An integer key is stored as the row's id, and as null among its values. */
  readonly isRowid: boolean;
}

export interface Table {
  readonly name: string;
  readonly columns: readonly Column[];
}

const VALUE_TYPES: Readonly<Record<string, string>> = {
  text: 'string',
  integer: 'number',
  real: 'number',
};

async function columnsOf(db: Database, table: string): Promise<Column[]> {
  const rows = await db.values<[string, string, number, number, number]>(
    sql`select name, lower(type), "notnull", dflt_value is not null,
      pk and sum(pk) over () = 1 and lower(type) = 'integer'
      from pragma_table_info(${table}) order by cid`,
  );
  return rows.map(([name, type, isNotNull, hasDefault, isRowid]) => ({
    name,
    type,
    isNotNull: Boolean(isNotNull),
    hasDefault: Boolean(hasDefault),
    isRowid: Boolean(isRowid),
  }));
}

/** The tables of records that a sound database has, whichever version it is at. */
export async function tablesOf(db: Database): Promise<Table[]> {
  const names = await db.values<[string]>(`select name from sqlite_master
    where type = 'table' and name not glob '__*' and name not glob 'sqlite_*'`);
  const tables: Table[] = [];
  for (const [name] of names) tables.push({ name, columns: await columnsOf(db, name) });
  return tables;
}

function suits({ type, isNotNull, hasDefault, isRowid }: Column, value?: Value): boolean {
  if (isRowid) return value === null;
  // A row lacks the columns that were added after it was written.
  if (value === undefined) return hasDefault || !isNotNull;
  if (value === null) return !isNotNull;
  return typeof value === (VALUE_TYPES[type] ?? typeof value);
}

export function fits({ columns }: Table, { values }: Row): boolean {
  return (
    values.length <= columns.length && columns.every((column, at) => suits(column, values[at]))
  );
}
