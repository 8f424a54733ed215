import type { Transaction } from './connection';
import type { Records } from './database';

const RETRY_MS = 3000;

type Change = (tx: Transaction) => Promise<unknown>;

/** Keeps each change until it is written, so that a full disk loses nothing and stops nobody. */
export interface Outbox {
  /** Resolves after the first try, whatever came of it. */
  post(change: Change): Promise<void>;
  unsavedCount(): number;
  /** Reports the end of every try. */
  subscribe(listener: () => void): () => void;
}

export function createOutbox(records: Records): Outbox {
  const waiting: Change[] = [];
  const listeners = new Set<() => void>();
  let unsavedCount = 0;
  let lastFlush = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function writeInOrder(): Promise<void> {
    clearTimeout(retry);
    try {
      for (let change = waiting[0]; change; change = waiting[0]) {
        await records.write(change);
        waiting.shift();
      }
    } catch {
      retry = setTimeout(flush, RETRY_MS);
    }
    unsavedCount = waiting.length;
    listeners.forEach((listener) => listener());
  }

  const flush = (): Promise<void> => (lastFlush = lastFlush.then(writeInOrder));

  return {
    post(change) {
      waiting.push(change);
      return flush();
    },
    unsavedCount: () => unsavedCount,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
