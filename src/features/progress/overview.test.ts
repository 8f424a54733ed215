import { Settings } from 'luxon';

import { newId } from '@/platform/ids';
import { launchRecords } from '@test/sample-records';
import { disk } from '@test/stand-ins/sqlite';

import { datesUpTo, loadOverview } from './overview';

let records, begin, learnerId;

beforeEach(async () => {
  disk.wipe();
  ({ records, begin, learnerId } = await launchRecords());
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setTimeout'] });
});

afterEach(() => {
  Settings.defaultZone = 'system';
  jest.useRealTimers();
});

/** Stores a session of one answer at `time`. */
async function answerAt(time: string) {
  jest.setSystemTime(new Date(time));
  await begin(newId()).answer(true);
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
