import { Platform } from 'react-native';

import { openRecords } from '@/records/database';
import { appStore } from '@test/stand-ins/app-store';
import { disk } from '@test/stand-ins/sqlite';

import * as local from './local-service';
import * as store from './store-service';

const VERSIONS = {
  local: {
    create: local.createService,
    endNext: (service, ending) => service.rehearsals[ending](),
    approve: (service) => service.rehearsals.approve(),
    share: (service) => service.rehearsals.family(),
    expire: () => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 8 * 86_400_000),
  },
  store: {
    create: store.createService,
    endNext: (_, ending) => (appStore.ending = ending),
    approve: () => appStore.approve(),
    share: () => appStore.share('pro_yearly'),
    expire: () => (appStore.owned = []),
  },
};

let service;
const pro = async () => (await service.checkEntitlements()).pro;
const trials = async () => (await service.offerings()).map(({ hasTrial }) => hasTrial);

beforeEach(() => {
  jest.restoreAllMocks();
  disk.wipe();
  appStore.reset();
});

describe.each(Object.entries(VERSIONS))('the %s version', (_, version) => {
  beforeEach(async () => {
    service = version.create(await openRecords(() => {}));
  });

  test('starts locked, and offers both plans at their billed prices', async () => {
    expect(await pro()).toMatchObject({ active: false });
    expect(await service.offerings()).toMatchObject([
      { plan: 'monthly', price: expect.stringMatching(/\d/), hasTrial: false },
      { plan: 'yearly', price: expect.stringMatching(/\d/), hasTrial: true },
    ]);
  });

  test('unlocks on a purchase, ends at expiry, and gives the trial once', async () => {
    expect(await service.purchase('pro_yearly')).toBe('done');
    expect(await pro()).toMatchObject({ active: true, productId: 'pro_yearly' });
    version.expire();
    expect(await pro()).toMatchObject({ active: false });
    expect(await trials()).toEqual([false, false]);
  });

  test('stays locked, with the trial unspent, after a cancelled or failed purchase', async () => {
    version.endNext(service, 'cancelled');
    expect(await service.purchase('pro_yearly')).toBe('cancelled');
    version.endNext(service, 'failed');
    await expect(service.purchase('pro_yearly')).rejects.toBeDefined();
    await expect(service.purchase('pro_forever')).rejects.toThrow('pro_forever');
    expect([(await pro()).active, await trials()]).toEqual([false, [false, true]]);
  });

  test('keeps the lock while pending, and announces the approval', async () => {
    version.endNext(service, 'pending');
    expect(await service.purchase('pro_monthly')).toBe('pending');
    expect(await pro()).toMatchObject({ active: false });
    const stop = await new Promise((resolve) => {
      const stopListening = service.onChange(() => resolve(stopListening));
      version.approve(service);
    });
    stop();
    expect(await pro()).toMatchObject({ active: true, productId: 'pro_monthly' });
  });

  test('restores nothing when there is nothing, and then a shared purchase', async () => {
    await service.restore();
    expect(await pro()).toMatchObject({ active: false });
    version.share(service);
    if (Platform.OS === 'android') appStore.owned.push(...appStore.shared);
    await service.restore();
    expect(await pro()).toMatchObject({ active: true });
  });
});

describe('the store version alone', () => {
  beforeEach(() => {
    service = store.createService();
  });

  test('finishes what is paid for, and nothing that is pending, suspended or foreign', async () => {
    appStore.own('pro_monthly', { purchaseState: 'pending' });
    appStore.own('pro_monthly', { isSuspendedAndroid: true });
    appStore.own('another_product');
    expect([(await pro()).active, appStore.finished]).toEqual([false, []]);
    appStore.own('pro_yearly');
    expect([(await pro()).active, appStore.finished]).toEqual([true, ['pro_yearly']]);
  });

  test('a restore with no connection fails', async () => {
    appStore.isOffline = true;
    await expect(service.restore()).rejects.toBeDefined();
  });

  if (Platform.OS === 'ios') {
    test('a subscription in its grace period is active', async () => {
      appStore.own('pro_yearly', { expirationDateIOS: Date.now() - 1000 });
      expect(await pro()).toMatchObject({ active: true, productId: 'pro_yearly' });
    });

    test('dismissing the sign-in for a restore is no failure', async () => {
      appStore.ending = 'cancelled';
      expect(await service.restore()).toBe('cancelled');
    });

    test('a replayed transaction ends the wait, and is finished so that the next try buys', async () => {
      appStore.replay('pro_monthly', { expirationDateIOS: Date.now() - 1000 });
      expect([await service.purchase('pro_monthly'), (await pro()).active]).toEqual([
        'done',
        false,
      ]);
      expect([await service.purchase('pro_monthly'), (await pro()).active]).toEqual(['done', true]);
    });

    test('another call’s error does not end a purchase whose sheet is still up', async () => {
      appStore.ending = 'undecided';
      const result = service.purchase('pro_monthly');
      await new Promise(setImmediate);
      appStore.isOffline = true;
      await expect(service.offerings()).rejects.toBeDefined();
      Object.assign(appStore, { isOffline: false }).approve();
      expect(await result).toBe('done');
    });
  }

  test('asks for the trial offer', async () => {
    await service.purchase('pro_yearly');
    expect(JSON.stringify(appStore.requests)).toMatch(
      Platform.OS === 'ios' ? /"apple":{"sku":"pro_yearly"/ : /"offerToken":"trial"/,
    );
  });
});
