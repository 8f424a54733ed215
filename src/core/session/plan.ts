import * as z from 'zod/mini';

import { MODES } from '../syllabus/grades';
import { itemSchema } from './item';
import { examFields, gradeSchema, sourceSchema } from './source';

/** What a pass earns. It is stored at that moment, and never worked out again. */
const awardSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('grade'), grade: gradeSchema, mode: z.enum(MODES) }),
  z.object({ kind: z.literal('certificate'), ...examFields }),
]);
export type Award = z.infer<typeof awardSchema>;

const policySchema = z.object({
  /** When the marks show. */
  marks: z.enum(['each', 'end']),
  /** In free order an item can be skipped or changed, until the whole is handed in. */
  order: z.enum(['fixed', 'free']),
  /** For the whole plan. */
  limitMs: z.optional(z.int()),
  /** For each answer. */
  answerLimitMs: z.optional(z.int()),
  /** The practice time after which the work is taken as it stands. No clock shows it. */
  activeLimitMs: z.optional(z.int()),
  /** The items are on paper. The clock runs alone, and the answers are typed once it has stopped. */
  isOnPaper: z.optional(z.boolean()),
  /** Skip takes the work as it stands, so that a child can say that they do not know. */
  allowsBlank: z.optional(z.boolean()),
  /** The items in order, as runs with the points for each answer. Otherwise each is worth one. */
  subjects: z.optional(z.array(z.object({ mode: z.enum(MODES), count: z.int(), points: z.int() }))),
  /** In points. Without one, the plan cannot be passed. */
  passScore: z.optional(z.int()),
  earns: z.optional(awardSchema),
});
export type Policy = z.infer<typeof policySchema>;

export const DAY_PARTS = ['review', 'new', 'head'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** All that a session needs. It is fixed once it starts, and stored whole. */
export const planSchema = z.object({
  source: sourceSchema,
  /** The session whose mistakes these are. */
  retryOf: z.optional(z.string()),
  /** Which part of a day's practice this is. Like the source, it is only a label. */
  dayPart: z.optional(z.enum(DAY_PARTS)),
  items: z.array(itemSchema).check(z.minLength(1)),
  policy: policySchema,
});
export type Plan = z.infer<typeof planSchema>;

export const PRACTICE: Policy = { marks: 'each', order: 'fixed' };

export function isTimed({ limitMs, answerLimitMs }: Policy): boolean {
  return limitMs !== undefined || answerLimitMs !== undefined;
}
