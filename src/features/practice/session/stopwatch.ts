/** Counts foreground time only. */
export interface Stopwatch {
  /** Time counted before `sinceMs`. */
  readonly bankedMs: number;
  /** When it last started or stopped. */
  readonly sinceMs: number;
  readonly isRunning: boolean;
}

export function startedStopwatch(nowMs: number): Stopwatch {
  return { bankedMs: 0, sinceMs: nowMs, isRunning: true };
}

export function elapsedMs({ bankedMs, sinceMs, isRunning }: Stopwatch, nowMs: number): number {
  // The device's clock can be set back.
  return bankedMs + (isRunning ? Math.max(0, nowMs - sinceMs) : 0);
}

export function pausedForMs({ sinceMs, isRunning }: Stopwatch, nowMs: number): number {
  return isRunning ? 0 : nowMs - sinceMs;
}

export function withRunning(stopwatch: Stopwatch, isRunning: boolean, nowMs: number): Stopwatch {
  if (stopwatch.isRunning === isRunning) return stopwatch;
  return { bankedMs: elapsedMs(stopwatch, nowMs), sinceMs: nowMs, isRunning };
}
