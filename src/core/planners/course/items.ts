import { decimal } from '../../number/decimal';
import { digitCount } from '../../number/digits';
import type { Random } from '../../number/random';
import { FADES, type Item } from '../../session/item';
import { wholeFrame, type Frame } from '../../soroban/soroban';
import { skillsTaughtBy } from '../../syllabus/course/path';
import { UNITS, type Unit } from '../../syllabus/course/units';
import type { Limits } from '../../tasks/course/case';
import { casesOf } from '../../tasks/course/cases';
import { choicesFor } from '../../tasks/course/choices';
import { deal, type Dealt } from '../../tasks/course/deal';
import { ownSkills, type Exercise } from '../../tasks/course/exercise';
import { skillsOfPart, type Skill } from '../../tasks/skills';
import { solve } from '../../tasks/solution';
import { PLAIN_PLACES, type Task } from '../../tasks/task';

/** Few rods, so that the beads are large. */
const FEW_RODS = 3;
const LONG_WORK_RODS = 5;
const DECIMAL_RODS = 7;
const YEN_PLACES_WORKED = 2;
const PROBLEMS_PER_FADE = 4;

interface Order extends Partial<Limits> {
  readonly help: 'guided' | 'alone';
  readonly count: number;
  /** What the child has just had of this unit. */
  readonly after: readonly Item[];
  /** How many problems of the ten have been answered. */
  readonly asked?: number;
  /** Keeps to these moves, if the unit has any of them. */
  readonly focus?: readonly Skill[];
}

export function examplesOf({ exercise, examples }: Unit, random: Random): Item[] {
  return examples.map((task) => itemOf(exercise, { task }, 'watch', random));
}

export function problemsOf(unit: Unit, order: Order, random: Random): Item[] {
  const { help, count, after, asked = 0, focus = [] } = order;
  const limits = {
    level: order.level ?? (help === 'guided' ? 'bare' : 'full'),
    allowed: order.allowed ?? skillsTaughtBy(UNITS.slice(0, unit.number)),
  };
  const cases = casesOf(unit.exercise);
  const focused = cases.filter(({ group }) => focus.includes(group));
  return deal(focused.length > 0 ? focused : cases, count, limits, after, random).map(
    (dealt, index) => itemOf(unit.exercise, dealt, help, random, asked + index),
  );
}

export function itemOf(
  exercise: Exercise,
  dealt: Dealt,
  help: Item['help'],
  random: Random,
  nth = 0,
): Item {
  const { task } = dealt;
  const onBeads = (rods: number): Item['input'] => ({
    kind: 'beads',
    frame: wholeFrame(rods),
    // Clearing needs something to clear.
    ...(task.operands[0] === '0' && { start: decimal(random.int(2, 4)) }),
  });
  const choices = (): Item['input'] => ({ kind: 'choices', choices: choicesFor(task, random) });
  const choicesThenKeypad = (): Item['input'] =>
    help === 'alone' ? { kind: 'keypad' } : choices();
  const put = (input: Item['input'], prompt: Item['prompt'] = { kind: 'written' }): Item => ({
    ...dealt,
    skills: skillsIn(exercise, task),
    prompt,
    input,
    help,
    isTaught: true,
  });

  switch (exercise.kind) {
    case 'numbers':
      return task.op === 'set' ? put(onBeads(FEW_RODS)) : put(choices(), { kind: 'pictured' });
    case 'pairs':
      return put(choices());
    case 'moves':
      return put(onBeads(Math.max(FEW_RODS, digitCount(decimal(exercise.most)))));
    case 'facts':
      return put(choicesThenKeypad());
    case 'long-work':
      return put(onBeads(LONG_WORK_RODS));
    case 'point':
    case 'rounding':
    case 'below-zero': {
      const frame = writtenFrame(exercise, task);
      if (help === 'watch') return put({ kind: 'beads', frame });
      // Alone, it is put just as an examination puts it.
      return { ...put({ kind: 'keypad', frame, decimals: true }), isTaught: help === 'guided' };
    }
    case 'picture':
      return put(choices(), { kind: 'pictured', shownMs: exercise.shownMs });
    case 'fading': {
      const fade = FADES[Math.floor(nth / PROBLEMS_PER_FADE)];
      return put(
        help === 'alone'
          ? { kind: 'keypad', frame: wholeFrame(FEW_RODS), fade }
          : onBeads(FEW_RODS),
      );
    }
    case 'flash':
      return help === 'watch'
        ? put(onBeads(FEW_RODS))
        : put(choicesThenKeypad(), { kind: 'flashed', intervalMs: exercise.intervalMs });
  }
}

/** The same rods for every problem of a kind, so that they do not tell where the point goes. */
function writtenFrame({ kind }: Exercise, task: Task): Frame {
  if (!('places' in task)) return wholeFrame(LONG_WORK_RODS);
  const places = task.isYen ? YEN_PLACES_WORKED : PLAIN_PLACES + Number(kind === 'rounding');
  return { rodCount: DECIMAL_RODS, unitRod: places };
}

/** Those of the exercise's own skills that this task needs. */
function skillsIn(exercise: Exercise, task: Task): Skill[] {
  const own = ownSkills(exercise);
  if (own.length === 1) return [...own];
  // A first term is only set.
  const needed = solve(task)
    .slice(Number(task.op === 'list'))
    .flatMap(skillsOfPart);
  return own.filter((skill) => needed.includes(skill));
}
