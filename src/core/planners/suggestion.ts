import { weakTechnique } from '../coach/habits';
import { slippingSkills, type Evidence } from '../coach/mastery';
import { unitTeaching } from '../syllabus/course/path';
import { unitNeedsPro } from '../syllabus/course/views';
import { isFact, isMethod } from '../tasks/skills';
import type { WishFor } from './wish';

/** The one thing worth practising: a weak technique, or else the fact or method that slipped last. */
export function drillToSuggest(
  record: readonly Evidence[],
  hasPro = false,
): WishFor<'drill' | 'facts' | 'unit'> | undefined {
  const technique = weakTechnique(record);
  if (technique) return { kind: 'drill', technique };
  for (const skill of slippingSkills(record)) {
    if (isFact(skill)) return { kind: 'facts' };
    // A number that was skipped or misread calls for care, which no unit teaches.
    const unit = isMethod(skill) && skill !== 'enter' ? unitTeaching(skill) : undefined;
    if (unit && (hasPro || !unitNeedsPro(unit))) return { kind: 'unit', unit: unit.id };
  }
  return undefined;
}
