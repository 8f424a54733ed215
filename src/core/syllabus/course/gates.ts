import { examinedModes } from '../examinations';
import type { Discipline, Grade, Mode } from '../grades';

/** One mode at one grade. */
export interface Subject {
  readonly grade: Grade;
  readonly mode: Mode;
}

export function isSameSubject(one: Subject, other: Subject): boolean {
  return one.grade === other.grade && one.mode === other.mode;
}

/** The app's own grades follow 全珠連, whichever body a child sits with. */
function examined(grade: Grade, discipline: Discipline): Subject[] {
  return examinedModes({ syllabus: 'zenshuren', grade, discipline }).map((mode) => ({
    grade,
    mode,
  }));
}

/** What a grade's gate, and its ring on Home, ask for: the subjects that are examined at it. */
export function gateSubjects(grade: Grade): Subject[] {
  return examined(grade, 'abacus');
}

/** The mental and flash subjects of a grade, which no gate asks for. */
export function headSubjects(grade: Grade): Subject[] {
  return [...examined(grade, 'mental'), ...examined(grade, 'flash')];
}

export function hasPassed(subject: Subject, passes: readonly Subject[]): boolean {
  return passes.some((pass) => isSameSubject(pass, subject));
}

export function isGatePassed(grade: Grade, passes: readonly Subject[]): boolean {
  return gateSubjects(grade).every((subject) => hasPassed(subject, passes));
}
