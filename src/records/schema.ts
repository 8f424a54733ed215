import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { TechniqueTally } from '../core/session/answer';
import type { Exercise } from '../core/planners/exercise';
import type { Grade, Mode } from '../core/syllabus/grades';
import type { Problem } from '../core/tasks/task';
import type { Trace } from '../core/soroban/trace';

// Times are ISO 8601 in UTC. A local date is YYYY-MM-DD where the device was at that moment.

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

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    learnerId: owner(),
    exercise: text({ mode: 'json' }).$type<Exercise>().notNull(),
    // The next three repeat the exercise, so that they can be indexed.
    kind: text().$type<Exercise['kind']>().notNull(),
    grade: integer().$type<Grade>(),
    mode: text().$type<Mode>().notNull(),
    isRetry: flag(),
    parentSessionId: text(),
    startedAt: text().notNull(),
    endedAt: text(),
    /** That of its last answer. */
    localDate: text().notNull(),
    activeMs: integer().notNull(),
    correct: integer().notNull().default(0),
    total: integer().notNull(),
    passed: flag(),
    passesGrade: flag(),
  },
  (table) => [
    index('sessions_by_time').on(table.learnerId, table.startedAt),
    index('sessions_by_kind').on(table.learnerId, table.kind, table.startedAt),
    index('sessions_by_end').on(table.endedAt),
  ],
);

/** SQLite uses a partial index only for a query that repeats its condition literally. */
export const hasTallies = sql`tallies != '[]'`;

export const attempts = sqliteTable(
  'attempts',
  {
    id: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    learnerId: owner(),
    order: integer().notNull(),
    problemJson: text({ mode: 'json' }).$type<Problem>().notNull(),
    correctAnswer: integer().notNull(),
    userAnswer: integer(),
    unitRod: integer().notNull(),
    leftOver: integer().notNull(),
    isCorrect: flag(),
    isRetry: flag(),
    answeredAt: text().notNull(),
    localDate: text().notNull(),
    activeMs: integer().notNull(),
    trace: text({ mode: 'json' }).$type<Trace>(),
    tallies: text({ mode: 'json' }).$type<readonly TechniqueTally[]>().notNull(),
  },
  (table) => [
    uniqueIndex('attempts_by_session').on(table.sessionId, table.order),
    // Covers the daily figures, so that they never read a row's trace.
    index('attempts_by_day').on(
      table.learnerId,
      table.localDate,
      table.isRetry,
      table.isCorrect,
      table.activeMs,
    ),
    // Partial, so that years of mental practice need not be read past to find work on the beads.
    index('attempts_with_tallies').on(table.learnerId, table.answeredAt).where(hasTallies),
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
