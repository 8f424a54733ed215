import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { Round } from '../core/planners/course/record';
import type { Wish } from '../core/planners/wish';
import type { Ending } from '../core/session/session';
import type { Source } from '../core/session/source';
import type { Syllabus } from '../core/syllabus/examinations';
import type { Discipline, Grade, Mode } from '../core/syllabus/grades';

// Times are ISO 8601 in UTC. A local date is YYYY-MM-DD where the device was at that moment.
// JSON and exact numbers are plain text here, and pass through their schemas as they are read.

const flag = () => integer({ mode: 'boolean' }).notNull();
const owner = () =>
  text()
    .notNull()
    .references(() => learners.id, { onDelete: 'cascade' });

export const learners = sqliteTable('learners', {
  id: text().primaryKey(),
  /** Empty until a parent gives one. */
  name: text().notNull().default(''),
  picture: text({ enum: ['cat', 'rabbit', 'turtle', 'bird', 'fish', 'squirrel'] })
    .notNull()
    .default('cat'),
  grade: integer().$type<Grade>().notNull().default(10),
  lastTutorialStep: integer().notNull().default(0),
  createdAt: text().notNull(),
  preferences: text().notNull().default('{}'),
});

/** One row. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  learnerId: text().notNull(),
  vibration: flag().default(true),
  sound: flag().default(true),
  language: text({ enum: ['device', 'en', 'ja'] })
    .notNull()
    .default('device'),
  readAloudPace: text({ enum: ['slow', 'steady', 'fast'] })
    .notNull()
    .default('steady'),
  /** Null follows the language of the screen. */
  readAloudLanguage: text({ enum: ['en', 'ja'] }),
});

export const chains = sqliteTable(
  'chains',
  {
    id: text().primaryKey(),
    learnerId: owner(),
    wish: text().notNull(),
    /** Repeats the wish, so that it can be indexed. */
    kind: text().$type<Wish['kind']>().notNull(),
    /** Open while it is on the screen, until the child leaves it halfway or sees its result. */
    state: text({ enum: ['open', 'left', 'done'] }).notNull(),
    startedAt: text().notNull(),
    /** That on which its latest session began. */
    localDate: text().notNull(),
  },
  (table) => [
    index('chains_by_time').on(table.learnerId, table.startedAt),
    index('chains_by_kind').on(table.learnerId, table.kind, table.startedAt),
    index('chains_by_state').on(table.state),
  ],
);

// SQLite uses a partial index only for a query that repeats its condition literally.
export const canBeBest = sql`ending = 'finished' and isRetry = 0`;
export const isAnswered = sql`userAnswer is not null`;
export const awaitsCoach = sql`isCoached = 0`;

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    learnerId: owner(),
    chainId: text()
      .notNull()
      .references(() => chains.id, { onDelete: 'cascade' }),
    /** Its place in the chain, from 0. */
    part: integer().notNull(),
    // The next five repeat the plan, so that lists and indexes need not read it.
    source: text().notNull(),
    kind: text().$type<Source['kind']>().notNull(),
    grade: integer().$type<Grade>(),
    mode: text().$type<Mode>(),
    parentSessionId: text(),
    isRetry: flag(),
    startedAt: text().notNull(),
    endedAt: text(),
    ending: text().$type<Ending>(),
    /** That of its last answer. */
    localDate: text().notNull(),
    activeMs: integer().notNull(),
    correct: integer().notNull(),
    answered: integer().notNull(),
    total: integer().notNull(),
    passed: flag(),
    passesGrade: flag(),
    /** Null once it has ended. */
    draft: text(),
  },
  (table) => [
    index('sessions_by_chain').on(table.chainId, table.part),
    index('sessions_by_kind').on(table.learnerId, table.kind, table.startedAt),
    index('sessions_by_day').on(table.learnerId, table.localDate, table.activeMs),
    index('sessions_by_score')
      .on(table.learnerId, table.kind, table.source, table.correct)
      .where(canBeBest),
  ],
);

export const plans = sqliteTable('plans', {
  sessionId: text()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  plan: text().notNull(),
});

export const attempts = sqliteTable(
  'attempts',
  {
    id: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    learnerId: owner(),
    order: integer().notNull(),
    problemJson: text().notNull(),
    correctAnswer: text().notNull(),
    userAnswer: text(),
    /** What the whole abacus read. */
    beads: text(),
    isCorrect: flag(),
    isRetry: flag(),
    /** Whether the coach has drawn its evidence from it. */
    isCoached: flag(),
    answeredAt: text().notNull(),
    localDate: text().notNull(),
    activeMs: integer().notNull(),
    trace: text(),
  },
  (table) => [
    uniqueIndex('attempts_in_order').on(table.sessionId, table.order),
    // Covers the daily figures, so that they never read a row's trace.
    index('attempts_by_day').on(
      table.learnerId,
      table.localDate,
      table.isRetry,
      table.isCorrect,
      table.userAnswer,
    ),
    index('attempts_to_coach').on(table.answeredAt).where(awaitsCoach),
  ],
);

/** What the coach saw of one skill in one attempt. */
export const evidence = sqliteTable(
  'evidence',
  {
    attemptId: text()
      .notNull()
      .references(() => attempts.id, { onDelete: 'cascade' }),
    learnerId: owner(),
    skill: text().notNull(),
    answeredAt: text().notNull(),
    tries: integer().notNull(),
    slips: integer().notNull(),
    doubts: integer().notNull().default(0),
    slipKind: text(),
    activeMs: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.attemptId, table.skill] }),
    index('evidence_by_skill').on(table.learnerId, table.skill, table.answeredAt),
  ],
);

export const gradePasses = sqliteTable(
  'grade_passes',
  {
    learnerId: owner(),
    grade: integer().$type<Grade>().notNull(),
    mode: text().$type<Mode>().notNull(),
    firstPassedAt: text().notNull(),
    localDate: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.learnerId, table.grade, table.mode] })],
);

/** One for each sitting that was passed. It belongs to the learner of its chain. */
export const certificates = sqliteTable(
  'certificates',
  {
    chainId: text()
      .primaryKey()
      .references(() => chains.id, { onDelete: 'cascade' }),
    syllabus: text().$type<Syllabus>().notNull(),
    grade: integer().$type<Grade>().notNull(),
    discipline: text().$type<Discipline>().notNull(),
    localDate: text().notNull(),
  },
  (table) => [index('certificates_by_grade').on(table.syllabus, table.discipline, table.grade)],
);

/** A sitting that was printed, from then until it is marked. Its chain takes its id. */
export const printedPapers = sqliteTable('printed_papers', {
  id: text().primaryKey(),
  learnerId: owner(),
  syllabus: text().$type<Syllabus>().notNull(),
  grade: integer().$type<Grade>().notNull(),
  discipline: text().$type<Discipline>().notNull(),
  localDate: text().notNull(),
  plans: text().notNull(),
});

/** What came of one session of a course unit. They are ordered by id, which no clock can upset. */
export const rounds = sqliteTable(
  'rounds',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    sessionId: text()
      .notNull()
      .unique()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    learnerId: owner(),
    unit: text().$type<Round['unit']>().notNull(),
    step: text().$type<Round['step']>().notNull(),
    verdict: text().$type<Round['verdict']>().notNull(),
    asked: integer().notNull(),
    credited: integer().notNull(),
    activeMs: integer().notNull(),
    usualMs: integer().notNull(),
    localDate: text().notNull(),
  },
  (table) => [
    index('rounds_by_unit').on(table.learnerId, table.unit),
    index('rounds_by_verdict').on(table.learnerId, table.unit, table.verdict, table.step),
  ],
);

/** Where Today begins. A learner's latest row holds. */
export const starts = sqliteTable('starts', {
  id: integer().primaryKey(),
  learnerId: owner(),
  /** The placement check that found it. */
  chainId: text()
    .unique()
    .references(() => chains.id, { onDelete: 'cascade' }),
  start: text().notNull(),
  /** The id of the last round before it. */
  afterRound: integer().notNull(),
});

/** One for each Today that was done. */
export const stamps = sqliteTable(
  'stamps',
  {
    chainId: text()
      .primaryKey()
      .references(() => chains.id, { onDelete: 'cascade' }),
    learnerId: owner(),
    localDate: text().notNull(),
  },
  (table) => [index('stamps_by_day').on(table.learnerId, table.localDate)],
);

/** One row for each version of the purchase service, so that neither can read the other's. */
export const entitlementCache = sqliteTable('entitlement_cache', {
  source: text({ enum: ['local', 'store'] }).primaryKey(),
  proActive: flag(),
  productId: text(),
  expiresAt: text(),
  checkedAt: text().notNull(),
  familyShared: flag(),
  trialUsed: flag().default(false),
});
