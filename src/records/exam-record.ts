import { and, between, count, desc, eq, inArray, sql } from 'drizzle-orm';

import { sum } from '@/core/number/counts';
import { daysBefore } from '@/core/number/days';
import { RECENT_DAYS, type ExamRecord, type TimedWork } from '@/core/planners/readiness';
import { sourceSchema } from '@/core/session/source';
import type { Syllabus } from '@/core/syllabus/examinations';
import { MODES_OF, type Grade } from '@/core/syllabus/grades';

import type { Records } from './database';
import { attempts, certificates, chains, isAnswered, sessions } from './schema';
import { readJson } from './stored-json';

/** What readiness for an abacus examination is judged from. None of it grows with the years. */
export async function examRecord(
  records: Records,
  learnerId: string,
  syllabus: Syllabus,
  today: string,
): Promise<ExamRecord> {
  const [work, certified] = await Promise.all([
    timedWork(records, learnerId, today),
    hardestCertified(records, learnerId, syllabus),
  ]);
  return { work, certified };
}

async function timedWork(records: Records, learnerId: string, today: string): Promise<TimedWork[]> {
  // A paper can hold several subjects, so each answer goes by its own task.
  const op = sql<string>`iif(json_valid(${attempts.problemJson}), ${attempts.problemJson} ->> 'op', '')`;
  const rows = await records.read((db) =>
    db
      .select({
        id: sessions.id,
        source: sessions.source,
        sessionMs: sessions.activeMs,
        op,
        answered: count(),
        correct: sql<number>`sum(${attempts.isCorrect})`,
        answersMs: sql<number>`sum(${attempts.activeMs})`,
      })
      .from(sessions)
      .innerJoin(attempts, and(eq(attempts.sessionId, sessions.id), isAnswered))
      .where(
        and(
          eq(sessions.learnerId, learnerId),
          between(sessions.localDate, daysBefore(today, RECENT_DAYS - 1), today),
          eq(sessions.isRetry, false),
          inArray(sql`coalesce(${sessions.mode}, ${sessions.kind})`, [...MODES_OF.abacus, 'paper']),
        ),
      )
      .groupBy(sessions.startedAt, sessions.id, op)
      .orderBy(desc(sessions.startedAt)),
  );
  return rows.flatMap(({ id, sessionMs, answersMs, answered, correct, ...row }) => {
    const source = readJson(sourceSchema, row.source);
    if (!source || ('discipline' in source && source.discipline !== 'abacus')) return [];
    const mode = row.op === 'mul' || row.op === 'div' ? row.op : 'mitori';
    if (source.kind !== 'paper') return { source, mode, answered, correct, activeMs: answersMs };
    // On a paper, the answers also bear the time that went on problems which were given up.
    const allMs = sum(rows.map((other) => (other.id === id ? other.answersMs : 0)));
    return { source, mode, answered, correct, activeMs: allMs && (sessionMs * answersMs) / allMs };
  });
}

async function hardestCertified(
  records: Records,
  learnerId: string,
  syllabus: Syllabus,
): Promise<Grade | undefined> {
  const owner = sql`(select ${chains.learnerId} from ${chains} where ${chains.id} = ${certificates.chainId})`;
  const [hardest] = await records.read((db) =>
    db
      .select({ grade: certificates.grade })
      .from(certificates)
      .where(
        and(
          eq(certificates.syllabus, syllabus),
          eq(certificates.discipline, 'abacus'),
          eq(owner, learnerId),
        ),
      )
      .orderBy(certificates.grade)
      .limit(1),
  );
  return hardest?.grade;
}
