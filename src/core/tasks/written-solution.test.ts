import { div, list, mul, playMoves } from '@test/attempts';
import { plain, WORKED_EXAMPLES } from '@test/written-tasks';

import { roundHalfUp } from '../number/decimal';
import { seededRandom } from '../number/random';
import { subjectItems } from '../planners/paper-items';
import { itemSchema } from '../session/item';
import { quotientRod } from '../session/marking';
import { papersOf, SYLLABUSES } from '../syllabus/examinations';
import { GRADES } from '../syllabus/grades';
import { frameFor } from './frame';
import { quantityOn } from './quantity';
import { solve } from './solution';
import { answerOf } from './task';
import { workingOf } from './working';

const totalsOf = (task) => solve(task).map(({ after }) => after);

test.each(WORKED_EXAMPLES)('%j is worked to %s, which gives %s', (task, unrounded, answer) => {
  expect(quantityOn(task, playMoves(solve(task), frameFor([task])))).toBe(unrounded);
  expect(answerOf(task)).toBe(answer);
  const results = workingOf(task).map(({ result }) => result);
  expect(results.slice(unrounded === answer ? -1 : -2)).toEqual([...new Set([unrounded, answer])]);
});

test('a product grows at its true place', () => {
  expect(totalsOf(plain(mul(168, 0.0225)))).toEqual(
    expect.arrayContaining(['2.25', '3.6', '3.78']),
  );
});

test.each([
  [47.02, 3],
  [0.4, 1],
  [0.02, 0],
  [0.0048, -1],
])('dividing by %d moves the ones %d rods left', (divisor, rods) => {
  expect(quotientRod(div(1, divisor))).toBe(rods);
});

test.each([
  [list(15, 22, -63, 10), '15 37 1037 974 984', '-16'],
  [list(3280, -5240, 2500), '3280 1003280 998040 1000540 540', '540'],
  [list(5, -8, 3, -2), '5 1005 997 1000 0 1000 998', '-2'],
])('%j goes by %s, and reads %s', (task, totals, answer) => {
  expect(totalsOf(task).join(' ')).toBe(totals);
  expect(quantityOn(task, playMoves(solve(task), frameFor([task])))).toBe(answer);
});

test.each([
  [[plain(mul(168, 0.0225))], 1, { rodCount: 6, unitRod: 4 }],
  [[plain(mul(168, 0.0225)), list(15, -63)], 1, { rodCount: 8, unitRod: 4 }],
  [[div(84, 2)], 7, { rodCount: 7, unitRod: 0 }],
])('frame %#', (tasks, leastRods, frame) => {
  expect(frameFor(tasks, leastRods)).toEqual(frame);
});

test.each(SYLLABUSES.flatMap((syllabus) => GRADES.map((grade) => [syllabus, grade])))(
  '%s %d: the moves are legal on the rods of the paper, and lead to the answer',
  (syllabus, grade) => {
    const items = ['abacus', 'mental']
      .flatMap((discipline) => papersOf({ syllabus, grade, discipline }))
      .flatMap(({ subjects }) => subjects)
      .flatMap((subject) => subjectItems(subject, grade, seededRandom(grade)));
    const astray = items.filter(({ task, input }) => {
      const beads = playMoves(solve(task), input.frame ?? frameFor([task]));
      return roundHalfUp(quantityOn(task, beads), task.places ?? 0) !== answerOf(task);
    });
    expect(astray).toEqual([]);
    expect(items.filter((item) => !itemSchema.safeParse(item).success)).toEqual([]);
  },
);
