import { mock } from 'jest-mock-extended';

import { openRecords } from '@/records/database';
import { disk } from '@test/stand-ins/sqlite';

import { NO_PRO, type EntitlementService } from './entitlement-service';
import { openShop, PATIENCE_MS } from './shop';

const PRO = { active: true, productId: 'pro_yearly', expiresAt: null, familyShared: false };
const after = (ms, value) => new Promise((resolve) => setTimeout(() => resolve(value), ms));
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

async function launch(pro, source = 'store') {
  const service = mock<EntitlementService>({ source });
  service.checkEntitlements.mockImplementation(async () =>
    pro ? { pro } : Promise.reject(new Error('offline')),
  );
  const shop = await openShop(service, await openRecords(() => {}));
  await shop.refresh();
  return { service, shop };
}

beforeEach(async () => {
  await disk.ready;
  disk.wipe();
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
});

test('an error keeps the cache, and a successful empty answer ends Pro', async () => {
  const answers = [];
  for (const pro of [undefined, PRO, undefined, NO_PRO, undefined])
    answers.push((await launch(pro)).shop.store.getState().pro.active);
  expect(answers).toEqual([false, true, true, false, false]);
});

test('the store version ignores what the local version cached', async () => {
  await launch(PRO, 'local');
  expect((await launch(undefined, 'store')).shop.store.getState().pro.active).toBe(false);
});

test('a check gives up after ten seconds, and its late answer still counts', async () => {
  const { service, shop } = await launch(PRO);
  service.checkEntitlements.mockReturnValue(after(15_000, { pro: NO_PRO }));
  const refreshed = jest.fn();
  void shop.refresh().then(refreshed);
  await wait(PATIENCE_MS);
  expect([refreshed.mock.calls.length, shop.store.getState().pro.active]).toEqual([1, true]);
  await wait(5000);
  expect(shop.store.getState().pro.active).toBe(false);
});

test('an old answer never undoes a newer one', async () => {
  const { service, shop } = await launch(NO_PRO);
  service.checkEntitlements
    .mockReturnValueOnce(after(5000, { pro: NO_PRO }))
    .mockResolvedValue({ pro: PRO });
  void shop.refresh();
  await shop.refresh();
  await wait(5000);
  expect(shop.store.getState().pro.active).toBe(true);
});

test.each([
  ['buy', 'purchase'],
  ['restore', 'restore'],
])('a minute in the store’s sheet to %s shows no failure, and unlocks', async (action, call) => {
  const { service, shop } = await launch(NO_PRO);
  const statuses = new Set();
  shop.store.subscribe(() => statuses.add(shop.store.getState().status));
  service[call].mockReturnValue(after(60_000, 'done'));
  service.checkEntitlements.mockResolvedValue({ pro: PRO });
  void shop[action]('pro_yearly');
  void shop[action]('pro_yearly');
  await wait(60_000);
  expect([...statuses]).toEqual(['busy', 'slow', 'idle']);
  expect([service[call].mock.calls.length, shop.store.getState().pro.active]).toEqual([1, true]);
});

test.each([
  [NO_PRO, 'nothingToRestore'],
  [undefined, 'failed'],
])('a restore whose check gives %j ends as %s', async (pro, status) => {
  const { service, shop } = await launch(pro);
  service.restore.mockResolvedValue('done');
  await shop.restore();
  expect(shop.store.getState().status).toBe(status);
});

test('the end of an abandoned purchase does not hide how a later one stands', async () => {
  const { service, shop } = await launch(NO_PRO);
  service.purchase.mockReturnValueOnce(after(30_000, 'cancelled')).mockResolvedValue('pending');
  void shop.buy('pro_yearly');
  await wait(PATIENCE_MS);
  await shop.buy('pro_monthly');
  await wait(30_000);
  expect(shop.store.getState().status).toBe('pending');
});

test.each([
  ['lists it a moment late', PRO, 'idle'],
  ['never lists it', NO_PRO, 'failed'],
  ['then goes quiet', undefined, 'slow'],
])('a store that sells a plan and %s', async (_, pro, status) => {
  const { service, shop } = await launch(pro);
  shop.store.setState({ pro: NO_PRO });
  service.purchase.mockResolvedValue('done');
  service.checkEntitlements.mockResolvedValueOnce({ pro: NO_PRO });
  void shop.buy('pro_yearly');
  await wait(2 * PATIENCE_MS);
  expect(shop.store.getState()).toEqual({ pro: pro ?? NO_PRO, status });
});
