import { div, list, mul } from '@test/attempts';

import { seededRandom } from '../../number/random';
import { examplesOf } from '../../planners/course/items';
import { valueAfter } from '../../soroban/moves';
import { UNITS } from '../../syllabus/course/units';
import { quantityOn } from '../../tasks/quantity';
import { answerOf, roundedFor } from '../../tasks/task';
import { exampleBeats } from './beats';

const picturesOf = (task, kind) =>
  exampleBeats({ task, input: { kind: 'beads' } })
    .map(({ picture }) => picture)
    .filter((picture) => picture?.kind === kind);

test.each(UNITS)('the examples of $id have a picture, and move on to their answer', (unit) => {
  for (const item of examplesOf(unit, seededRandom(1))) {
    const beats = exampleBeats(item);
    expect(beats.some(({ picture }) => picture)).toBe(true);
    if (item.input.kind !== 'beads') continue;
    let value = item.input.start ?? '0';
    for (const { startValue, moves } of beats) {
      expect(startValue).toBe(value);
      value = moves.reduce(valueAfter, value);
    }
    expect(roundedFor(item.task, quantityOn(item.task, value))).toBe(answerOf(item.task));
  }
});

test.each([
  [list(3, 4), ['5 has 4: 5,-1']],
  [list(7, -3), ['5 has 3: 2,-5']],
  [list(8, 9), ['10 has 9: -1,10']],
  [list(12, -9), ['10 has 9: -10,1']],
  [list(6, 7), ['10 has 7: -3,10', '5 has 3: 2,-5']],
  [list(13, -7), ['10 has 7: -10,3', '5 has 3: 5,-2']],
  [list(49, 1), ['10 has 1: -9,10', '5 has 1: 5,-4']],
  [list(1, 7), []],
])('the pairs behind $operands', (task, expected) => {
  const pairs = picturesOf(task, 'pairs').flatMap(({ pairs }) => pairs);
  expect(pairs.map(({ whole, part, moves }) => `${whole} has ${part}: ${moves}`)).toEqual(expected);
});

test.each([
  [mul(3, 6), 1],
  [mul(30, 6), 2],
  [mul(27, 3), 2],
  [mul(27, 43), 3],
])('$operands starts as many rods up as it has digits', (task, rod) => {
  expect(picturesOf(task, 'start')).toMatchObject([{ rod }]);
});

test.each([
  [div(84, 2), ['8 on 1 to 3', '4 on 0 to 2']],
  [div(126, 3), ['1 on 2 to 3', '6 on 0 to 2']],
  [div(72, 3), ['7 on 1 to 3', '1 on 1 to 2']],
  [div(216, 27), ['21 on 2 to 3']],
  [div(672, 21), ['67 on 2 to 4', '42 on 1 to 3']],
])('each digit of $operands hops from the head of what is left', (task, expected) => {
  const hops = picturesOf(task, 'placing');
  expect(hops.map(({ head, from, rod }) => `${head} on ${from} to ${rod}`)).toEqual(expected);
  for (const { head, divisor, from, rod } of hops) expect(rod - from).toBe(divisor <= head ? 2 : 1);
});

test('a guess that is too big is held against what the beads have left', () => {
  expect(picturesOf(div(864, 27), 'tooBig')).toMatchObject([
    { left: 4, right: 7, have: 6, rod: 1 },
  ]);
});
