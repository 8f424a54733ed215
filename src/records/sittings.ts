import { and, desc, eq, lte, sql, type SQL } from 'drizzle-orm';

import { examPapers } from '@/core/syllabus/exam';
import { disciplineOf, MODES_OF, type Discipline, type Grade } from '@/core/syllabus/grades';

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

/** Searches from the newest, so that today's certificate never waits on years of records. */
export function loadSitting(
  records: Records,
  learnerId: string,
  id: string,
): Promise<Sitting | null> {
  return records.read(async (db) => {
    const newestPapers = (condition: SQL, limit: number): Promise<StoredSession[]> =>
      db
        .select()
        .from(sessions)
        .where(and(eq(sessions.learnerId, learnerId), eq(sessions.kind, 'exam'), condition))
        .orderBy(desc(sessions.startedAt))
        .limit(limit);
    const [last] = await newestPapers(eq(sql`${sessions.exercise} ->> 'sitting'`, id), 1);
    const papers = last
      ? await newestPapers(lte(sessions.startedAt, last.startedAt), MOST_PAPERS)
      : [];
    return sittingsOf(papers).find((sitting) => sitting.id === id) ?? null;
  });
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
