import { answerAt, launchRecords, sampleAnswer } from '@test/sample-records';
import { disk } from '@test/stand-ins/sqlite';

import { dailyStats } from './daily-stats';
import { loadSession, passesOf, recentSessions, techniqueRecord } from './history';

const at = (day: number, hour: number, minute = 0) => new Date(2026, 2, day, hour, minute);

beforeEach(() => {
  disk.wipe();
  jest.useFakeTimers({ now: at(1, 16) });
});

test('answers come back as they were given, in the order of the problems', async () => {
  const { records, log, sessionOf } = await launchRecords();
  const blank = { ...sampleAnswer(false), reading: null, trace: null };
  const largest = {
    ...sampleAnswer(false),
    reading: { value: 9_999_999_999_999, unitRod: 3, leftOver: 7 },
  };
  await log.saveAnswers(sessionOf('a'), [{ order: 2, answer: blank, tallies: [] }]);
  await log.saveAnswers(sessionOf('a'), [answerAt(0, true)]);
  await log.saveAnswers(sessionOf('a'), [{ order: 1, answer: largest, tallies: [] }]);

  expect(await loadSession(records, 'a')).toMatchObject({
    correct: 1,
    answers: [sampleAnswer(true), largest, blank],
  });
  expect(await loadSession(records, 'missing')).toBeUndefined();
});

test('a session without an answer is not stored', async () => {
  const { records, log, sessionOf, learnerId } = await launchRecords();
  await log.saveSession(sessionOf('a', { endedAt: new Date().toISOString() }));
  expect(await recentSessions(records, learnerId, { limit: 5 })).toEqual([]);
});

test('a second pass leaves the date of the first', async () => {
  const { records, passSession, learnerId } = await launchRecords();
  await passSession('a');
  jest.setSystemTime(at(9, 16));
  await passSession('b');
  expect(await passesOf(records, learnerId)).toMatchObject([
    { grade: 10, mode: 'mitori', localDate: '2026-03-01' },
  ]);
});

test('the technique record sums the latest 200 attempts that tell of one', async () => {
  const { records, log, sessionOf, learnerId } = await launchRecords();
  const slip = { technique: 'five', tries: 1, slips: 1, activeMs: 0 } as const;
  const clean = { technique: 'five', tries: 2, slips: 0, activeMs: 10 } as const;
  const history = [[slip], ...Array(200).fill([clean]), [], []];
  for (const [order, tallies] of history.entries()) {
    jest.advanceTimersByTime(1000);
    await log.saveAnswers(sessionOf('a'), [{ order, answer: sampleAnswer(true), tallies }]);
  }
  expect(await techniqueRecord(records, learnerId)).toContainEqual({
    technique: 'five',
    tries: 400,
    slips: 0,
    activeMs: 2000,
  });
});

describe('a killed app', () => {
  test('leaves a session that the next launch ends, unfinished, at its last answer', async () => {
    const { log, sessionOf } = await launchRecords();
    await log.saveAnswers(sessionOf('a'), [answerAt(0, true)]);
    jest.setSystemTime(at(1, 16, 2));
    await log.saveAnswers(sessionOf('a'), [answerAt(1, true)]);
    jest.setSystemTime(at(1, 16, 3));
    await log.saveAnswers(sessionOf('b'), [answerAt(0, true)]);

    jest.setSystemTime(at(2, 8));
    await launchRecords();
    await jest.advanceTimersByTimeAsync(0);
    expect(disk.query('select endedAt, passed, correct from sessions order by id')).toEqual([
      { endedAt: at(1, 16, 2).toISOString(), passed: 0, correct: 2 },
      { endedAt: at(1, 16, 3).toISOString(), passed: 0, correct: 1 },
    ]);
  });

  test('stores an answer with its score, time and pass, or none of them, at every statement', async () => {
    const outcomes = [];
    for (let statements = 0; statements <= 6; statements++) {
      disk.wipe();
      const { log, sessionOf } = await launchRecords();
      await log.saveAnswers(sessionOf('a'), [answerAt(0, true)]);
      disk.killAfter(statements);
      const passed = sessionOf('a', { activeMs: 8000, passed: true, passesGrade: true });
      void log.saveAnswers(passed, [answerAt(1, true)]);
      await jest.advanceTimersByTimeAsync(0);

      await launchRecords();
      const [row] = disk.query(`select correct, activeMs, passed,
        (select count(*) from attempts) as attempts, (select count(*) from grade_passes) as passes
        from sessions`);
      outcomes.push(row);
    }
    const none = { correct: 1, activeMs: 4000, passed: 0, attempts: 1, passes: 0 };
    const all = { correct: 2, activeMs: 8000, passed: 1, attempts: 2, passes: 1 };
    expect(outcomes).toEqual([none, none, none, none, none, all, all]);
  });
});

describe('a full disk', () => {
  test('keeps answers waiting, and writes each once under the day it was given', async () => {
    const { records, outbox, log, sessionOf, learnerId } = await launchRecords();
    await log.saveAnswers(sessionOf('a'), [answerAt(0, true)]);
    disk.setFull(true);
    await log.saveAnswers(sessionOf('a'), [answerAt(1, true)]);
    await log.saveAnswers(sessionOf('a'), [answerAt(2, false)]);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(outbox.unsavedCount()).toBe(2);

    jest.setSystemTime(at(2, 8));
    disk.setFull(false);
    await jest.advanceTimersByTimeAsync(3000);
    expect(outbox.unsavedCount()).toBe(0);
    expect(await dailyStats(records, learnerId, '2026-03-01', '2026-03-02')).toMatchObject([
      { date: '2026-03-01', problems: 3, correct: 2 },
    ]);
  });

  test('is reported as SQLite reports it, and not as a failed rollback', async () => {
    const onDamage = jest.fn();
    const { records, passSession } = await launchRecords(onDamage);
    await passSession('a');
    disk.query('pragma max_page_count = 1');
    const growing = records.write((tx) => tx.run(`update attempts set trace = zeroblob(99999)`));
    const error = await growing.catch((thrown) => thrown);
    expect(String(error.cause)).toMatch('database or disk is full');
    expect(onDamage).not.toHaveBeenCalled();
    expect((await loadSession(records, 'a'))?.answers[9]).toEqual(sampleAnswer(true));
  });
});
