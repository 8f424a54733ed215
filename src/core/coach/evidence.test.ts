import {
  attemptAt,
  div,
  itemFor,
  list,
  mul,
  onBeads,
  properTotals,
  traceThrough,
  typed,
} from '@test/attempts';

import { range } from '../number/counts';
import { seededRandom } from '../number/random';
import { composeTasks } from '../planners/compose';
import { TECHNIQUES } from '../soroban/moves';
import { wholeFrame } from '../soroban/soroban';
import { answerOf } from '../tasks/task';
import { evidenceOf, isShown } from './evidence';
import { techniqueMastery, weakTechnique } from './habits';
import { masteryOf, slippingSkills } from './mastery';

const seenIn = (attempt, changes?) => evidenceOf(itemFor(attempt.task, changes), attempt);
const skillsWith = (count, attempt) =>
  seenIn(attempt).flatMap((row) => (row[count] ? row.skill : []));

test('each step is credited or blamed from the total that the child had, with its time', () => {
  const row = { tries: 1, slips: 0, doubts: 0, activeMs: 1000, slipKind: null };
  expect(seenIn(onBeads(list(4, 3, 9, 2), [4, 7, 6, 8]))).toEqual([
    { ...row, skill: 'enter', tries: 3, activeMs: 3000 },
    { ...row, skill: 'direct+4' },
    { ...row, skill: 'five+3' },
    { ...row, skill: 'ten+9', slips: 1, activeMs: 0, slipKind: 'carryMissed' },
    { ...row, skill: 'direct+2' },
  ]);
});

test.each([
  [mul(87, 6), [540, 582], ['fact:8x6']],
  [mul(345, 7), [21000, 23800, 24150], ['product:first']],
  [div(30, 6), [30, 80, 50], ['quotient:one-left']],
  [div(56, 7), [56, 756, 707], ['quotient:corrected']],
  [list(28, 41, 65, 7), [28, 69, 24, 21, 31], ['ten+5', 'combined+6']],
])('%j through %j counts against %j', (task, totals, skills) => {
  expect(skillsWith('slips', onBeads(task, totals))).toEqual(skills);
});

test('a slip that may be the five-bead or the fact leaves the fact in doubt', () => {
  const attempt = onBeads(mul(355, 5), [1500, 1750, 1770, 1771, 1770]);
  expect(skillsWith('doubts', attempt)).toEqual(['fact:5x5']);
});

test('skills are not solid together while one of them fails half the time', () => {
  const row = { doubts: 0, activeMs: 0 };
  const standingWith = (slips) =>
    masteryOf(
      [
        { ...row, skill: 'product:later', tries: 40, slips: 0 },
        { ...row, skill: 'product:first', tries: 4, slips },
      ],
      ['product:first', 'product:later'],
    ).standing;
  expect([1, 2].map(standingWith)).toEqual(['solid', 'unsure']);
});

test('a total set from memory is right, earns nothing, and has not been shown', () => {
  const item = itemFor(list(3, 8, 9), { skills: ['ten+8'] });
  expect(evidenceOf(item, onBeads(item.task, [20]))).toEqual([]);
  expect([[20], [3, 11, 20]].map((totals) => isShown(item, onBeads(item.task, totals)))).toEqual([
    false,
    true,
  ]);
});

test('neither guided steps nor beads that were set beforehand earn anything', () => {
  expect(seenIn(onBeads(list(4, 1), [4, 5]), { help: 'guided' })).toEqual([]);
  const item = itemFor(list(4, 1), { input: { kind: 'beads', frame: wholeFrame(3), start: '4' } });
  const trace = [{ atMs: 0, value: '4' }, ...traceThrough([4, 5]).slice(1)];
  expect(evidenceOf(item, attemptAt(item, { trace })).map(({ skill }) => skill)).toEqual([
    'enter',
    'five+1',
  ]);
});

test('a mistake that cannot be placed throws doubt on all that it needed', () => {
  expect(skillsWith('doubts', onBeads(list(3, 8, 9), [50]))).toEqual([
    'enter',
    'direct+3',
    'ten+8',
    'ten+9',
  ]);
});

test('without bead moves, a fact and the item’s own skill go by the answer and its time', () => {
  const changes = { input: { kind: 'keypad' }, skills: ['mental_mul:9', 'direct+5'] };
  expect(seenIn(typed(mul(7, 8), 56), changes)).toMatchObject([
    { skill: 'mental_mul:9', tries: 1, slips: 0 },
    { skill: 'fact:7x8', tries: 1, slips: 0, activeMs: 3000 },
  ]);
  expect(seenIn(typed(mul(7, 8), 54), changes).map(({ slips }) => slips)).toEqual([1, 1]);
});

describe('over two sessions of grade 8', () => {
  const tasks = [1, 2].flatMap((seed) => composeTasks(8, 'mitori', 10, seededRandom(seed)));
  const recordOf = (work) => tasks.flatMap((task) => seenIn(onBeads(task, work(task)))).reverse();
  const standings = (record) =>
    TECHNIQUES.map((technique) => techniqueMastery(record, technique).standing);

  test('a child who drops every carry is sent to the friends of ten', () => {
    const record = recordOf(({ operands }) => {
      let [tens, ones] = [0, 0];
      return operands.map((term) => {
        [tens, ones] = [(tens + Math.trunc(term / 10) + 10) % 10, (ones + (term % 10) + 10) % 10];
        return tens * 10 + ones;
      });
    });
    expect(techniqueMastery(record, 'ten')).toMatchObject({ standing: 'needsWork', streak: 0 });
    expect(weakTechnique(record)).toBe('ten');
  });

  test('a child who sets only the answers is solid at nothing', () => {
    expect(standings(recordOf((task) => [answerOf(task)]))).not.toContain('solid');
  });

  test('a child who works properly is solid, and is sent to no drill', () => {
    const record = recordOf(properTotals);
    expect([standings(record).slice(0, 3), weakTechnique(record)]).toEqual([
      ['solid', 'solid', 'solid'],
      undefined,
    ]);
  });
});

/** Newest first: o is right, x a slip, ? a doubt and s a slow right try. */
const rowsOf = (marks, skill = 'ten+8') =>
  [...marks].map((mark) => ({
    skill,
    tries: Number(mark !== '?'),
    slips: Number(mark === 'x'),
    doubts: Number(mark === '?'),
    activeMs: { o: 1500, s: 9000 }[mark] ?? 0,
  }));

test.each([
  ['ooooox', 'tooLittle'],
  ['xooxo', 'needsWork'],
  ['o'.repeat(12), 'solid'],
  ['s'.repeat(12), 'slow'],
  [`x${'o'.repeat(12)}`, 'unsure'],
  ['o?'.repeat(15), 'unsure'],
  ['o'.repeat(45) + 'x'.repeat(5), 'solid'],
  ['x'.repeat(5) + 'o'.repeat(45), 'needsWork'],
])('%s stands as %s', (marks, standing) => {
  expect(masteryOf(rowsOf(marks), ['ten+8']).standing).toBe(standing);
});

test('a standing counts only the last sixty tries', () => {
  const record = rowsOf(`${'o'.repeat(59)}xxx`);
  expect(masteryOf(record, ['ten+8'])).toMatchObject({ tries: 60, slips: 1 });
});

test('one digit that keeps slipping is not hidden by the others', () => {
  const record = range(1, 3).flatMap(() => [...rowsOf('x'), ...rowsOf('o'.repeat(15), 'ten+9')]);
  expect([slippingSkills(record), weakTechnique(record)]).toEqual([['ten+8'], 'ten']);
});

test('one mistake is one doubt, however many digits of a technique it needed', () => {
  const record = ['later', 'earlier'].flatMap((answeredAt) =>
    seenIn(onBeads(list(3, 8, 9), [50])).map((row) => ({ ...row, answeredAt })),
  );
  expect(techniqueMastery(record, 'ten').doubts).toBe(2);
});
