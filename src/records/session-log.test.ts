import { examWish, launchRecords } from '@test/sample-records';
import { disk } from '@test/stand-ins/sqlite';

import { answer, handIn, moveBeads } from '@/core/session/answering';
import { draftOf, restore } from '@/core/session/session';
import { touch } from '@/core/session/timing';

import { loadChain } from './chains';
import { dailyStats } from './daily-stats';
import { chainSummaries } from './history';
import { deleteLearner } from './household';
import { deleteRecords } from './ownership';
import { loadCertificate, passesOf } from './passes';

const at = (day: number, hour: number, minute = 0) => new Date(2026, 2, day, hour, minute);
const daysOf = ({ records, learnerId }) =>
  dailyStats(records, learnerId, '2026-03-01', '2026-03-02');
const spend = (ms: number) => (session) =>
  touch(session, { monotonicMs: session.stopwatch.readAt.monotonicMs + ms, wallMs: Date.now() });

beforeEach(() => {
  disk.wipe();
  jest.useFakeTimers({ now: at(1, 16) });
});

test('a session comes back with its plan, its attempts and the work in hand', async () => {
  const run = (await launchRecords()).begin('a');
  await run.answer(true, false);
  await run.change((session) => moveBeads(session, { rod: 1, digit: 4 }));
  const { plan, attempts } = run.session;
  const { records } = await launchRecords();
  expect((await loadChain(records, 'a')).sessions).toEqual([
    { ...restore(plan, attempts.slice(0, 2), draftOf(run.session)), id: 'a' },
  ]);
  expect(await loadChain(records, 'missing')).toBeUndefined();
});

test('a session without an answer is in no list and no figure', async () => {
  const open = await launchRecords();
  await open.begin('a').change(spend(60_000));
  expect(await chainSummaries(open.records, { learnerId: open.learnerId })).toEqual([]);
  expect(await daysOf(open)).toEqual([]);
});

test('a day has all the time of its sessions, and only the problems that were answered', async () => {
  const open = await launchRecords();
  const practice = open.begin('a');
  await practice.answer(false);
  await practice.change(spend(100_000));
  const paper = open.begin('b', { wish: examWish('flash') });
  await paper.answer(true, true);
  await paper.change((session) => handIn(answer(spend(10_000)(session)), 'longBreak'));
  expect(await daysOf(open)).toMatchObject([{ problems: 3, correct: 2, activeMs: 122_000 }]);
});

test('a second pass leaves the date of the first', async () => {
  const { records, finishSession, learnerId } = await launchRecords();
  await finishSession('a');
  jest.setSystemTime(at(9, 16));
  await finishSession('b');
  expect(await passesOf(records, learnerId)).toMatchObject([
    { grade: 10, mode: 'mitori', localDate: '2026-03-01' },
  ]);
});

test.each([
  [[0], false],
  [[5, 5], true],
  [[6, 0], false],
  [[0, 6], false],
])('a grade 9 sitting with %j wrong has a certificate: %s', async (wrongCounts, hasCertificate) => {
  const { records, finishSession, learnerId } = await launchRecords();
  for (const wrongCount of wrongCounts)
    await finishSession('a', { wish: examWish('abacus', 9), wrongCount });
  expect(await chainSummaries(records, { learnerId, limit: 5 })).toMatchObject([
    { hasCertificate, sessions: wrongCounts.map((wrong) => ({ correct: 15 - wrong })) },
  ]);
  expect((await loadCertificate(records, 'a'))?.learnerId).toBe(
    hasCertificate ? learnerId : undefined,
  );
});

test('a new session ends the one that was left open, at its last answer', async () => {
  const { begin } = await launchRecords();
  await begin('a').answer(true);
  jest.setSystemTime(at(1, 16, 3));
  await begin('b').answer(true);
  expect(disk.query('select endedAt, ending from sessions order by id')).toEqual([
    { endedAt: at(1, 16).toISOString(), ending: 'quit' },
    { endedAt: null, ending: null },
  ]);
});

test('a write refreshes only the queries that it outdates', async () => {
  const { queries, begin } = await launchRecords();
  const run = begin('a');
  await run.answer(...Array(8).fill(true));
  async function outdatedBy(write) {
    for (const topic of ['practice', 'passes']) queries.setQueryData([topic], 1);
    await write();
    return ['practice', 'passes'].filter((topic) => queries.getQueryState([topic]).isInvalidated);
  }
  expect(await outdatedBy(() => run.change(spend(1000)))).toEqual([]);
  expect(await outdatedBy(() => run.answer(true))).toEqual(['practice']);
  expect(await outdatedBy(() => run.answer(true))).toEqual(['practice', 'passes']);
});

test.each([
  [`attempts set trace = '[{' where sessionId = 'a' and "order" = 0`, 2, 2],
  [`attempts set problemJson = '{"op":"root"}' where sessionId = 'a' and "order" = 0`, 2, 1],
  [`sessions set draft = '7' where id = 'a'`, 2, 2],
  [`plans set plan = '' where sessionId = 'a'`, 2, undefined],
  [`sessions set source = 'null' where id = 'a'`, 1, 2],
  [`chains set wish = '{"kind":"x"}' where id = 'a'`, 1, undefined],
])('%s leaves %d rows in the list, and %p attempts of its own', async (damage, rows, attempts) => {
  const { records, begin, finishSession, learnerId } = await launchRecords();
  await finishSession('sound');
  await begin('a').answer(true, false);
  disk.query(`update ${damage}`);
  const attemptsOf = async (id) =>
    (await loadChain(records, id))?.sessions[0]?.attempts.filter(Boolean).length;
  expect(await chainSummaries(records, { learnerId, limit: 5 })).toHaveLength(rows);
  expect([await attemptsOf('a'), await attemptsOf('sound')]).toEqual([attempts, 10]);
});

test('a kill at any statement stores an answer with its score, time and pass, or none', async () => {
  const outcomes = new Set();
  for (let statements = 0; statements <= 6; statements++) {
    disk.wipe();
    const run = (await launchRecords()).begin('a');
    await run.answer(...Array(9).fill(true));
    disk.killAfter(statements);
    void run.answer(true);
    await jest.advanceTimersByTimeAsync(0);

    await launchRecords();
    const [row] = disk.query(`select correct, activeMs, passed,
      (select count(*) from attempts) as attempts, (select count(*) from grade_passes) as passes
      from sessions`);
    outcomes.add(Object.values(row).join());
  }
  expect([...outcomes]).toEqual(['9,36000,0,9,0', '10,40000,1,10,1']);
});

test.each([
  ['a reset', (tx, id) => deleteRecords(tx, [id])],
  ['its learner', deleteLearner],
])('a session that outlives %s holds up no later write', async (_, remove) => {
  const { records, outbox, begin, finishSession, addLearner, learnerId } = await launchRecords();
  const sibling = await addLearner('Mio');
  const run = begin('a', { learnerId: sibling });
  await run.answer(true);
  await outbox.post((tx) => remove(tx, sibling));
  await run.answer(true);
  await finishSession('b');
  expect(outbox.state.getState().unsavedCount).toBe(0);
  expect(await passesOf(records, learnerId)).toHaveLength(1);
  expect(await loadChain(records, 'a')).toBeUndefined();
});

describe('a full disk', () => {
  test('keeps answers waiting, and writes each once under the day it was given', async () => {
    const open = await launchRecords();
    const unsavedCount = () => open.outbox.state.getState().unsavedCount;
    disk.setFull(true);
    const run = open.begin('a');
    await run.answer(true, false);
    await run.change(spend(1000));
    await jest.advanceTimersByTimeAsync(10_000);
    expect(unsavedCount()).toBe(2);

    jest.setSystemTime(at(2, 8));
    disk.setFull(false);
    await jest.advanceTimersByTimeAsync(3000);
    expect(unsavedCount()).toBe(0);
    expect(await daysOf(open)).toMatchObject([{ date: '2026-03-01', problems: 2, correct: 1 }]);
  });

  test('is reported as SQLite reports it, and not as a failed rollback', async () => {
    const onDamage = jest.fn();
    const { records, finishSession } = await launchRecords(onDamage);
    await finishSession('a');
    disk.query('pragma max_page_count = 1');
    const growing = records.write((tx) => tx.run(`update attempts set trace = zeroblob(999999)`));
    const error = await growing.catch((thrown) => thrown);
    expect(String(error.cause)).toMatch('database or disk is full');
    expect(onDamage).not.toHaveBeenCalled();
    expect((await loadChain(records, 'a')).sessions[0].attempts[9].trace).toHaveLength(1);
  });
});
