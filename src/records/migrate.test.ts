import { everyTable, launchRecords } from '@test/sample-records';
import { disk, openDatabaseAsync, RECORDS_FILE } from '@test/stand-ins/sqlite';
import { migrate as migrateUnguarded } from 'drizzle-orm/expo-sqlite/migrator';

import { loadChain } from './chains';
import { connect } from './connection';
import { setRecordsAside } from './file-choice';
import { migrate } from './migrate';
import migrations from './migrations/migrations';
import { passesOf } from './passes';
import { failureOf } from './failure';

// Holds the coach back.
jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });

const { entries } = migrations.journal;

/** The migrations of a later app, which has one more. */
function withNext(statements: string[]) {
  const idx = entries.length;
  const entry = { idx, when: entries[idx - 1].when + 1, tag: 'next', breakpoints: true };
  return {
    journal: { entries: [...entries, entry] },
    migrations: {
      ...migrations.migrations,
      [`m${String(idx).padStart(4, '0')}`]: statements.join(';--> statement-breakpoint\n'),
    },
  };
}

/** The steps by which drizzle-kit changes a column, here of the table that attempts refer to. */
function rebuildingSessions(): string[] {
  const [{ sql }] = disk.query(`select sql from sqlite_master where name = 'sessions'`);
  return [
    'PRAGMA foreign_keys=OFF',
    sql.replace('sessions', '__new_sessions').replace('`total` integer', '$& DEFAULT 10'),
    'INSERT INTO __new_sessions SELECT * FROM sessions',
    'DROP TABLE sessions',
    'ALTER TABLE __new_sessions RENAME TO sessions',
    'PRAGMA foreign_keys=ON',
  ];
}

const attemptCount = () => disk.query('select id from attempts').length;
const failureAtLaunch = () => launchRecords().then(() => 'none', failureOf);
const settle = () => new Promise(setImmediate);

beforeEach(() => disk.wipe());

describe('with a session on record', () => {
  let sqlite;
  beforeEach(async () => {
    await (await launchRecords()).finishSession('a');
    disk.kill();
    sqlite = await openDatabaseAsync(RECORDS_FILE);
    await sqlite.execAsync('pragma foreign_keys = on');
  });

  test("drizzle's migrator alone deletes every attempt when it rebuilds the sessions", async () => {
    await migrateUnguarded(connect(sqlite), withNext(rebuildingSessions()));
    expect(attemptCount()).toBe(0);
  });

  test('ours keeps them, and turns the cascade on again', async () => {
    await migrate(sqlite, withNext(rebuildingSessions()));
    expect(attemptCount()).toBe(10);
    expect(disk.query('pragma table_info(sessions)')).toContainEqual(
      expect.objectContaining({ name: 'total', dflt_value: '10' }),
    );
    await sqlite.execAsync('delete from sessions');
    expect(attemptCount()).toBe(0);
  });

  test('a migration killed at any statement changes nothing, and runs at the next launch', async () => {
    const later = withNext(rebuildingSessions());
    const before = everyTable();
    let statements = 0;
    for (; statements < 50; statements++) {
      disk.killAfter(statements);
      void migrate(await openDatabaseAsync(RECORDS_FILE), later);
      await settle();
      if (JSON.stringify(everyTable()) !== JSON.stringify(before)) break;
    }
    expect(statements).toBeGreaterThan(rebuildingSessions().length);
    expect(disk.query('select 1 from __drizzle_migrations')).toHaveLength(entries.length + 1);
    expect(attemptCount()).toBe(10);
  });

  test.each([
    ['fails', ['DELETE FROM attempts', 'DROP TABLE nowhere']],
    ['would orphan the attempts', ['DELETE FROM sessions']],
  ])('a migration that %s is rolled back', async (_, statements) => {
    const before = everyTable();
    await expect(migrate(sqlite, withNext(statements))).rejects.toThrow();
    expect(everyTable()).toEqual(before);
  });

  test.each([
    ['newer', () => migrate(sqlite, withNext(['CREATE TABLE later (id)']))],
    ['damaged', () => disk.write(disk.read().fill('junk', 0, 100))],
    ['damaged', () => disk.write(disk.read().subarray(0, 6000))],
  ])('a %s file is refused and kept, also after starting afresh', async (failure, spoil) => {
    await spoil();
    disk.log = [];
    expect(await failureAtLaunch()).toBe(failure);
    expect(await failureAtLaunch()).toBe(failure);

    await setRecordsAside();
    const { records, finishSession } = await launchRecords();
    await finishSession('b');
    expect(await loadChain(records, 'a')).toBeUndefined();
    expect(await loadChain(records, 'b')).toBeDefined();
    const verbs = disk.log
      .filter(({ name }) => name === RECORDS_FILE)
      .map(({ sql }) => sql.split(' ')[0]);
    expect(new Set(verbs)).toEqual(new Set(['select']));
  });

  test('damage that a later query meets is reported, and nothing more is written', async () => {
    const [{ rootpage }] = disk.query(`select * from sqlite_master where name = 'grade_passes'`);
    const [{ page_size: size }] = disk.query('pragma page_size');
    await disk.write(disk.read().fill(0xff, (rootpage - 1) * size, rootpage * size));
    const onDamage = jest.fn();
    const { records, learnerId, finishSession } = await launchRecords(onDamage);

    await expect(passesOf(records, learnerId)).rejects.toThrow();
    expect(onDamage).toHaveBeenCalled();
    void finishSession('b');
    await settle();
    expect(attemptCount()).toBe(10);
  });
});

test('a first launch killed at any statement leaves a next launch with one learner', async () => {
  await launchRecords();
  const statementCount = disk.log.length;
  for (let statements = 0; statements < statementCount; statements++) {
    disk.wipe();
    void launchRecords();
    disk.killAfter(statements);
    await settle();
    const { learners, settings } = (await launchRecords()).household.getState();
    expect(learners).toMatchObject([{ id: settings.learnerId }]);
  }
});
