import { div, list, mul, playMoves } from '@test/attempts';

import { seededRandom } from '../number/random';
import { composeTasks } from '../planners/compose';
import { isRightOnBeads } from '../session/marking';
import { wholeFrame } from '../soroban/soroban';
import { GRADES, MODES, rodCountOf } from '../syllabus/grades';
import { skillsOf } from './skills';
import { solve } from './solution';

test.each(MODES.flatMap((mode) => GRADES.map((grade) => [mode, grade])))(
  '%s %d: the moves are legal and end on an answer that Check accepts',
  (mode, grade) => {
    const tasks = [1, 2, 3].flatMap((seed) => composeTasks(grade, mode, 10, seededRandom(seed)));
    const refused = tasks.filter(
      (task) => !isRightOnBeads(task, playMoves(solve(task), wholeFrame(rodCountOf(grade)))),
    );
    expect(refused).toEqual([]);
  },
);

const story = (task, guess?) =>
  solve(task, guess)
    .map(({ purpose, after }) => `${purpose.kind} ${after}`)
    .join(', ');

test('multiplication adds each table product at its place, from the left', () => {
  expect(story(mul(27, 43))).toBe('product 800, product 860, product 1140, product 1161');
});

test('division corrects a guess that is too big', () => {
  expect(solve(div(84, 2)).at(-1).after).toBe('4200');
  expect(story(div(864, 27))).toBe(
    'dividend 864, estimate 40864, product 40064, lower 30064, giveBack 30264, product 30054, ' +
      'estimate 32054, product 32014, product 32000',
  );
});

test('division corrects a guess that is too small', () => {
  expect(story(div(56, 7), () => 7)).toBe(
    'dividend 56, estimate 756, product 707, raise 807, takeAgain 800',
  );
});

test.each([
  [list(4, 3, 8, -9), ['enter', 'direct+4', 'five+3', 'ten+8', 'ten-9']],
  [
    mul(71, 8),
    ['fact:7x8', 'product:first', 'direct+5', 'direct+6', 'fact:1x8', 'product:small', 'direct+8'],
  ],
])('%j needs just %j', (task, skills) => {
  expect(skillsOf(task)).toEqual(skills);
});

test.each([
  [div(84, 2), ['quotient:digit', 'quotient:two-left']],
  [div(56, 7), ['quotient:digit', 'quotient:one-left']],
  [div(81, 27), ['quotient:corrected', 'quotient:two-left']],
])('the quotient of %j needs %j', (task, skills) => {
  expect(skillsOf(task).filter((skill) => skill.startsWith('quotient'))).toEqual(skills);
});
