import { daysBetween, MINUTE_MS } from '../../number/days';
import type { Plan } from '../../session/plan';
import { gateSubjects, hasPassed, type Subject } from '../../syllabus/course/gates';
import { GRADES, type Grade } from '../../syllabus/grades';
import { planPaperSubject } from '../exam';
import { fitting, paceOf } from './pace';
import { isReached } from './place';
import type { CourseRecord } from './record';
import type { Planning } from './unit';

const FIRST_GRADE: Grade = 6;
const PAPER_MS = 3 * MINUTE_MS;
/** The days between keep their whole length for a session that can pass a grade. */
const EVERY_DAYS = 2;

/** Every other day, a few problems of the learner's own examination, its subjects taking turns. */
export function planPaperWork({ earlier, record, random }: Planning): Plan | undefined {
  const day = daysBetween('2000-01-01', record.today);
  if (day % EVERY_DAYS > 0 || earlier.some(({ plan }) => plan.dayPart === 'new')) return undefined;
  const subjects = subjectsToRehearse(record);
  const subject = subjects[(day / EVERY_DAYS) % subjects.length];
  const plan =
    subject && planPaperSubject({ kind: 'subject', syllabus: record.syllabus, ...subject }, random);
  return plan && { ...plan, items: fitting(plan.items, PAPER_MS / paceOf(record.rounds), 1) };
}

/** Each subject at the hardest grade where it is passed, and all that its paper needs is taught. */
function subjectsToRehearse(record: CourseRecord): Subject[] {
  if (!record.hasPro) return [];
  const taught = GRADES.filter((grade) => grade <= FIRST_GRADE && isReached(grade, record));
  return gateSubjects(FIRST_GRADE).flatMap(({ mode }) => {
    const grade = taught.findLast((one) => hasPassed({ grade: one, mode }, record.passes));
    return grade ? { grade, mode } : [];
  });
}
