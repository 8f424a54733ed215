import { gateSubjects, type Subject } from '../../syllabus/course/gates';
import { findSubject } from '../../syllabus/examinations';
import { project } from '../../syllabus/examinations/projection';
import { GRADES, PROBLEMS_PER_SESSION, type Grade } from '../../syllabus/grades';
import { formOf } from './grade-work';
import { gradeInHand } from './place';
import type { CourseHistory, GradedWork, Place } from './record';

/** A child is sent to a paper only with this many marks to spare. */
const MARGIN = 2;

/** The grade in hand or the one before, if its mock is not yet passed and now should be. */
export function mockToPropose(
  history: Place & Pick<CourseHistory, 'work'>,
  certified: readonly Grade[],
  hasPro: boolean,
): Grade | undefined {
  const inHand = gradeInHand(history, hasPro);
  return GRADES.filter((grade) => grade === inHand || grade === inHand + 1)
    .filter((grade) => certified.every((held) => held > grade))
    .findLast((grade) => gateSubjects(grade).every((subject) => wouldPass(subject, history.work)));
}

function wouldPass(subject: Subject, work: readonly GradedWork[]): boolean {
  const form = formOf(subject, work);
  if (!form || form.answered < PROBLEMS_PER_SESSION) return false;
  const paper = findSubject({ ...subject, syllabus: 'zenshuren' })?.paper;
  const marks = paper && project(paper, () => form);
  return marks !== undefined && marks.points >= marks.passScore + MARGIN;
}
