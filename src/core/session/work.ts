import * as z from 'zod/mini';

import { traceSchema } from '../soroban/trace';
import { taskSchema } from '../tasks/task';
import type { Item } from './item';

/** What the child has done on an item that is not yet marked. */
export const workSchema = z.object({
  trace: traceSchema,
  typed: z.string(),
  /** The line of a list that the child has marked. */
  place: z.optional(z.int()),
  /** Practice time so far, over every visit to the item. */
  spentMs: z.number(),
  /** Stands in for the planned terms of a flash that was interrupted. */
  freshTask: z.optional(taskSchema),
  /** The flash has run to its end. */
  wasFlashed: z.optional(z.boolean()),
  /** On the paper's clock, where each answer has a limit. */
  dueAtMs: z.optional(z.number()),
});
export type Work = z.infer<typeof workSchema>;

export function freshWork({ input }: Item): Work {
  const start = input.kind === 'beads' ? input.start : undefined;
  return { trace: start ? [{ atMs: 0, value: start }] : [], typed: '', spentMs: 0 };
}
