import { sum } from '../../number/counts';
import type { ListRow } from '../../tasks/compose-lists';
import type { ProductRow } from '../../tasks/compose-products';
import type { Discipline, Grade, Mode } from '../grades';

/** So many problems of one size. */
export type Section = { readonly count: number } & (
  | { readonly op: 'list'; readonly row: ListRow }
  | { readonly op: 'mul' | 'div'; readonly row: ProductRow; readonly hasDecimals?: boolean }
);

export interface PaperSubject {
  readonly mode: Mode;
  /** For each right answer. */
  readonly points: number;
  readonly sections: readonly Section[];
}

/** What is worked against one clock. A sitting is passed when each of its papers is. */
export interface Paper {
  readonly subjects: readonly PaperSubject[];
  /** In points. */
  readonly passScore: number;
  /** For the whole paper. */
  readonly limitMs?: number;
  /** For each answer. */
  readonly answerLimitMs?: number;
}

/** An examining body's papers for each grade, in the order that they are sat. */
export type PaperTable = Readonly<Record<Discipline, (grade: Grade) => readonly Paper[]>>;

export function countOf({ sections }: PaperSubject): number {
  return sum(sections.map(({ count }) => count));
}

export function fullMarks(subjects: readonly PaperSubject[]): number {
  return sum(subjects.map((subject) => subject.points * countOf(subject)));
}

/** Whether it can hold a point, a rounding or a sign, which no position of the beads would show. */
export function isWritten({ sections }: PaperSubject): boolean {
  return sections.some((one) => (one.op === 'list' ? one.row.goesBelowZero : one.hasDecimals));
}
