import { and, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';

import { habitsOf } from '@/core/coach/habits';
import { ROWS_PER_SKILL, type SkillRecord } from '@/core/coach/mastery';
import { SLIP_KINDS, type SlipKind } from '@/core/coach/slips';
import { planSchema } from '@/core/session/plan';
import type { Problem } from '@/core/session/score';
import type { Skill } from '@/core/tasks/skills';

import { attemptOfRow } from './chains';
import type { Transaction } from './connection';
import type { Records } from './database';
import { attempts, evidence, plans } from './schema';
import { readJson } from './stored-json';

type PackedRow = [
  answeredAt: string,
  tries: number,
  slips: number,
  doubts: number,
  activeMs: number,
];

/** The learner's latest evidence on these skills, or on all. Its cost does not grow with the years. */
export async function skillRecord(
  records: Records,
  learnerId: string,
  skills?: readonly Skill[],
): Promise<SkillRecord> {
  // Hops through the index from skill to skill, where `distinct` would read all of it.
  const nextSkill = (after: SQL): SQL =>
    sql`(select min(skill) from evidence where learnerId = ${learnerId} and skill > ${after})`;
  const names = skills
    ? sql`select value from json_each(${JSON.stringify(skills)})`
    : sql`select ${nextSkill(sql`''`)} union all select ${nextSkill(sql`name`)} from names where name is not null`;
  // One text for each skill crosses to JavaScript far faster than thousands of rows.
  const packed = await records.read((db) =>
    db.values<[Skill, string]>(sql`
      with recursive names(name) as (${names})
      select name, (
        select json_group_array(json_array(answeredAt, tries, slips, doubts, activeMs)) from (
          select * from evidence where learnerId = ${learnerId} and skill = name
          order by answeredAt desc limit ${ROWS_PER_SKILL}))
      from names where name is not null`),
  );
  return packed
    .flatMap(([skill, rows]) =>
      (JSON.parse(rows) as PackedRow[]).map(([answeredAt, tries, slips, doubts, activeMs]) => ({
        skill,
        answeredAt,
        tries,
        slips,
        doubts,
        activeMs,
      })),
    )
    .sort(
      (one, other) =>
        Number(one.answeredAt < other.answeredAt) - Number(one.answeredAt > other.answeredAt),
    );
}

const ATTEMPTS_FOR_HABITS = 200;

/** The kinds of slip that the learner has certainly made of late, commonest first. */
export async function knownHabits(records: Records, learnerId: string): Promise<SlipKind[]> {
  const rows = await records.read((db) => {
    const recent = db
      .select({ id: attempts.id })
      .from(attempts)
      .where(eq(attempts.learnerId, learnerId))
      .orderBy(desc(attempts.localDate))
      .limit(ATTEMPTS_FOR_HABITS);
    return db
      .select({ name: evidence.slipKind })
      .from(evidence)
      .where(and(inArray(evidence.attemptId, recent), isNotNull(evidence.slipKind)));
  });
  return habitsOf(rows.flatMap(({ name }) => SLIP_KINDS.find((kind) => kind === name) ?? []));
}

/** Habits look back furthest, and an attempt has at most one row for a skill. */
export const KEPT_PER_SKILL = ATTEMPTS_FOR_HABITS;

/** Of the skills that this attempt showed, deletes the rows that nothing will read again. */
export function dropOldEvidence(tx: Transaction, attemptId: string): Promise<unknown> {
  return tx.run(sql`delete from evidence where rowid in (
    select stale.rowid from evidence as seen, evidence as stale
    where seen.attemptId = ${attemptId} and stale.rowid in (
      select rowid from evidence where learnerId = seen.learnerId and skill = seen.skill
      order by answeredAt desc limit -1 offset ${KEPT_PER_SKILL}))`);
}

/** The learner's latest wrong answer in which one of these skills slipped, ready for its review. */
export async function slipExample(
  records: Records,
  learnerId: string,
  skills: readonly Skill[],
): Promise<Problem | undefined> {
  const record = await skillRecord(records, learnerId, skills);
  for (const { skill, answeredAt } of record.filter(({ slips }) => slips > 0)) {
    const ids = sql`(select attemptId from evidence where learnerId = ${learnerId} and skill = ${skill} and answeredAt = ${answeredAt} and slips > 0)`;
    const found = await latestAttempt(
      records,
      and(inArray(attempts.id, ids), eq(attempts.isCorrect, false)),
    );
    if (found?.problem) return found.problem;
  }
  return undefined;
}

/** Its `problem` is undefined if the row, or its plan, cannot be read. */
export async function latestAttempt(
  records: Records,
  where: SQL | undefined,
): Promise<{ row: typeof attempts.$inferSelect; problem: Problem | undefined } | undefined> {
  const found = await records.read((db) =>
    db
      .select({ row: attempts, plan: plans.plan })
      .from(attempts)
      .leftJoin(plans, eq(plans.sessionId, attempts.sessionId))
      .where(where)
      .orderBy(desc(attempts.answeredAt))
      .limit(1)
      .get(),
  );
  if (!found) return undefined;
  const { row, plan } = found;
  const attempt = attemptOfRow(row);
  const item = readJson(planSchema, plan)?.items[row.order];
  return { row, problem: item && attempt && { item, attempt } };
}
