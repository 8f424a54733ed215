import type { Random } from '../../number/random';
import type { Item } from '../../session/item';
import { PRACTICE, type Plan } from '../../session/plan';
import { isComplete } from '../../session/score';
import type { Session } from '../../session/session';
import { unitsOfDrill, unitsOfLesson } from '../../syllabus/course/views';
import { PROBLEMS_PER_SESSION } from '../../syllabus/grades';
import type { WishFor } from '../wish';
import { examplesOf, problemsOf } from './items';

/** Ten problems alone, from each of a technique's units in turn. */
export function planDrill(source: WishFor<'drill'>, random: Random): Plan {
  const items: Item[] = [];
  while (items.length < PROBLEMS_PER_SESSION) {
    const units = random.shuffle(unitsOfDrill(source.technique));
    for (const unit of units.slice(0, PROBLEMS_PER_SESSION - items.length))
      items.push(...problemsOf(unit, { help: 'alone', count: 1, after: items }, random));
  }
  return { source, items, policy: PRACTICE };
}

/** The examples of each of a lesson's units, with one guided problem after them. */
export function planLesson(
  { lesson }: WishFor<'lesson'>,
  earlier: readonly Session[],
  random: Random,
): Plan | undefined {
  const unit = unitsOfLesson(lesson)[earlier.filter(isComplete).length];
  if (!unit) return undefined;
  const examples = examplesOf(unit, random);
  return {
    source: { kind: 'unit', unit: unit.id, step: 'teach' },
    items: [
      ...examples,
      ...problemsOf(unit, { help: 'guided', count: 1, after: examples }, random),
    ],
    policy: PRACTICE,
  };
}
