import { disciplineOf, type Discipline, type Grade, type Mode } from '../grades';
import { NISSHO } from './nissho';
import type { Paper, PaperSubject, PaperTable } from './paper';
import { ZENSHUREN } from './zenshuren';

/** The examining bodies that the mock papers are modelled on. The first is the default. */
export const SYLLABUSES = ['zenshuren', 'nissho'] as const;
export type Syllabus = (typeof SYLLABUSES)[number];

const TABLES: Readonly<Record<Syllabus, PaperTable>> = { zenshuren: ZENSHUREN, nissho: NISSHO };

export interface Exam {
  readonly syllabus: Syllabus;
  readonly grade: Grade;
  readonly discipline: Discipline;
}

export interface ExamSubject extends Omit<Exam, 'discipline'> {
  readonly mode: Mode;
}

/** In the order that they are sat. Every one must be passed. */
export function papersOf({ syllabus, grade, discipline }: Exam): readonly Paper[] {
  return TABLES[syllabus][discipline](grade);
}

export function examinedModes(exam: Exam): Mode[] {
  return papersOf(exam).flatMap(({ subjects }) => subjects.map(({ mode }) => mode));
}

/** Undefined where the grade does not examine the subject. */
export function findSubject({
  mode,
  ...exam
}: ExamSubject): { paper: Paper; subject: PaperSubject } | undefined {
  return papersOf({ ...exam, discipline: disciplineOf(mode) })
    .flatMap((paper) => paper.subjects.map((subject) => ({ paper, subject })))
    .find(({ subject }) => subject.mode === mode);
}
