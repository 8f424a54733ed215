// expo-sqlite's native module, on real SQLite compiled to WebAssembly. The library's own
// JavaScript runs above it, and it fails where SQLiteModule.kt and SQLiteModule.swift do.
import { basename } from 'node:path';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const MAX_PAGES = 2 ** 30;
const MEMORY = ':memory:';

const engine = initSqlJs();
const files = new Map();
const connections = new Set();
let launch = 0;
let statementsToLive = Infinity;
let isFull = false;
let canGrow = true;
let stalled: Promise<void> | undefined;

export const RECORDS_FILE = 'records-0.db';

function limitGrowth(file) {
  try {
    file.exec(`pragma max_page_count = ${canGrow ? MAX_PAGES : 1}`);
  } catch {
    // A file too damaged to take the limit cannot grow either.
  }
}

async function fileNamed(name: string) {
  const { Database } = await engine;
  if (name === MEMORY) return new Database();
  if (!files.has(name)) limitGrowth(files.set(name, new Database()).get(name));
  return files.get(name);
}

/** Drops its cursors, an open transaction, its one setting and its temporary views. */
function disconnect(connection) {
  connections.delete(connection);
  connection.cursors.forEach((cursor) => cursor.free());
  if (!connection.file) return;
  if (connection.name === MEMORY) return connection.file.close();
  if (isInTransaction(connection.file)) connection.file.exec('rollback');
  connection.file.exec(
    'pragma foreign_keys = off; pragma temp_store = file; pragma temp_store = memory',
  );
}

function isInTransaction(file): boolean {
  try {
    file.exec('begin; commit');
    return false;
  } catch (error) {
    return error.message.includes('within a transaction');
  }
}

/** What SQLite does for a statement: a lone write is a transaction, and a view's is its trigger's. */
function stepsOf(file, sql: string, params: unknown[]) {
  if (!/^(insert|update|delete) /.test(sql) || isInTransaction(file)) return [{ sql, params }];
  const [trigger] = file.exec(
    `select sql from sqlite_temp_master where type = 'trigger' and tbl_name = ?`,
    [sql.split(' ')[2]],
  );
  const body = trigger?.values[0][0].match(/begin (.*); end$/s)[1].split(';\n');
  const steps = body?.map((step) => ({
    sql: step.replace(/new\.v\d+/g, '?'),
    params: [...step.matchAll(/new\.v(\d+)/g)].map(([, at]) => params[at]),
  }));
  return [
    { sql: 'begin', params: [] },
    ...(steps ?? [{ sql, params }]),
    { sql: 'commit', params: [] },
  ];
}

/** What a test can do to the device's storage. */
export const disk = {
  ready: engine,
  /** Every statement that the app has tried since the last wipe. */
  log: [] as { name: string; sql: string; params: unknown[] }[],
  /** How many calls have crossed to the native side. */
  trips: 0,
  wipe() {
    disk.kill();
    files.forEach((file) => file.close());
    files.clear();
    disk.log = [];
    isFull = false;
    canGrow = true;
  },
  /** The app dies: what it had not committed is gone, and its calls never return. */
  kill() {
    launch++;
    statementsToLive = Infinity;
    connections.forEach(disconnect);
  },
  killAfter(statements: number) {
    statementsToLive = statements;
  },
  /** While it is full, every commit fails and rolls back, as SQLite's does. */
  setFull(full: boolean) {
    isFull = full;
  },
  /** A milder full disk, on which a file can still be written within its present size. */
  allowGrowth(isAllowed: boolean) {
    canGrow = isAllowed;
    files.forEach(limitGrowth);
  },
  /** Holds every statement up until the returned function is called. */
  stall() {
    let release;
    stalled = new Promise((resolve) => (release = resolve)).then(() => (stalled = undefined));
    return release;
  },
  /** Android frees a shared connection as soon as any one of its handles is collected. */
  collectGarbage() {
    for (const connection of connections) connection.isReleased = connection.wasShared;
  },
  names: (): string[] => [...files.keys()],
  /** A file's committed pages. */
  read(name = RECORDS_FILE): Buffer {
    const file = files.get(name);
    try {
      return Buffer.from(file.export());
    } catch {
      // What SQLite cannot open, it has not changed.
      return Buffer.from(file.written);
    }
  },
  async write(bytes: Uint8Array, name = RECORDS_FILE) {
    const file = new (await engine).Database(new Uint8Array(bytes));
    files.set(name, Object.assign(file, { written: bytes }));
  },
  query(sql: string, params: unknown[] = [], name = RECORDS_FILE) {
    const cursor = files.get(name).prepare(sql, params);
    try {
      const rows = [];
      while (cursor.step()) rows.push(cursor.getAsObject());
      return rows;
    } finally {
      cursor.free();
    }
  },
};

/** One call across the bridge, from the app that was launched as `caller`. */
async function call(name: string, caller: number, task) {
  if (caller !== launch) return new Promise(() => {});
  disk.trips++;
  try {
    return task();
  } catch (error) {
    const cause = error.message ?? error;
    throw new Error(`Call to function '${name}' has been rejected.\n→ Caused by: ${cause}`);
  }
}

class NativeDatabase {
  launch = launch;
  connection;

  constructor(path: string, options) {
    const name = basename(path);
    const key = JSON.stringify([name, options]);
    const shared = !options.useNewConnection && [...connections].find((open) => open.key === key);
    this.connection = shared || { name, key, handles: 0, cursors: new Set() };
    this.connection.wasShared = ++this.connection.handles > 1;
    connections.add(this.connection);
  }

  use(name: string, task) {
    return call(name, this.launch, () => {
      if (!connections.has(this.connection)) throw new Error('Access to closed resource');
      if (this.connection.isReleased) throw new Error('java.lang.NullPointerException');
      return task(this.connection.file);
    });
  }

  /** Begins a statement, which is where the disk can stall, die or be full. */
  run(name: string, sql: string, params: unknown[], task) {
    if (stalled) return stalled.then(() => this.run(name, sql, params, task));
    return this.use(name, (file) => {
      for (const step of stepsOf(file, sql, params)) {
        if (statementsToLive-- <= 0) return new Promise(() => disk.kill());
        disk.log.push({ name: this.connection.name, ...step });
        if (!isFull || step.sql !== 'commit') continue;
        if (isInTransaction(file)) file.exec('rollback');
        throw new Error('database or disk is full');
      }
      return task(file);
    });
  }

  async initAsync() {
    this.connection.file ??= await fileNamed(this.connection.name);
    await this.use('initAsync', () => {});
  }

  execAsync = (sql) => this.run('execAsync', sql, [], (file) => void file.exec(sql));

  isInTransactionAsync = () => this.use('isInTransactionAsync', isInTransaction);

  prepareAsync = (statement, sql) =>
    this.use('prepareAsync', (file) => {
      const compiled = file.prepare(sql);
      Object.assign(statement, { database: this, sql, columnNames: compiled.getColumnNames() });
      compiled.free();
    }).catch((error) => {
      disk.log.push({ name: this.connection.name, sql, params: [] });
      throw error;
    });

  closeAsync = () =>
    this.use('closeAsync', () => {
      if (--this.connection.handles === 0) disconnect(this.connection);
    });
}

class NativeStatement {
  checkOpen() {
    if (this.isFinalized) throw new Error('Access to closed resource');
  }

  use(name: string, task) {
    return this.database.use(name, () => {
      this.checkOpen();
      return task();
    });
  }

  dropCursor() {
    this.database.connection.cursors.delete(this.cursor);
    this.cursor?.free();
    this.cursor = undefined;
  }

  step() {
    try {
      if (this.cursor?.step()) return this.cursor.get();
    } catch (error) {
      this.failure = error;
    }
    this.reset();
    return null;
  }

  /** SQLite reports a failed step again when its statement is reset or finalized. */
  reset() {
    this.dropCursor();
    if (this.failure) throw this.failure;
  }

  runAsync(database, values, blobs, isPositional) {
    const params = Object.assign(isPositional ? [] : {}, values, blobs);
    return database.run('runAsync', this.sql, params, (file) => {
      this.checkOpen();
      this.dropCursor();
      this.failure = undefined;
      this.cursor = file.prepare(this.sql, params);
      database.connection.cursors.add(this.cursor);
      return { firstRowValues: this.step() ?? [], changes: file.getRowsModified() };
    });
  }

  stepAsync = () => this.use('stepAsync', () => this.step());

  getAllAsync = () =>
    this.use('getAllAsync', () => {
      const rows = [];
      for (let row = this.step(); row; row = this.step()) rows.push(row);
      return rows;
    });

  getColumnNamesAsync = () => this.use('getColumnNamesAsync', () => this.columnNames);

  finalizeAsync = () =>
    this.use('finalizeAsync', () => {
      this.reset();
      this.isFinalized = true;
    });
}

export const nativeModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/data/SQLite',
  async ensureDatabasePathExistsAsync() {
    const caller = launch;
    await engine;
    await call('ensureDatabasePathExistsAsync', caller, () => {});
  },
  deleteDatabaseAsync: (path: string) =>
    call('deleteDatabaseAsync', launch, () => {
      if ([...connections].some(({ name }) => name === basename(path)))
        throw new Error(`Unable to delete database '${path}' that is currently open.`);
      if (!files.delete(basename(path))) throw new Error(`Database '${path}' not found`);
    }),
};

/** A connection of the test's own, through the library. */
export const openDatabaseAsync = (name: string) =>
  jest.requireActual('expo-sqlite').openDatabaseAsync(name, { useNewConnection: true });
