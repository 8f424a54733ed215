import { listOf, taskOf } from '@test/tasks';

import { accuracyPercent } from '../number/counts';
import { isRightOnBeads, mark, wrongDigits } from './marking';

const divide = (...operands) => taskOf('div', ...operands);

test.each([
  ['at the unit rod', divide(84, 2), 42, true],
  ['at the quotient rod', divide(84, 2), 4200, true],
  ['one rod short of the quotient rod', divide(84, 2), 420, false],
  ['with beads left over', divide(84, 2), 4204, false],
  ['three rods left for a two-digit divisor', divide(1968, 48), 41000, true],
  ['two rods left for a two-digit divisor', divide(1968, 48), 4100, false],
  ['that ends in 0, at the unit rod', divide(120, 3), 40, true],
  ['that ends in 0, at the quotient rod', divide(120, 3), 4000, true],
  ['never worked', divide(84, 2), 84, false],
])('a quotient %s', (_, problem, beads, expected) => {
  expect(isRightOnBeads(problem, `${beads}`)).toBe(expected);
});

test('only a quotient may stand further left', () => {
  expect(isRightOnBeads(listOf(40, 2), '4200')).toBe(false);
  expect(
    mark({ task: divide(84, 2), input: { kind: 'keypad' } }, { typed: '4200' }).isCorrect,
  ).toBe(false);
});

test.each([
  [listOf(40, 3), 34, { 0: 3, 1: 4 }],
  [listOf(40, 3), 33, { 1: 4 }],
  [listOf(40, 3), 143, { 2: 0 }],
  [listOf(100, 3), 3, { 2: 1 }],
  [divide(84, 2), 4104, { 0: 0, 2: 2 }],
  [listOf(40, 3), 43, {}],
])('%j set as %d has the wrong rods %j', (problem, beads, expected) => {
  const wrong = wrongDigits(problem, `${beads}`);
  expect(Object.fromEntries(wrong.map(({ rod, correctDigit }) => [rod, correctDigit]))).toEqual(
    expected,
  );
});

test.each([
  [0, 0, undefined],
  [2, 3, 67],
  [1, 8, 13],
  [30, 30, 100],
])('%d right of %d is %p per cent', (correct, problems, percent) => {
  expect(accuracyPercent(correct, problems)).toBe(percent);
});
