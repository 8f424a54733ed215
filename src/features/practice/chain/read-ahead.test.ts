import { launchRecords } from '@test/sample-records';
import { disk } from '@test/stand-ins/sqlite';

import { BEGINNER } from '@/core/planners/course/start';
import { saveStart } from '@/records';

import { firstStep } from './next-step';
import { readAhead } from './read-ahead';

jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });

const TODAY = { kind: 'today' };

async function atHome() {
  disk.wipe();
  const open = await launchRecords();
  await open.outbox.post((tx) => saveStart(tx, open.learnerId, BEGINNER));
  await readAhead(open.records, open.learnerId);
  return open;
}

const pressToday = (open, learnerId = open.learnerId) =>
  firstStep(
    { ...open, isPro: false },
    { id: 'new', learnerId, wish: TODAY, sessions: [] },
    undefined,
  );

test('Today is planned at once from what was read ahead, or taken up where it was left', async () => {
  const open = await atHome();
  const { plan } = pressToday(open).session;
  await open.begin('begun', { wish: TODAY, plan }).change((session) => session);
  await readAhead(open.records, open.learnerId);
  expect(pressToday(open)).toMatchObject({ kind: 'session', session: { id: 'begun' } });
});

test('what was read ahead serves no sibling, no other day, and nothing after a write', async () => {
  const open = await atHome();
  await expect(pressToday(open, 'sibling')).resolves.toBeDefined();

  const before = Date.now();
  jest.setSystemTime(before + 86_400_000);
  await expect(pressToday(open)).resolves.toBeDefined();
  jest.setSystemTime(before);

  const { plan } = pressToday(open).session;
  await open.begin('begun', { wish: TODAY, plan }).change((session) => session);
  await expect(pressToday(open)).resolves.toMatchObject({ session: { id: 'begun' } });
});
