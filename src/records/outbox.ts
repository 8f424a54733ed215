import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Transaction } from './connection';
import type { Records } from './database';
import { isOrphaned } from './failure';
import type { Topic } from './topics';

const RETRY_MS = 3000;

type Change = (tx: Transaction) => Promise<unknown>;

/** How the last try ended. */
interface OutboxState {
  readonly unsavedCount: number;
  readonly outdated: readonly Topic[];
}

/** Keeps each change until it is written, so that a full disk loses nothing and stops nobody. */
export interface Outbox {
  readonly state: StoreApi<OutboxState>;
  /** Resolves after the first try, whatever came of it. */
  post(change: Change, outdates?: readonly Topic[]): Promise<void>;
}

export function createOutbox(records: Records): Outbox {
  const state = createStore<OutboxState>(() => ({ unsavedCount: 0, outdated: [] }));
  const waiting: { change: Change; outdates: readonly Topic[] }[] = [];
  let lastFlush = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function writeInOrder(): Promise<void> {
    clearTimeout(retry);
    const outdated: Topic[] = [];
    try {
      for (let next = waiting[0]; next; next = waiting[0]) {
        await records.write(next.change).catch((error: unknown) => {
          // No later try could store it, and everything behind it would wait for ever.
          if (!isOrphaned(error)) throw error;
        });
        waiting.shift();
        outdated.push(...next.outdates);
      }
    } catch {
      retry = setTimeout(flush, RETRY_MS);
    }
    state.setState({ unsavedCount: waiting.length, outdated });
  }
  const flush = (): Promise<void> => (lastFlush = lastFlush.then(writeInOrder));

  return {
    state,
    post(change, outdates = []) {
      waiting.push({ change, outdates });
      return flush();
    },
  };
}
