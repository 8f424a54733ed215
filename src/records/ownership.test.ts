import { examWish, launchRecords } from '@test/sample-records';
import { disk } from '@test/stand-ins/sqlite';

import { deleteLearner } from './household';
import { deleteRecords, moveChain } from './ownership';

beforeEach(() => {
  disk.wipe();
  jest.useFakeTimers({ now: new Date(2026, 2, 1, 16) });
});

function holdingsOf(learnerId: string) {
  const own = (table: string) =>
    disk.query(`select * from ${table} where learnerId = ? order by 1`, [learnerId]);
  return {
    sessions: own('sessions').map(({ id }) => id),
    attempts: own('attempts').length,
    passes: own('grade_passes').map(({ localDate }) => localDate),
  };
}

const NOTHING = { sessions: [], attempts: 0, passes: [] };

/** The first learner passes on the 1st and the 3rd of March, and the sibling on the 2nd. */
async function launchFamily() {
  const open = await launchRecords();
  const sibling = await open.addLearner('B');
  for (const [index, learnerId] of [open.learnerId, sibling, open.learnerId].entries()) {
    jest.setSystemTime(new Date(2026, 2, index + 1, 16));
    await open.finishSession(`day-${index + 1}`, { learnerId });
  }
  return { ...open, sibling };
}

test('moving a session gives both learners the first pass that they now have', async () => {
  const { records, learnerId, sibling } = await launchFamily();
  await records.write((tx) => moveChain(tx, 'day-1', sibling));
  expect([holdingsOf(learnerId), holdingsOf(sibling)]).toEqual([
    { sessions: ['day-3'], attempts: 10, passes: ['2026-03-03'] },
    { sessions: ['day-1', 'day-2'], attempts: 20, passes: ['2026-03-01'] },
  ]);

  await records.write((tx) => moveChain(tx, 'day-3', sibling));
  expect(holdingsOf(learnerId)).toEqual(NOTHING);
});

test.each(['first', 'retry', 'last'])(
  'a session and its retries move together, from %s',
  async (moved) => {
    const { records, learnerId, finishSession, addLearner } = await launchRecords();
    const sibling = await addLearner('B');
    await finishSession('first', { wrongCount: 3 });
    await finishSession('retry', { wish: { kind: 'retry', sessionId: 'first' } });
    await finishSession('last', { wish: { kind: 'retry', sessionId: 'retry' } });
    await finishSession('other', { wrongCount: 5 });
    await records.write((tx) => moveChain(tx, moved, sibling));
    expect([holdingsOf(learnerId), holdingsOf(sibling)]).toEqual([
      { sessions: ['other'], attempts: 10, passes: [] },
      { sessions: ['first', 'last', 'retry'], attempts: 14, passes: ['2026-03-01'] },
    ]);
  },
);

test('a paper moves with the rest of its examination, and with no other', async () => {
  const { records, finishSession, addLearner } = await launchRecords();
  const sibling = await addLearner('B');
  for (const sitting of ['x', 'x', 'y'])
    await finishSession(sitting, { wish: examWish('abacus', 9) });
  await records.write((tx) => moveChain(tx, 'x', sibling));
  expect(holdingsOf(sibling)).toEqual({
    sessions: ['x', 'x-2'],
    attempts: 30,
    passes: [],
  });
});

test.each([
  ['resetting', (tx, id) => deleteRecords(tx, [id]), 2],
  ['removing', deleteLearner, 1],
])('%s a learner takes all of their records and none of a sibling', async (_, change, learners) => {
  const { records, learnerId, sibling } = await launchFamily();
  await records.write((tx) => change(tx, learnerId));
  expect([holdingsOf(learnerId), holdingsOf(sibling)]).toEqual([
    NOTHING,
    { sessions: ['day-2'], attempts: 10, passes: ['2026-03-02'] },
  ]);
  expect(disk.query('select id from learners')).toHaveLength(learners);
});
