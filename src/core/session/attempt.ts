import * as z from 'zod/mini';

import { decimalSchema } from '../number/decimal';
import { traceSchema } from '../soroban/trace';
import { taskSchema } from '../tasks/task';

/** The marked work on one item. */
export const attemptSchema = z.object({
  /** The item's place in its plan, from 0. */
  order: z.int(),
  /** As it was put, which for an interrupted flash is not as it was planned. */
  task: taskSchema,
  /** Null for an example that was watched, and for a problem whose time ran out unanswered. */
  given: z.nullable(decimalSchema),
  /** What the whole abacus read, if there was one. */
  beads: z.nullable(decimalSchema),
  // A mark stands without its trace.
  trace: z.catch(z.nullable(traceSchema), null),
  isCorrect: z.boolean(),
  activeMs: z.number(),
});
export type Attempt = z.infer<typeof attemptSchema>;
