import { examPapers } from '@/core/exam';
import { disciplineOf, type Discipline, type Grade } from '@/core/grades';

import type { Records } from './database';
import { recentSessions, type StoredSession } from './history';

/** One go at a mock examination. */
export interface Sitting {
  readonly id: string;
  readonly grade: Grade;
  readonly discipline: Discipline;
  readonly localDate: string;
  /** In the order they were sat. */
  readonly papers: readonly StoredSession[];
  readonly isPassed: boolean;
}

const PAPERS_READ = 30;

/** Newest first. */
export async function recentSittings(records: Records, learnerId: string): Promise<Sitting[]> {
  const stored = await recentSessions(records, learnerId, { kind: 'exam', limit: PAPERS_READ });
  const sittings = new Map<string, Sitting>();
  for (const paper of stored) {
    if (paper.exercise.kind !== 'exam') continue;
    const { sitting: id, grade, mode } = paper.exercise;
    const discipline = disciplineOf(mode);
    const later = sittings.get(id);
    const papers = [paper, ...(later?.papers ?? [])];
    const isPassed =
      papers.filter(({ passed }) => passed).length === examPapers(grade, discipline).length;
    sittings.set(id, {
      id,
      grade,
      discipline,
      localDate: later?.localDate ?? paper.localDate,
      papers,
      isPassed,
    });
  }
  // The limit may have cut the oldest sitting short.
  return [...sittings.values()].slice(0, stored.length === PAPERS_READ ? -1 : undefined);
}
