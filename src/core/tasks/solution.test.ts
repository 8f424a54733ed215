import { listOf, taskOf } from '@test/tasks';

import { composeTasks } from '../planners/compose';
import { GRADES, MODES, rodCountOf } from '../syllabus/grades';
import { isRightOnBeads } from '../session/marking';
import { valueAfter } from '../soroban/moves';
import { seededRandom } from '../number/random';
import { followBeads, GUIDE_START, nextStroke } from './guide';
import { solve } from './solution';

const problemsOf = (grade, mode, sessions) =>
  Array.from({ length: sessions }, (_, seed) =>
    composeTasks(grade, mode, 10, seededRandom(seed)),
  ).flat();

/** Moves real beads, and throws if one is not there to be moved. */
function play(moves, rodCount) {
  const rods = Array.from({ length: rodCount }, () => ({ five: 0, ones: 0 }));
  for (const { rod, amount } of moves) {
    if (Math.abs(amount) === 5) rods[rod].five += amount;
    else rods[rod].ones += amount;
    const { five, ones } = rods[rod];
    if (![0, 5].includes(five) || ones < 0 || ones > 4)
      throw new Error(`No bead for ${amount} on rod ${rod}`);
  }
  return Number(
    rods
      .map(({ five, ones }) => five + ones)
      .reverse()
      .join(''),
  );
}

test.each(MODES.flatMap((mode) => GRADES.map((grade) => [mode, grade])))(
  '%s %d: the moves are legal and end on an answer that Check accepts',
  (mode, grade) => {
    const refused = problemsOf(grade, mode, 10).filter((problem) => {
      const moves = solve(problem).flatMap(({ steps }) => steps.flatMap((step) => step.moves));
      return !isRightOnBeads(problem, `${play(moves, rodCountOf(grade))}`);
    });
    expect(refused).toEqual([]);
  },
);

const story = (op, ...operands) =>
  solve(taskOf(op, ...operands)).map(({ purpose, after }) => `${purpose.kind} ${after}`);

test('multiplication adds each table product at its place, from the left', () => {
  expect(story('mul', 27, 43)).toEqual([
    'product 800',
    'product 860',
    'product 1140',
    'product 1161',
  ]);
});

test('division corrects a guess that is too big', () => {
  expect(story('div', 84, 2).at(-1)).toBe('product 4200');
  expect(story('div', 864, 27)).toEqual([
    ...[
      'dividend 864',
      'estimate 40864',
      'product 40064',
      'lower 30064',
      'giveBack 30264',
      'product 30054',
    ],
    ...['estimate 32054', 'product 32014', 'product 32000'],
  ]);
});

describe('the guide', () => {
  const stepsOf = (problem) => solve(problem).flatMap(({ steps }) => steps);
  const follow = (operands, values) =>
    values.reduce(
      (position, value) => followBeads(stepsOf(listOf(...operands)), position, `${value}`),
      GUIDE_START,
    );

  test.each(['mitori', 'mul', 'div'])(
    'leads a child who follows its arrows to the end of %s',
    (mode) => {
      for (const problem of [...problemsOf(6, mode, 2), ...problemsOf(1, mode, 2)]) {
        const steps = stepsOf(problem);
        let position = GUIDE_START;
        while (position.index < steps.length && !position.isOff) {
          position = followBeads(
            steps,
            position,
            nextStroke(steps[position.index], position.goodValue).reduce(
              valueAfter,
              position.goodValue,
            ),
          );
        }
        expect([position.isOff, isRightOnBeads(problem, position.goodValue)]).toEqual([
          false,
          true,
        ]);
      }
    },
  );

  test('takes the beads of a step one at a time and in any order', () => {
    expect(follow([8, 9], [1, 2, 3, 8, 18, 17])).toEqual({
      index: 2,
      goodValue: '17',
      isOff: false,
    });
  });

  test('points out a wrong bead at once, and lets it be put right', () => {
    expect(follow([8, 9], [5, 8, 9])).toEqual({ index: 1, goodValue: '8', isOff: true });
    expect(follow([8, 9], [5, 8, 9, 8]).isOff).toBe(false);
  });

  test('Undo back to an empty rod keeps the step, while Clear starts again', () => {
    const steps = stepsOf(listOf(6, 4));
    const setToZero = (values) => followBeads(steps, follow([6, 4], values), '0', true);
    expect(setToZero([6, 0, 100])).toEqual({ index: 1, goodValue: '0', isOff: false });
    expect(setToZero([6])).toMatchObject(GUIDE_START);
    expect(setToZero([6, 106])).toMatchObject(GUIDE_START);
  });

  test.each([
    ['between two steps', [8]],
    ['in the middle of a step', [8, 7]],
    ['off the way', [8, 108]],
  ])('undoing a Clear comes back to where the child stood: %s', (_, values) => {
    const steps = stepsOf(listOf(8, 9));
    const before = follow([8, 9], values);
    const cleared = followBeads(steps, before, '0', true);
    expect(followBeads(steps, cleared, `${values.at(-1)}`, true)).toEqual(before);
  });
});
