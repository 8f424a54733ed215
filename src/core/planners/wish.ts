import * as z from 'zod/mini';

import { FADES } from '../session/item';
import {
  danSchema,
  drillSchema,
  examFields,
  factsSchema,
  freeFlashSchema,
  gradedSchema,
  type Source,
  subjectSchema,
  unitIdSchema,
  type Style,
} from '../session/source';
import { LESSONS } from '../syllabus/course/views';
import { findSubject } from '../syllabus/examinations';
import { disciplineOf, type Mode } from '../syllabus/grades';

export function stylesOf(mode: Mode): readonly Style[] {
  switch (disciplineOf(mode)) {
    case 'abacus':
      return [
        'plain',
        'guided',
        'own-soroban',
        ...(mode === 'mitori' ? (['read-aloud'] as const) : []),
      ];
    case 'mental':
      return ['plain', ...FADES];
    case 'flash':
      return ['plain'];
  }
}

/** What the child asked to practise. A link carries it, and its chain stores it. */
export const wishSchema = z.discriminatedUnion('kind', [
  gradedSchema.check(z.refine(({ mode, style }) => stylesOf(mode).includes(style))),
  drillSchema,
  danSchema,
  freeFlashSchema,
  // `printout` names papers that were printed. Without it, new ones are sat on the screen.
  z.object({ kind: z.literal('exam'), ...examFields, printout: z.optional(z.string()) }),
  subjectSchema.check(z.refine((wish) => wish.mode !== 'flash' && findSubject(wish) !== undefined)),
  z.object({ kind: z.literal('retry'), sessionId: z.string() }),
  z.object({ kind: z.literal('today') }),
  // A keen child may go on for a few minutes after the day's stamp.
  z.object({ kind: z.literal('extra') }),
  z.object({ kind: z.literal('placement') }),
  z.object({ kind: z.literal('unit'), unit: unitIdSchema }),
  z.object({ kind: z.literal('lesson'), lesson: z.enum(LESSONS) }),
  factsSchema,
]);
export type Wish = z.infer<typeof wishSchema>;
export type WishFor<Kind extends Wish['kind']> = Extract<Wish, { kind: Kind }>;

/** More of the same. After a paper's retry, that is practice of its subject, if it has only one. */
export function wishToRepeat(source: Source): Wish {
  if ('unit' in source) return { kind: 'unit', unit: source.unit };
  if (source.kind !== 'paper') return source;
  const { syllabus, grade, discipline, mode } = source;
  if (mode === 'flash') return { kind: 'graded', grade, mode, style: 'plain' };
  return mode
    ? { kind: 'subject', syllabus, grade, mode }
    : { kind: 'exam', syllabus, grade, discipline };
}
