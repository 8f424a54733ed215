import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { readEntitlement, writeEntitlement, type Records } from '@/records';

import { proOfRow, rowOfPro } from './cache';
import type { EntitlementService, Offering, PurchaseResult, Pro } from './entitlement-service';

export const PATIENCE_MS = 10_000;

/** Google Play gives no end date, so an answer is trusted only for so long. */
const TRUST_MS = 60 * 60_000;

const STATUS_OF = { pending: 'pending', cancelled: 'idle' } as const;

/** How a Buy or Restore stands. It is `slow` once it has been `busy` for ten seconds. */
type Status = 'idle' | 'busy' | 'slow' | 'pending' | 'failed' | 'nothingToRestore';

export interface ShopState {
  readonly pro: Pro;
  readonly status: Status;
}

/** The purchase rules that hold whichever service is behind them. */
export interface Shop {
  readonly service: EntitlementService;
  readonly store: StoreApi<ShopState>;
  /** False for an error or no answer, which leave the cached value. A late answer still counts. */
  refresh(): Promise<boolean>;
  /** Whether the plan's end, or an hour, has gone by since the last check. */
  isOutdated(): boolean;
  offerings(): Promise<Offering[]>;
  buy(id: string): Promise<void>;
  restore(): Promise<void>;
  /** Forgets how the last Buy or Restore ended. No store says when that stops being true. */
  clearStatus(): void;
}

export async function openShop(service: EntitlementService, records: Records): Promise<Shop> {
  const cached = proOfRow(await readEntitlement(records, service.source));
  const store = createStore<ShopState>(() => ({ pro: cached, status: 'idle' }));
  const { getState, setState } = store;
  let checksAsked = 0;
  let newestAnswered = 0;
  let askedAtMs = 0;
  let transactions = 0;
  let isTransacting = false;

  async function check(): Promise<void> {
    const turn = ++checksAsked;
    askedAtMs = Date.now();
    const { pro } = await service.checkEntitlements();
    if (turn < newestAnswered) return;
    newestAnswered = turn;
    if (shallow(pro, getState().pro)) return;
    setState(pro.active ? { pro, status: 'idle' } : { pro });
    await writeEntitlement(records, rowOfPro(service.source, pro));
  }

  const isAnswered = (): Promise<boolean> =>
    pTimeout(check(), { milliseconds: PATIENCE_MS }).then(
      () => true,
      () => false,
    );

  /** A store can be a moment late to list what it sold. It can also replay a lapsed purchase. */
  async function confirmPurchase(): Promise<Status> {
    await isAnswered();
    if (getState().pro.active) return 'idle';
    await new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
    return (await isAnswered()) ? 'failed' : 'slow';
  }

  const confirmRestore = async (): Promise<Status> =>
    (await isAnswered()) ? 'nothingToRestore' : 'failed';

  /** A parent may stay in the store's sheet for minutes, so slowness is never called a failure. */
  async function transact(
    call: () => Promise<PurchaseResult>,
    confirm: () => Promise<Status>,
  ): Promise<void> {
    if (getState().status === 'busy') return;
    const turn = ++transactions;
    isTransacting = true;
    setState({ status: 'busy' });
    const timer = setTimeout(
      () => getState().status === 'busy' && setState({ status: 'slow' }),
      PATIENCE_MS,
    );
    const status = await call().then(
      (result) => (result === 'done' ? confirm() : STATUS_OF[result]),
      () => 'failed' as const,
    );
    clearTimeout(timer);
    if (turn !== transactions) return;
    isTransacting = false;
    setState(({ pro }) => ({ status: pro.active ? 'idle' : status }));
  }

  return {
    service,
    store,
    refresh: isAnswered,
    isOutdated() {
      const { expiresAt } = getState().pro;
      const endMs = expiresAt ? Date.parse(expiresAt) : Infinity;
      const nowMs = Date.now();
      return (askedAtMs < endMs && endMs <= nowMs) || Math.abs(nowMs - askedAtMs) >= TRUST_MS;
    },
    offerings: () => pTimeout(service.offerings(), { milliseconds: PATIENCE_MS }),
    buy: (id) => transact(() => service.purchase(id), confirmPurchase),
    restore: () => transact(() => service.restore(), confirmRestore),
    clearStatus() {
      if (!isTransacting) setState({ status: 'idle' });
    },
  };
}
