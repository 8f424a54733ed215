import { releasedRecords } from '@test/released-records';
import { launchRecords } from '@test/sample-records';
import { disk, RECORDS_FILE } from '@test/stand-ins/sqlite';

import { withFile } from '../connection';
import { openRecords } from '../database';
import { currentFile } from '../file-choice';
import { CHOICE_FILE } from '../file-names';
import { chainSummaries } from '../history';
import { migrate } from '../migrate';
import migrations from '../migrations/migrations';
import { passesOf } from '../passes';
import { failureOf } from '../failure';
import { salvageRecords } from '.';
import { firstMigrations } from './version';

const PAGE = 4096;
const [RELEASED, LATEST] = [1, migrations.journal.entries.length];

jest.useFakeTimers();

const salvage = () => salvageRecords(() => {});
const zeroed = (file, ...pages) =>
  pages.reduce((bytes, page) => bytes.fill(0, (page - 1) * PAGE, page * PAGE), Buffer.from(file));
const rootOf = (table) =>
  disk.query('select rootpage from sqlite_master where name = ?', [table])[0].rootpage;

const answersIn = (file) =>
  disk.query('select id from attempts where userAnswer is not null order by id', [], file);

/** Each row as text, after its table's name. */
function rowsIn(file: string): string[] {
  const query = (sql) => disk.query(sql, [], file);
  return query(`select name from sqlite_master where type = 'table' and name not glob '__*'`)
    .flatMap(({ name }) =>
      query(`select rowid, * from ${name}`).map((row) => `${name} ${JSON.stringify(row)}`),
    )
    .sort();
}

async function install(bytes: Uint8Array) {
  disk.wipe();
  await disk.write(bytes);
}

/** A few released records, after that many migrations. One row runs on over two more pages. */
async function soundFile(version: number, change = 'vacuum') {
  await install(
    await releasedRecords(
      '0000_records',
      `pragma foreign_keys = on;
    delete from sessions where rowid > 3 and kind != 'exam';
    delete from attempts where "order" > 3;
    update attempts set trace = '[' || substr(replace(printf('%300s', ''), ' ', ',{"atMs":9,"rod":0,"digit":1}'), 2) || ']' where rowid = 2`,
    ),
  );
  await withFile(RECORDS_FILE, (sqlite) => migrate(sqlite, firstMigrations(version)));
  if (version === LATEST) {
    // The coach draws its evidence in the background.
    await launchRecords();
    await jest.advanceTimersByTimeAsync(10_000);
    disk.kill();
  }
  await withFile(RECORDS_FILE, (sqlite) => sqlite.execAsync(change));
  return { rows: rowsIn(RECORDS_FILE), file: disk.read() };
}

async function launchAndWrite() {
  disk.kill();
  const records = await openRecords(() => {});
  await records.write((tx) => tx.run('update learners set lastTutorialStep = 12'));
}

test.each([RELEASED, LATEST])(
  'at version %i, any one lost page costs only the rows that were on it',
  async (version) => {
    const { file, rows } = await soundFile(version);
    const allAnswers = answersIn(RECORDS_FILE);
    let pagesWithRows = 0;
    for (let page = 1; page <= file.length / PAGE; page++) {
      await install(zeroed(file, page));
      const failure = await launchAndWrite().then(() => 'not met', failureOf);
      expect({ page, failure }).not.toEqual({ page, failure: 'unavailable' });

      await install(zeroed(file, page));
      const { isWhole } = await salvage();
      const saved = new Set(rowsIn('records-1.db'));
      const lost = rows.filter((row) => !saved.has(row) && !isOwnerless(row));
      const start = (page - 1) * PAGE;
      const rowsOnPage = { 13: file.readUInt16BE(start + 3), 0: 1 }[file[start]] ?? 0;
      expect({ page, lost: lost.slice(rowsOnPage) }).toEqual({ page, lost: [] });
      if (lost.length > 0) pagesWithRows++;
      expect({ page, isWhole: isWhole && lost.length > 0 }).toEqual({ page, isWhole: false });

      const answers = answersIn('records-1.db');
      expect(allAnswers).toEqual(expect.arrayContaining(answers));
      await launchAndWrite();
      expect({ page, answers: answersIn('records-1.db') }).toEqual({ page, answers });
      expect(disk.query('pragma foreign_key_check', [], 'records-1.db')).toEqual([]);
    }
    expect(pagesWithRows).toBeGreaterThan(5);
  },
);

/** A row that names no learner, and whose parent is gone with all that could tell of one. */
function isOwnerless(row: string) {
  const { learnerId, sessionId, chainId } = JSON.parse(row.slice(row.indexOf('{')));
  const [table, id] = sessionId ? ['sessions', sessionId] : ['chains', chainId];
  if (learnerId || !id) return false;
  return disk.query(`select 1 from ${table} where id = ?`, [id], 'records-1.db').length === 0;
}

test('no changed byte of the header loses an answer, or leaves no way on', async () => {
  const { file } = await soundFile(RELEASED, 'select 1');
  const answers = answersIn(RECORDS_FILE);
  const failures = new Set();
  for (let at = 0; at < 112; at++) {
    await install(Buffer.from(file).fill(file[at] === 0 ? 0xff : 0, at, at + 1));
    const failure = await launchAndWrite().then(() => 'none', failureOf);
    failures.add(failure);
    if (failure === 'damaged') await salvage();
    expect({ at, answers: answersIn(await currentFile()) }).toEqual({ at, answers });
  }
  expect(failures).toEqual(new Set(['none', 'damaged']));
});

test.each(['learners', 'settings', 'chains', 'grade_passes'])(
  'with all its %s lost, a family has the same children, history and passes',
  async (table) => {
    async function shown() {
      const { records, household } = await launchRecords();
      const ids = household
        .getState()
        .learners.map(({ id }) => id)
        .sort();
      return Promise.all(
        ids.flatMap((learnerId) => [
          chainSummaries(records, { learnerId, limit: 99 }),
          passesOf(records, learnerId).then((passes) =>
            passes.map(({ grade, mode, localDate }) => [grade, mode, localDate]),
          ),
        ]),
      );
    }
    const { file } = await soundFile(
      LATEST,
      `
      delete from grade_passes where (learnerId, grade, mode) not in
        (select learnerId, grade, mode from sessions where passesGrade);
      delete from learners where id not in (select learnerId from sessions)`,
    );
    const before = await shown();
    expect(before.flat()).toContainEqual(expect.objectContaining({ hasCertificate: true }));
    await install(zeroed(file, rootOf(table)));
    await salvage();
    expect(await shown()).toEqual(before);
  },
);

test('numbers of every size, and any text, come through as they were', async () => {
  const values = [-1, 127, -129, 2 ** 23, -(2 ** 31), 2 ** 40, -(2 ** 53) + 1, 0.1];
  const { file, rows } = await soundFile(
    RELEASED,
    `update learners set name = 'そら 🐢 ''; --';
    ${values.map((value, at) => `update attempts set activeMs = ${value} where rowid = ${at + 1};`).join('')}`,
  );
  await install(zeroed(file, 1));
  await salvage();
  expect(rowsIn('records-1.db')).toEqual(rows);
});

describe('answers that were deleted', () => {
  const copiesNamed = (name) => `update copies set id = '${name}' || id, "order" = "order" + 100;
    insert into attempts select * from copies;`;
  // With the keys off, SQLite frees the pages of a table without clearing them.
  const DELETED = `create temp table copies as select * from attempts;
    ${copiesNamed('kept')}
    create temp table kept as select * from attempts;
    ${copiesNamed('deleted').repeat(4)}
    pragma foreign_keys = off;
    delete from attempts;
    insert into attempts select * from kept`;

  test('do not come back with the pages that have lost their branch', async () => {
    const { file, rows } = await soundFile(RELEASED, DELETED);
    expect(file.includes('deleted')).toBe(true);
    await install(zeroed(file, rootOf('attempts')));
    await salvage();
    expect(rowsIn('records-1.db')).toEqual(rows);
  });

  test('nor when the list of free pages is lost as well', async () => {
    const { file } = await soundFile(RELEASED, DELETED);
    await install(zeroed(file, rootOf('attempts'), file.readUInt32BE(32)));
    await salvage();
    expect(rowsIn('records-1.db').join()).not.toMatch('deleted');
  });
});

test.each([
  ['cut short', (file) => file.subarray(0, -PAGE - 100), true],
  ['overwritten whole', (file) => file.fill('junk'), false],
])('a file that is %s leaves records that open', async (_, spoil, hasAnswers) => {
  await install(spoil((await soundFile(RELEASED)).file));
  expect((await salvage()).answers > 0).toBe(hasAnswers);
  await launchAndWrite();
});

describe('the damaged file stays as it was, and in use,', () => {
  let damaged, rows;
  beforeEach(async () => {
    const sound = await soundFile(RELEASED);
    [damaged, rows] = [zeroed(sound.file, 1), sound.rows];
    await install(damaged);
  });

  async function expectNothingLost() {
    expect(await currentFile()).toBe(RECORDS_FILE);
    await salvage();
    expect(rowsIn(await currentFile())).toEqual(rows);
    expect(disk.read().equals(damaged)).toBe(true);
  }

  test('when the salvage is killed', async () => {
    await salvage();
    for (let statements = disk.log.length - 1; statements > 0; statements -= 7) {
      await install(damaged);
      disk.killAfter(statements);
      void salvage();
      await jest.advanceTimersByTimeAsync(0);
      await expectNothingLost();
    }
  });

  test('when there is no room for a copy', async () => {
    disk.allowGrowth(false);
    await expect(salvage()).rejects.toThrow();
    expect(disk.names()).not.toContain('records-1.db');
    disk.allowGrowth(true);
    await expectNothingLost();
  });
});

test.each([
  ['is lost', (choice) => choice.fill(0)],
  ['names a file that was never made', (choice) => choice.fill(7, 62, 63)],
])('when the choice of file %s, the newest is taken', async (_, spoil) => {
  await install(zeroed((await soundFile(RELEASED)).file, 1));
  await salvage();
  await disk.write(spoil(disk.read(CHOICE_FILE)), CHOICE_FILE);
  expect(await currentFile()).toBe('records-1.db');
  expect(disk.query('pragma user_version', [], CHOICE_FILE)).toEqual([{ user_version: 1 }]);
});
