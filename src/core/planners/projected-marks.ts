import { sum } from '../number/counts';
import { isComplete, scoreOf } from '../session/score';
import type { Session } from '../session/session';
import { findSubject } from '../syllabus/examinations';
import { examPaceMs, project, type Projection } from '../syllabus/examinations/projection';

export interface ProjectedMarks extends Projection {
  readonly msEach: number;
  readonly examMsEach: number;
  /** The paper has other subjects, and only its total passes. */
  readonly isShare: boolean;
}

/** What a practice of one subject would earn on its paper. Time spent on reviews is left out. */
export function projectedMarks(session: Session): ProjectedMarks | undefined {
  const { source, retryOf } = session.plan;
  const found = source.kind === 'subject' && findSubject(source);
  if (!found || retryOf || !isComplete(session)) return undefined;
  const { paper, subject } = found;
  const { correct, total } = scoreOf(session);
  const msEach = sum(session.attempts.map((attempt) => attempt?.activeMs ?? 0)) / total;
  const marks = project(paper, (mode) =>
    mode === subject.mode ? { accuracy: correct / total, msEach } : undefined,
  );
  const isShare = paper.subjects.length > 1;
  return marks && { ...marks, msEach, examMsEach: examPaceMs(paper, subject), isShare };
}
