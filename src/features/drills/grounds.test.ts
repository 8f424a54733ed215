import { techniqueMastery } from '@/core/coach/habits';
import { i18n } from '@/i18n';

import { groundsOf } from './grounds';

const steps = (skill, tries, slips = 0) => ({
  skill,
  tries,
  slips,
  doubts: 0,
  activeMs: 2000 * (tries - slips),
});

test.each([
  [
    'Adding 8: 1 of the last 4 steps right',
    [steps('ten+8', 1, 1), steps('ten+9', 59), steps('ten+8', 3, 2)],
  ],
  [
    'Taking away: 0 of the last 3 steps right',
    [steps('ten+9', 60), steps('ten-8', 1, 1), steps('ten-7', 2, 2)],
  ],
  ['10 of the last 20 steps right · 2.0 s a step', [steps('ten+9', 20, 10)]],
])('a technique that needs work says why: %s', (line, record) => {
  const mastery = techniqueMastery(record, 'ten');
  expect([mastery.standing, groundsOf(i18n.getFixedT('en'), mastery)]).toEqual(['needsWork', line]);
});
