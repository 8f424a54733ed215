import type { Technique } from '../../soroban/moves';
import { moveSkill, type Skill } from '../skills';
import { factsOfTables } from './facts';
import type { Pattern } from './pattern';

type Span = readonly [least: number, most: number];

/** Sums that each need one of these moves. */
export interface Moves {
  readonly kind: 'moves';
  readonly technique: Technique;
  /** The digits that are added, or taken away if negative. */
  readonly amounts: readonly number[];
  /** The rods on which the move is made. */
  readonly rods: readonly number[];
  /** What the abacus reads just before it. */
  readonly from: Span;
  /** How many digits a term has, after the first. */
  readonly lengths: Span;
  /** No running total is greater. */
  readonly most: number;
}

/** Multiplications or divisions on the beads. */
export interface LongWork {
  readonly kind: 'long-work';
  readonly op: 'mul' | 'div';
  /** Of the left factor, or of the quotient. */
  readonly patterns: readonly Pattern[];
  /** The right factor, or the divisor. */
  readonly by: Span;
  /** Every problem needs the first of these. */
  readonly skills: readonly [Skill, ...Skill[]];
  /** Whether a quotient digit leaves a remainder for the next. Either may, if this is not set. */
  readonly carries?: boolean;
}

/** The two numbers of a product or a quotient. Money is written with ¥ before the first. */
export type Shape = readonly [left: Pattern, right: Pattern];

/** What a unit practises, as a row of data. */
export type Exercise =
  | Moves
  | LongWork
  // The beads are the working of these three, and the answer is typed.
  | { readonly kind: 'point'; readonly op: 'mul' | 'div'; readonly shapes: readonly Shape[] }
  | { readonly kind: 'rounding'; readonly mul: readonly Shape[]; readonly div: readonly Shape[] }
  | { readonly kind: 'below-zero' }
  // To set and to read. Setting 0 is clearing.
  | { readonly kind: 'numbers'; readonly patterns: readonly Pattern[] }
  | { readonly kind: 'pairs'; readonly whole: number }
  | { readonly kind: 'facts'; readonly op: 'mul' | 'div'; readonly tables: readonly number[] }
  | { readonly kind: 'picture'; readonly patterns: readonly Pattern[]; readonly shownMs: number }
  | { readonly kind: 'fading' }
  | { readonly kind: 'flash'; readonly intervalMs: number };

/** What an exercise is there to practise. */
export function ownSkills(exercise: Exercise): readonly Skill[] {
  switch (exercise.kind) {
    case 'moves':
      return exercise.amounts.map((amount) => moveSkill({ ...exercise, amount }));
    case 'long-work':
      return exercise.skills;
    case 'facts':
      return exercise.op === 'mul'
        ? factsOfTables(exercise.tables).map(({ skill }) => skill)
        : ['tables-backwards'];
    case 'pairs':
      return [`pair:${exercise.whole}`];
    case 'point':
      return [`point:${exercise.op}`];
    case 'rounding':
    case 'below-zero':
    case 'numbers':
    case 'picture':
    case 'fading':
    case 'flash':
      return [exercise.kind];
  }
}
