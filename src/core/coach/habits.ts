import { TECHNIQUES, type Technique } from '../soroban/moves';
import { skillsOfTechnique } from '../tasks/skills';
import { masteryOf, WEAK_SHARE, type Evidence, type Mastery } from './mastery';
import type { SlipKind } from './slips';

/** A part of a technique is looked at so often that it takes more to flag it. */
const SLIPS_IN_PART = 3;

/** Each of the kinds once, commonest first. */
export function habitsOf(kinds: readonly SlipKind[]): SlipKind[] {
  const count = (kind: SlipKind): number => kinds.filter((each) => each === kind).length;
  return [...new Set(kinds)].sort((one, other) => count(other) - count(one));
}

/** A technique needs work too if its subtraction alone does, or its addition, or one digit. */
export function techniqueMastery(record: readonly Evidence[], technique: Technique): Mastery {
  const skills = skillsOfTechnique(technique);
  const own = record.filter(({ skill }) => skill.startsWith(technique));
  const parts = [
    ...['+', '-'].map((sign) => skills.filter((skill) => skill.includes(sign))),
    ...skills.map((skill) => [skill]),
  ];
  const hasWeakPart = parts.some((part) => {
    const { standing, slips, recentSlipShare } = masteryOf(own, part);
    return standing === 'needsWork' && slips >= SLIPS_IN_PART && recentSlipShare >= WEAK_SHARE;
  });
  const whole = masteryOf(own, skills);
  return hasWeakPart ? { ...whole, standing: 'needsWork' } : whole;
}

/** The earliest technique that needs work, since the later ones rest on it. */
export function weakTechnique(record: readonly Evidence[]): Technique | undefined {
  return TECHNIQUES.find(
    (technique) => techniqueMastery(record, technique).standing === 'needsWork',
  );
}
