import * as z from 'zod/mini';

import { range } from '../number/counts';
import { TECHNIQUES } from '../soroban/moves';
import { UNIT_IDS } from '../syllabus/course/units';
import { DANS, FREE_FLASH_LIMITS } from '../syllabus/dan';
import { SYLLABUSES } from '../syllabus/examinations';
import { DISCIPLINES, GRADES, MODES, type Grade, type Mode } from '../syllabus/grades';
import { FADES } from './item';

/** The ways to work a grade's problems that mode select offers. */
export const STYLES = ['plain', 'guided', 'own-soroban', 'read-aloud', ...FADES] as const;
export type Style = (typeof STYLES)[number];

export const gradeSchema = z.literal(GRADES);

export const gradedSchema = z.object({
  kind: z.literal('graded'),
  grade: gradeSchema,
  mode: z.enum(MODES),
  style: z.enum(STYLES),
});

export const drillSchema = z.object({ kind: z.literal('drill'), technique: z.enum(TECHNIQUES) });

export const danSchema = z.object({ kind: z.literal('dan'), dan: z.literal(DANS) });

const { digits, terms, intervalMs } = FREE_FLASH_LIMITS;
export const freeFlashSchema = z.object({
  kind: z.literal('free-flash'),
  digits: z.literal(range(digits.min, digits.max)),
  terms: z.literal(range(terms.min, terms.max)),
  intervalMs: z.int().check(z.gte(intervalMs.min), z.lte(intervalMs.max)),
});

/** The fields that name a mock examination. */
export const examFields = {
  syllabus: z.enum(SYLLABUSES),
  grade: gradeSchema,
  discipline: z.enum(DISCIPLINES),
};

/** Practice of one subject of a paper. */
export const subjectSchema = z.object({
  kind: z.literal('subject'),
  syllabus: examFields.syllabus,
  grade: gradeSchema,
  mode: z.enum(MODES),
});

export const unitIdSchema = z.literal(UNIT_IDS);

/** The short plans that a unit is made of. */
export const UNIT_STEPS = ['teach', 'alone', 'easier', 'show', 'review'] as const;
export type UnitStep = (typeof UNIT_STEPS)[number];

export const factsSchema = z.object({ kind: z.literal('facts') });

/** Where a plan came from: a label for lists and locks. A session runs without looking at it. */
export const sourceSchema = z.discriminatedUnion('kind', [
  gradedSchema,
  drillSchema,
  danSchema,
  freeFlashSchema,
  z.object({
    kind: z.literal('paper'),
    ...examFields,
    /** A paper that holds several subjects has none. */
    mode: z.optional(z.enum(MODES)),
    /** Only its whole time was measured, and not that of each problem. */
    isOnPaper: z.optional(z.boolean()),
  }),
  subjectSchema,
  z.object({ kind: z.literal('unit'), unit: unitIdSchema, step: z.enum(UNIT_STEPS) }),
  z.object({ kind: z.literal('placement'), unit: unitIdSchema }),
  factsSchema,
]);
export type Source = z.infer<typeof sourceSchema>;

export function gradeOf(source: Source): Grade | undefined {
  return 'grade' in source ? source.grade : undefined;
}

export function modeOf(source: Source): Mode | undefined {
  return 'mode' in source ? source.mode : undefined;
}
