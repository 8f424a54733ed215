import * as z from 'zod/mini';

/** Durations come from the monotonic clock. The wall clock, which can be set, tells only time away. */
const instantSchema = z.object({ monotonicMs: z.number(), wallMs: z.number() });
export type Instant = z.infer<typeof instantSchema>;

export const stopwatchSchema = z.object({
  /** Practice time. */
  activeMs: z.number(),
  /** The clock on the wall of an examination hall, which runs on while the app is away. */
  paperMs: z.number(),
  /** Since the last touch. */
  idleMs: z.number(),
  /** When these were last brought up to date. */
  readAt: z.nullable(instantSchema),
  isRunning: z.boolean(),
});
export type Stopwatch = z.infer<typeof stopwatchSchema>;

export const UNSTARTED: Stopwatch = {
  activeMs: 0,
  paperMs: 0,
  idleMs: 0,
  readAt: null,
  isRunning: false,
};

interface Limits {
  /** A stretch with no touch counts for at most this long. */
  readonly idleMs: number;
  /** Nothing counts beyond this on the paper's clock. */
  readonly paperMs: number;
}

/** Counts the foreground time up to `now`. */
export function advance(stopwatch: Stopwatch, now: Instant, limits: Limits): Stopwatch {
  const { activeMs, paperMs, idleMs, readAt, isRunning } = stopwatch;
  if (!isRunning || !readAt) return stopwatch;
  const upTo = (ms: number, mostMs: number): number => Math.max(0, Math.min(ms, mostMs));
  const passedMs = upTo(now.monotonicMs - readAt.monotonicMs, limits.paperMs - paperMs);
  return {
    activeMs: activeMs + upTo(passedMs, limits.idleMs - idleMs),
    paperMs: paperMs + passedMs,
    idleMs: idleMs + passedMs,
    readAt: now,
    isRunning,
  };
}

/** How long a stopped watch has stood. A wall clock that was set back counts as no time. */
export function awayMs({ readAt, isRunning }: Stopwatch, now: Instant): number {
  return isRunning || !readAt ? 0 : Math.max(0, now.wallMs - readAt.wallMs);
}

export function start(stopwatch: Stopwatch, now: Instant): Stopwatch {
  if (stopwatch.isRunning) return stopwatch;
  const paperMs = stopwatch.paperMs + awayMs(stopwatch, now);
  return { ...stopwatch, paperMs, idleMs: 0, readAt: now, isRunning: true };
}
