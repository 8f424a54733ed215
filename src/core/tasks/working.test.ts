import { div, list, mul } from '@test/attempts';

import { seededRandom } from '../number/random';
import { composeTasks } from '../planners/compose';
import { answerOf } from './task';
import { workingOf } from './working';

test.each([
  [list(16, -9, 4), ['16 → 16', '−9 → 7', '+4 → 11']],
  [{ op: 'pair', operands: ['3', '5'] }, ['3 → 3', '+2 → 5']],
  [mul(7, 8), ['7 × 8 = 56']],
  [mul(13, 3), ['10 × 3 = 30', '3 × 3 = 9', '39']],
  [mul(407, 6), ['400 × 6 = 2400', '7 × 6 = 42', '2442']],
  [
    { ...mul(0.25, 0.03), places: 3 },
    ['0.2 × 0.03 = 0.006', '0.05 × 0.03 = 0.0015', '0.0075', '≈ 0.008'],
  ],
  [div(921, 3), ['900 ÷ 3 = 300', '21 ÷ 3 = 7', '307']],
])('%j is worked as %j', (task, lines) => {
  expect(
    workingOf(task).map(({ step, sign, result }) => `${step} ${sign} ${result}`.trim()),
  ).toEqual(lines);
});

test.each(['mitori', 'mul', 'div'])('the working of %s ends at the answer', (mode) => {
  for (const task of composeTasks(1, mode, 20, seededRandom(1)))
    expect(workingOf(task).at(-1).result).toBe(answerOf(task));
});
