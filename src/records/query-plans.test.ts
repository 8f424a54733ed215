import { examWish, gradedWish, launchRecords } from '@test/sample-records';
import { disk } from '@test/stand-ins/sqlite';

import { flashBests } from './bests';
import { loadChain, unfinishedChain } from './chains';
import { courseHistory, stampedDates } from './course';
import { dailyStats } from './daily-stats';
import { knownHabits, skillRecord } from './evidence';
import { examRecord } from './exam-record';
import { chainSummaries, lastPracticeDate } from './history';
import { loadCertificate } from './passes';
import { latestMistake, timedWeeks, weeklyWork } from './weekly-work';

// The app never gathers statistics, so SQLite plans alike for an empty database and a full one.
function plannedSteps(): string[] {
  return disk.log
    .filter(({ sql }) => /^\s*(with|select|insert|update|delete)/i.test(sql))
    .flatMap(({ sql, params }) => disk.query(`explain query plan ${sql}`, params))
    .map(({ detail }) => detail);
}

const UNBOUNDED = /SCAN (attempts|sessions|chains|evidence|stamps)|TEMP B-TREE/;

beforeEach(() => disk.wipe());

test.each([
  [
    'daily figures',
    ({ records }) => dailyStats(records, 'a', '2026-03-01', '2026-03-30'),
    'COVERING INDEX attempts_by_day (learnerId=? AND localDate>? AND localDate<?)',
  ],
  [
    'recent sessions',
    ({ records }) => chainSummaries(records, { learnerId: 'a', limit: 8 }),
    'chains_by_time (learnerId=?)',
  ],
  [
    'examinations',
    ({ records }) => chainSummaries(records, { learnerId: 'a', kind: 'exam' }),
    'chains_by_kind (learnerId=? AND kind=?)',
  ],
  ['a certificate', ({ records }) => loadCertificate(records, 'b'), 'certificates_1 (chainId=?)'],
  [
    'personal bests',
    ({ records }) => flashBests(records, 'a'),
    'sessions_by_score (learnerId=? AND kind=? AND source>?)',
  ],
  ['one session', ({ records }) => loadChain(records, 'first'), 'attempts_in_order (sessionId=?)'],
  ['habits', ({ records }) => knownHabits(records, 'a'), 'attempts_by_day (learnerId=?)'],
  [
    'skills',
    ({ records }) => skillRecord(records, 'a'),
    'evidence_by_skill (learnerId=? AND skill=?)',
  ],
  [
    'the week’s stamps',
    ({ records }) => stampedDates(records, 'a', '2026-03-02', '2026-03-08'),
    'stamps_by_day (learnerId=? AND localDate>? AND localDate<?)',
  ],
  [
    'the last day',
    ({ records }) => lastPracticeDate(records, 'a'),
    'sessions_by_day (learnerId=?)',
  ],
  ['saving an answer', ({ begin }) => begin('a').answer(true), 'chains_by_state (state=?)'],
  [
    'the day’s unfinished sitting',
    ({ records }) => unfinishedChain(records, 'a', examWish(), '2026-03-01'),
    'chains_by_kind (learnerId=? AND kind=? AND startedAt>?)',
  ],
])('%s: reads through an index, and sorts nothing', async (_, query, index) => {
  const open = await launchRecords();
  await open.finishSession('first');
  disk.log = [];
  await query(open);
  expect(plannedSteps()).toContainEqual(expect.stringContaining(index));
  expect(plannedSteps()).not.toContainEqual(expect.stringMatching(UNBOUNDED));
});

const WEEKS = { learnerId: 'a', today: '2026-03-30', count: 8 };

test.each([
  ['the weeks', (records) => weeklyWork(records, WEEKS)],
  ['their times', (records) => timedWeeks(records, WEEKS, [gradedWish()])],
  ['their last mistake', (records) => latestMistake(records, WEEKS, [gradedWish()])],
  ['readiness', (records) => examRecord(records, 'a', 'nissho', WEEKS.today)],
])('%s: reads only the sessions of those days', async (_, query) => {
  const { records } = await launchRecords();
  disk.log = [];
  await query(records);
  expect(plannedSteps()).toContainEqual(
    expect.stringContaining('sessions_by_day (learnerId=? AND localDate>? AND localDate<?)'),
  );
  expect(plannedSteps()).not.toContainEqual(
    expect.stringMatching(/SCAN (attempts|sessions|certificates)/),
  );
});

test('planning Today reads only the latest of each unit, skill and grade', async () => {
  const { records } = await launchRecords();
  disk.log = [];
  await courseHistory(records, 'a');
  for (const index of [
    'rounds_by_verdict (learnerId=? AND unit=? AND verdict=? AND step=?)',
    'rounds_by_unit (learnerId=? AND unit=?)',
    'sessions_by_kind (learnerId=? AND kind=?)',
  ])
    expect(plannedSteps()).toContainEqual(expect.stringContaining(index));
  expect(plannedSteps()).not.toContainEqual(
    expect.stringMatching(/SCAN (sessions|evidence|rounds|one)/),
  );
});

test('a launch neither scans the history nor checks the whole file', async () => {
  await launchRecords();
  disk.log = [];
  await (await launchRecords()).finishSession('a');
  expect(plannedSteps()).not.toContainEqual(
    expect.stringMatching(/SCAN (attempts|sessions|chains|evidence)/),
  );
  expect(disk.log.filter(({ sql }) => /_check|vacuum|analyze/i.test(sql))).toEqual([]);
});
