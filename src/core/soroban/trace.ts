import { digitAt } from './rods';

/** One change to the beads, `atMs` of practice time into the problem. */
export type TraceEvent =
  | { readonly atMs: number; readonly rod: number; readonly digit: number }
  /** The whole abacus was set at once: Clear, or an undo. */
  | { readonly atMs: number; readonly value: number };

/** Everything that the beads did during one attempt, starting from a clear abacus. */
export type Trace = readonly TraceEvent[];

/** Several times the longest honest attempt, so only aimless play reaches it. */
export const MAX_TRACE_EVENTS = 800;

/** A full trace keeps its later half, which opens with what the abacus then read. */
export function appendEvent(trace: Trace, event: TraceEvent): Trace {
  if (trace.length < MAX_TRACE_EVENTS) return [...trace, event];
  const half = MAX_TRACE_EVENTS / 2;
  return [...momentsOf(trace.slice(0, half)).slice(-1), ...trace.slice(half), event];
}

export interface Moment {
  readonly atMs: number;
  readonly value: number;
}

/** What the abacus read after each event, since the last Clear that was not undone. */
export function momentsOf(trace: Trace): Moment[] {
  let moments: Moment[] = [{ atMs: 0, value: 0 }];
  let beforeClear: Moment[] = [];
  for (const event of trace) {
    const value = moments.at(-1)?.value ?? 0;
    if ('rod' in event) {
      moments.push({
        atMs: event.atMs,
        value: value + (event.digit - digitAt(value, event.rod)) * 10 ** event.rod,
      });
    } else if (event.value === 0) {
      [beforeClear, moments] = [moments, [event]];
    } else if (moments.length === 1 && beforeClear.at(-1)?.value === event.value) {
      moments = beforeClear;
    } else {
      moments.push(event);
    }
  }
  return moments;
}
