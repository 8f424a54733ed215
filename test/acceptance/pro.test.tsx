import { act, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import { openApp, restartApp, setForeground, tap, wait } from '../app';
import { playSession, startSession } from '../play';
import { passGate } from '../pro';
import { announced } from '../screen-reader';
import { appStore } from '../stand-ins/app-store';
import { disk } from '../stand-ins/sqlite';

let mockVersion;
// The swap that the store build makes in Metro.
jest.mock('@/purchases/local-service', () => ({
  createService: (records) =>
    jest.requireActual(`@/purchases/${mockVersion}-service`).createService(records),
}));

const DAY_MS = 86_400_000;
const LINKS = { privacyUrl: 'https://example.com/privacy', termsUrl: 'https://example.com/terms' };
const isApple = Platform.OS === 'ios';
const isLocked = () => locks() > 0;
const status = () => screen.queryByTestId('purchase-status');
const locks = () => screen.queryAllByTestId(/^lock-\d+$/).length;

async function visitPro() {
  await tap('grade-5');
  await passGate();
}

async function buyYearly() {
  await visitPro();
  for (const handle of ['plan-yearly', 'buy']) await tap(handle);
}

beforeEach(() => {
  mockVersion = 'store';
  appStore.reset();
});

test('2. three wrong entries close the gate, and grade 5 stays locked', async () => {
  await openApp();
  await tap('grade-5');
  const asked = new Set();
  for (let tries = 0; tries < 3; tries++) {
    asked.add(screen.getByTestId('gate-words').children.join(''));
    await tap('key-1');
    await tap('gate-submit');
  }
  expect(asked.size).toBe(3);
  expect(screen.queryByTestId('gate-words')).toBeNull();
  expect(screen.getByTestId('grade-5')).toHaveAccessibleName('Grade 5, locked');
});

test('9. offline, a fresh install has only the free grades and a cached Pro opens them all', async () => {
  appStore.isOffline = true;
  await openApp();
  expect(locks()).toBe(6);
  await startSession(7, 'mul');
  expect(screen.getByTestId('counter')).toHaveTextContent('1/10');
  for (const handle of ['quit', 'quit-confirm']) await tap(handle);

  Object.assign(appStore, { isOffline: false }).own('pro_monthly');
  await restartApp();
  appStore.isOffline = true;
  await restartApp();
  expect(locks()).toBe(0);
  await startSession(1, 'mul');
  expect(screen.getByText('Grade 1 · Multiply')).toBeTruthy();
});

test.each(['local', 'store'])(
  '10. a yearly purchase lifts the locks, and so does Restore on a second device (%s)',
  async (version) => {
    mockVersion = version;
    await openApp();
    await buyYearly();
    await tap('pro-done');
    expect(locks()).toBe(0);
    expect(screen.getByTestId('grade-5')).toBeChecked();

    disk.wipe();
    appStore.reset();
    await restartApp();
    expect(locks()).toBe(6);
    await tap('grade-5');
    await passGate();
    if (version === 'local') await tap('rehearse-family');
    // Google Play shares nothing within a family: there, the second device has the same account.
    else if (Platform.OS === 'android') appStore.own('pro_yearly');
    else appStore.share('pro_yearly');
    await tap('restore');
    await tap('pro-done');
    expect(locks()).toBe(0);
  },
);

test('a cancelled purchase says nothing, and a failed or pending one says so and keeps the lock', async () => {
  appStore.ending = 'cancelled';
  await openApp();
  await buyYearly();
  expect(screen.getByTestId('trial-badge')).toBeTruthy();
  expect(screen.queryByTestId('purchase-status')).toBeNull();
  for (const [ending, message] of [
    ['failed', "Purchase couldn't be completed. Try again later."],
    ['pending', 'Waiting for approval'],
  ]) {
    appStore.ending = ending;
    await tap('buy');
    expect(screen.getByTestId('purchase-status')).toHaveTextContent(message);
  }
  await tap('back');
  expect(locks()).toBe(6);
  await act(async () => appStore.approve());
  await wait();
  expect(locks()).toBe(0);
});

test('a link meets the gate, whose pass ends in the background unless a purchase is in flight', async () => {
  appStore.ending = 'undecided';
  await openApp('/pro');
  await passGate();
  await setForeground(false);
  await setForeground(true);
  expect(screen.queryByTestId('buy')).toBeNull();

  await passGate();
  await tap('buy');
  await setForeground(false);
  await wait(60_000);
  await setForeground(true);
  await act(async () => appStore.approve());
  await wait();
  expect(screen.getByText('Pro is active')).toBeTruthy();
});

test('when Pro lapses the session finishes, but neither Again nor a link starts another', async () => {
  appStore.own('pro_monthly');
  await openApp();
  await startSession(6, 'mental_mul');
  appStore.owned = [];
  await setForeground(false);
  await setForeground(true);
  await playSession();
  await tap('again');
  expect(screen.getByText('This one needs Pro')).toBeTruthy();
  for (const link of [
    '/session?grade=6&mode=mul',
    '/session?kind=dan&dan=1',
    '/exam?grade=6&discipline=flash',
  ]) {
    await restartApp(link);
    expect(screen.getByText('This one needs Pro')).toBeTruthy();
  }
});

test('a purchase that ends long before the parent is back leaves the gate closed', async () => {
  appStore.ending = 'undecided';
  await openApp();
  await buyYearly();
  await setForeground(false);
  await act(async () => appStore.approve());
  await wait();
  await wait(5000);
  await setForeground(true);
  expect(screen.getByTestId('gate-words')).toBeTruthy();
});

test('a local purchase outlasts a wrong date, and ends on time with the app in front', async () => {
  mockVersion = 'local';
  await openApp();
  await visitPro();
  for (const handle of ['plan-monthly', 'buy']) await tap(handle);
  const boughtAtMs = Date.now();
  const locked = [];
  for (const days of [3650, 29.99]) {
    jest.setSystemTime(boughtAtMs + days * DAY_MS);
    await restartApp();
    locked.push(isLocked());
  }
  await wait(0.01 * DAY_MS + 60_000);
  expect([...locked, isLocked()]).toEqual([true, false, true]);
});

test('a status is announced and ends with the visit, but a hung store is still waited for', async () => {
  await openApp();
  await visitPro();
  await tap('restore');
  expect(announced()).toContain('No purchase was found to restore.');
  await tap('back');
  await visitPro();
  expect(status()).toBeNull();

  appStore.isHung = true;
  await tap('buy');
  await tap('back');
  await wait(10_000);
  await visitPro();
  expect(status()).toHaveTextContent(/^Waiting for the store/);
  expect(screen.getByTestId('restore')).toBeEnabled();
});

test('the terms, the privacy policy and cancelling are behind the gate', async () => {
  Constants.__rawManifest_TEST = {
    extra: { storeLinks: LINKS },
    android: { package: 'app.example' },
  };
  const openURL = jest.mocked(Linking.openURL).mockResolvedValue(true);
  appStore.own('pro_monthly');
  await openApp('/pro');
  expect(screen.queryAllByTestId(/^link-/)).toEqual([]);
  await passGate();
  for (const name of ['terms', 'privacy', 'manage']) await tap(`link-${name}`);
  expect([...openURL.mock.calls.flat(), ...appStore.managed]).toEqual([
    LINKS.termsUrl,
    LINKS.privacyUrl,
    isApple
      ? 'https://apps.apple.com/account/subscriptions'
      : { skuAndroid: 'pro_monthly', packageNameAndroid: 'app.example' },
  ]);

  openURL.mockRejectedValue(new Error('Unable to open URL'));
  await tap('link-terms');
  expect(announced().at(-1)).toContain(LINKS.termsUrl);
});

if (isApple) {
  test('under Screen Time a parent is told the cause, and a paid family stays Pro', async () => {
    appStore.isRestricted = true;
    appStore.share('pro_yearly');
    await openApp();
    await visitPro();
    expect(screen.getByTestId('no-plans')).toHaveTextContent(/Screen Time/);

    appStore.isRestricted = false;
    await tap('restore');
    appStore.isRestricted = true;
    jest.setSystemTime(Date.now() + 400 * DAY_MS);
    await restartApp();
    expect(screen.getByTestId('grade-1')).toBeTruthy();
    expect(isLocked()).toBe(false);
  });
}
