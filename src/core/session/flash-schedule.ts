/** A flash runs on the UI thread of a phone, so everything that it calls here is a worklet. */

export interface FlashPlan {
  readonly termCount: number;
  readonly intervalMs: number;
}

/**
 * Where a flash has got to. Term `i` shows at step `2i` and is blanked at step `2i + 1`; the
 * countdown takes the steps before 0 in the same way.
 */
export interface FlashClock {
  readonly step: number;
  /** When the first term is due. Every other deadline is measured from it. */
  readonly anchorMs: number;
  readonly frameAtMs: number;
  /** How long this step has surely been on the screen. */
  readonly heldMs: number;
}

export type FlashCue =
  | { readonly kind: 'count'; readonly count: number }
  | { readonly kind: 'term'; readonly index: number }
  | { readonly kind: 'blank' | 'done' };

export const COUNTDOWN_FROM = 3;
const COUNT_MS = 600;
const SHOWN_SHARE = 0.7;
const USUAL_FRAME_MS = 1000 / 60;
/** A longer gap between frames is a stall, during which nobody knows what the screen showed. */
const SLOWEST_FRAME_MS = 50;

export const FLASH_START: FlashClock = {
  step: -2 * COUNTDOWN_FROM - 1,
  anchorMs: 0,
  frameAtMs: 0,
  heldMs: 0,
};

/** When a step is due, from the anchor. */
function offsetOf(plan: FlashPlan, step: number): number {
  'worklet';
  const periodMs = step < 0 ? COUNT_MS : plan.intervalMs;
  return periodMs * (Math.floor(step / 2) + (step % 2 === 0 ? 0 : SHOWN_SHARE));
}

export function cueAt(plan: FlashPlan, step: number): FlashCue {
  'worklet';
  if (step >= 2 * plan.termCount) return { kind: 'done' };
  if (step % 2 !== 0) return { kind: 'blank' };
  return step < 0 ? { kind: 'count', count: -step / 2 } : { kind: 'term', index: step / 2 };
}

/**
 * The clock after the frame at `frameAtMs`. It moves on by at most one step, at the frame nearest
 * to that step's deadline, and never before the last step has been seen for half its time.
 */
export function advanceFlash(plan: FlashPlan, clock: FlashClock, frameAtMs: number): FlashClock {
  'worklet';
  if (clock.step >= 2 * plan.termCount) return clock;
  const step = clock.step + 1;
  const offsetMs = offsetOf(plan, step);
  const anchoredHere = { step, anchorMs: frameAtMs - offsetMs, frameAtMs, heldMs: 0 };
  if (clock.step === FLASH_START.step) return anchoredHere;

  const frameMs = frameAtMs - clock.frameAtMs;
  const heldMs = clock.heldMs + Math.min(frameMs, SLOWEST_FRAME_MS);
  const lateMs = frameAtMs - (clock.anchorMs + offsetMs);
  const isDue = lateMs >= -Math.min(frameMs, USUAL_FRAME_MS) / 2;
  const wasSeen = heldMs >= (offsetMs - offsetOf(plan, clock.step)) / 2;
  if (!isDue || !wasSeen) return { ...clock, frameAtMs, heldMs };

  // A small delay is made up. After a stall the rest is put back, since it must not be rushed.
  const hasStalled = step % 2 === 0 && lateMs > plan.intervalMs / 4;
  return step === 0 || hasStalled ? anchoredHere : { ...anchoredHere, anchorMs: clock.anchorMs };
}
