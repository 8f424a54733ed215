/** One change to the beads, `atMs` of practice time into the problem. */
export type TraceEvent =
  | { readonly atMs: number; readonly rod: number; readonly digit: number }
  /** The whole abacus was set at once: Clear, or an undo. */
  | { readonly atMs: number; readonly value: number };

/** Everything that the beads did during one attempt, starting from a clear abacus. */
export type Trace = readonly TraceEvent[];
