import type { Instant } from '@/core/session/stopwatch';

export function now(): Instant {
  return { monotonicMs: Math.round(performance.now()), wallMs: Date.now() };
}
