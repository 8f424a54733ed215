import * as z from 'zod/mini';

import { decimalSchema } from '../number/decimal';
import { frameSchema, type Frame } from '../soroban/soroban';
import { taskSchema } from '../tasks/task';

/** How much of the beads is left to see, from most to least. */
export const FADES = ['faint', 'touch', 'frame'] as const;
export type Fade = (typeof FADES)[number];

/** How the task is put to the child. */
const promptSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['written', 'spoken']) }),
  z.object({ kind: z.literal('flashed'), intervalMs: z.int() }),
  // Beads to read. With `shownMs` they are hidden again after that long.
  z.object({ kind: z.literal('pictured'), shownMs: z.optional(z.int()) }),
]);

/** How the child answers. */
const inputSchema = z.discriminatedUnion('kind', [
  // The beads start clear, or at `start`.
  z.object({ kind: z.literal('beads'), frame: frameSchema, start: z.optional(decimalSchema) }),
  // With a frame, there are beads to work on, but only what is typed is marked.
  z.object({
    kind: z.literal('keypad'),
    frame: z.optional(frameSchema),
    fade: z.optional(z.enum(FADES)),
    /** The keypad has a point and a minus. */
    decimals: z.optional(z.boolean()),
  }),
  z.object({ kind: z.literal('choices'), choices: z.array(decimalSchema) }),
]);

/** One thing to do. It describes itself, so that a plan can mix any kinds. */
export const itemSchema = z.object({
  task: taskSchema,
  /** What it was chosen to exercise. */
  skills: z.array(z.string()),
  prompt: promptSchema,
  input: inputSchema,
  help: z.enum(['watch', 'guided', 'alone']),
  /** For a child who may not read: it is narrated, and explained in pictures. */
  isTaught: z.optional(z.boolean()),
  /** Which of its unit's cases it covers. */
  caseId: z.optional(z.string()),
  /** The child had this answer without the moves, and is asked to show them. */
  isToShow: z.optional(z.boolean()),
});
export type Item = z.infer<typeof itemSchema>;

/** The abacus that the child works on, if there is one. */
export function frameOf({ input }: Item): Frame | undefined {
  return 'frame' in input ? input.frame : undefined;
}

/** The beads are only the working, and the answer is typed with its point and its sign. */
export function isWrittenOut({ input }: Item): boolean {
  return input.kind === 'keypad' && input.frame !== undefined && input.decimals === true;
}

/** An example that is only watched takes no answer and gets no mark. */
export function isProblem({ help }: Item): boolean {
  return help !== 'watch';
}
