import { releasedRecords, repeated } from '@test/released-records';
import { everyTable, launchRecords } from '@test/sample-records';
import { disk, openDatabaseAsync, RECORDS_FILE } from '@test/stand-ins/sqlite';

import { wishSchema } from '@/core/planners/wish';
import { readBeads } from '@/core/session/marking';
import { isPassed, mistakesOf, scoreOf } from '@/core/session/score';
import { sourceSchema } from '@/core/session/source';
import { lastValueOf } from '@/core/soroban/trace';

import { loadChain } from './chains';
import { migrate } from './migrate';
import migrations from './migrations/migrations';
import { failureOf } from './failure';

// Holds the coach back.
jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });

/** Enough copies of the fixture to make a file of three slices. */
const MANY = 20;

/** Installs the released records, and keeps a copy to compare with. */
async function install(edits?: string) {
  const file = await releasedRecords('0000_records', edits);
  disk.wipe();
  await disk.write(file);
  await disk.write(file, 'before');
}

const before = (sql: string) => disk.query(sql, [], 'before');
const count = (table: string) => disk.query(`select count(*) as rows from ${table}`)[0].rows;
const update = async (onProgress?) =>
  migrate(await openDatabaseAsync(RECORDS_FILE), migrations, onProgress);

/** Every session that the app can read once it has been updated, oldest first. */
async function openSessions(edits?: string) {
  await install(edits);
  const { records } = await launchRecords();
  const chains = await Promise.all(
    disk.query('select id from chains order by rowid').map(({ id }) => loadChain(records, id)),
  );
  return chains.flatMap((chain) => chain?.sessions ?? []);
}

describe('the records of version 0.1.0', () => {
  let sessions;
  beforeAll(async () => (sessions = await openSessions()));
  const sessionOf = (where: string) => {
    const [{ id }] = before(`select id from sessions where ${where} order by rowid`);
    return sessions.find((session) => session.id === id);
  };

  test.each([
    ['learners', []],
    ['settings', []],
    ['grade_passes', []],
    ['entitlement_cache', []],
    ['sessions', ['exercise', 'kind', 'mode', 'endedAt']],
    [
      'attempts',
      'order problemJson correctAnswer userAnswer unitRod leftOver trace tallies'.split(' '),
    ],
  ])('keep every row of %s', (table, converted) => {
    const kept = Object.keys(before(`select * from ${table}`)[0]).filter(
      (column) => !converted.includes(column),
    );
    const query = `select ${kept} from ${table} order by ${kept}`;
    expect(disk.query(query)).toEqual(before(query));
  });

  test('keep every problem, answer and trace, now as exact text', () => {
    const old = before(`select attempts.* from sessions join attempts on sessionId = sessions.id
      order by sessions.rowid, "order"`);
    const lines = sessions.flatMap(({ plan, attempts }) =>
      attempts.flatMap((attempt, order) => (attempt ? { attempt, item: plan.items[order] } : [])),
    );
    expect(lines).toHaveLength(196);
    lines.forEach(({ item, attempt: { task, given, beads, trace } }, index) => {
      const { problemJson, userAnswer, unitRod, leftOver, ...row } = old[index];
      const { op, operands } = JSON.parse(problemJson);
      expect(task).toEqual({ op, operands: operands.map(String) });
      expect(item.task).toEqual(task);
      expect(given).toBe(userAnswer === null ? null : String(userAnswer));
      expect(trace).toEqual(
        JSON.parse(row.trace, (key, value) => (key === 'value' ? String(value) : value)),
      );
      expect(beads).toBe(trace && lastValueOf(trace));
      if (!beads) return;
      const read = { value: given, onesRod: unitRod, leftOver: String(leftOver) };
      expect(readBeads(task, beads)).toEqual(read);
    });
  });

  test('score and pass as they did', () => {
    expect(
      sessions.map((session) => ({
        id: session.id,
        correct: scoreOf(session).correct,
        passed: Number(isPassed(session)),
      })),
    ).toEqual(before('select id, correct, passed from sessions order by rowid'));
  });

  test('spell their wishes and sources as new sessions do, so that bests stay together', () => {
    for (const { wish, source } of disk.query(
      'select wish, source from chains join sessions on chainId = chains.id',
    )) {
      expect(wish).toBe(JSON.stringify(wishSchema.parse(JSON.parse(wish))));
      expect(source).toBe(JSON.stringify(sourceSchema.parse(JSON.parse(source))));
    }
  });

  test('make one chain of each sitting, with a certificate where every paper was passed', () => {
    expect(
      disk.query(`select group_concat(mode order by part) as papers, certificates.localDate as earned
        from sessions left join certificates using (chainId)
        where kind = 'paper' group by chainId order by min(startedAt)`),
    ).toEqual([
      { papers: 'mitori,mul', earned: '2026-03-02' },
      { papers: 'mitori', earned: null },
      { papers: 'mental_mitori', earned: null },
      { papers: 'flash', earned: '2026-03-03' },
      // It was passed, but the other two papers were never sat.
      { papers: 'mental_mitori', earned: null },
    ]);
  });

  const frame = (rodCount = 7) => ({ rodCount, unitRod: 0 });
  const [written, keypad] = [{ kind: 'written' }, { kind: 'keypad' }];
  const beads = (rodCount?) => ({ kind: 'beads', frame: frame(rodCount) });
  const flashed = (intervalMs) => ({ kind: 'flashed', intervalMs });

  test.each([
    ['"grade":1,', written, beads(9), 'alone'],
    ['guided', written, beads(), 'guided'],
    ['own-soroban', written, keypad, 'alone'],
    ['read-aloud', { kind: 'spoken' }, beads(), 'alone'],
    ['touch', written, { ...keypad, frame: frame(), fade: 'touch' }, 'alone'],
    ['mental_div%plain', written, keypad, 'alone'],
    ['drill', written, beads(), 'alone'],
    ['exam%flash', flashed(1000), keypad, 'alone'],
    ['free-flash', flashed(800), keypad, 'alone'],
  ])('put the problems of %s as they were put', (exercise, prompt, input, help) => {
    const [item] = sessionOf(`exercise like '%${exercise}%'`).plan.items;
    expect([item.prompt, item.input, item.help]).toEqual([prompt, input, help]);
  });

  test('give an interrupted retry back the mistakes that it never reached', () => {
    const [, ...later] = mistakesOf(sessionOf(`mode = 'div' and not isRetry`));
    expect(later).toHaveLength(3);
    expect(mistakesOf(sessionOf(`mode = 'div' and isRetry`))).toEqual(later);
  });

  test('end a session that a kill left open, at its last answer', () => {
    const { id, ending } = sessionOf('endedAt is null');
    expect(ending).toBe('quit');
    expect(disk.query(`select endedAt as at from sessions where id = '${id}'`)).toEqual(
      before(`select max(answeredAt) as at from attempts where sessionId = '${id}'`),
    );
  });
});

test.each([
  ['{"kind":"dan","dan":1}', 667],
  ['{"kind":"dan","dan":10}', 200],
  ['{"kind":"graded","grade":3,"mode":"flash","style":"plain"}', 850],
  ['{"kind":"exam","grade":1,"mode":"flash","sitting":"s"}', 800],
])('%s keeps its speed', async (exercise, intervalMs) => {
  const [{ plan }] = await openSessions(
    `update sessions set exercise = '${exercise}' where rowid = 1`,
  );
  expect(plan.items[0].prompt).toEqual({ kind: 'flashed', intervalMs });
});

test('the coach reads old work on the beads again, however much typed work followed it', async () => {
  await install(`${repeated(3)} update attempts set tallies = '[]' where localDate > '2026-02-20'`);
  await update();
  const waiting = disk.query('select id from attempts where not isCoached');
  const onBeads = before(`select id from attempts where tallies != '[]'`);
  expect(onBeads).not.toEqual([]);
  expect(waiting).toEqual(expect.arrayContaining(onBeads));
  expect(waiting.length).toBeLessThan(count('attempts where userAnswer is not null'));
});

// What can still be read of 28 sessions and 196 attempts, and how many attempts are stored.
test.each([
  ['attempts', `trace = '[{"atMs":1,"value"'`, 28, 196, 196],
  ['attempts', `trace = '{"value":[5]}'`, 28, 196, 196],
  ['attempts', `tallies = 'junk', "order" = -7`, 28, 196, 196],
  ['attempts', `problemJson = '{"op":"li'`, 28, 195, 196],
  ['attempts', `problemJson = x'ff00'`, 28, 195, 196],
  ['attempts', `problemJson = '{"op":"list","operands":[]}'`, 28, 195, 196],
  ['attempts', `problemJson = '{"op":"list","operands":[1,null]}'`, 28, 195, 196],
  ['attempts', `problemJson = '{"op":"div","operands":[8,0]}'`, 28, 195, 196],
  ['attempts', `userAnswer = 'junk', unitRod = 'junk'`, 28, 195, 196],
  ['attempts', `sessionId = 'gone'`, 28, 195, 195],
  ['attempts', `learnerId = 'gone'`, 28, 195, 195],
  ['sessions', `exercise = ''`, 27, 186, 196],
  ['sessions', `exercise = x'ff00'`, 27, 186, 196],
  ['sessions', `exercise = '{"kind":"exam"}'`, 27, 186, 196],
  ['sessions', `exercise = '{"kind":"dan","dan":"x"}'`, 27, 186, 196],
  ['sessions', `learnerId = 'gone'`, 27, 186, 186],
  ['grade_passes', `learnerId = 'gone'`, 28, 196, 196],
])('one of the %s with %s spoils only itself', async (table, change, ...counts) => {
  const sessions = await openSessions(`update ${table} set ${change} where rowid = 1`);
  const attempts = sessions.flatMap((session) => session.attempts.filter(Boolean));
  expect([sessions.length, attempts.length, count('attempts')]).toEqual(counts);
});

test('time that a clock change made negative becomes none', async () => {
  const [{ stopwatch, attempts }] = await openSessions(
    'update sessions set activeMs = -5000; update attempts set activeMs = -5000',
  );
  expect([stopwatch.activeMs, attempts[0].activeMs]).toEqual([0, 0]);
});

test('a long history is converted in slices, each row once, with steady progress', async () => {
  await install(repeated(MANY));
  const fractions = [];
  await update((fraction) => fractions.push(fraction));
  expect(['attempts', 'sessions', 'plans', 'chains', 'certificates'].map(count)).toEqual(
    [196, 28, 28, 27, 2].map((rows) => rows * (MANY + 1)),
  );
  expect(disk.log.filter(({ sql }) => sql.includes('INSERT INTO plans'))).toHaveLength(3);
  expect(fractions).toEqual([...new Set(fractions)].sort());
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

test('a kill at any statement leaves the old file, and a later launch converts it', async () => {
  await install();
  await update();
  const [converted, statements] = [everyTable(), disk.log.map(({ sql }) => sql)];

  await install();
  const old = disk.read();
  for (let lived = 0; lived <= statements.indexOf('commit'); lived++) {
    disk.log = [];
    disk.killAfter(lived);
    void update();
    await new Promise(setImmediate);
    expect([disk.log.length, disk.read().equals(old)]).toEqual([lived, true]);
  }
  await update();
  expect(statements).toContain('commit');
  expect(everyTable()).toEqual(converted);
});

test('with no room to grow the old file stays, and is converted once there is room', async () => {
  await install();
  disk.allowGrowth(false);
  expect(await launchRecords().catch(failureOf)).toBe('unavailable');
  expect(disk.read().equals(disk.read('before'))).toBe(true);

  disk.allowGrowth(true);
  await (await launchRecords()).finishSession('new');
  expect(count('attempts')).toBe(206);
});
