import { range } from '../number/counts';
import { TECHNIQUES, type Technique } from '../soroban/moves';
import { moveSkill, skillsOfTechnique, type Skill } from '../tasks/skills';
import { masteryOf, WEAK_SHARE, type Evidence, type Mastery } from './mastery';
import type { SlipKind } from './slips';

/** A part of a technique is looked at so often that it takes more to flag it. */
const SLIPS_IN_PART = 3;

/** Each of the kinds once, commonest first. */
export function habitsOf(kinds: readonly SlipKind[]): SlipKind[] {
  const count = (kind: SlipKind): number => kinds.filter((each) => each === kind).length;
  return [...new Set(kinds)].sort((one, other) => count(other) - count(one));
}

/** A technique's addition or its subtraction: of one digit, or of all. */
interface TechniquePart {
  readonly way: 'add' | 'take';
  readonly digit?: number;
}

export interface TechniqueMastery extends Mastery {
  /** What needs work, where the technique as a whole would not. */
  readonly weakPart?: TechniquePart & Mastery;
}

const WAYS = ['add', 'take'] as const;
const DIGITS = range(1, 9);
/** The narrowest come first, since they say most. */
const PARTS: readonly TechniquePart[] = [
  ...WAYS.flatMap((way) => DIGITS.map((digit) => ({ way, digit }))),
  ...WAYS.map((way) => ({ way })),
];

function movesOf(technique: Technique, { way, digit }: TechniquePart): Skill[] {
  return (digit ? [digit] : DIGITS).map((size) =>
    moveSkill({ technique, amount: way === 'add' ? size : -size }),
  );
}

function isWeak({ standing, slips, recentSlipShare }: Mastery): boolean {
  return standing === 'needsWork' && slips >= SLIPS_IN_PART && recentSlipShare >= WEAK_SHARE;
}

/** A technique needs work too if its subtraction alone does, or its addition, or one digit. */
export function techniqueMastery(
  record: readonly Evidence[],
  technique: Technique,
): TechniqueMastery {
  const own = record.filter(({ skill }) => skill.startsWith(technique));
  const whole = masteryOf(own, skillsOfTechnique(technique));
  if (whole.standing === 'needsWork') return whole;
  const masteryIn = (part: TechniquePart): Mastery => masteryOf(own, movesOf(technique, part));
  const weak = PARTS.find((part) => isWeak(masteryIn(part)));
  if (!weak) return whole;
  return { ...whole, standing: 'needsWork', weakPart: { ...weak, ...masteryIn(weak) } };
}

/** The earliest technique that needs work, since the later ones rest on it. */
export function weakTechnique(record: readonly Evidence[]): Technique | undefined {
  return TECHNIQUES.find(
    (technique) => techniqueMastery(record, technique).standing === 'needsWork',
  );
}
