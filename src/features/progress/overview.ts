import { range } from '@/core/number/counts';
import { daysBefore, WEEK_DAYS } from '@/core/number/days';
import { dailyStats, idleDay, lastPracticeDate, type DailyStat, type Records } from '@/records';

export const SPANS = [WEEK_DAYS, 30] as const;

interface Overview {
  /** The last thirty days, today last, with the idle ones as zeros. */
  readonly days: readonly DailyStat[];
  /** Undefined until there has been any practice. */
  readonly lastDate: string | undefined;
}

export function datesUpTo(today: string, count: number): string[] {
  return range(1, count).map((day) => daysBefore(today, count - day));
}

/** Every query is bounded, so ten years of records cost what one month's do. */
export async function loadOverview(
  records: Records,
  learnerId: string,
  today: string,
): Promise<Overview> {
  const dates = datesUpTo(today, Math.max(...SPANS));
  const [stats, lastDate] = await Promise.all([
    dailyStats(records, learnerId, dates[0] ?? today, today),
    lastPracticeDate(records, learnerId),
  ]);
  return {
    days: dates.map((date) => stats.find((stat) => stat.date === date) ?? idleDay(date)),
    lastDate,
  };
}
