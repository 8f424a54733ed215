import { readEntitlement, writeEntitlement, type Records } from '@/records';

import { proOfRow, rowOfPro } from './cache';
import {
  PLANS,
  PRODUCT_IDS,
  type EntitlementService,
  type PurchaseResult,
} from './entitlement-service';
import products from './local-products.json';

const DAY_MS = 24 * 60 * 60_000;
const REHEARSALS = ['cancelled', 'failed', 'pending', 'family'] as const;

const catalogue = PLANS.flatMap((plan) =>
  products
    .filter((product) => product.plan === plan)
    .map((product) => ({ ...product, plan, id: PRODUCT_IDS[plan] })),
);

/** Charges nothing and renews nothing. The store build swaps this file for `store-service`. */
export function createService(records: Records): EntitlementService {
  const listeners = new Set<() => void>();
  let rehearsed: (typeof REHEARSALS)[number] | undefined;
  let awaitingApproval: string | undefined;
  const read = (): ReturnType<typeof readEntitlement> => readEntitlement(records, 'local');

  async function grant(id: string, familyShared: boolean): Promise<void> {
    const product = catalogue.find((candidate) => candidate.id === id);
    if (!product) throw new Error(`The local catalogue has no product ${id}`);
    const trialWasUsed = (await read())?.trialUsed ?? false;
    const isTrial = product.trialDays > 0 && !trialWasUsed && !familyShared;
    const expiresAt = new Date(
      Date.now() + (isTrial ? product.trialDays : product.days) * DAY_MS,
    ).toISOString();
    const pro = { active: true, productId: id, expiresAt, familyShared };
    await writeEntitlement(records, {
      ...rowOfPro('local', pro),
      trialUsed: trialWasUsed || isTrial,
    });
  }

  async function transact(id?: string): Promise<PurchaseResult> {
    const ending = rehearsed;
    rehearsed = undefined;
    if (ending === 'failed') throw new Error('A rehearsed failure');
    if (ending === 'pending') awaitingApproval = id;
    if (ending === 'cancelled' || ending === 'pending') return ending;
    if (ending === 'family') await grant(PRODUCT_IDS.yearly, true);
    else if (id) await grant(id, false);
    return 'done';
  }

  async function approve(): Promise<void> {
    if (awaitingApproval) await grant(awaitingApproval, false);
    awaitingApproval = undefined;
    listeners.forEach((listener) => listener());
  }

  return {
    source: 'local',
    checkEntitlements: async () => ({ pro: proOfRow(await read()) }),
    async offerings() {
      const trialUsed = (await read())?.trialUsed ?? false;
      return catalogue.map(({ plan, id, price, trialDays }) => ({
        plan,
        id,
        price,
        hasTrial: trialDays > 0 && !trialUsed,
      }));
    },
    purchase: transact,
    restore: () => transact(),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    rehearsals: __DEV__
      ? {
          ...Object.fromEntries(REHEARSALS.map((name) => [name, () => (rehearsed = name)])),
          approve,
        }
      : undefined,
  };
}
