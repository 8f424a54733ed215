import pTimeout from 'p-timeout';

import { readEntitlement, writeEntitlement, type Records } from '@/records';

import { proOfRow, rowOfPro } from './cache';
import type { EntitlementService, Offering, Outcome, Pro } from './entitlement-service';

export const PATIENCE_MS = 10_000;

const STATUS_OF = { pending: 'pending', cancelled: 'idle' } as const;

export interface ShopState {
  readonly pro: Pro;
  /** How the last Buy or Restore stands. It is `slow` once it has been `busy` for ten seconds. */
  readonly status: 'idle' | 'busy' | 'slow' | 'pending' | 'failed' | 'nothingToRestore';
}

/** The purchase rules that hold whichever service is behind them. */
export interface Shop {
  readonly service: EntitlementService;
  state(): ShopState;
  subscribe(listener: () => void): () => void;
  /** False for an error or no answer, which leave the cached value. A late answer still counts. */
  refresh(): Promise<boolean>;
  offerings(): Promise<Offering[]>;
  buy(id: string): Promise<void>;
  restore(): Promise<void>;
}

export async function openShop(service: EntitlementService, records: Records): Promise<Shop> {
  let state: ShopState = {
    pro: proOfRow(await readEntitlement(records, service.source)),
    status: 'idle',
  };
  const listeners = new Set<() => void>();
  let checksAsked = 0;
  let newestAnswered = 0;
  let transactions = 0;

  function update(patch: Partial<ShopState>): void {
    state = { ...state, ...patch };
    listeners.forEach((listener) => listener());
  }

  async function check(): Promise<void> {
    const turn = ++checksAsked;
    const { pro } = await service.checkEntitlements();
    if (turn < newestAnswered) return;
    newestAnswered = turn;
    if (JSON.stringify(pro) === JSON.stringify(state.pro)) return;
    update(pro.active ? { pro, status: 'idle' } : { pro });
    await writeEntitlement(records, rowOfPro(service.source, pro));
  }

  const isAnswered = (): Promise<boolean> =>
    pTimeout(check(), { milliseconds: PATIENCE_MS }).then(
      () => true,
      () => false,
    );

  /** A parent may stay in the store's sheet for minutes, so slowness is never called a failure. */
  async function transact(
    call: () => Promise<Outcome>,
    ifStillLocked: (wasAnswered: boolean) => ShopState['status'],
  ): Promise<void> {
    if (state.status === 'busy') return;
    const turn = ++transactions;
    update({ status: 'busy' });
    const timer = setTimeout(
      () => state.status === 'busy' && update({ status: 'slow' }),
      PATIENCE_MS,
    );
    const status = await call().then(
      async (outcome) =>
        outcome === 'done' ? ifStillLocked(await isAnswered()) : STATUS_OF[outcome],
      () => 'failed' as const,
    );
    clearTimeout(timer);
    if (turn === transactions) update({ status: state.pro.active ? 'idle' : status });
  }

  return {
    service,
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    refresh: isAnswered,
    offerings: () => pTimeout(service.offerings(), { milliseconds: PATIENCE_MS }),
    buy: (id) =>
      transact(
        () => service.purchase(id),
        () => 'slow',
      ),
    restore: () =>
      transact(
        () => service.restore(),
        (wasAnswered) => (wasAnswered ? 'nothingToRestore' : 'failed'),
      ),
  };
}
