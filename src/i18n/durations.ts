import { Duration } from 'luxon';

/** "3:42". */
export function clockTime(ms: number): string {
  return Duration.fromMillis(ms, { locale: 'en-US' }).toFormat('m:ss');
}

/** To a tenth under ten seconds, and whole from there. */
export function secondsOf(ms: number): number {
  return ms < 10_000 ? Math.round(ms / 100) / 10 : Math.round(ms / 1000);
}
