import { Settings } from 'luxon';

import { newId } from '@/platform/ids';
import { loadSitting, recentSittings, startRecords, techniqueRecord } from '@/records';
import { createSessionLog } from '@/records/session-log';
import { disk } from '@test/stand-ins/sqlite';

import { datesUpTo, loadOverview } from './overview';

const PLAIN = { kind: 'graded', grade: 10, mode: 'mitori', style: 'plain' };
const paperOf = (sitting, grade, mode) => ({ kind: 'exam', grade, mode, sitting });

let records, log, learnerId;

beforeEach(async () => {
  disk.wipe();
  const open = await startRecords(() => {});
  ({ records } = open);
  log = createSessionLog(open.outbox);
  learnerId = open.household.learners[0].id;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setTimeout'] });
});

afterEach(() => {
  Settings.defaultZone = 'system';
  jest.useRealTimers();
});

/** Stores a session of one answer at `time`. */
async function answerAt(time: string, { isCorrect = true, ...details } = {}) {
  jest.setSystemTime(new Date(time));
  const session = {
    id: newId(),
    learnerId,
    exercise: PLAIN,
    parentSessionId: null,
    startedAt: new Date().toISOString(),
    endedAt: null,
    activeMs: 4000,
    total: 10,
    passed: false,
    passesGrade: false,
    ...details,
  };
  const problem = { op: 'list', operands: [1, 2] };
  const reading = { value: isCorrect ? 3 : 4, unitRod: 0, leftOver: 0 };
  const answer = { problem, reading, isCorrect, activeMs: 4000, trace: null };
  await log.saveAnswers(session, [{ order: 0, answer, tallies: [] }]);
}

async function problemsByDay(today: string) {
  const { days } = await loadOverview(records, learnerId, today);
  return Object.fromEntries(
    days.flatMap(({ date, problems }) => (problems > 0 ? [[date, problems]] : [])),
  );
}

describe('the days', () => {
  test.each([
    ['America/New_York', ['2027-03-13', '2027-03-14', '2027-03-15']],
    ['America/New_York', ['2027-11-06', '2027-11-07', '2027-11-08']],
    // Here the clocks skip midnight itself.
    ['America/Santiago', ['2027-09-04', '2027-09-05', '2027-09-06']],
    ['Asia/Tokyo', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ])('run on without a gap or a repeat in %s over %j', (zone, dates) => {
    Settings.defaultZone = zone;
    expect(datesUpTo(dates[2], 3)).toEqual(dates);
  });

  test('part at local midnight, also around a day of 25 hours', async () => {
    Settings.defaultZone = 'America/New_York';
    await answerAt('2027-11-06T23:59:59-04:00');
    await answerAt('2027-11-07T00:00:00-04:00');
    await answerAt('2027-11-07T23:59:59-05:00');
    await answerAt('2027-11-08T00:00:00-05:00');
    expect(await problemsByDay('2027-11-08')).toEqual({
      '2027-11-06': 1,
      '2027-11-07': 2,
      '2027-11-08': 1,
    });
  });

  test('stay as they were lived when the device travels', async () => {
    Settings.defaultZone = 'Asia/Tokyo';
    await answerAt('2027-06-02T08:00:00+09:00');
    Settings.defaultZone = 'Pacific/Honolulu';
    await answerAt('2027-06-01T20:00:00-10:00');
    await answerAt('2027-06-02T20:00:00-10:00');
    expect(await problemsByDay('2027-06-02')).toEqual({ '2027-06-01': 1, '2027-06-02': 2 });
  });

  test('are the last thirty, today included', async () => {
    Settings.defaultZone = 'utc';
    for (const day of ['01', '02', '31']) await answerAt(`2027-05-${day}T12:00Z`);
    expect((await loadOverview(records, learnerId, '2027-05-31')).days).toHaveLength(30);
    expect(await problemsByDay('2027-05-31')).toEqual({ '2027-05-02': 1, '2027-05-31': 1 });
  });
});

describe('a sitting', () => {
  const sittings = () => recentSittings(records, learnerId, 11);
  const minute = (number: number) => new Date(Date.UTC(2027, 4, 31, 12, number)).toISOString();

  test.each([
    [10, { mitori: true }, true],
    [9, { mitori: true }, false],
    [9, { mitori: true, mul: true }, true],
    [8, { mitori: true, mul: false, div: true }, false],
    [8, { mitori: true, mul: true, div: true }, true],
    [7, { mental_mitori: true }, true],
    [1, { flash: true }, true],
  ])('at grade %d with the papers %j is passed: %s', async (grade, papers, isPassed) => {
    for (const [index, [mode, passed]] of Object.entries(papers).entries())
      await answerAt(minute(index), { exercise: paperOf('a', grade, mode), passed });
    expect(await sittings()).toMatchObject([
      { grade, isPassed, papers: Object.keys(papers).map((mode) => ({ mode })) },
    ]);
  });

  test('cannot borrow a passed paper from another', async () => {
    await answerAt(minute(0), { exercise: paperOf('a', 9, 'mitori'), passed: true });
    await answerAt(minute(1), { exercise: paperOf('b', 9, 'mul'), passed: true });
    expect(await sittings()).toMatchObject([
      { id: 'b', isPassed: false },
      { id: 'a', isPassed: false },
    ]);
  });

  test('is never shown as failed because the list ends in the middle of it', async () => {
    const papers = Array.from({ length: 16 }, (_, index) =>
      ['mitori', 'mul'].map((mode) => paperOf(`${index}`, 9, mode)),
    ).flat();
    for (const [index, exercise] of [...papers, paperOf('last', 10, 'mitori')].entries())
      await answerAt(minute(index), { exercise, passed: true });
    const listed = await sittings();
    expect(listed.map(({ isPassed }) => isPassed)).toEqual(Array(11).fill(true));
  });

  test('keeps its certificate however many follow it, and only for its learner', async () => {
    for (let index = 0; index < 40; index++)
      await answerAt(minute(index), { exercise: paperOf(`${index}`, 10, 'mitori'), passed: true });
    expect(await loadSitting(records, learnerId, '0')).toMatchObject({ id: '0', isPassed: true });
    expect(await loadSitting(records, 'sibling', '0')).toBeNull();
  });
});

test('every query of Progress seeks in an index, and none sorts or scans the history', async () => {
  await answerAt('2027-05-31T12:00Z');
  disk.log = [];
  await loadOverview(records, learnerId, '2027-05-31');
  await techniqueRecord(records, learnerId);
  const steps = disk.log.flatMap(({ sql, params }) =>
    disk.query(`explain query plan ${sql}`, params).map(({ detail }) => detail),
  );
  expect(steps.length).toBeGreaterThanOrEqual(3);
  expect(steps.filter((step) => !/^SEARCH \w+ USING (COVERING )?INDEX/.test(step))).toEqual([]);
});
