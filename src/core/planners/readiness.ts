import { leastBy } from '../number/counts';
import type { Source } from '../session/source';
import { findSubject, papersOf, type Exam, type Syllabus } from '../syllabus/examinations';
import {
  countOf,
  type Paper,
  type PaperSubject,
  type Section,
} from '../syllabus/examinations/paper';
import {
  examPaceMs,
  project,
  type Pace,
  type Projection,
} from '../syllabus/examinations/projection';
import { GRADES, type Grade, type Mode } from '../syllabus/grades';
import { LADDER } from '../syllabus/ladder';
import { canPassGrade } from './graded';

/** Older work says little of a child who is still learning. */
export const RECENT_DAYS = 28;
/** In each subject. Where a paper has fewer, as many as it has are enough. */
const LEAST_ANSWERS = 15;
const LATEST_ANSWERS = 40;
/** A child is ready who would pass on a day this many standard errors worse than usual. */
const BAD_DAY = 1.2;
/** The standard deviation of one problem's time, as a share of the mean. */
const TIME_SPREAD = 0.35;
/** Of the pass mark. */
const NEAR_SHARE = 0.8;

/** The first-try answers of one session in one subject, and the time that they took. */
export interface TimedWork {
  readonly source: Source;
  readonly mode: Mode;
  readonly answered: number;
  readonly correct: number;
  readonly activeMs: number;
}

export interface ExamRecord {
  /** Of the last `RECENT_DAYS`, newest first. */
  readonly work: readonly TimedWork[];
  /** The hardest grade whose abacus mock has been passed. */
  readonly certified: Grade | undefined;
}

export interface SubjectForm {
  readonly mode: Mode;
  readonly answered: number;
  /** How many more answers it would take to tell. */
  readonly lacking: number;
  /** Undefined while any are lacking. */
  readonly pace: Pace | undefined;
  readonly examPaceMs: number;
}

export interface Readiness {
  readonly exam: Exam;
  readonly verdict: 'ready' | 'nearly' | 'notYet' | 'tooLittle';
  readonly subjects: readonly SubjectForm[];
  /** For each paper whose subjects are all known. */
  readonly scores: readonly (Projection & { readonly paper: Paper })[];
  /** The subject that would gain most, and what it lacks. Undefined at full marks. */
  readonly focus: Focus | undefined;
}

interface Focus {
  readonly mode: Mode;
  readonly need: 'speed' | 'accuracy' | 'practice';
}

type PaceOf = (mode: Mode) => Pace | undefined;

/** Equal for sections whose problems are of the same sizes. */
function sizeOf(sections: readonly Pick<Section, 'row'>[]): string {
  return JSON.stringify(sections, (key, value: unknown) => {
    if (key === 'count' || key === 'op' || value === false) return undefined;
    return key === 'shapes' && Array.isArray(value) ? value.map(String).sort() : value;
  });
}

/** Whether it was done alone, against the app's clock, on problems of the paper's sizes. */
function isLike({ source, mode }: TimedWork, subject: PaperSubject): boolean {
  if (mode !== subject.mode) return false;
  const size = sizeOf(subject.sections);
  if (source.kind === 'graded')
    return canPassGrade(source.style) && sizeOf([{ row: LADDER[mode][source.grade] }]) === size;
  const isTimed = source.kind === 'subject' || (source.kind === 'paper' && !source.isOnPaper);
  return isTimed && sizeOf(findSubject({ ...source, mode })?.subject.sections ?? []) === size;
}

function formOf(paper: Paper, subject: PaperSubject, work: readonly TimedWork[]): SubjectForm {
  let [answered, correct, activeMs] = [0, 0, 0];
  for (const one of work) {
    if (answered >= LATEST_ANSWERS || !isLike(one, subject)) continue;
    answered += one.answered;
    correct += one.correct;
    activeMs += one.activeMs;
  }
  const lacking = Math.max(0, Math.min(LEAST_ANSWERS, countOf(subject)) - answered);
  return {
    mode: subject.mode,
    answered,
    lacking,
    pace: lacking > 0 ? undefined : { accuracy: correct / answered, msEach: activeMs / answered },
    examPaceMs: examPaceMs(paper, subject),
  };
}

/** Allows for luck, both in the answers that were seen and in the paper. */
function onBadDay(paper: Paper, forms: readonly SubjectForm[]): PaceOf {
  return (mode) => {
    const subject = paper.subjects.find((one) => one.mode === mode);
    const { pace, answered = 0 } = forms.find((one) => one.mode === mode) ?? {};
    if (!subject || !pace) return undefined;
    // Subjects that share a total even out each other's luck.
    const error =
      BAD_DAY * Math.sqrt((1 / answered + 1 / countOf(subject)) / paper.subjects.length);
    // A short run with no mistake is not certainty.
    const share = (pace.accuracy * answered + 1) / (answered + 2);
    return {
      accuracy: Math.max(0, pace.accuracy - error * Math.sqrt(share * (1 - share))),
      msEach: pace.msEach * (1 + error * TIME_SPREAD),
    };
  };
}

function focusOf(papers: readonly Paper[], paceOf: PaceOf): Focus | undefined {
  const options = papers.flatMap((paper) =>
    paper.subjects.map((subject) => {
      const { mode } = subject;
      const pointsIf = (change: Partial<Pace>): number =>
        project(paper, (other) => {
          const pace = paceOf(other);
          return pace && other === mode ? { ...pace, ...change } : pace;
        })?.points ?? 0;
      const msEach = Math.min(paceOf(mode)?.msEach ?? Infinity, examPaceMs(paper, subject));
      const need = pointsIf({ msEach }) > pointsIf({ accuracy: 1 }) ? 'speed' : 'accuracy';
      return {
        focus: { mode, need },
        gain: pointsIf({ msEach, accuracy: 1 }) - pointsIf({}),
      } as const;
    }),
  );
  const [best] = leastBy(options, ({ gain }) => -gain);
  return best?.gain ? best.focus : undefined;
}

/** How a child would do in a mock examination, under its own pass rule. */
export function readinessFor(exam: Exam, work: readonly TimedWork[]): Readiness {
  const papers = papersOf(exam);
  const subjects = papers.flatMap((paper) => paper.subjects.map((one) => formOf(paper, one, work)));
  const paceOf: PaceOf = (mode) => subjects.find((one) => one.mode === mode)?.pace;
  const scores = papers.flatMap((paper) => {
    const score = paper.subjects.every(({ mode }) => paceOf(mode)) && project(paper, paceOf);
    return score ? { ...score, paper } : [];
  });
  const figures = { exam, subjects, scores };

  const [leastKnown] = leastBy(subjects, ({ lacking }) => -lacking);
  if (leastKnown?.lacking)
    return { ...figures, verdict: 'tooLittle', focus: { mode: leastKnown.mode, need: 'practice' } };

  const isSafe = papers.every(
    (paper) => (project(paper, onBadDay(paper, subjects))?.points ?? 0) >= paper.passScore,
  );
  const isNear = scores.every(({ points, passScore }) => points >= NEAR_SHARE * passScore);
  const unsafe = isNear ? 'nearly' : 'notYet';
  return { ...figures, verdict: isSafe ? 'ready' : unsafe, focus: focusOf(papers, paceOf) };
}

/**
 * The abacus examination that comes next. Of the grades beyond the best certificate that have been
 * worked at, it is the hardest that the child is ready for, or else the easiest that can be judged.
 */
export function nextExam(
  { work, certified }: ExamRecord,
  syllabus: Syllabus,
  gradeInHand: Grade,
): Readiness {
  const at = (grade: Grade): Readiness =>
    readinessFor({ syllabus, grade, discipline: 'abacus' }, work);
  const ahead = GRADES.filter((grade) => grade < (certified ?? Infinity));
  const worked = work.flatMap(({ source }) =>
    'grade' in source && ahead.includes(source.grade) ? source.grade : [],
  );
  const tried = ahead.filter((grade) => worked.includes(grade)).map(at);
  return (
    tried.findLast(({ verdict }) => verdict === 'ready') ??
    tried.find(({ verdict }) => verdict !== 'tooLittle') ??
    at(worked[0] ?? ahead.find((grade) => grade <= gradeInHand) ?? 1)
  );
}
