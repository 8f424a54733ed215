import { div, itemFor, list, mul, onBeads } from '@test/attempts';

import { evidenceOf } from '../coach/evidence';
import { unitTeaching } from '../syllabus/course/path';
import { drillToSuggest } from './suggestion';

const unitFor = (skill) => ({ kind: 'unit', unit: unitTeaching(skill).id });

test.each([
  [list(18, 9, 2), [18, 17, 19], { kind: 'drill', technique: 'ten' }],
  [mul(87, 6), [540, 582], { kind: 'facts' }],
  [mul(345, 7), [21000, 23800, 24150], unitFor('product:first')],
  [div(30, 6), [30, 80, 50], unitFor('quotient:one-left')],
])('%j through %j, twice but not once, leads to %j', (task, totals, wish) => {
  const once = evidenceOf(itemFor(task), onBeads(task, totals));
  expect([drillToSuggest(once), drillToSuggest([...once, ...once])]).toEqual([undefined, wish]);
});
