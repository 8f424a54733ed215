import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Records } from './database';
import { useOpenRecords } from './provider';
import { stockReserve, stretchJournal } from './reserve';
import { storageStatus } from './storage-status';

const RESTOCK_MS = 15_000;

async function restock(records: Records): Promise<void> {
  try {
    // Apart, since a page that is new to its transaction is not journalled.
    await records.write(stockReserve);
    await records.write(stretchJournal);
    storageStatus.setState({ isFull: false });
  } catch {
    storageStatus.setState({ isFull: true });
  }
}

/** Keeps the reserve stocked, from the first screen on, and tells when there is no room for it. */
export function useReserve(): { isSpent: boolean } {
  const { records } = useOpenRecords();
  const isSpent = useStore(storageStatus, ({ isFull }) => isFull === true);
  useEffect(() => void restock(records), [records]);
  useEffect(() => {
    if (!isSpent) return;
    const timer = setInterval(() => void restock(records), RESTOCK_MS);
    return () => clearInterval(timer);
  }, [records, isSpent]);
  return { isSpent };
}
