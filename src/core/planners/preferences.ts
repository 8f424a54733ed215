import * as z from 'zod/mini';

import { FADES } from '../session/item';
import { freeFlashSchema } from '../session/source';
import { SYLLABUSES } from '../syllabus/examinations';

/** How a learner likes to practise. A value that is missing or unreadable takes its default. */
export const preferencesSchema = z.object({
  // Guided and Read aloud last for one visit, or a child could stay in them and never pass a grade.
  abacusStyle: z.catch(z.enum(['plain', 'own-soroban']), 'plain'),
  mentalStyle: z.catch(z.enum(['plain', ...FADES]), 'plain'),
  syllabus: z.catch(z.enum(SYLLABUSES), SYLLABUSES[0]),
  freeFlash: z.catch(freeFlashSchema, {
    kind: 'free-flash',
    digits: 1,
    terms: 5,
    intervalMs: 1000,
  }),
});
export type Preferences = z.infer<typeof preferencesSchema>;
