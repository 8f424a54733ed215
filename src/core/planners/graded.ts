import type { Random } from '../number/random';
import type { Item } from '../session/item';
import { PRACTICE, type Plan } from '../session/plan';
import type { Style } from '../session/source';
import { wholeFrame } from '../soroban/soroban';
import {
  disciplineOf,
  PASS_SCORE,
  PROBLEMS_PER_SESSION,
  rodCountOf,
  type Grade,
  type Mode,
} from '../syllabus/grades';
import { LADDER } from '../syllabus/ladder';
import { composeTasks } from './compose';
import type { WishFor } from './wish';

interface Subject {
  readonly grade: Grade;
  readonly mode: Mode;
  readonly style: Style;
}

/** Only unassisted work passes a grade. */
export function canPassGrade(style: Style): boolean {
  return style === 'plain' || style === 'own-soroban';
}

export function planGraded(source: WishFor<'graded'>, random: Random): Plan {
  const { grade, mode, style } = source;
  return {
    source,
    items: gradedItems(source, PROBLEMS_PER_SESSION, random),
    policy: canPassGrade(style)
      ? { ...PRACTICE, passScore: PASS_SCORE, earns: { kind: 'grade', grade, mode } }
      : PRACTICE,
  };
}

export function gradedItems(subject: Subject, count: number, random: Random): Item[] {
  const { grade, mode, style } = subject;
  return composeTasks(grade, mode, count, random).map((task) => ({
    task,
    skills: [`${mode}:${grade}`],
    prompt: promptOf(subject),
    input: inputOf(subject),
    help: style === 'guided' ? 'guided' : 'alone',
  }));
}

export function promptOf({ grade, mode, style }: Subject): Item['prompt'] {
  if (mode === 'flash') return { kind: 'flashed', intervalMs: LADDER.flash[grade].flashIntervalMs };
  return { kind: style === 'read-aloud' ? 'spoken' : 'written' };
}

function inputOf({ grade, mode, style }: Subject): Item['input'] {
  const frame = wholeFrame(rodCountOf(grade));
  switch (style) {
    case 'plain':
    case 'guided':
    case 'read-aloud':
      return disciplineOf(mode) === 'abacus' ? { kind: 'beads', frame } : { kind: 'keypad' };
    case 'own-soroban':
      return { kind: 'keypad' };
    case 'faint':
    case 'touch':
    case 'frame':
      return { kind: 'keypad', frame, fade: style };
  }
}
