import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { localDateOf } from '@/platform/local-day';
import {
  courseHistory,
  unfinishedChain,
  useLearner,
  useOpenRecords,
  type Records,
  type StoredChain,
  type StoredHistory,
} from '@/records';

/** Lets the screen be drawn, and its own queries go first. */
const AFTER_MS = 100;

/** All that Today is planned from. */
interface Snapshot {
  readonly key: string;
  readonly history: StoredHistory;
  readonly halfway: StoredChain | undefined;
}

const snapshots = new WeakMap<Records, Snapshot>();

function keyOf(records: Records, learnerId: string): string {
  return [learnerId, localDateOf(Date.now()), records.writeCount()].join();
}

/** Undefined once anything has been written since, or the day has changed. */
export function snapshotAtHand(records: Records, learnerId: string): Snapshot | undefined {
  const snapshot = snapshots.get(records);
  return snapshot?.key === keyOf(records, learnerId) ? snapshot : undefined;
}

export async function readAhead(records: Records, learnerId: string): Promise<void> {
  // The reserve or the coach may write in the meantime, with no word to the outbox.
  for (let tries = 0; tries < 2 && !snapshotAtHand(records, learnerId); tries++) {
    const key = keyOf(records, learnerId);
    const [history, halfway] = await Promise.all([
      courseHistory(records, learnerId),
      unfinishedChain(records, learnerId, { kind: 'today' }, localDateOf(Date.now())),
    ]);
    snapshots.set(records, { key, history, halfway });
  }
}

/** Reads the records for Today while Home is at rest, so that the tap need not. */
export function ReadAhead(): null {
  const { records, outbox } = useOpenRecords();
  const { id } = useLearner();
  const isFocused = useIsFocused();
  const lastWrite = useStore(outbox.state, (state) => isFocused && state);
  useEffect(() => {
    if (!lastWrite) return;
    // Today itself reports records that cannot be read.
    const timer = setTimeout(() => readAhead(records, id).catch(() => undefined), AFTER_MS);
    return () => clearTimeout(timer);
  }, [records, id, lastWrite]);
  return null;
}
