import { daysBetween } from '../../number/days';
import type { Random } from '../../number/random';
import type { Item } from '../../session/item';
import { PRACTICE, type Plan } from '../../session/plan';
import { problemsIn } from '../../session/score';
import type { Session } from '../../session/session';
import type { UnitStep } from '../../session/source';
import { skillsTaughtBy } from '../../syllabus/course/path';
import { unitOf, type Unit } from '../../syllabus/course/units';
import { unitsOfDrill } from '../../syllabus/course/views';
import { moveSkill, type Skill } from '../../tasks/skills';
import type { WishFor } from '../wish';
import { examplesOf, problemsOf } from './items';
import { isCredited, isPass, totalOf, TRIAL_PROBLEMS, trialOf } from './judge';
import { fitting, paceOf } from './pace';
import type { CourseRecord, Round } from './record';

const GUIDED_PROBLEMS = 3;
const EASIER_PROBLEMS = 3;
const REVIEW_PROBLEMS = 4;
const LEAST_ALONE = 2;
/** The ten come in halves, so that a child who is lost gets help after five. */
const PROBLEMS_AT_ONCE = 5;
/** After longer than this, a unit that was left halfway begins again. */
const MOST_DAYS_HALFWAY = 3;
/** A unit that keeps being missed is left alone for the next day too. */
const MISSES_OF_A_WALL = 3;

/** What every plan of the course is made from. */
export interface Planning {
  /** The sessions of the chain so far. */
  readonly earlier: readonly Session[];
  readonly record: CourseRecord;
  readonly random: Random;
}

export interface Step {
  readonly unit: Unit;
  readonly step: UnitStep;
  /** A review that is to mend something opens with the example, and keeps to these skills. */
  readonly mends?: readonly Skill[];
}

/** One unit, from the path: until it is passed, or has been put aside for the day. */
export function planUnit(
  wish: WishFor<'unit'>,
  earlier: readonly Session[],
  record: CourseRecord,
  random: Random,
): Plan | undefined {
  const unit = unitOf(wish.unit);
  const planning = { earlier, record, random };
  if (earlier.length === 0) return planStep({ unit, step: 'teach' }, planning);
  if (roundsOf(unit, record).slice(-1).some(isPass)) return undefined;
  const step = nextStep(unit, record);
  return step && planStep(step, planning);
}

/**
 * Watch and guided, then alone. A miss brings easier work, and a second miss the unit that this one
 * rests on. Undefined after that, until another day.
 */
export function nextStep(unit: Unit, record: CourseRecord): Step | undefined {
  const rounds = roundsOf(unit, record);
  const last = rounds.at(-1);
  const teach: Step = { unit, step: 'teach' };
  if (!last || isPass(last) || last.step === 'review') return teach;
  if (daysBetween(last.localDate, record.today) > MOST_DAYS_HALFWAY) return teach;
  if (last.verdict === 'open') return { unit, step: last.step };
  if (last.verdict === 'taught') return { unit, step: 'alone' };

  if (rounds.findLast(({ step }) => step !== 'alone')?.step === 'teach')
    return { unit, step: last.verdict === 'unseen' ? 'show' : 'easier' };
  const since = record.rounds.slice(record.rounds.indexOf(last));
  if (unit.restsOn && !since.some((round) => round.unit === unit.restsOn))
    return { unit: unitOf(unit.restsOn), step: 'review', mends: [] };
  const misses = rounds.filter((round) => round.step === 'alone' && round.verdict === 'missed');
  const daysAside = misses.length < MISSES_OF_A_WALL ? 1 : 2;
  return daysBetween(last.localDate, record.today) < daysAside ? undefined : teach;
}

/** The plan of one step, cut to the time that there is for it at this child's pace. */
export function planStep(next: Step, planning: Planning, roomMs = Infinity): Plan {
  const { unit, step } = next;
  const items = itemsOf(next, planning);
  const firstProblem = items.findIndex(({ help }) => help === items.at(-1)?.help);
  const least = firstProblem + (items.at(-1)?.help === 'alone' ? LEAST_ALONE : 1);
  return {
    source: { kind: 'unit', unit: unit.id, step },
    items: fitting(items, roomMs / paceOf(planning.record.rounds), least),
    policy: PRACTICE,
  };
}

function itemsOf({ unit, step, mends }: Step, { earlier, record, random }: Planning): Item[] {
  const rounds = roundsOf(unit, record);
  const last = rounds.at(-1);
  const sessions = earlier.filter((session) => unitOfSession(session) === unit);
  const allowed = unit.stage === 'head' ? movesForHead(record) : undefined;

  const items: Item[] = [];
  const watch = (count?: number): void => {
    const examples = examplesOf(unit, random);
    const apt = examples.filter(({ skills }) => skills.some((skill) => mends?.includes(skill)));
    items.push(...(apt.length > 0 ? apt : examples).slice(0, count));
  };
  const ask = (order: Omit<Parameters<typeof problemsOf>[1], 'after'>): void => {
    const after = [...sessions.flatMap(({ plan }) => plan.items), ...items];
    items.push(...problemsOf(unit, { ...order, allowed, focus: mends, after }, random));
  };

  switch (step) {
    case 'teach':
      watch();
      ask({ help: 'guided', count: GUIDED_PROBLEMS });
      return items;
    case 'alone': {
      const { asked } = totalOf(trialOf(rounds));
      if (last?.localDate !== record.today) watch(1);
      ask({ help: 'alone', count: Math.min(PROBLEMS_AT_ONCE, TRIAL_PROBLEMS - asked), asked });
      return items;
    }
    case 'easier':
      watch();
      ask({ help: 'guided', count: 1 });
      ask({ help: 'alone', count: EASIER_PROBLEMS, level: 'easy' });
      return items;
    case 'show': {
      watch(1);
      const unseen = sessions.slice(-1).flatMap(unseenIn).slice(0, GUIDED_PROBLEMS);
      items.push(...unseen);
      ask({ help: 'guided', count: GUIDED_PROBLEMS - unseen.length, level: 'full' });
      return items.map((item) =>
        item.help === 'watch' ? item : { ...item, help: 'guided', isToShow: true },
      );
    }
    case 'review':
      if (mends || last?.verdict === 'missed' || last?.verdict === 'unseen') {
        watch(1);
        ask({ help: 'guided', count: 1 });
      }
      ask({ help: 'alone', count: REVIEW_PROBLEMS });
      return items;
  }
}

/** Adding one bead is enough to make sums from. */
export function canSumInHead({ solid }: CourseRecord): boolean {
  return solid.has(moveSkill({ technique: 'direct', amount: 1 }));
}

/** The moves that are solid on the beads. A child who opens the unit early gets the simple ones. */
function movesForHead(record: CourseRecord): ReadonlySet<Skill> {
  return canSumInHead(record) ? record.solid : skillsTaughtBy(unitsOfDrill('direct'));
}

function unseenIn(session: Session): Item[] {
  return problemsIn(session)
    .filter((problem) => problem.attempt?.isCorrect && !isCredited(problem))
    .map(({ item }) => item);
}

export function roundsOf({ id }: Unit, { rounds }: CourseRecord): Round[] {
  return rounds.filter(({ unit }) => unit === id);
}

export function unitOfSession({ plan: { source } }: Session): Unit | undefined {
  return 'unit' in source ? unitOf(source.unit) : undefined;
}
