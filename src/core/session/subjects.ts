import { sum } from '../number/counts';
import type { Mode } from '../syllabus/grades';
import type { Plan } from './plan';
import type { Session } from './session';
import { modeOf } from './source';

/** A run of a plan's items that are worth the same. */
export interface SubjectSpan {
  readonly mode: Mode | undefined;
  /** The index of its first item. */
  readonly first: number;
  readonly count: number;
  /** For each right answer. */
  readonly points: number;
}

/** Where a subject's problems went. */
export interface SubjectScore extends SubjectSpan {
  readonly right: number;
  readonly wrong: number;
  readonly unanswered: number;
}

/** A plan that names no subjects is one, at a point for each answer. */
export function subjectsOf({ source, items, policy }: Plan): SubjectSpan[] {
  const subjects = policy.subjects ?? [{ mode: modeOf(source), count: items.length, points: 1 }];
  return subjects.map((subject, index) => ({
    ...subject,
    first: sum(subjects.slice(0, index).map(({ count }) => count)),
  }));
}

export function subjectScores({ plan, attempts }: Session): SubjectScore[] {
  return subjectsOf(plan).map((subject) => {
    const answers = attempts
      .slice(subject.first, subject.first + subject.count)
      .filter((attempt) => attempt && attempt.given !== null);
    const right = answers.filter((attempt) => attempt?.isCorrect).length;
    return {
      ...subject,
      right,
      wrong: answers.length - right,
      unanswered: subject.count - answers.length,
    };
  });
}

export function pointsOf(session: Session): { earned: number; most: number } {
  const scores = subjectScores(session);
  return {
    earned: sum(scores.map(({ right, points }) => right * points)),
    most: sum(scores.map(({ count, points }) => count * points)),
  };
}
