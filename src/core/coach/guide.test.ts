import { div, list, properTotals, traceThrough } from '@test/attempts';

import { seededRandom } from '../number/random';
import { composeTasks } from '../planners/compose';
import { isRightOnBeads } from '../session/marking';
import { valueAfter } from '../soroban/moves';
import { followBeads, guideThrough, nextStroke } from './guide';

const after = (task, totals) => guideThrough(task, traceThrough(totals));
const isDone = ({ parts, index, isOff }) => index === parts.length && !isOff;

/** Every reading at which the guide objects. */
function objections(task, totals) {
  const trace = traceThrough(totals);
  return trace
    .map((_, at) => guideThrough(task, trace.slice(0, at + 1)))
    .flatMap(({ isOff, value }) => (isOff ? value : []));
}

test.each(['mitori', 'mul', 'div'])(
  'leads a child who follows the hand to the end of %s',
  (mode) => {
    for (const task of [6, 1].flatMap((grade) =>
      composeTasks(grade, mode, 4, seededRandom(grade)),
    )) {
      let guide = guideThrough(task);
      while (nextStroke(guide).length > 0)
        guide = followBeads(guide, nextStroke(guide).reduce(valueAfter, guide.value));
      expect([isDone(guide), isRightOnBeads(task, guide.value)]).toEqual([true, true]);
    }
  },
);

test.each([
  ['38 set with its 8 first', list(38), [8, 38]],
  ['one bead at a time, and the carry first', list(8, 9), [1, 2, 3, 8, 18, 17]],
  ['a term worked from the right', list(28, 45), [28, 23, 33, 73]],
  ['each total set straight away', list(28, 45), [28, 73]],
  ['the right digit 5 in 864 ÷ 16', div(864, 16), [864, 50864, 50364, 50064, 54064, 54024, 54000]],
  ['a guess of 6 there, corrected', div(864, 16), properTotals(div(864, 16), () => 6)],
  ['a guess of 3 there, corrected', div(864, 16), properTotals(div(864, 16), () => 3)],
])('accepts %s', (_, task, totals) => {
  expect(objections(task, totals)).toEqual([]);
  expect(isDone(after(task, totals))).toBe(true);
});

test('goes on from the digit that the child set', () => {
  expect(after(list(38), [8]).step).toMatchObject({ rod: 1, amount: 3 });
  const { parts, index } = after(div(864, 16), [864, 50864]);
  expect(parts[index].purpose).toEqual({ kind: 'product', left: 5, right: 1 });
});

test('any right total moves it on, even from a wrong bead', () => {
  expect(after(list(12, 30, 5, 1), [12, 712, 47])).toMatchObject({ index: 3, isOff: false });
  expect(isDone(after(list(12, 30, 5, 1), [48]))).toBe(true);
  expect(isDone(after(div(864, 27), [32]))).toBe(true);
});

test('points out a wrong bead at once, and keeps the last right total for Undo', () => {
  expect(after(list(38, 4), [8, 108])).toMatchObject({ isOff: true, rightTotal: '8' });
  const off = after(list(38, 4), [38, 37, 537]);
  expect(off).toMatchObject({ isOff: true, rightTotal: '38' });
  expect(followBeads(off, '38', true)).toMatchObject({ isOff: false, index: 1 });
});

test.each([
  ['between two steps', [8]],
  ['in the middle of a step', [8, 7]],
  ['off the way', [8, 108]],
])('Clear starts again, and undoing it comes back: %s', (_, totals) => {
  const before = after(list(8, 9), totals);
  const cleared = followBeads(before, '0', true);
  expect(cleared).toMatchObject({ index: 0, isOff: false });
  expect(followBeads(cleared, before.value, true)).toEqual(before);
});
