import { createStore } from 'zustand';

interface StorageStatus {
  /** How much of a migration is done, from 0 to 1. Unset when none is under way. */
  readonly migrated?: number;
  /** The device has no room left, and the records are living on their reserve. */
  readonly isFull?: boolean;
}

/** What the family should know of the one database that a process opens. */
export const storageStatus = createStore<StorageStatus>(() => ({}));
