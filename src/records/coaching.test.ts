import { itemFor, list, traceThrough } from '@test/attempts';
import { launchRecords } from '@test/sample-records';
import { disk } from '@test/stand-ins/sqlite';

import { evidenceOf } from '@/core/coach/evidence';
import { ROWS_PER_SKILL } from '@/core/coach/mastery';
import { answer } from '@/core/session/answering';
import { PRACTICE } from '@/core/session/plan';
import { withWork } from '@/core/session/session';

import { knownHabits, skillRecord, slipExample } from '.';
import { KEPT_PER_SKILL } from './evidence';
import { deleteRecords, moveChain } from './ownership';

jest.mock('@/core/coach/evidence', () => ({
  evidenceOf: jest.fn(jest.requireActual('@/core/coach/evidence').evidenceOf),
}));
jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });

const RIGHT = [18, 27, 29];
const NO_CARRY = [18, 17, 19];
const plan = {
  source: { kind: 'drill', technique: 'ten' },
  items: [itemFor(list(18, 9, 2))],
  policy: PRACTICE,
};

const work = (open, id, totals) =>
  open
    .begin(id, { plan })
    .change((session) => answer(withWork(session, { trace: traceThrough(totals) })));
const rest = () => jest.advanceTimersByTimeAsync(2000);
const waiting = () => disk.query('select sessionId from attempts where not isCoached');
const slipsOf = async ({ records, learnerId }) =>
  (await skillRecord(records, learnerId)).flatMap(({ skill, slips }) =>
    skill === 'ten+9' ? slips : [],
  );

beforeEach(() => {
  jest.clearAllTimers();
  evidenceOf.mockClear();
  disk.wipe();
});

test('evidence is drawn after the answer is stored, and tells of habits and of an example', async () => {
  const open = await launchRecords();
  const { records, learnerId } = open;
  await work(open, 'a', NO_CARRY);
  expect(evidenceOf).not.toHaveBeenCalled();
  await rest();
  await work(open, 'b', RIGHT);
  await rest();

  expect(await slipsOf(open)).toEqual([0, 1]);
  expect(await knownHabits(records, learnerId)).toEqual(['carryMissed']);
  expect(await slipExample(records, learnerId, ['ten+8', 'ten+9'])).toMatchObject({
    item: plan.items[0],
    attempt: { given: '19' },
  });
  expect(await slipExample(records, learnerId, ['direct+2'])).toBeUndefined();
});

test('what was waiting at launch is worked off, and only the latest rows are read', async () => {
  const first = await launchRecords();
  for (let count = 0; count <= ROWS_PER_SKILL; count++) {
    jest.setSystemTime(Date.now() + 1000);
    await work(first, `${count}`, count === 0 ? NO_CARRY : RIGHT);
  }
  jest.clearAllTimers();
  const open = await launchRecords();
  await rest();
  expect(waiting()).toEqual([]);
  expect(await slipsOf(open)).toEqual(Array(ROWS_PER_SKILL).fill(0));
});

test('a skill keeps only the rows that are still read, and other skills and siblings lose none', async () => {
  const open = await launchRecords();
  const sibling = await open.addLearner('Sibling');
  await work(open, 'a', NO_CARRY);
  await rest();
  const addOlder = (learnerId, skill) =>
    disk.query(`with recursive ages(age) as (select 1 union all select age + 1 from ages limit 300)
      insert into evidence select '${learnerId}' || age, '${learnerId}', '${skill}',
        date('2001-01-01', -age || ' days'), 1, 0, 0, null, 1000 from ages`);
  disk.query('pragma foreign_keys = off');
  addOlder(open.learnerId, 'ten+9');
  addOlder(open.learnerId, 'fact:7x8');
  addOlder(sibling, 'ten+9');
  await work(open, 'b', RIGHT);
  await rest();

  const count = (learnerId, skill) =>
    disk.query('select 1 from evidence where learnerId = ? and skill = ?', [learnerId, skill])
      .length;
  expect([
    count(open.learnerId, 'ten+9'),
    count(open.learnerId, 'fact:7x8'),
    count(sibling, 'ten+9'),
  ]).toEqual([KEPT_PER_SKILL, 300, 300]);
  expect((await slipsOf(open)).slice(0, 3)).toEqual([0, 1, 0]);
});

test('a coach that throws goes on to the next answer, and tries again only at the next launch', async () => {
  const open = await launchRecords();
  evidenceOf.mockImplementationOnce(() => {
    throw new Error('A fault in the coach');
  });
  await work(open, 'a', NO_CARRY);
  await rest();
  await work(open, 'b', RIGHT);
  await rest();
  expect([evidenceOf.mock.calls.length, waiting()]).toEqual([2, [{ sessionId: 'a' }]]);

  const again = await launchRecords();
  await rest();
  expect(await slipsOf(again)).toEqual([0, 1]);
});

test.each(['moved', 'deleted'])(
  'evidence follows an attempt that is %s meanwhile',
  async (fate) => {
    const open = await launchRecords();
    const sibling = await open.addLearner('Sibling');
    const real = evidenceOf.getMockImplementation();
    evidenceOf.mockImplementationOnce((...line) => {
      void open.records.write((tx) =>
        fate === 'moved' ? moveChain(tx, 'a', sibling) : deleteRecords(tx, [open.learnerId]),
      );
      return real(...line);
    });
    await work(open, 'a', NO_CARRY);
    await rest();
    expect(disk.query('select distinct learnerId from evidence')).toEqual(
      fate === 'moved' ? [{ learnerId: sibling }] : [],
    );
  },
);
