import { taskOf } from '@test/tasks';

import { stagesOf } from '../coach/stages';
import { composeTasks } from '../planners/compose';
import { answerOf } from './task';
import { seededRandom } from '../number/random';
import { workingOf } from './working';

test.each([
  ['list', [16, -9, 4], ['16 → 16', '−9 → 7', '+4 → 11']],
  ['mul', [407, 6], ['400 × 6 → 2400', '7 × 6 → 2442']],
  ['mul', [27, 43], ['20 × 43 → 860', '7 × 43 → 1161']],
  ['div', [921, 3], ['900 ÷ 3 → 300', '21 ÷ 3 → 307']],
])('%s of %j is worked as %j', (op, operands, lines) => {
  expect(workingOf(taskOf(op, ...operands)).map(({ step, total }) => `${step} → ${total}`)).toEqual(
    lines,
  );
});

test.each(['mitori', 'mul', 'div'])('the working of %s ends at the answer', (mode) => {
  for (const problem of composeTasks(1, mode, 20, seededRandom(1)))
    expect(workingOf(problem).at(-1).total).toBe(answerOf(problem));
});

test('each total of a product is one that the beads show on the way', () => {
  for (const problem of composeTasks(1, 'mul', 20, seededRandom(1))) {
    expect(stagesOf(problem).map(({ after }) => `${after}`)).toEqual(
      expect.arrayContaining(workingOf(problem).map(({ total }) => total)),
    );
  }
});
