import { Duration } from 'luxon';

/** "3:42". */
export function clockTime(ms: number): string {
  return Duration.fromMillis(ms, { locale: 'en-US' }).toFormat('m:ss');
}
