import { leastBy } from '../../number/counts';
import { daysBetween, MINUTE_MS } from '../../number/days';
import type { Random } from '../../number/random';
import { DAY_PARTS, type DayPart, type Plan } from '../../session/plan';
import type { Session } from '../../session/session';
import { gateSubjects, hasPassed } from '../../syllabus/course/gates';
import { dependsOn, PATH_UNITS } from '../../syllabus/course/path';
import { GRADES } from '../../syllabus/grades';
import { needsRest, planWeakest, type Room } from './grade-work';
import { openHeadUnits, planHead, subjectsInHead } from './head';
import { spentMs } from './pace';
import { planPaperWork } from './paper-work';
import { gradeInHand, isReached, isReviewable, unitsAhead } from './place';
import type { CourseRecord } from './record';
import { planReview } from './reviews';
import { nextStep, planStep, unitOfSession, type Planning, type Step } from './unit';

const DAY_MS = 10 * MINUTE_MS;
const EXTRA_MS = 5 * MINUTE_MS;
/** However much is due, it gets no more than this, so that time away leaves no backlog. */
const REVIEW_MS = 3 * MINUTE_MS;
const HEAD_MS = MINUTE_MS;
/** A part with less than this left is over. */
const SCRAP_MS = 20_000;
/** Nothing is begun with less than this left, and a unit in hand may run this far over. */
const SLACK_MS = 1.5 * MINUTE_MS;
/** A day stretches to this for a session that should pass a grade. */
const LONG_DAY_MS = 12 * MINUTE_MS;
/** A slow child's ten problems may fit no day at all. They get a longer one this seldom. */
const DAYS_BETWEEN_LONGER = 14;

/** The next few minutes of Today. Undefined once the day is done. */
export function planToday(
  earlier: readonly Session[],
  record: CourseRecord,
  random: Random,
): Plan | undefined {
  const planning = { earlier, record, random };

  const spent = spentMs(earlier);
  const leftOf = (part: DayPart, ms: number): number =>
    ms - spentMs(earlier.filter(({ plan }) => plan.dayPart === part));
  const planners: Record<DayPart, () => Plan | undefined> = {
    review() {
      const ms = leftOf('review', REVIEW_MS);
      return ms > SCRAP_MS ? planReview(planning, ms) : undefined;
    },
    new: () => planNew(planning, openHeadUnits(record).length > 0 ? DAY_MS - HEAD_MS : DAY_MS),
    head() {
      const room = { ms: leftOf('head', HEAD_MS), forPassMs: LONG_DAY_MS - spent };
      return Math.min(room.ms, room.forPassMs) > SCRAP_MS ? planHead(planning, room) : undefined;
    },
  };
  const inHand = DAY_PARTS.indexOf(earlier.at(-1)?.plan.dayPart ?? 'review');
  return DAY_PARTS.slice(inHand).reduce<Plan | undefined>(
    (plan, part) => plan ?? labelled(part, planners[part]()),
    undefined,
  );
}

/** New work alone, for a child who goes on after the stamp. */
export function planExtra(
  earlier: readonly Session[],
  record: CourseRecord,
  random: Random,
): Plan | undefined {
  return labelled('new', planNew({ earlier, record, random }, EXTRA_MS));
}

function labelled(dayPart: DayPart, plan: Plan | undefined): Plan | undefined {
  return plan && { ...plan, dayPart };
}

/** A gate that has been reached, or the next units, or the weakest subject of the grade in hand. */
function planNew(planning: Planning, untilMs: number): Plan | undefined {
  const { earlier, record } = planning;
  const ms = untilMs - spentMs(earlier);
  const step = stepAhead(record);
  const last = earlier.at(-1);
  const isInHand =
    step && last?.plan.dayPart === 'new' && step.step !== 'teach' && unitOfSession(last);
  if (isInHand)
    return ms + SLACK_MS > SCRAP_MS ? planStep(step, planning, ms + SLACK_MS) : undefined;
  if (ms < SLACK_MS) return undefined;
  const paperWork = planPaperWork(planning);
  if (paperWork) return paperWork;

  const inHand = gradeInHand(record, record.hasPro);
  const grade = GRADES.findLast((one) => one >= inHand && isReached(one, record));
  const subjects = grade ? gateSubjects(grade) : [];
  const unpassed = subjects.filter(
    (subject) => grade === inHand && !hasPassed(subject, record.passes),
  );
  const room = roomForGrade(planning, ms);
  if (step) {
    const atGate = needsRest(unpassed, record) ? undefined : planWeakest(unpassed, planning, room);
    return atGate ?? planStep(step, planning, ms);
  }
  const hasNoGateToPass = subjects.length > 0 && unpassed.length === 0;
  return (
    planWeakest(
      hasNoGateToPass ? [...subjects, ...subjectsInHead(record)] : subjects,
      planning,
      room,
    ) ?? planWhileStuck(planning, ms)
  );
}

/** Of the first unit that is not put aside for the day, and needs none that is still to do. */
function stepAhead(record: CourseRecord): Step | undefined {
  const ahead = unitsAhead(record, record.hasPro);
  return ahead
    .filter(
      (unit) => unit.grade === ahead[0]?.grade && !ahead.some((other) => dependsOn(unit, other)),
    )
    .map((unit) => nextStep(unit, record))
    .find((step) => step !== undefined);
}

function roomForGrade({ earlier, record }: Planning, ms: number): Room {
  const hadLonger = record.work.some(
    ({ activeMs, localDate }) =>
      activeMs > LONG_DAY_MS - REVIEW_MS &&
      daysBetween(localDate, record.today) < DAYS_BETWEEN_LONGER,
  );
  const hasBegun = earlier.some(({ plan }) => plan.dayPart === 'new');
  return { ms, forPassMs: hadLonger || hasBegun ? LONG_DAY_MS - spentMs(earlier) : Infinity };
}

/** Work that the child can do. Only when that runs out is the unit put aside taught afresh. */
function planWhileStuck(planning: Planning, roomMs: number): Plan | undefined {
  const { earlier, record } = planning;
  const worked = earlier.map(unitOfSession);
  const [stalest] = leastBy(
    PATH_UNITS.filter(
      (unit) => isReviewable(unit, record, record.hasPro) && !worked.includes(unit),
    ).reverse(),
    ({ id }) => record.rounds.findLastIndex(({ unit }) => unit === id),
  );
  if (stalest) return planStep({ unit: stalest, step: 'review' }, planning, roomMs);
  const [unit] = unitsAhead(record, record.hasPro);
  return unit && planStep({ unit, step: 'teach' }, planning, roomMs);
}
