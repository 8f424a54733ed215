import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import { openApp, restartApp, tap, wait } from '@test/app';
import { passGate } from '@test/pro';
import { announced } from '@test/screen-reader';
import { appStore } from '@test/stand-ins/app-store';

let mockVersion;
// The swap that the store build makes in Metro.
jest.mock('@/purchases/local-service', () => ({
  createService: (records) =>
    jest.requireActual(`@/purchases/${mockVersion}-service`).createService(records),
}));

const DAY_MS = 86_400_000;
const LINKS = { privacyUrl: 'https://example.com/privacy', termsUrl: 'https://example.com/terms' };
const isApple = Platform.OS === 'ios';
const isLocked = () => screen.queryByTestId('lock-1') !== null;
const status = () => screen.queryByTestId('purchase-status');

async function visitPro() {
  await tap('grade-5');
  await passGate();
}

beforeEach(() => {
  mockVersion = 'store';
  appStore.reset();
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
