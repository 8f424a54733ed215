import { isFact, techniqueOf, type Skill } from '../tasks/skills';

/** What one attempt shows of one skill. */
export interface Evidence {
  readonly skill: Skill;
  /** Steps that were seen, right or wrong. For a skill that goes by answers, the answer is one. */
  readonly tries: number;
  readonly slips: number;
  /** Mistakes that could not be placed, in work that needed the skill. */
  readonly doubts: number;
  /** The time that the right tries took. */
  readonly activeMs: number;
  /** Set once it is stored, and shared by all the evidence of one attempt. */
  readonly answeredAt?: string;
}

/** A learner's recent evidence, newest first. */
export type SkillRecord = readonly Required<Evidence>[];

export type Standing = 'solid' | 'slow' | 'needsWork' | 'unsure' | 'tooLittle';

/** The counts are plain ones, of the latest tries. The standing weighs the newest of them most. */
export interface Mastery {
  readonly standing: Standing;
  readonly tries: number;
  readonly slips: number;
  readonly doubts: number;
  readonly recentSlipShare: number;
  /** Right tries since the last attempt with a slip or a doubt. */
  readonly streak: number;
  /** Undefined until a try has been right. */
  readonly msPerTry: number | undefined;
}

/** A record holds only this many of the latest rows of each skill. */
export const ROWS_PER_SKILL = 15;
const RECENT_TRIES = 60;
const HALF_LIFE_TRIES = 20;
const ENOUGH_TRIES = 12;
/** One slip is an accident. Two recent ones weigh more than this. */
const PATTERN_SLIPS = 1.5;
const NEEDS_WORK_SHARE = 0.15;
const SOLID_SHARE = 0.08;
/** One skill among several is weak if it slips this often. */
export const WEAK_SHARE = 0.3;
const SLOW_TRY_MS = 6000;

const COUNTS = ['tries', 'slips', 'doubts'] as const;

/** How a learner stands on these skills, taken together. The evidence is newest first. */
export function masteryOf(record: readonly Evidence[], skills: readonly Skill[]): Mastery {
  const plain = { tries: 0, slips: 0, doubts: 0 };
  const weighed = { ...plain };
  let [activeMs, streak, isOneStep] = [0, 0, true];
  let lastDoubtAt = '';
  for (const row of record) {
    const age = plain.tries + plain.doubts;
    if (age >= RECENT_TRIES) break;
    if (!skills.includes(row.skill)) continue;
    const weight = 0.5 ** (age / HALF_LIFE_TRIES);
    for (const count of COUNTS) {
      // One mistake is one doubt, however many of these skills it needed.
      if (count === 'doubts' && row.answeredAt === lastDoubtAt) continue;
      plain[count] += row[count];
      weighed[count] += row[count] * weight;
    }
    if (row.doubts > 0) lastDoubtAt = row.answeredAt ?? '';
    activeMs += row.activeMs;
    if (plain.slips + plain.doubts === 0) streak = plain.tries;
    if (age === 0) isOneStep = isFact(row.skill) || techniqueOf(row.skill) !== undefined;
  }
  const { tries, slips, doubts } = plain;
  const msPerTry = tries > slips ? activeMs / (tries - slips) : undefined;
  const recentSlipShare = slips && weighed.slips / weighed.tries;

  const standing = (): Standing => {
    if (weighed.slips >= PATTERN_SLIPS && recentSlipShare >= NEEDS_WORK_SHARE) return 'needsWork';
    if (tries + doubts < ENOUGH_TRIES) return 'tooLittle';
    if (weighed.slips + weighed.doubts > SOLID_SHARE * weighed.tries) return 'unsure';
    if (skills.length > 1 && hasWeakMember(record, skills)) return 'unsure';
    return isOneStep && (msPerTry ?? 0) > SLOW_TRY_MS ? 'slow' : 'solid';
  };
  return { standing: standing(), tries, slips, doubts, recentSlipShare, streak, msPerTry };
}

/** Much right work at its neighbours must not hide a skill that seldom comes up. */
function hasWeakMember(record: readonly Evidence[], skills: readonly Skill[]): boolean {
  const slipped = new Set(record.filter(({ slips }) => slips > 0).map(({ skill }) => skill));
  return skills.some(
    (skill) => slipped.has(skill) && masteryOf(record, [skill]).recentSlipShare >= WEAK_SHARE,
  );
}

/** Every single skill that needs work, the one that slipped last coming first. */
export function slippingSkills(record: readonly Evidence[]): Skill[] {
  const slipped = new Map<Skill, Evidence[]>();
  for (const { skill, slips } of record) if (slips > 0) slipped.set(skill, []);
  for (const row of record) slipped.get(row.skill)?.push(row);
  return [...slipped].flatMap(([skill, rows]) =>
    masteryOf(rows, [skill]).standing === 'needsWork' ? skill : [],
  );
}
