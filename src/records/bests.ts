import { sql, type SQL } from 'drizzle-orm';

import type { FlashWish } from '@/core/planners/flash';
import { canPassGrade } from '@/core/planners/graded';
import { sourceSchema, type Source } from '@/core/session/source';
import { PROBLEMS_PER_SESSION, type Grade, type Mode } from '@/core/syllabus/grades';

import type { Records } from './database';
import { canBeBest } from './schema';
import { readJson } from './stored-json';

interface Best<Of extends Source = Source> {
  readonly source: Of;
  readonly correct: number;
}

/** The best first try at a whole ten, for each source. Its cost does not grow with the years. */
async function bestsOf(records: Records, learnerId: string, kind: Source['kind']): Promise<Best[]> {
  const own = sql`from sessions where learnerId = ${learnerId} and kind = ${kind} and ${canBeBest}`;
  // Hops through the index from source to source, where `group by` would read all of it.
  const after = (source: SQL): SQL => sql`(select min(source) ${own} and source > ${source})`;
  const rows = await records.read((db) =>
    db.values<[string, number | null]>(sql`
      with recursive tried(name) as (
        select ${after(sql`''`)} union all select ${after(sql`name`)} from tried where name is not null)
      select name, (select max(correct) ${own} and source = name and total = ${PROBLEMS_PER_SESSION})
      from tried where name is not null`),
  );
  return rows.flatMap(([text, correct]) => {
    const source = readJson(sourceSchema, text);
    return source && correct !== null ? { source, correct } : [];
  });
}

/** At every dan, and every free setting, that has been played to its end. */
export async function flashBests(records: Records, learnerId: string): Promise<Best<FlashWish>[]> {
  const bests = await Promise.all([
    bestsOf(records, learnerId, 'dan'),
    bestsOf(records, learnerId, 'free-flash'),
  ]);
  return bests
    .flat()
    .flatMap(({ source, correct }) =>
      source.kind === 'dan' || source.kind === 'free-flash' ? { source, correct } : [],
    );
}

/** The best score in each mode of a grade, among the sessions that could have passed it. */
export async function gradeBests(
  records: Records,
  learnerId: string,
  grade: Grade,
): Promise<Partial<Record<Mode, number>>> {
  const bests: Partial<Record<Mode, number>> = {};
  for (const { source, correct } of await bestsOf(records, learnerId, 'graded')) {
    if (source.kind === 'graded' && source.grade === grade && canPassGrade(source.style))
      bests[source.mode] = Math.max(bests[source.mode] ?? 0, correct);
  }
  return bests;
}
