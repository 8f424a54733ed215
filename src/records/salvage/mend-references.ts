// A row whose parent was lost is still true, so it gets a blank parent. A blank claims no score and
// no time, and lists pass over it, since its JSON cannot be read.
import { sql } from 'drizzle-orm';

import type { Transaction } from '../connection';
import type { Column, Table } from './tables';

const OWNER = 'learnerId';
/** Columns that a parent has in common with its children. */
const INHERITED = [OWNER, 'localDate', 'startedAt', 'answeredAt', 'isRetry'];

/** What else is known of a lost parent, as SQL on the rows of a child table. */
const KNOWN: Readonly<Record<string, Readonly<Record<string, string>>>> = {
  'chains from sessions': {
    wish: `iif(isRetry, json_object('kind', 'retry', 'sessionId', parentSessionId),
      replace(source, '"paper"', '"exam"'))`,
    kind: `iif(isRetry, 'retry', replace(kind, 'paper', 'exam'))`,
    state: `'done'`,
  },
  'attempts from evidence': { isCoached: 'true' },
};

interface Reference {
  readonly child: Table;
  readonly from: string;
  readonly parent: Table;
  readonly to: string;
}

const has = ({ columns }: Table, column: string): boolean =>
  columns.some(({ name }) => name === column);

const orphansOf = ({ child, from, parent, to }: Reference): string =>
  `"${child.name}" where "${from}" is not null and "${from}" not in (select "${to}" from "${parent.name}")`;

async function referencesAmong(tx: Transaction, tables: readonly Table[]): Promise<Reference[]> {
  const references: Reference[] = [];
  for (const child of tables) {
    const keys = await tx.values<[string, string, string]>(
      sql`select "from", "table", "to" from pragma_foreign_key_list(${child.name})`,
    );
    for (const [from, name, to] of keys) {
      const parent = tables.find((table) => table.name === name);
      if (parent) references.push({ child, from, parent, to });
    }
  }
  return references;
}

async function addBlankParents(
  tx: Transaction,
  reference: Reference,
  all: readonly Reference[],
): Promise<void> {
  const { child, from, parent, to } = reference;
  if (has(parent, OWNER) && !has(child, OWNER)) return;
  const onward = all.filter((other) => other.child === parent && other !== reference);
  const keys = [to, ...onward.map((other) => other.from)];

  function valueOf({ name, type }: Column): string {
    if (INHERITED.includes(name) && has(child, name)) return `min("${name}")`;
    if (keys.includes(name)) return `"${from}"`;
    return KNOWN[`${parent.name} from ${child.name}`]?.[name] ?? (type === 'text' ? `''` : '0');
  }

  const required = parent.columns.filter(({ isNotNull, hasDefault }) => isNotNull && !hasDefault);
  await tx.run(`insert or ignore into "${parent.name}" (${required.map(({ name }) => `"${name}"`)})
    select ${required.map(valueOf)} from ${orphansOf(reference)} group by "${from}"`);
  for (const next of onward) await addBlankParents(tx, next, all);
}

/** Leaves no reference broken. Only a row that cannot be traced to a learner is dropped. */
export async function mendReferences(tx: Transaction, tables: readonly Table[]): Promise<void> {
  const references = await referencesAmong(tx, tables);
  for (const reference of references) await addBlankParents(tx, reference, references);
  for (const reference of references) await tx.run(`delete from ${orphansOf(reference)}`);
}
