import { range } from '../number/counts';
import { TECHNIQUES, type DigitStep, type Technique } from '../soroban/moves';
import { goesBelowZero } from './below-zero';
import type { Entry } from './entry';
import { hasPoint, needsRounding } from './quantity';
import { solve, type Part } from './solution';
import type { Task } from './task';

/**
 * Something that a child can be good at. The coach sees moves, facts and methods on the beads.
 * Any other name on an item, such as `mitori:8`, is a skill that goes by answers alone.
 */
export type Skill = string;

/** One digit by one technique: `ten+8` adds 8 by friends of ten, and `five-3` breaks five. */
export type MoveSkill = `${Technique}${'+' | '-'}${number}`;

/** One of the 81 table facts: `fact:7x8`. */
export type FactSkill = `fact:${number}x${number}`;

export const METHOD_SKILLS = [
  // Each number goes on once, as it is written: its digits, its sign and its rod.
  'enter',
  // Placing a table product: the first, one under ten, and any other.
  'product:first',
  'product:small',
  'product:later',
  // Placing a quotient digit two rods left of the remainder's head, or one.
  'quotient:two-left',
  'quotient:one-left',
  // Choosing a quotient digit: where the first guess is right, and where it must be corrected.
  'quotient:digit',
  'quotient:corrected',
  // Placing the point in a product and in a quotient, and rounding either.
  'point:mul',
  'point:div',
  'rounding',
  // Borrowing a 1, paying it back, and reading a total that is still below zero.
  'below-zero',
] as const;
export type MethodSkill = (typeof METHOD_SKILLS)[number];

export function moveSkill({
  technique,
  amount,
}: Pick<DigitStep, 'technique' | 'amount'>): MoveSkill {
  return `${technique}${amount < 0 ? '-' : '+'}${Math.abs(amount)}`;
}

export function factSkill(left: number, right: number): FactSkill {
  return `fact:${left}x${right}`;
}

/** Every digit, added or taken away, by this technique. */
export function skillsOfTechnique(technique: Technique): MoveSkill[] {
  return range(-9, 9).flatMap((amount) => (amount === 0 ? [] : moveSkill({ technique, amount })));
}

export function techniqueOf(skill: Skill): Technique | undefined {
  return TECHNIQUES.find((technique) => technique === /^(.+)[+-]\d$/.exec(skill)?.[1]);
}

export function isFact(skill: Skill): skill is FactSkill {
  return skill.startsWith('fact:');
}

export function isMethod(skill: Skill): skill is MethodSkill {
  return METHOD_SKILLS.some((method) => method === skill);
}

/** The skill that puts an entry on its proper rod. */
export function placingSkill({ purpose, stage }: Entry): MethodSkill {
  switch (purpose.kind) {
    case 'term':
    case 'dividend':
      return 'enter';
    case 'borrow':
    case 'repay':
      return 'below-zero';
    case 'product':
      if (purpose.left * purpose.right < 10) return 'product:small';
      return stage === 0 ? 'product:first' : 'product:later';
    case 'estimate':
      return purpose.rodsLeft === 2 ? 'quotient:two-left' : 'quotient:one-left';
    case 'lower':
    case 'giveBack':
    case 'raise':
    case 'takeAgain':
      return 'quotient:corrected';
  }
}

/** The skill that finds an entry's amount. */
export function amountSkill(entry: Entry): Skill {
  const { purpose } = entry;
  if (purpose.kind === 'product') return factSkill(purpose.left, purpose.right);
  if (purpose.kind !== 'estimate') return placingSkill(entry);
  return purpose.firstGuess === purpose.rightDigit ? 'quotient:digit' : 'quotient:corrected';
}

/** What a part asks of the head, and then of the fingers at each step. */
export function skillsOfPart(part: Part): Skill[] {
  return [...new Set([amountSkill(part), placingSkill(part)]), ...part.steps.map(moveSkill)];
}

/** What it takes to write the answer from the beads. */
export function readingSkillsOf(task: Task): MethodSkill[] {
  if (goesBelowZero(task.operands)) return ['below-zero'];
  const point = task.op === 'mul' ? 'point:mul' : 'point:div';
  return [
    ...(hasPoint(task) ? ([point] as const) : []),
    ...(needsRounding(task) ? (['rounding'] as const) : []),
  ];
}

/** Every skill that the teacher's way through a task needs, once each. */
export function skillsOf(task: Task): Skill[] {
  return [...new Set([...solve(task).flatMap(skillsOfPart), ...readingSkillsOf(task)])];
}
