import { and, between, desc, eq, gt, inArray, sql } from 'drizzle-orm';

import {
  RECENT_ROUNDS,
  RECENT_WORK,
  startSchema,
  type CourseHistory,
  type GradedWork,
  type Place,
} from '@/core/planners/course/record';
import { canPassGrade } from '@/core/planners/graded';
import { gradedSchema } from '@/core/session/source';
import { UNIT_IDS, type UnitId } from '@/core/syllabus/course/units';

import type { Records } from './database';
import { skillRecord } from './evidence';
import { passesOf } from './passes';
import { rounds, sessions, stamps, starts } from './schema';
import { readJson } from './stored-json';

type StoredRound = typeof rounds.$inferSelect;
export type StoredHistory = Omit<CourseHistory, 'rounds'> & { rounds: StoredRound[] };

const everyUnit = sql`json_each(${JSON.stringify(UNIT_IDS)}) as units`;

export async function coursePlace(records: Records, learnerId: string): Promise<Place> {
  const own = sql`from rounds where learnerId = ${learnerId} and unit = units.value`;
  const [[latest, units], passes] = await Promise.all([
    records.read((db) =>
      Promise.all([
        db
          .select()
          .from(starts)
          .where(eq(starts.learnerId, learnerId))
          .orderBy(desc(starts.id))
          .limit(1)
          .get(),
        db.values<[unit: UnitId, lastPass: number | null, isLearnt: number]>(sql`
          select units.value,
            (select max(rounds.id) ${own} and verdict in ('passed', 'learnt') and step = 'alone'),
            exists (select 1 ${own} and verdict = 'learnt')
          from ${everyUnit}`),
      ]),
    ),
    passesOf(records, learnerId),
  ]);
  const passedAfter = (round: number): UnitId[] =>
    units.flatMap(([unit, lastPass]) => ((lastPass ?? 0) > round ? unit : []));
  return {
    start: readJson(startSchema, latest?.start ?? null),
    finished: passedAfter(0),
    passed: passedAfter(latest?.afterRound ?? 0),
    learnt: units.flatMap(([unit, , isLearnt]) => (isLearnt ? unit : [])),
    passes,
  };
}

export async function courseHistory(records: Records, learnerId: string): Promise<StoredHistory> {
  const [place, rounds, work, skills] = await Promise.all([
    coursePlace(records, learnerId),
    recentRounds(records, learnerId),
    recentWork(records, learnerId),
    skillRecord(records, learnerId),
  ]);
  return { ...place, rounds, work, skills };
}

function recentRounds(records: Records, learnerId: string): Promise<StoredRound[]> {
  const latest = sql`(select one.id from ${everyUnit}, rounds as one where one.id in (
    select id from rounds where learnerId = ${learnerId} and unit = units.value
    order by id desc limit ${RECENT_ROUNDS}))`;
  return records.read((db) =>
    db.select().from(rounds).where(inArray(rounds.id, latest)).orderBy(rounds.id),
  );
}

async function recentWork(records: Records, learnerId: string): Promise<GradedWork[]> {
  const { source, correct, answered, activeMs, localDate } = sessions;
  const rows = await records.read((db) =>
    db
      .select({ source, correct, answered, activeMs, localDate })
      .from(sessions)
      .where(
        and(
          eq(sessions.learnerId, learnerId),
          eq(sessions.kind, 'graded'),
          eq(sessions.isRetry, false),
          gt(answered, 0),
        ),
      )
      .orderBy(desc(sessions.startedAt))
      .limit(RECENT_WORK),
  );
  return rows.reverse().flatMap((row) => {
    const graded = readJson(gradedSchema, row.source);
    return graded && canPassGrade(graded.style) ? { ...row, ...graded } : [];
  });
}

/** The days from `first` to `last` on which Today was done. */
export async function stampedDates(
  records: Records,
  learnerId: string,
  first: string,
  last: string,
): Promise<string[]> {
  const rows = await records.read((db) =>
    db
      .select()
      .from(stamps)
      .where(and(eq(stamps.learnerId, learnerId), between(stamps.localDate, first, last))),
  );
  return rows.map(({ localDate }) => localDate);
}
