import { masteryOf, slippingSkills } from '../../coach/mastery';
import type { Plan } from '../../session/plan';
import { unitTeaching } from '../../syllabus/course/path';
import { unitOf } from '../../syllabus/course/units';
import { isFact } from '../../tasks/skills';
import { planNeediest, taughtFacts } from './facts';
import { isDone } from './place';
import type { CourseRecord } from './record';
import { planStep, unitOfSession, type Planning, type Step } from './unit';

/** Any more would leave no time for what is due. */
const MOST_MENDED = 2;

/** What has been slipping, then what is due, then facts that are not yet quick: each once a day. */
export function planReview(planning: Planning, roomMs: number): Plan | undefined {
  const { earlier, record, random } = planning;
  const reviewed = earlier.flatMap((session) => unitOfSession(session) ?? []);
  const isFresh = ({ unit }: Step): boolean => !reviewed.includes(unit);

  const mending = reviewed.length < MOST_MENDED ? toMend(record).find(isFresh) : undefined;
  if (mending) return planStep(mending, planning, roomMs);

  const facts = earlier.some(({ plan }) => plan.source.kind === 'facts')
    ? []
    : taughtFacts(record).filter(({ state }) => state !== 'quick');
  const due = record.due
    .map((id): Step => ({ unit: unitOf(id), step: 'review' }))
    .find((step) => step.unit.stage !== 'head' && isFresh(step));
  if (due && !facts.some(({ state }) => state === 'slipped'))
    return planStep(due, planning, roomMs);
  return facts.length > 0 ? planNeediest(facts, random) : undefined;
}

/** The units of the skills that need work, those with most slips first. */
function toMend(record: CourseRecord): Step[] {
  const mends = slippingSkills(record.skills)
    .filter((skill) => !isFact(skill))
    .map((skill) => ({ skill, ...masteryOf(record.skills, [skill]) }))
    .sort((one, other) => other.slips - one.slips)
    .map(({ skill }) => skill);
  return mends
    .flatMap((skill) => unitTeaching(skill) ?? [])
    .filter((unit) => unit.stage !== 'head' && isDone(unit, record))
    .map((unit) => ({ unit, step: 'review', mends }));
}
