import type { Random } from '../number/random';
import { PRACTICE, type Plan } from '../session/plan';
import { isComplete, isPassed } from '../session/score';
import type { Session } from '../session/session';
import { findSubject, papersOf, type Exam } from '../syllabus/examinations';
import { countOf, type Paper } from '../syllabus/examinations/paper';
import { PROBLEMS_PER_SESSION } from '../syllabus/grades';
import { subjectItems } from './paper-items';
import type { WishFor } from './wish';

/** The next paper of a sitting. The last earns the certificate, if all before it were passed. */
export function planSitting(
  { syllabus, grade, discipline, printout }: WishFor<'exam'>,
  earlier: readonly Session[],
  printed: readonly Plan[] | undefined,
  random: Random,
): Plan | undefined {
  const exam = { syllabus, grade, discipline };
  const handedIn = earlier.filter(isComplete);
  const [paper, ...later] = papersOf(exam).slice(handedIn.length);
  const plan = printout ? printed?.[handedIn.length] : paper && planPaper(exam, paper, random);
  if (!plan || later.length > 0 || !handedIn.every(isPassed)) return plan;
  return { ...plan, policy: { ...plan.policy, earns: { kind: 'certificate', ...exam } } };
}

export function planPaper(exam: Exam, { subjects, ...rules }: Paper, random: Random): Plan {
  const { syllabus, grade, discipline } = exam;
  const mode = subjects.length === 1 ? subjects[0]?.mode : undefined;
  return {
    source: { kind: 'paper', syllabus, grade, discipline, mode },
    items: subjects.flatMap((subject) => subjectItems(subject, grade, random)),
    policy: {
      ...rules,
      marks: 'end',
      order: discipline === 'flash' ? 'fixed' : 'free',
      subjects: subjects.map((one) => ({
        mode: one.mode,
        count: countOf(one),
        points: one.points,
      })),
    },
  };
}

/** Ten problems of one subject of a paper, each marked at once. They pass nothing. */
export function planPaperSubject(source: WishFor<'subject'>, random: Random): Plan | undefined {
  const subject = findSubject(source)?.subject;
  const items = subject && subjectItems(subject, source.grade, random, PROBLEMS_PER_SESSION);
  return items && { source, items, policy: PRACTICE };
}
