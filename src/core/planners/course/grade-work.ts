import { leastBy, sum } from '../../number/counts';
import { daysBetween } from '../../number/days';
import { PRACTICE, type Plan } from '../../session/plan';
import { hasPassed, isSameSubject, type Subject } from '../../syllabus/course/gates';
import { GRADES, PASS_SCORE, PROBLEMS_PER_SESSION } from '../../syllabus/grades';
import { planGraded } from '../graded';
import { fitting, paceOf } from './pace';
import type { CourseRecord, GradedWork } from './record';
import type { Planning } from './unit';

const PASS_SHARE = PASS_SCORE / PROBLEMS_PER_SESSION;
/** Below this a subject is a wall, and takes turns with the grade before it. */
const WALL_SHARE = 0.5;
const FORM_ANSWERS = 15;
const WARM_UP_PROBLEMS = 4;
const LEAST_PROBLEMS = 2;
/** After a poor try at a gate, new units have the time for this many days. */
const REST_DAYS = 2;

/** How a subject has lately gone. */
export interface Form {
  readonly answered: number;
  /** From 0 to 1. */
  readonly accuracy: number;
  readonly msEach: number;
}

export interface Room {
  readonly ms: number;
  /** A session that could earn a pass may take this long. */
  readonly forPassMs: number;
}

export function formOf(subject: Subject, work: readonly GradedWork[]): Form | undefined {
  const recent: GradedWork[] = [];
  const total = (count: 'answered' | 'correct' | 'activeMs'): number =>
    sum(recent.map((one) => one[count]));
  for (const one of work.filter((done) => isSameSubject(done, subject)).reverse()) {
    if (total('answered') < FORM_ANSWERS) recent.push(one);
  }
  const answered = total('answered');
  if (answered === 0) return undefined;
  return { answered, accuracy: total('correct') / answered, msEach: total('activeMs') / answered };
}

/** Whether the last try at any of these went badly, a short while ago. */
export function needsRest(subjects: readonly Subject[], { work, today }: CourseRecord): boolean {
  const last = work.findLast((one) => subjects.some((subject) => isSameSubject(one, subject)));
  return last !== undefined && isPoor(last) && daysBetween(last.localDate, today) < REST_DAYS;
}

/** A session that should earn a pass, if one fits. Otherwise the weakest that is least done today. */
export function planWeakest(
  subjects: readonly Subject[],
  planning: Planning,
  room: Room,
): Plan | undefined {
  const { record } = planning;
  const fresh = leastBy(subjects, (subject) => workToday(subject, record).length);
  const [weakest] = leastBy(
    fresh,
    (subject) =>
      Number(hasPassed(subject, record.passes)) + (formOf(subject, record.work)?.accuracy ?? 0),
  );
  const chosen = subjects.find((subject) => isRipe(subject, record, room)) ?? weakest;
  return chosen && planSubject(chosen, planning, room);
}

/** An ordinary graded session if there is room for one, and otherwise its first few problems. */
export function planSubject(wanted: Subject, { record, random }: Planning, room: Room): Plan {
  const { grade, mode } = easedFrom(wanted, record);
  const whole = planGraded({ kind: 'graded', grade, mode, style: 'plain' }, random);
  if (isRipe({ grade, mode }, record, room)) return whole;

  const form = formOf({ grade, mode }, record.work);
  const items =
    form && form.accuracy >= WALL_SHARE
      ? whole.items.slice(0, Math.max(LEAST_PROBLEMS, Math.round(room.ms / form.msEach)))
      : fitting(whole.items, room.ms / paceOf(record.rounds), LEAST_PROBLEMS).slice(
          0,
          WARM_UP_PROBLEMS,
        );
  return items.length === whole.items.length ? whole : { ...whole, items, policy: PRACTICE };
}

function easedFrom(subject: Subject, { work }: CourseRecord): Subject {
  const last = work.findLast(({ mode }) => mode === subject.mode);
  const easier = GRADES[GRADES.indexOf(subject.grade) - 1];
  const wasWall = last?.grade === subject.grade && last.correct < WALL_SHARE * last.answered;
  return wasWall && easier ? { ...subject, grade: easier } : subject;
}

function isRipe(subject: Subject, record: CourseRecord, room: Room): boolean {
  const form = formOf(subject, record.work);
  return (
    form !== undefined &&
    form.accuracy >= PASS_SHARE &&
    form.msEach * PROBLEMS_PER_SESSION <= room.forPassMs &&
    !hasPassed(subject, record.passes) &&
    !workToday(subject, record).some(isPoor)
  );
}

function isPoor({ correct, answered }: GradedWork): boolean {
  return correct < PASS_SHARE * answered;
}

function workToday(subject: Subject, { work, today }: CourseRecord): GradedWork[] {
  return work.filter((one) => one.localDate === today && isSameSubject(one, subject));
}
