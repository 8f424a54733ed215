import { sum } from '../number/counts';
import { isFact, techniqueOf, type Skill } from '../tasks/skills';
import type { SlipKind } from './slips';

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
  /** The kind of the first slip, where that is certain. */
  readonly slipKind: SlipKind | null;
}

/** A learner's recent evidence, newest first. */
export type SkillRecord = readonly (Evidence & { readonly answeredAt: string })[];

export type Standing = 'solid' | 'slow' | 'needsWork' | 'unsure' | 'tooLittle';

/** The counts are plain ones, of the latest tries. The standing weighs the newest of them most. */
export interface Mastery {
  readonly standing: Standing;
  readonly tries: number;
  readonly slips: number;
  readonly doubts: number;
  /** Right tries since the last attempt with a slip or a doubt. */
  readonly streak: number;
  /** Undefined until a try has been right. */
  readonly msPerTry: number | undefined;
}

/** Older evidence is not read, so this many rows of each skill are always enough. */
export const RECENT_TRIES = 60;
const HALF_LIFE_TRIES = 20;
const ENOUGH_TRIES = 12;
/** One slip is an accident. Two recent ones weigh more than this. */
const PATTERN_SLIPS = 1.5;
const NEEDS_WORK_SHARE = 0.15;
const SOLID_SHARE = 0.08;
const SLOW_TRY_MS = 6000;

/** How a learner stands on these skills, taken together. The evidence is newest first. */
export function masteryOf(record: readonly Evidence[], skills: readonly Skill[]): Mastery {
  const rows: (Evidence & { weight: number })[] = [];
  let age = 0;
  for (const row of record) {
    if (age >= RECENT_TRIES) break;
    if (!skills.includes(row.skill)) continue;
    rows.push({ ...row, weight: 0.5 ** (age / HALF_LIFE_TRIES) });
    age += row.tries + row.doubts;
  }
  type Count = 'tries' | 'slips' | 'doubts' | 'activeMs';
  const plain = (count: Count): number => sum(rows.map((row) => row[count]));
  const weighed = (count: Count): number => sum(rows.map((row) => row[count] * row.weight));

  const [tries, slips, doubts] = [plain('tries'), plain('slips'), plain('doubts')];
  const msPerTry = tries > slips ? plain('activeMs') / (tries - slips) : undefined;
  const lastFault = rows.findIndex((row) => row.slips + row.doubts > 0);
  const streak = lastFault === -1 ? tries : sum(rows.slice(0, lastFault).map((row) => row.tries));

  const standing = (): Standing => {
    if (weighed('slips') >= Math.max(PATTERN_SLIPS, NEEDS_WORK_SHARE * weighed('tries')))
      return 'needsWork';
    if (tries + doubts < ENOUGH_TRIES) return 'tooLittle';
    if (weighed('slips') + weighed('doubts') > SOLID_SHARE * weighed('tries')) return 'unsure';
    const isOneStep = rows.every(({ skill }) => isFact(skill) || techniqueOf(skill));
    return isOneStep && (msPerTry ?? 0) > SLOW_TRY_MS ? 'slow' : 'solid';
  };
  return { standing: standing(), tries, slips, doubts, streak, msPerTry };
}

/** Every single skill that needs work, the one that slipped last coming first. */
export function slippingSkills(record: readonly Evidence[]): Skill[] {
  const slipped = new Set(record.filter(({ slips }) => slips > 0).map(({ skill }) => skill));
  return [...slipped].filter((skill) => masteryOf(record, [skill]).standing === 'needsWork');
}
