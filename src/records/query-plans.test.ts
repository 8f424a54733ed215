import { answerAt, launchRecords } from '@test/sample-records';
import { disk } from '@test/stand-ins/sqlite';

import { dailyStats } from './daily-stats';
import { flashBests } from './flash-bests';
import { loadSession, recentSessions, techniqueRecord } from './history';
import { closeOpenSessions } from './session-log';
import { loadSitting, recentSittings } from './sittings';

// The app never gathers statistics, so SQLite plans alike for an empty database and a full one.
function plannedSteps(): string[] {
  return disk.log
    .filter(({ sql }) => /^(select|insert|update|delete)/i.test(sql))
    .flatMap(({ sql, params }) => disk.query(`explain query plan ${sql}`, params))
    .map(({ detail }) => detail);
}

const UNBOUNDED = /SCAN (attempts|sessions)|TEMP B-TREE/;

beforeEach(() => disk.wipe());

test.each([
  [
    'daily figures',
    ({ records }) => dailyStats(records, 'a', '2026-03-01', '2026-03-30'),
    'COVERING INDEX attempts_by_day (learnerId=? AND localDate>? AND localDate<?)',
  ],
  [
    'recent sessions',
    ({ records }) => recentSessions(records, 'a', { limit: 8 }),
    'sessions_by_time (learnerId=?)',
  ],
  [
    'examinations',
    ({ records }) => recentSittings(records, 'a', 3),
    'sessions_by_kind (learnerId=? AND kind=?)',
  ],
  [
    'a certificate',
    ({ records }) => loadSitting(records, 'a', 'b'),
    'sessions_by_kind (learnerId=? AND kind=?)',
  ],
  ['one session', ({ records }) => loadSession(records, 'a'), 'attempts_by_session (sessionId=?)'],
  [
    'techniques',
    ({ records }) => techniqueRecord(records, 'a'),
    'attempts_with_tallies (learnerId=?)',
  ],
  [
    'saving an answer',
    ({ log, sessionOf }) => log.saveAnswers(sessionOf('a'), [answerAt(0, true)]),
    'attempts_by_session (sessionId=?)',
  ],
  [
    'closing sessions at launch',
    ({ records }) => records.write(closeOpenSessions),
    'sessions_by_end (endedAt=?)',
  ],
])('%s: reads through an index, and sorts nothing', async (_, query, index) => {
  const open = await launchRecords();
  await open.passSession('first');
  disk.log = [];
  await query(open);
  expect(plannedSteps()).toContainEqual(expect.stringContaining(index));
  expect(plannedSteps()).not.toContainEqual(expect.stringMatching(UNBOUNDED));
});

test('personal bests read only the sessions that can hold one', async () => {
  await flashBests((await launchRecords()).records, 'a', { kind: 'dan', limit: 10 });
  expect(plannedSteps()).toContainEqual(
    expect.stringContaining('sessions_by_kind (learnerId=? AND kind=?)'),
  );
});

test('a launch neither scans the history nor checks the whole file', async () => {
  await launchRecords();
  disk.log = [];
  await (await launchRecords()).passSession('a');
  expect(plannedSteps()).not.toContainEqual(expect.stringMatching(/SCAN (attempts|sessions)/));
  expect(disk.log.filter(({ sql }) => /_check|vacuum|analyze/i.test(sql))).toEqual([]);
});
