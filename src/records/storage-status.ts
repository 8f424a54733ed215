import { createStore } from 'zustand';

interface StorageStatus {
  /** How much of a migration is done, from 0 to 1. Unset when none is under way. */
  readonly migrated?: number;
}

/** What the family should know of the one database that a process opens. */
export const storageStatus = createStore<StorageStatus>(() => ({}));
