import type { Plan } from '../../session/plan';
import { unitTeaching } from '../../syllabus/course/path';
import { unitOf } from '../../syllabus/course/units';
import { planNeediest, taughtFacts } from './facts';
import { isReviewable } from './place';
import type { CourseRecord } from './record';
import { planStep, unitOfSession, type Planning, type Step } from './unit';

/** Any more would leave no time for what is due. */
const MOST_MENDED = 3;

/** What has been slipping, then what is due, then facts that are not yet quick: each once a day. */
export function planReview(planning: Planning, roomMs: number): Plan | undefined {
  const { earlier, record, random } = planning;
  const reviewed = earlier.flatMap((session) => unitOfSession(session) ?? []);
  const isFresh = ({ unit }: Step): boolean =>
    !reviewed.includes(unit) && isReviewable(unit, record, record.hasPro);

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

function toMend(record: CourseRecord): Step[] {
  return record.slipping
    .flatMap((skill) => unitTeaching(skill) ?? [])
    .filter((unit) => unit.stage !== 'head')
    .map((unit) => ({ unit, step: 'review', mends: record.slipping }));
}
