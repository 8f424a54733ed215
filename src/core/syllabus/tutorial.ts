import { decimal, type Decimal } from '../number/decimal';
import { termSteps, type BeadMove } from '../soroban/moves';

export interface TutorialStep {
  readonly index: number;
  /** Where the beads start: the left-hand number of a sum, otherwise 0. */
  readonly start: Decimal;
  readonly change: Decimal;
  readonly targetValue: Decimal;
  readonly rods: number;
}

const TASKS = [
  [0, 3],
  [0, 5],
  [0, 7],
  [0, 62],
  [1, 7],
  [9, -6],
  [4, 1],
  [3, 4],
  [9, 1],
  [8, 7],
  [7, -3],
  [12, -9],
] as const;

export const TUTORIAL_STEPS: readonly TutorialStep[] = TASKS.map(([start, change], at) => ({
  index: at + 1,
  start: decimal(start),
  change: decimal(change),
  targetValue: decimal(start + change),
  rods: 3,
}));

export function demonstrationOf({ start, change }: TutorialStep): BeadMove[] {
  return termSteps(start, change).flatMap(({ moves }) => moves);
}
