import { slippingSkills, type SkillRecord } from '@/core/coach/mastery';
import { leastBy } from '@/core/number/counts';
import { drillToSuggest } from '@/core/planners/suggestion';
import type { Problem } from '@/core/session/score';
import type { Source } from '@/core/session/source';
import { unitTeaching } from '@/core/syllabus/course/path';
import { isFact, skillsOfTechnique, type Skill } from '@/core/tasks/skills';
import { latestMistake, skillRecord, slipExample, weeklyWork, type Records } from '@/records';

import { strandsOf, type Strand } from './strands';

const GOOD_SHARE = 0.8;
const LEAST_ANSWERS = 5;

export interface WeekReport {
  readonly best: Strand | undefined;
  readonly weakest: Weakness | undefined;
}

interface Weakness {
  /** What to practise. */
  readonly source: Source;
  /** There if it was found by the week's marks, and not by the coach. */
  readonly strand?: Strand;
  readonly example: Problem | undefined;
}

const shareOf = ({ correct, answered }: Strand): number => correct / answered;

/** What the coach would have practised, and the skills that are the reason. */
function coachsChoice(record: SkillRecord): { source: Source; skills: Skill[] } | undefined {
  const wish = drillToSuggest(record);
  switch (wish?.kind) {
    case undefined:
      return undefined;
    case 'drill':
      return { source: wish, skills: skillsOfTechnique(wish.technique) };
    case 'facts':
      return { source: wish, skills: slippingSkills(record).filter(isFact) };
    case 'unit':
      return {
        source: { ...wish, step: 'alone' },
        skills: slippingSkills(record).filter((skill) => unitTeaching(skill)?.id === wish.unit),
      };
  }
}

/** What went best in the last seven days, and the one thing to work on. */
export async function loadWeekReport(
  records: Records,
  learnerId: string,
  today: string,
): Promise<WeekReport> {
  const week = { learnerId, today, count: 1 };
  const [work, skills] = await Promise.all([
    weeklyWork(records, week),
    skillRecord(records, learnerId),
  ]);
  const strands = strandsOf(work).filter(({ answered }) => answered >= LEAST_ANSWERS);
  const choice = coachsChoice(skills);
  const isGood = (strand: Strand): boolean =>
    shareOf(strand) >= GOOD_SHARE &&
    JSON.stringify(strand.source) !== JSON.stringify(choice?.source);
  // Of two shares alike, the one that rests on more answers says more.
  const surely = ({ correct, answered }: Strand): number => (correct + 1) / (answered + 2);
  const [best] = leastBy(strands.filter(isGood), (strand) => -surely(strand));
  if (choice) {
    const example = await slipExample(records, learnerId, choice.skills);
    return { best, weakest: { source: choice.source, example } };
  }

  const [strand] = leastBy(
    strands.filter((one) => !isGood(one)),
    surely,
  );
  if (!strand) return { best, weakest: undefined };
  const example = await latestMistake(records, week, strand.sources);
  return { best, weakest: { source: strand.source, strand, example } };
}
