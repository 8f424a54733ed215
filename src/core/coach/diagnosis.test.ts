import { mark } from '../session/marking';
import { movesBetween } from '../soroban/moves';
import { digitAt } from '../number/digits';
import { diagnose } from './diagnosis';
import { drillToSuggest, standingOf, talliesOf } from './tally';

const list = (...operands) => ({ op: 'list', operands });

/** An attempt whose beads stood at each of these values in turn, a second apart. 0 is a Clear. */
function attempt(problem, values) {
  const trace = values.flatMap((value, index) => {
    const atMs = (index + 1) * 1000;
    if (value === 0) return { atMs, value: '0' };
    return movesBetween(`${values[index - 1] ?? 0}`, `${value}`).map(({ rod }) => ({
      atMs,
      rod,
      digit: digitAt(`${value}`, rod),
    }));
  });
  const task = { ...problem, operands: problem.operands.map(String) };
  return mark({ task, input: { kind: 'beads', frame: {} } }, { trace });
}
const typed = (problem, value) => ({ ...attempt(problem, [value]), trace: null });
const verdict = (answer) =>
  diagnose(answer) && [diagnose(answer).stage, diagnose(answer).slip?.kind];

test.each([
  ['a missed carry', list(16, 2, 4, 21), [16, 18, 12, 33], 2, 'carryMissed'],
  ['a doubled carry', list(16, 2, 4, 21), [16, 18, 12, 22, 32, 53], 2, 'carryDoubled'],
  ['a skipped term', list(16, 2, 4, 21), [16, 20, 41], 1, 'skipped'],
  ['a term entered twice', list(16, 23, 4, 21), [16, 39, 62, 66, 87], 1, 'twice'],
  ['adding a minus term', list(36, -12, 21), [36, 48, 69], 1, 'sign'],
  ['a five left behind', list(16, 7, 21), [16, 28, 49], 1, 'five'],
  ['a wrong complement', list(18, 7, 21), [18, 26, 47], 1, 'complement'],
  ['the wrong rod', list(16, 3, 21), [16, 46, 67], 1, 'wrongRod'],
  ['swapped digits', list(11, 27, 40), [11, 83, 123], 1, 'misread'],
  ['a table slip', { op: 'mul', operands: [87, 6] }, [480, 528], 1, 'table'],
  [
    'a slip after an overshoot and a fresh start',
    list(16, 2, 4, 21),
    [19, 0, 17, 16, 18, 12, 33],
    2,
    'carryMissed',
  ],
  ['a slip beside two terms done in the head', list(16, 2, 4, 21), [18, 12, 33], 2, 'carryMissed'],
  ['the first of two slips', list(16, 7, 21, 30, 2, 45), [16, 13, 34, 36, 81], 1, 'carryMissed'],
  [
    'a slip after a corrected guess',
    { op: 'div', operands: [864, 27] },
    [864, 40864, 40064, 30264, 30054, 32054, 32014],
    2,
    'skipped',
  ],
])('finds %s', (_, problem, values, stage, kind) => {
  expect(verdict(attempt(problem, values))).toEqual([stage, kind]);
});

test('blames nothing when the answer was worked in the head, or is right', () => {
  expect(verdict(attempt(list(16, 2, 4, 21, 9), [42]))).toBeUndefined();
  expect(verdict(attempt(list(16, 2), [19, 16, 18]))).toBeUndefined();
});

test('explains a typed answer only when exactly one slip fits', () => {
  expect(verdict(typed(list(16, 23, 47), 63))).toEqual([1, 'skipped']);
  expect(verdict(typed(list(8, 7, 9), 14))).toBeUndefined();
});

test('tallies each step up to the slip, with its time', () => {
  expect(talliesOf(attempt(list(4, 3, 9, 1), [4, 7, 6, 7]))).toEqual([
    { technique: 'direct', tries: 1, slips: 0, activeMs: 1000 },
    { technique: 'five', tries: 1, slips: 0, activeMs: 1000 },
    { technique: 'ten', tries: 1, slips: 1, activeMs: 0 },
  ]);
});

test.each([
  [5, 1, 5000, 'tooLittle'],
  [5, 2, 5000, 'needsWork'],
  [40, 2, 80_000, 'solid'],
  [40, 4, 80_000, 'needsWork'],
  [20, 0, 200_000, 'slow'],
])('%d tries with %d slips in %d ms is %s', (tries, slips, activeMs, standing) => {
  expect(standingOf({ tries, slips, activeMs })).toBe(standing);
});

test('suggests a drill only for a weak technique that slipped in this session', () => {
  const answers = [attempt(list(16, 2, 4, 21), [16, 18, 12, 33])];
  const record = (slips) => [
    { technique: 'five', tries: 9, slips: 4 },
    { technique: 'ten', tries: 9, slips },
  ];
  expect([drillToSuggest(answers, record(3)), drillToSuggest(answers, record(1))]).toEqual([
    'ten',
    undefined,
  ]);
});
