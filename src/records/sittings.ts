import { and, desc, eq, sql } from 'drizzle-orm';

import { examPapers } from '@/core/exam';
import { disciplineOf, MODES_OF, type Discipline, type Grade } from '@/core/grades';

import type { Records } from './database';
import { recentSessions, type StoredSession } from './history';
import { sessions } from './schema';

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

const MOST_PAPERS = MODES_OF.abacus.length;

/** Newest first. Enough papers are read that none of the sittings is cut short. */
export async function recentSittings(
  records: Records,
  learnerId: string,
  count: number,
): Promise<Sitting[]> {
  const limit = count * MOST_PAPERS;
  const papers = await recentSessions(records, learnerId, { kind: 'exam', limit });
  return sittingsOf(papers).slice(0, count);
}

export async function loadSitting(
  records: Records,
  learnerId: string,
  id: string,
): Promise<Sitting | null> {
  const papers = await records.read((db) =>
    db
      .select()
      .from(sessions)
      .where(
        and(
          eq(sessions.learnerId, learnerId),
          eq(sessions.kind, 'exam'),
          eq(sql`${sessions.exercise} ->> 'sitting'`, id),
        ),
      )
      .orderBy(desc(sessions.startedAt)),
  );
  return sittingsOf(papers)[0] ?? null;
}

function sittingsOf(newestFirst: readonly StoredSession[]): Sitting[] {
  const sittings = new Map<string, Sitting>();
  for (const paper of newestFirst) {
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
  return [...sittings.values()];
}
