import type { Grade } from '../grades';

/** Each stage, and the grade that it leads up to. Work in the head goes on beside them all. */
export const STAGES = {
  numbers: 10,
  simple: 10,
  five: 10,
  ten: 10,
  combined: 9,
  across50: 9,
  tables: 9,
  multiplying: 9,
  bigger: 8,
  dividing: 8,
  longer: 7,
  longDivision: 6,
  decimals: 3,
  belowZero: 2,
  head: 10,
} as const satisfies Record<string, Grade>;
export type Stage = keyof typeof STAGES;
