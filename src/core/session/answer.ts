import type { Reading } from './marking';
import type { Technique } from '../soroban/moves';
import type { Problem } from '../tasks/task';
import type { Trace } from '../soroban/trace';

/** How one attempt went for one technique. */
export interface TechniqueTally {
  readonly technique: Technique;
  readonly tries: number;
  readonly slips: number;
  readonly activeMs: number;
}

/** A marked attempt at one problem. */
export interface Answer {
  readonly problem: Problem;
  /** Null when the time ran out first. */
  readonly reading: Reading | null;
  readonly isCorrect: boolean;
  readonly activeMs: number;
  /** Null when no abacus was on screen. */
  readonly trace: Trace | null;
}
