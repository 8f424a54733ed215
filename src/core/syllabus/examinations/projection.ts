import { sum } from '../../number/counts';
import type { Mode } from '../grades';
import { countOf, fullMarks, type Paper, type PaperSubject } from './paper';

/** How a child works a subject. */
export interface Pace {
  /** From 0 to 1. */
  readonly accuracy: number;
  readonly msEach: number;
}

export interface Projection {
  /** Rounded down, so that no pass is promised that the figures do not reach. */
  readonly points: number;
  readonly fullMarks: number;
  /** For only some of a paper's subjects, their share of its pass mark. */
  readonly passScore: number;
  /** The share of the problems that there is time for, from 0 to 1. */
  readonly reached: number;
}

/** Floating point must not take a mark away. */
const HAIR = 1e-9;

/** Subjects that share a clock are given its time in proportion to their marks. */
function timeFor(paper: Paper, subjects: readonly PaperSubject[]): number {
  return ((paper.limitMs ?? Infinity) * fullMarks(subjects)) / fullMarks(paper.subjects);
}

/** The time for each problem at which a subject is just finished. */
export function examPaceMs(paper: Paper, subject: PaperSubject): number {
  return timeFor(paper, [subject]) / countOf(subject);
}

/** What a pace and an accuracy would earn, in those subjects of a paper that have one. */
export function project(
  paper: Paper,
  paceOf: (mode: Mode) => Pace | undefined,
): Projection | undefined {
  const known = paper.subjects.flatMap((subject) => {
    const pace = paceOf(subject.mode);
    return pace ? { ...subject, pace } : [];
  });
  if (known.length === 0) return undefined;
  const neededMs = sum(known.map((subject) => countOf(subject) * subject.pace.msEach));
  const reached = Math.min(1, timeFor(paper, known) / neededMs);
  const earned = known.map(
    (subject) =>
      subject.points * Math.floor(countOf(subject) * reached * subject.pace.accuracy + HAIR),
  );
  return {
    points: sum(earned),
    fullMarks: fullMarks(known),
    passScore: Math.ceil((paper.passScore * fullMarks(known)) / fullMarks(paper.subjects)),
    reached,
  };
}
