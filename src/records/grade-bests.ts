import { and, eq, max } from 'drizzle-orm';

import { canPassGrade } from '@/core/planners/graded';
import { gradedSchema } from '@/core/session/source';
import type { Grade, Mode } from '@/core/syllabus/grades';

import type { Records } from './database';
import { sessions } from './schema';
import { readJson } from './stored-json';

/** The best score in each mode of a grade, among the sessions that could have passed it. */
export async function gradeBests(
  records: Records,
  learnerId: string,
  grade: Grade,
): Promise<Partial<Record<Mode, number>>> {
  const rows = await records.read((db) =>
    db
      .select({ source: sessions.source, correct: max(sessions.correct) })
      .from(sessions)
      .where(
        and(
          eq(sessions.learnerId, learnerId),
          eq(sessions.kind, 'graded'),
          eq(sessions.grade, grade),
          eq(sessions.isRetry, false),
          eq(sessions.ending, 'finished'),
        ),
      )
      .groupBy(sessions.source),
  );
  const bests: Partial<Record<Mode, number>> = {};
  for (const row of rows) {
    const source = readJson(gradedSchema, row.source);
    if (source && canPassGrade(source.style))
      bests[source.mode] = Math.max(bests[source.mode] ?? 0, row.correct ?? 0);
  }
  return bests;
}
