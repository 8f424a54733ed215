import type { Random } from '../number/random';
import type { Plan } from '../session/plan';
import { isComplete, isPassed } from '../session/score';
import type { Session } from '../session/session';
import { EXAM, examPapers } from '../syllabus/exam';
import { gradedItems } from './graded';
import type { WishFor } from './wish';

/** The next paper of a sitting. The last earns the certificate, if all before it were passed. */
export function planPaper(
  { syllabus, grade, discipline }: WishFor<'exam'>,
  earlier: readonly Session[],
  random: Random,
): Plan | undefined {
  const handedIn = earlier.filter(isComplete);
  const [mode, ...later] = examPapers(grade, discipline).slice(handedIn.length);
  if (!mode) return undefined;
  const { problems, ...rules } = EXAM[discipline];
  const exam = { syllabus, grade, discipline };
  return {
    source: { kind: 'paper', ...exam, mode },
    items: gradedItems({ grade, mode, style: 'plain' }, problems, random),
    policy: {
      ...rules,
      marks: 'end',
      order: discipline === 'flash' ? 'fixed' : 'free',
      earns:
        later.length === 0 && handedIn.every(isPassed)
          ? { kind: 'certificate', ...exam }
          : undefined,
    },
  };
}
