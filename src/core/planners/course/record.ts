import * as z from 'zod/mini';

import type { SkillRecord } from '../../coach/mastery';
import { gradeSchema, unitIdSchema, type UnitStep } from '../../session/source';
import type { Subject } from '../../syllabus/course/gates';
import type { UnitId } from '../../syllabus/course/units';
import type { Syllabus } from '../../syllabus/examinations';
import type { Skill } from '../../tasks/skills';

export type RoundVerdict =
  /** Nothing is decided yet. */
  | 'open'
  /** The examples and the guided problems were gone through. */
  | 'taught'
  /** Nine of ten, or a review with no mistake. */
  | 'passed'
  /** Passed, and agreeing with an earlier day. */
  | 'learnt'
  /** A review with one mistake. */
  | 'shaky'
  | 'missed'
  /** Missed, though the answers were right, because the moves were not seen on the beads. */
  | 'unseen';

/** What came of one session of a unit. It is stored then, and never judged again. */
export interface Round {
  readonly unit: UnitId;
  readonly step: UnitStep;
  readonly verdict: RoundVerdict;
  /** Problems that were answered alone, and how many of them earned credit. */
  readonly asked: number;
  readonly credited: number;
  /** The time that it took, and the time that the same items take most children. */
  readonly activeMs: number;
  readonly usualMs: number;
  readonly localDate: string;
}

/** Where Today begins for a learner. */
export const startSchema = z.object({
  /** Taken as known, and not taught. */
  known: z.array(unitIdSchema),
  /** The first gate to work at. */
  grade: gradeSchema,
});
export type Start = z.infer<typeof startSchema>;

/** How far a learner has come. */
export interface Place {
  /** Undefined until the first Today. */
  readonly start: Start | undefined;
  /** The units that have ever been passed. */
  readonly finished: readonly UnitId[];
  /** Those passed since the start was set, so that a start which is moved back teaches them again. */
  readonly passed: readonly UnitId[];
  readonly learnt: readonly UnitId[];
  readonly passes: readonly Subject[];
}

/** One unassisted session of a grade's problems, wherever in the app it was done. */
export interface GradedWork extends Subject {
  readonly correct: number;
  readonly answered: number;
  readonly activeMs: number;
  readonly localDate: string;
}

/** What the course reads from the records. None of it grows with the years. */
export interface CourseHistory extends Place {
  /** The latest `RECENT_ROUNDS` of each unit, oldest first. */
  readonly rounds: readonly Round[];
  /** The latest `RECENT_WORK` sessions, oldest first. */
  readonly work: readonly GradedWork[];
  readonly skills: SkillRecord;
}

/** All that the course is planned from. */
export interface CourseRecord extends CourseHistory {
  /** The local date. */
  readonly today: string;
  readonly hasPro: boolean;
  /** Whose papers the learner will sit. */
  readonly syllabus: Syllabus;
  /** The units whose review is due, the most pressing first. */
  readonly due: readonly UnitId[];
  /** The units' skills that need work, the worst first. Table facts have their own map. */
  readonly slipping: readonly Skill[];
  readonly solid: ReadonlySet<Skill>;
}

export const RECENT_ROUNDS = 12;
export const RECENT_WORK = 100;
