import { examPapers } from '../exam';
import type { Grade, Mode } from '../grades';

/** One mode at one grade. */
export interface Subject {
  readonly grade: Grade;
  readonly mode: Mode;
}

export function isSameSubject(one: Subject, other: Subject): boolean {
  return one.grade === other.grade && one.mode === other.mode;
}

/** What a grade's gate, and its ring on Home, ask for: the subjects that are examined at it. */
export function gateSubjects(grade: Grade): Subject[] {
  return examPapers(grade, 'abacus').map((mode) => ({ grade, mode }));
}

/** The mental and flash subjects of a grade, which no gate asks for. */
export function headSubjects(grade: Grade): Subject[] {
  const modes = [...examPapers(grade, 'mental'), ...examPapers(grade, 'flash')];
  return modes.map((mode) => ({ grade, mode }));
}

export function hasPassed(subject: Subject, passes: readonly Subject[]): boolean {
  return passes.some((pass) => isSameSubject(pass, subject));
}

export function isGatePassed(grade: Grade, passes: readonly Subject[]): boolean {
  return gateSubjects(grade).every((subject) => hasPassed(subject, passes));
}
