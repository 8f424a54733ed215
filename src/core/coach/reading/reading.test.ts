import fc from 'fast-check';

import { div, mul, properTotals } from '@test/attempts';
import {
  BELOW_ZERO,
  onPaper,
  plain,
  worked,
  WORKED_EXAMPLES,
  writtenItem,
  yen,
} from '@test/written-tasks';

import { minus, plus, shift } from '../../number/decimal';
import { drillToSuggest } from '../../planners/suggestion';
import { valueAfter } from '../../soroban/moves';
import { quantityOn } from '../../tasks/quantity';
import { answerOf, unroundedOf } from '../../tasks/task';
import { diagnose } from '../diagnosis';
import { evidenceOf, isShown } from '../evidence';
import { followBeads, guideThrough, nextStroke } from '../guide';

const [SINKS, RECOVERS, SINKS_TWICE] = BELOW_ZERO;
const PRODUCT = plain(mul(168, 0.0225));
const PRICE = yen(mul(6100, 0.145));
const QUOTIENT = plain(div(9.5128, 0.23));
const TASKS = [...WORKED_EXAMPLES.map(([task]) => task), ...BELOW_ZERO];

test.each([
  ['as whole numbers', PRODUCT, properTotals(PRODUCT).map((total) => shift(total, 4))],
  [
    'with the quotient at the unit rod',
    QUOTIENT,
    properTotals(QUOTIENT).map((total) => shift(total, -1)),
  ],
  ['rounded on the beads', PRICE, [...properTotals(PRICE), 885]],
  ['with the 1 only thought of', SINKS, [15, 37, 974, 984]],
  ['with the 1 on another rod', SINKS, [15, 37, 10037, 9974, 9984]],
  ['turned over at the end', SINKS, [...properTotals(SINKS), 16]],
  ['with no borrowing', SINKS, [15, 37, 26, 16]],
  ['with the 1 left standing', RECOVERS, [3280, 1003280, 998040, 1000540]],
  ['with one loan for two debts', SINKS_TWICE, [51, 1051, 969, 1006, 980]],
])('work %s is no slip', (_, task, totals) => {
  const attempt = worked(task, answerOf(task), totals);
  expect(diagnose(attempt).findings).toEqual([]);
  expect(
    evidenceOf(writtenItem(task), attempt).filter(({ slips, doubts }) => slips + doubts > 0),
  ).toEqual([]);
});

test.each(TASKS)('the hand leads through $operands', (task) => {
  let guide = guideThrough(task);
  for (let [move] = nextStroke(guide); move; [move] = nextStroke(guide))
    guide = followBeads(guide, valueAfter(guide.value, move));
  expect([guide.parts[guide.index], quantityOn(task, guide.value)]).toEqual([
    undefined,
    unroundedOf(task),
  ]);
});

test.each([
  [worked(PRODUCT, 37.8), 'point-in-products'],
  [onPaper(QUOTIENT, 4.136), 'point-in-quotients'],
  [worked(PRICE, 884), 'rounding'],
  [worked(SINKS, -15), 'below-zero'],
  [onPaper(SINKS, 16), 'below-zero'],
])('slip %#, twice but not once, leads to its unit, and only with Pro', (attempt, unit) => {
  const once = evidenceOf(writtenItem(attempt.task), attempt);
  const twice = [...once, ...once];
  expect([
    drillToSuggest(once, true),
    drillToSuggest(twice, false),
    drillToSuggest(twice, true),
  ]).toEqual([undefined, undefined, { kind: 'unit', unit }]);
});

test('borrowing earns credit only when it is seen', () => {
  const item = { ...writtenItem(SINKS), skills: ['below-zero'] };
  const ways = [[15, 37, 974, 984], [15, 37, 26, 16], []];
  expect(ways.map((totals) => isShown(item, worked(SINKS, -16, totals)))).toEqual([
    true,
    false,
    false,
  ]);
});

test('a slip that is stated is one that the answer and the beads bear out', () => {
  const digits = (value) => `${value}`.replace('.', '').replace(/^0+|0+$/g, '');
  const bearsOut = {
    pointMisplaced: ({ task, given }) => digits(given) === digits(answerOf(task)),
    cutOff: ({ task, given, trace }) => trace !== null && unroundedOf(task).startsWith(given),
    misrounded: ({ task, given }) => given.split('.')[1].length > task.places,
    signLost: ({ task, given }) => `-${given}` === answerOf(task),
    complementMisread: ({ task, given, beads }) =>
      beads - 1000 === Number(answerOf(task)) && given !== answerOf(task),
  };
  const stated = new Set();
  const changes = [fc.integer({ min: -1, max: 1 }), fc.integer({ min: -1, max: 1 }), fc.boolean()];
  fc.assert(
    fc.property(
      fc.oneof(fc.constantFrom(...TASKS), fc.constantFrom(PRICE, SINKS)),
      fc.constantFrom(answerOf, unroundedOf),
      fc.constantFrom(worked, onPaper),
      fc.tuple(...changes),
      (task, from, answer, [rods, by, turns]) => {
        const near = shift(plus(from(task), shift(by, -(task.places ?? 0))), rods);
        const attempt = answer(task, turns ? minus('0', near) : near);
        const { findings } = diagnose(attempt);
        expect(findings).toHaveLength(Number(!attempt.isCorrect));
        const slip = findings[0]?.fact?.slip;
        if (!slip?.isCertain) return;
        stated.add(slip.kind);
        expect(bearsOut[slip.kind](attempt)).toBe(true);
      },
    ),
    { seed: 1, numRuns: 400 },
  );
  expect(stated).toEqual(new Set(Object.keys(bearsOut)));
});
