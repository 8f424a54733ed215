import { seededRandom } from '../../number/random';
import { PRACTICE } from '../../session/plan';
import { restore } from '../../session/session';
import { unitOf } from '../../syllabus/course/units';
import { problemsOf } from './items';
import { endsInPass } from './unit-outcome';

function five(right, unit = 'ten-pairs', step = 'alone') {
  const items = problemsOf(unitOf(unit), { help: 'alone', count: 5, after: [] }, seededRandom(1));
  const plan = { source: { kind: 'unit', unit, step }, items, policy: PRACTICE };
  const attempts = items.map(({ task }, order) => ({ order, task, isCorrect: order < right }));
  return { ...restore(plan, attempts), ending: 'finished' };
}

test.each([
  ['nine of ten', true, [five(4), five(5)]],
  ['eight of ten', false, [five(4), five(4)]],
  ['half of the ten', false, [five(5)]],
  ['a miss, and then ten', true, [five(2), five(5), five(5)]],
  [
    'two misses, and then an easier unit',
    false,
    [five(2), five(3), five(5, 'five-pairs', 'review')],
  ],
])('%s passes: %s', (_, isPassed, sessions) => {
  expect(endsInPass('ten-pairs', sessions)).toBe(isPassed);
});
