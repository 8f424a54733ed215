import * as z from 'zod/mini';

import { decimalSchema, plus, shift, type Decimal } from '../number/decimal';
import { digitAt } from '../number/digits';

/** One rod was changed by hand, or the whole abacus was set at once: Clear, or an undo. */
export type BeadChange = { rod: number; digit: number } | { value: Decimal };

/** Everything that the beads did for one item, from clear, each `atMs` of practice time into it. */
export const traceSchema = z.array(
  z.union([
    z.object({ atMs: z.number(), rod: z.int(), digit: z.int() }),
    z.object({ atMs: z.number(), value: decimalSchema }),
  ]),
);
export type Trace = z.infer<typeof traceSchema>;
export type TraceEvent = Trace[number];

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
  readonly value: Decimal;
}

/** What the abacus read after each event, since the last Clear that was not undone. */
export function momentsOf(trace: Trace): Moment[] {
  let moments: Moment[] = [{ atMs: 0, value: '0' }];
  let beforeClear: Moment[] = [];
  for (const event of trace) {
    const value = moments.at(-1)?.value ?? '0';
    if ('rod' in event) {
      const change = shift(event.digit - digitAt(value, event.rod), event.rod);
      moments.push({ atMs: event.atMs, value: plus(value, change) });
    } else if (event.value === '0') {
      [beforeClear, moments] = [moments, [event]];
    } else if (moments.length === 1 && beforeClear.at(-1)?.value === event.value) {
      moments = beforeClear;
    } else {
      moments.push(event);
    }
  }
  return moments;
}

/** What the abacus reads at the end. */
export function lastValueOf(trace: Trace): Decimal {
  return momentsOf(trace).at(-1)?.value ?? '0';
}
