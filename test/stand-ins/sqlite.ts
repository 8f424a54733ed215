// The part of expo-sqlite that the app uses, on real SQLite compiled to WebAssembly.
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const engine = initSqlJs();
const files = new Map();
let launch = 0;
let statementsToLive = Infinity;
let isFull = false;
let stalled: Promise<void> | undefined;

export const RECORDS_FILE = 'records-0.db';

async function fileNamed(name: string) {
  const { Database } = await engine;
  if (!files.has(name)) files.set(name, new Database());
  return files.get(name);
}

/** Drops an open transaction and the connection's one setting. */
function disconnect(file) {
  if (isInTransaction(file)) file.exec('rollback');
  file.exec('pragma foreign_keys = off');
}

function isInTransaction(file): boolean {
  try {
    file.exec('begin; rollback');
    return false;
  } catch (error) {
    return error.message.includes('within a transaction');
  }
}

function select(file, sql: string, params: unknown[], read: 'get' | 'getAsObject') {
  const statement = file.prepare(sql, params);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement[read]());
    return rows;
  } finally {
    statement.free();
  }
}

/** What a test can do to the device's storage. */
export const disk = {
  ready: engine,
  /** Every statement that the app has run since the last wipe. */
  log: [] as { name: string; sql: string; params: unknown[] }[],
  wipe() {
    disk.kill();
    files.forEach((file) => file.close());
    files.clear();
    disk.log = [];
    isFull = false;
  },
  /** The app dies: what it had not committed is gone, and its calls never return. */
  kill() {
    launch++;
    statementsToLive = Infinity;
    files.forEach(disconnect);
  },
  killAfter(statements: number) {
    statementsToLive = statements;
  },
  /** While it is full, every commit fails and rolls back, as SQLite's does. */
  setFull(full: boolean) {
    isFull = full;
  },
  /** Holds every statement up until the returned function is called. */
  stall() {
    let release;
    stalled = new Promise((resolve) => (release = resolve)).then(() => (stalled = undefined));
    return release;
  },
  /** A sound file's committed pages. */
  read: (name = RECORDS_FILE): Buffer => Buffer.from(files.get(name).export()),
  async write(bytes: Uint8Array, name = RECORDS_FILE) {
    files.set(name, new (await engine).Database(Uint8Array.from(bytes)));
  },
  query: (sql: string, params: unknown[] = [], name = RECORDS_FILE) =>
    select(files.get(name), sql, params, 'getAsObject'),
};

export async function openDatabaseAsync(name: string) {
  const file = await fileNamed(name);
  const ownLaunch = launch;
  const whileAlive = async (task) => (ownLaunch === launch ? task() : new Promise(() => {}));

  function run(sql: string, params: unknown[], task) {
    if (stalled) return stalled.then(() => run(sql, params, task));
    if (ownLaunch === launch && statementsToLive-- <= 0) disk.kill();
    return whileAlive(() => {
      disk.log.push({ name, sql, params });
      if (!isFull || sql !== 'commit') return task();
      file.exec('rollback');
      throw new Error('database or disk is full');
    });
  }

  return {
    execAsync: (sql) => run(sql, [], () => void file.exec(sql)),
    getFirstAsync: (sql) => run(sql, [], () => select(file, sql, [], 'getAsObject')[0] ?? null),
    isInTransactionAsync: () => whileAlive(() => isInTransaction(file)),
    closeAsync: () => whileAlive(() => disconnect(file)),
    prepareAsync: async (sql) => ({
      async executeForRawResultAsync(params) {
        const rows = await run(sql, params, () => select(file, sql, params, 'get'));
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
  };
}
