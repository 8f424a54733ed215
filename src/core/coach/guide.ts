import type { Decimal } from '../number/decimal';
import { digitAt, placesOf } from '../number/digits';
import { movesOnRod, strokeAt, valueAfter, type BeadMove, type DigitStep } from '../soroban/moves';
import { isFiveDown, onesUp } from '../soroban/rods';

/** Where a guided child stands among a problem's steps. */
export interface GuidePosition {
  /** The step in hand; the number of steps once all are done. */
  readonly index: number;
  /** The last reading that was on the way, which Undo goes back to. */
  readonly goodValue: Decimal;
  readonly isOff: boolean;
  /** Where the child stood before Clear, until the next move. */
  readonly cleared?: GuidePosition;
}

export const GUIDE_START: GuidePosition = { index: 0, goodValue: '0', isOff: false };

/** The beads of one step may move in any order, and one at a time. */
function isOnTheWay(value: Decimal, step: DigitStep): boolean {
  const after = valueAfter(step.before, step);
  return placesOf(value, step.before, after).every((rod) => {
    const isBetween = (read: (digit: number) => number | boolean): boolean => {
      const at = (reading: Decimal): number => Number(read(digitAt(reading, rod)));
      return (at(value) - at(step.before)) * (at(value) - at(after)) <= 0;
    };
    return isBetween(onesUp) && isBetween(isFiveDown);
  });
}

export function followBeads(
  steps: readonly DigitStep[],
  position: GuidePosition,
  value: Decimal,
  isJump = false,
): GuidePosition {
  const { index, goodValue, cleared } = position;
  if (isJump && cleared) return value === '0' ? position : cleared;
  // Clear starts again. Undo can land on 0 too, halfway through a carry such as 6 + 4.
  const isUndo = position.isOff && value === goodValue;
  if (isJump && value === '0' && !isUndo) return { ...GUIDE_START, cleared: position };
  const step = steps[index];
  if (step && value === valueAfter(step.before, step))
    return { index: index + 1, goodValue: value, isOff: false };
  if (step ? isOnTheWay(value, step) : value === goodValue)
    return { index, goodValue: value, isOff: false };
  return position.isOff ? position : { index, goodValue, isOff: true };
}

/** The next stroke of a step, from beads that are on the way. */
export function nextStroke(step: DigitStep, value: Decimal): BeadMove[] {
  const after = valueAfter(step.before, step);
  const rods = [...new Set(step.moves.map(({ rod }) => rod))];
  return strokeAt(
    rods.flatMap((rod) => movesOnRod(rod, digitAt(value, rod), digitAt(after, rod))),
    0,
  );
}

const DELAY_PER_RIGHT_MS = 600;
const LONGEST_DELAY_MS = 4000;

/** The better the child does, the longer an arrow waits to be needed. */
export function arrowDelayMs(problemsRight: number): number {
  return Math.min(LONGEST_DELAY_MS, problemsRight * DELAY_PER_RIGHT_MS);
}
