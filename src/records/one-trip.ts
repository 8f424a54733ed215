// Each call to SQLite waits for its turn on the app's busy thread, and expo-sqlite binds values to
// only one statement in a call. So a transaction that only writes is sent as one statement: an insert
// of all its values into a temporary view, whose trigger runs the real ones, all or nothing.
import type { SQLiteBindValue } from 'expo-sqlite';

import type { Execute } from './connection';

/** Longer transactions are rare, and seldom have the same shape twice. */
const MOST_STATEMENTS = 8;
const MOST_VALUES_EACH = 200;

const NO_ROWS = { rows: [] };

interface Write {
  readonly sql: string;
  readonly params: SQLiteBindValue[];
}

function fitsTrigger({ sql, params }: Write): boolean {
  const hasOnlyPlaceholders = sql.split('?').length - 1 === params.length;
  return (
    /^(insert|update|delete) /.test(sql) &&
    hasOnlyPlaceholders &&
    params.length > 0 &&
    params.length <= MOST_VALUES_EACH
  );
}

function viewFor(name: string, body: string, valueCount: number): string {
  const columns = Array.from({ length: valueCount }, (_, at) => `null as v${at}`);
  let next = 0;
  return `create temp view ${name} as select ${columns.join()};
    create temp trigger ${name} instead of insert on ${name}
    begin ${body.replace(/\?/g, () => `new.v${next++}`)} end`;
}

/** Holds a transaction's writes back until its commit, or until it first needs an answer. */
export function inOneTrip(execute: Execute): Execute {
  const views = new Map<string, string>();
  let viewCount = 0;
  let held: Write[] | undefined;
  let catchingUp: Promise<void> | undefined;

  async function runAsOne(writes: readonly Write[]): Promise<void> {
    const body = writes.map(({ sql }) => `${sql};`).join('\n');
    const params = writes.flatMap((write) => write.params);
    if (!views.has(body)) {
      const name = `write_${viewCount++}`;
      await execute(viewFor(name, body, params.length), [], 'run');
      views.set(body, name);
    }
    await execute(
      `insert into ${views.get(body)} values (${params.map(() => '?').join()})`,
      params,
      'run',
    );
  }

  async function runInTurn(writes: readonly Write[]): Promise<void> {
    for (const { sql, params } of writes) await execute(sql, params, 'run');
  }

  return async (sql, params, method) => {
    const writes = held;
    held = undefined;
    if (sql === 'begin') {
      held = [];
    } else if (!writes) {
      await catchingUp;
      return execute(sql, params, method);
    } else if (sql === 'commit') {
      await (writes.length > 1 ? runAsOne(writes) : runInTurn(writes));
    } else if (
      method === 'run' &&
      writes.length < MOST_STATEMENTS &&
      fitsTrigger({ sql, params })
    ) {
      held = [...writes, { sql, params }];
    } else if (sql !== 'rollback') {
      catchingUp = runInTurn([{ sql: 'begin', params: [] }, ...writes]).finally(
        () => (catchingUp = undefined),
      );
      await catchingUp;
      return execute(sql, params, method);
    }
    return NO_ROWS;
  };
}
