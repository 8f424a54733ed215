import { DateTime, Settings } from 'luxon';
import { useSyncExternalStore } from 'react';

import { onForegroundChange } from './foreground';

// Dates are named by the catalogues, and asking the system for its locale slows the start.
Settings.defaultLocale = 'en-US';

/** YYYY-MM-DD in the zone that the device is in now. */
export function localDateOf(ms: number): string {
  return DateTime.fromMillis(ms).toFormat('yyyy-MM-dd');
}

/** The local dates from the Monday to the Sunday around one. */
export function weekOf(date: string): string[] {
  const monday = DateTime.fromISO(date).startOf('week');
  return Array.from({ length: 7 }, (_, days) => localDateOf(monday.plus({ days }).toMillis()));
}

const CHECK_EVERY_MS = 20_000;

function watchForNewDay(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_EVERY_MS);
  const stopWatching = onForegroundChange(onChange);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

/** Follows midnight and travel. */
export function useToday(): string {
  return useSyncExternalStore(watchForNewDay, () => localDateOf(Date.now()));
}
