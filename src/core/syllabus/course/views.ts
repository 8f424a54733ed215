import type { Technique } from '../../soroban/moves';
import { gradeNeedsPro } from '../grades';
import type { Stage } from './stages';
import { UNITS, type Unit } from './units';

// The drills and the two lessons are the course's own units, gathered another way.

export const LESSONS = ['mul', 'div'] as const;
export type Lesson = (typeof LESSONS)[number];

const LESSON_STAGES: readonly Stage[] = [
  'multiplying',
  'bigger',
  'dividing',
  'longer',
  'longDivision',
];

export function unitsOfLesson(lesson: Lesson): Unit[] {
  return UNITS.filter(
    ({ stage, exercise }) =>
      LESSON_STAGES.includes(stage) && exercise.kind === 'long-work' && exercise.op === lesson,
  );
}

export function unitsOfDrill(technique: Technique): Unit[] {
  return UNITS.filter(
    ({ exercise }) => exercise.kind === 'moves' && exercise.technique === technique,
  );
}

/** A unit follows its grade's lock, unless one of the lessons, which are wholly free, holds it. */
export function unitNeedsPro(unit: Unit): boolean {
  return gradeNeedsPro(unit.grade) && !LESSONS.flatMap(unitsOfLesson).includes(unit);
}

/** Graded sessions stay whole and above zero, so passing one says nothing of these units. */
export function isOnlyInExams({ stage }: Unit): boolean {
  return stage === 'decimals' || stage === 'belowZero';
}
