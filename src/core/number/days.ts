export const MINUTE_MS = 60_000;
export const WEEK_DAYS = 7;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Between two local dates, each YYYY-MM-DD. A step backward counts as none. */
export function daysBetween(from: string, to: string): number {
  return Math.max(0, (Date.parse(to) - Date.parse(from)) / DAY_MS);
}

/** Counted on the calendar, where daylight saving cannot add or lose a day. */
export function daysBefore(date: string, days: number): string {
  return new Date(Date.parse(date) - days * DAY_MS).toISOString().slice(0, 10);
}
