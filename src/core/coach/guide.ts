import { minus, plus, shift, type Decimal } from '../number/decimal';
import { digitAt, placesOf } from '../number/digits';
import { isRightOnBeads } from '../session/marking';
import {
  digitStep,
  movesBetween,
  movesOnRod,
  strokeAt,
  valueAfter,
  type BeadMove,
  type DigitStep,
} from '../soroban/moves';
import { isFiveDown, onesUp } from '../soroban/rods';
import { momentsOf, type Trace } from '../soroban/trace';
import { solve, type Part } from '../tasks/solution';
import type { Task } from '../tasks/task';

/** Where a guided child stands on the way to an answer. */
export interface Guide {
  /** Undefined when only some parts of a task are gone through. */
  readonly task?: Task;
  /** The way, which in a division follows the child's own guesses. */
  readonly parts: readonly Part[];
  /** The part in hand; the number of parts once all are done. */
  readonly index: number;
  /** The last right total, which Undo goes back to. */
  readonly rightTotal: Decimal;
  /** What the beads read. */
  readonly value: Decimal;
  /** The digit in hand. Undefined while the beads head straight for the part's total. */
  readonly step?: DigitStep;
  readonly isOff: boolean;
  /** Where the child stood before Clear, until the next move. */
  readonly cleared?: Guide;
}

type Way = Pick<Guide, 'task' | 'parts'>;

/** The guide through a whole task, after whatever the child has already done. */
export function guideThrough(task: Task, trace: Trace = []): Guide {
  const start = guideAlong({ task, parts: solve(task) });
  return momentsOf(trace).reduce((guide, { value }) => followBeads(guide, value), start);
}

export function guideAlong(way: Way): Guide {
  return atTotal(way, 0, way.parts[0]?.before ?? '0');
}

/** `isJump` is for beads that were all set at once: by Clear, or by an Undo. */
export function followBeads(guide: Guide, value: Decimal, isJump = false): Guide {
  if (value === guide.value) return guide;
  if (isJump && value === guide.cleared?.value) return guide.cleared;
  const isClear = isJump && value === '0' && guide.rightTotal !== '0' && guide.task;
  if (isClear) return { ...guideThrough(guide.task), cleared: guide };

  const guessed = withOwnGuess(guide, value);
  const estimate = guessed?.parts[guessed.index - 1];
  const isFairGuess =
    guessed &&
    estimate?.purpose.kind === 'estimate' &&
    // Taking a product off can pass through the very total that the guess left.
    digitAt(value, estimate.rod) !== digitAt(guide.value, estimate.rod) &&
    !guessed.parts.some(({ purpose }, at) => at >= guessed.index && purpose.kind === 'raise');
  const placed =
    isFairGuess && guessed.rightTotal === value
      ? guessed
      : (inPart(guide, value) ?? further(guide, value) ?? guessed);
  if (placed) return placed;
  if (guide.task && isRightOnBeads(guide.task, value))
    return atTotal(guide, guide.parts.length, value);
  return { ...guide, value, isOff: true, cleared: undefined };
}

/** What the hand should do next. Nothing while the beads are off the way, or all is done. */
export function nextStroke({ parts, index, step, value, isOff }: Guide): BeadMove[] {
  const part = parts[index];
  if (!part || isOff) return [];
  if (!step) return strokeAt(movesBetween(value, part.after), 0);
  const after = valueAfter(step.before, step);
  const rods = [...new Set(step.moves.map(({ rod }) => rod))];
  return strokeAt(
    rods.flatMap((rod) => movesOnRod(rod, digitAt(value, rod), digitAt(after, rod))),
    0,
  );
}

const DELAY_PER_RIGHT_MS = 600;
const LONGEST_DELAY_MS = 4000;

/** The better the child does, the longer the hand waits to be needed. */
export function handDelayMs(problemsRight: number): number {
  return Math.min(LONGEST_DELAY_MS, problemsRight * DELAY_PER_RIGHT_MS);
}

function atTotal({ task, parts }: Way, index: number, total: Decimal): Guide {
  const part = parts[index];
  if (part?.after === total) return atTotal({ task, parts }, index + 1, total);
  const step = part && stepsLeft(part, total)?.[0];
  return { task, parts, index, rightTotal: total, value: total, step, isOff: false };
}

/** A part's digits may go on in any order. Undefined unless `total` has just some of them. */
function stepsLeft(part: Part, total: Decimal): DigitStep[] | undefined {
  const change = minus(total, part.before);
  const left = part.steps.filter(({ rod }) => digitAt(change, rod) === 0);
  if (left.reduce(valueAfter, total) !== part.after) return undefined;
  return left.map(({ rod, amount }) => digitStep(total, rod, amount));
}

function inPart(guide: Guide, value: Decimal): Guide | undefined {
  const { parts, index, rightTotal } = guide;
  const part = parts[index];
  if (!part) return value === rightTotal ? atTotal(guide, index, value) : undefined;
  const steps = stepsLeft(part, rightTotal) ?? [];
  const isAhead = (stepsLeft(part, value)?.length ?? Infinity) < steps.length;
  if (isAhead || value === rightTotal) return atTotal(guide, index, value);
  const step = steps.find((each) => isBetween(value, rightTotal, valueAfter(rightTotal, each)));
  if (step ?? isBetween(value, rightTotal, part.after))
    return { ...guide, value, step, isOff: false, cleared: undefined };
  return stepsLeft(part, value) && atTotal(guide, index, value);
}

function further(guide: Guide, value: Decimal): Guide | undefined {
  const index = guide.parts.findIndex(({ after }, at) => at > guide.index && after === value);
  return index === -1 ? undefined : atTotal(guide, index, value);
}

/** The way on from the quotient digit that the child has put down, if the beads are on it. */
function withOwnGuess(guide: Guide, value: Decimal): Guide | undefined {
  const { task, parts, index } = guide;
  const first = parts.findIndex(({ stage }) => stage === parts[index]?.stage);
  const estimate = parts[first];
  if (!task || estimate?.purpose.kind !== 'estimate') return undefined;
  const digit = digitAt(value, estimate.rod);
  if (digit === 0 || digit > estimate.purpose.firstGuess) return undefined;

  const own = solve(task, ({ stage, firstGuess }) =>
    stage === estimate.stage ? digit : firstGuess,
  );
  const way = {
    task,
    parts: [...parts.slice(0, first), ...own.filter(({ stage }) => stage >= estimate.stage)],
  };
  const set = atTotal(way, first, plus(estimate.before, shift(digit, estimate.rod)));
  return inPart(set, value) ?? further(set, value);
}

/** Beads may move in any order, and one at a time. */
function isBetween(value: Decimal, from: Decimal, to: Decimal): boolean {
  return placesOf(value, from, to).every((rod) =>
    [onesUp, isFiveDown].every((read) => {
      const at = (total: Decimal): number => Number(read(digitAt(total, rod)));
      return (at(value) - at(from)) * (at(value) - at(to)) <= 0;
    }),
  );
}
