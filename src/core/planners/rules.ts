import { flashRowOf } from '../syllabus/dan';
import { EXAM, type PaperRules } from '../syllabus/exam';
import { FADES, gradeOf, modeOf, type Exercise, type Fade } from './exercise';
import {
  disciplineOf,
  gradeNeedsPro,
  GRADES,
  PASS_SCORE,
  PROBLEMS_PER_SESSION,
  rodCountOf,
} from '../syllabus/grades';
import { LADDER, type FlashRow } from '../syllabus/ladder';

/** All that the one session machine and its screen need to know of an exercise. */
export interface Rules extends PaperRules {
  readonly input: 'abacus' | 'keypad';
  readonly rodCount: number;
  /** Set when the terms are flashed. */
  readonly flashIntervalMs: number | undefined;
  /** Set when a faded abacus stands beside the keypad. */
  readonly fade: Fade | undefined;
  readonly isGuided: boolean;
  readonly isReadAloud: boolean;
  readonly marksAtEnd: boolean;
}

/** The outcome of a finished session. */
export interface Outcome {
  readonly correct: number;
  readonly total: number;
  readonly isRetry: boolean;
}

const ORDINARY: PaperRules = { problems: PROBLEMS_PER_SESSION, passScore: PASS_SCORE };

export function rulesOf(exercise: Exercise): Rules {
  const discipline = disciplineOf(modeOf(exercise));
  const style = exercise.kind === 'graded' ? exercise.style : 'plain';
  return {
    ...(exercise.kind === 'exam' ? EXAM[discipline] : ORDINARY),
    input: discipline === 'abacus' && style !== 'own-soroban' ? 'abacus' : 'keypad',
    rodCount: rodCountOf(gradeOf(exercise) ?? GRADES[0]),
    flashIntervalMs: flashRowOf(exercise)?.flashIntervalMs,
    fade: FADES.find((fade) => fade === style),
    isGuided: style === 'guided',
    isReadAloud: style === 'read-aloud',
    marksAtEnd: exercise.kind === 'exam',
  };
}

function isUnassisted(exercise: Exercise): boolean {
  return exercise.kind === 'graded' && ['plain', 'own-soroban'].includes(exercise.style);
}

/** Whether the session earns the pass stamp. */
export function isPass(exercise: Exercise, { correct, total, isRetry }: Outcome): boolean {
  const { problems, passScore } = rulesOf(exercise);
  const canPass = isUnassisted(exercise) || exercise.kind === 'exam' || exercise.kind === 'dan';
  return canPass && !isRetry && total === problems && correct >= passScore;
}

/** Whether the session also counts as passing its grade and mode. */
export function passesGrade(exercise: Exercise, outcome: Outcome): boolean {
  return isUnassisted(exercise) && isPass(exercise, outcome);
}

export function needsPro(exercise: Exercise): boolean {
  const grade = gradeOf(exercise);
  if (grade !== undefined) return gradeNeedsPro(grade);
  const row = flashRowOf(exercise);
  if (!row) return false;
  return !GRADES.some((free) => !gradeNeedsPro(free) && fitsWithin(row, LADDER.flash[free]));
}

/** Whether every list of `row` is part of some list of `limit`, and no faster. */
function fitsWithin(row: FlashRow, limit: FlashRow): boolean {
  const paddedDigits = row.terms * row.digitsMax + (limit.terms - row.terms) * limit.digitsMin;
  return (
    row.flashIntervalMs >= limit.flashIntervalMs &&
    row.terms <= limit.terms &&
    row.digitsMax <= limit.digitsMax &&
    paddedDigits <= (limit.totalDigits ?? Infinity)
  );
}

/** The wrong ones of an examination are retried as ordinary practice. */
export function retryExerciseOf(exercise: Exercise): Exercise {
  if (exercise.kind !== 'exam') return exercise;
  return { kind: 'graded', grade: exercise.grade, mode: exercise.mode, style: 'plain' };
}

const MASTERY_SCORE = 9;

/** The step after a mastered level of fading beads: fainter beads, and at last none. */
export function nextFadeExercise(exercise: Exercise, outcome: Outcome): Exercise | undefined {
  const { fade } = rulesOf(exercise);
  if (exercise.kind !== 'graded' || !fade) return undefined;
  if (outcome.isRetry || outcome.correct < MASTERY_SCORE) return undefined;
  return { ...exercise, style: FADES[FADES.indexOf(fade) + 1] ?? 'plain' };
}
