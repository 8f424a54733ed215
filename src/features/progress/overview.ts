import { DateTime } from 'luxon';

import {
  dailyStats,
  chainSummaries,
  idleDay,
  type DailyStat,
  type Records,
  type ChainSummary,
} from '@/records';

export const SPANS = [7, 30] as const;
const SESSIONS_SHOWN = 8;

export interface Overview {
  /** The last thirty days, today last, with the idle ones as zeros. */
  readonly days: readonly DailyStat[];
  readonly chains: readonly ChainSummary[];
}

/** Counted on the calendar, where daylight saving cannot add or lose a day. */
export function datesUpTo(today: string, count: number): string[] {
  const last = DateTime.fromISO(today, { zone: 'utc', locale: 'en-US' });
  return Array.from({ length: count }, (_, index) =>
    last.minus({ days: count - 1 - index }).toFormat('yyyy-MM-dd'),
  );
}

/** Every query is bounded, so ten years of records cost what one month's do. */
export async function loadOverview(
  records: Records,
  learnerId: string,
  today: string,
): Promise<Overview> {
  const dates = datesUpTo(today, Math.max(...SPANS));
  const [stats, chains] = await Promise.all([
    dailyStats(records, learnerId, dates[0] ?? today, today),
    chainSummaries(records, { learnerId, limit: SESSIONS_SHOWN }),
  ]);
  return {
    days: dates.map((date) => stats.find((stat) => stat.date === date) ?? idleDay(date)),
    chains,
  };
}
