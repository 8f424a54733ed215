import { MODES_OF, type Discipline, type Grade, type Mode } from './grades';

/** The examining bodies that the mock papers are modelled on. */
export const SYLLABUSES = ['zenshuren'] as const;
export type Syllabus = (typeof SYLLABUSES)[number];

export interface PaperRules {
  readonly problems: number;
  readonly passScore: number;
  /** For the whole paper. */
  readonly limitMs?: number;
  /** For each answer. */
  readonly answerLimitMs?: number;
}

const MINUTE_MS = 60_000;

export const EXAM: Readonly<Record<Discipline, PaperRules>> = {
  abacus: { problems: 15, passScore: 10, limitMs: 7 * MINUTE_MS },
  mental: { problems: 20, passScore: 14, limitMs: 3 * MINUTE_MS },
  flash: { problems: 15, passScore: 10, answerLimitMs: 10_000 },
};

/** The real examinations bring these subjects in only at these grades. */
const FIRST_EXAMINED: Partial<Record<Mode, Grade>> = {
  mul: 9,
  div: 8,
  mental_mul: 6,
  mental_div: 6,
};

/** The papers of a mock examination, in order. Every one must be passed. */
export function examPapers(grade: Grade, discipline: Discipline): Mode[] {
  return MODES_OF[discipline].filter((mode) => grade <= (FIRST_EXAMINED[mode] ?? grade));
}
