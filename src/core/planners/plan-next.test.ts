import { answered, examWish, gradedWish, playedOut } from '@test/sample-records';

import { seededRandom } from '../number/random';
import { planSchema } from '../session/plan';
import { isPassed } from '../session/score';
import { restore } from '../session/session';
import { TECHNIQUES, termSteps } from '../soroban/moves';
import { runningTotals } from '../number/decimal';
import { danRow, DANS } from '../syllabus/dan';
import { GRADES } from '../syllabus/grades';
import { composeLists } from '../tasks/compose-lists';
import { composeProducts } from '../tasks/compose-products';
import { fainterAfter } from './fading';
import { needsPro } from './locks';
import { planNext } from './plan-next';

const planOf = (wish, earlier = [], record = {}) =>
  planNext(wish, earlier, record, seededRandom(1));
const retryOf = (retried) => planOf({ kind: 'retry', sessionId: 'first' }, [], { retried });
const flash = (digits, terms, intervalMs) => ({ kind: 'free-flash', digits, terms, intervalMs });

test.each([
  [gradedWish(), 7, true, 'grade'],
  [gradedWish(), 6, false, 'grade'],
  [gradedWish('mul', 'own-soroban'), 7, true, 'grade'],
  [gradedWish('mitori', 'guided'), 10, false, undefined],
  [gradedWish('mitori', 'read-aloud'), 10, false, undefined],
  [gradedWish('mental_mul', 'frame'), 10, false, undefined],
  [{ kind: 'drill', technique: 'five' }, 10, false, undefined],
  [{ kind: 'dan', dan: 1 }, 7, true, undefined],
  [examWish(), 10, true, 'certificate'],
  [examWish(), 9, false, 'certificate'],
])('%j with %d right: passed %s, and a pass earns %s', (wish, rightCount, passed, award) => {
  const plan = planOf(wish);
  expect(planSchema.parse(JSON.parse(JSON.stringify(plan)))).toEqual(plan);
  expect([isPassed(playedOut(plan, rightCount)), plan.policy.earns?.kind]).toEqual([passed, award]);
});

describe('a retry', () => {
  const plan = planOf(gradedWish());
  const stoppedAfter = (of, ...marks) => ({
    ...marks.reduce(answered, restore(of)),
    ending: 'quit',
  });

  test('holds the wrong problems in order, and passes nothing', () => {
    const retry = retryOf(playedOut(plan, 1));
    expect(retry.items).toEqual(plan.items.slice(1));
    expect(isPassed(playedOut(retry))).toBe(false);
    expect(retryOf(playedOut(plan))).toBeUndefined();
  });

  test('leaves out what a stopped session never reached', () => {
    expect(retryOf(stoppedAfter(plan, true, false)).items).toEqual([plan.items[1]]);
  });

  test('keeps the mistakes that a stopped retry never reached', () => {
    const retry = retryOf(playedOut(plan, 6));
    expect(retryOf(stoppedAfter(retry, false, true)).items).toEqual(retry.items.toSpliced(1, 1));
  });
});

describe('a sitting', () => {
  function papersOf(wish, rightCounts = []) {
    const papers = [];
    for (let plan = planOf(wish); plan; plan = planOf(wish, papers))
      papers.push(playedOut(plan, rightCounts[papers.length]));
    return papers.map(({ plan }) => plan);
  }

  test.each([
    [10, 'abacus', ['mitori']],
    [9, 'abacus', ['mitori', 'mul']],
    [8, 'abacus', ['mitori', 'mul', 'div']],
    [7, 'mental', ['mental_mitori']],
    [6, 'mental', ['mental_mitori', 'mental_mul', 'mental_div']],
    [10, 'flash', ['flash']],
  ])('at grade %d %s has %j', (grade, discipline, modes) => {
    expect(papersOf(examWish(discipline, grade)).map(({ source }) => source.mode)).toEqual(modes);
  });

  test.each([
    [[10, 10], 'certificate'],
    [[15, 9], undefined],
  ])('after %j right, only its last paper can earn: %s', (rightCounts, award) => {
    const awards = papersOf(examWish('abacus', 8), rightCounts).map(
      ({ policy }) => policy.earns?.kind,
    );
    expect(awards).toEqual([undefined, undefined, award]);
  });

  test('sets a paper again that was stopped', () => {
    const wish = examWish('abacus', 9);
    expect(planOf(wish, [{ ...restore(planOf(wish)), ending: 'quit' }]).source.mode).toBe('mitori');
  });
});

test.each(TECHNIQUES)('every %s drill problem needs that technique and none later', (technique) => {
  const hardest = planOf({ kind: 'drill', technique }).items.map(({ task: { operands } }) => {
    const totals = ['0', ...runningTotals(operands)];
    const steps = operands.flatMap((term, index) => termSteps(totals[index], term));
    return Math.max(...steps.map((step) => TECHNIQUES.indexOf(step.technique)));
  });
  expect(hardest).toEqual(Array(10).fill(TECHNIQUES.indexOf(technique)));
});

test.each([
  ['more digits than its terms can hold', { digitsMin: 1, digitsMax: 2, terms: 3, totalDigits: 7 }],
  [
    'a technique out of reach',
    { digitsMin: 1, digitsMax: 1, terms: 2, hardest: ['across100', 'across100'] },
  ],
  ['fewer problems than a session', { shapes: [[1, 1]], singleDigit: [2, 2] }],
])('a row with %s fails, and does not hang', (_, row) => {
  const random = seededRandom(1);
  expect(() =>
    row.shapes ? composeProducts('mul', row, 10, random) : composeLists(row, 10, random),
  ).toThrow('No task fits');
});

test('grades 6 to 1 need Pro', () => {
  expect(GRADES.filter((grade) => needsPro(gradedWish('mul', 'plain', grade)))).toEqual([
    6, 5, 4, 3, 2, 1,
  ]);
});

test.each([
  [flash(1, 6, 1000), false],
  [flash(2, 2, 2000), false],
  [flash(1, 7, 1000), true],
  [flash(2, 3, 1000), true],
  [flash(1, 3, 900), true],
  [{ kind: 'dan', dan: 1 }, true],
  [{ kind: 'drill', technique: 'across100' }, false],
  [{ kind: 'unit', unit: 'five-add-4' }, false],
  [{ kind: 'unit', unit: 'rounding' }, true],
])('%j needs Pro: %s', (source, expected) => {
  expect(needsPro(source)).toBe(expected);
});

test('the last dan runs at the 200 ms floor, and none below it', () => {
  expect(DANS.map((dan) => danRow(dan).flashIntervalMs)).toEqual([
    667, 1000, 833, 750, 700, 667, 533, 400, 300, 200,
  ]);
});

test.each([
  ['faint', 9, 'touch'],
  ['touch', 10, 'frame'],
  ['frame', 10, 'plain'],
  ['faint', 8, undefined],
  ['plain', 10, undefined],
])('after %s beads with %d right comes %s', (style, rightCount, next) => {
  const plan = planOf(gradedWish('mental_mul', style));
  expect(fainterAfter(playedOut(plan, rightCount))?.style).toBe(next);
  expect(fainterAfter(playedOut(retryOf(playedOut(plan, 0))))).toBeUndefined();
});
