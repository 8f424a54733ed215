import { seededRandom } from '../number/random';
import { restore } from '../session/session';
import { verdictOf } from '../session/verdict';
import { onwardFrom } from './onward';
import { planNext } from './plan-next';

const graded = (grade, mode, style = 'plain') => ({ kind: 'graded', grade, mode, style });

function played(wish, correct, ending = 'finished') {
  const plan = planNext(wish, [], {}, seededRandom(1));
  const attempts = plan.items.map(({ task }, order) => ({
    order,
    task,
    given: '1',
    isCorrect: order < correct,
  }));
  return { ...restore(plan, attempts), ending };
}

test.each([
  ['plain', 'none some some some some some nearly passed passed passed perfect'],
  ['guided', 'none some some some some some some good good good perfect'],
])('%s work is praised only as far as its score goes', (style, verdicts) => {
  const scores = Array.from({ length: 11 }, (_, correct) =>
    played(graded(10, 'mitori', style), correct),
  );
  expect(scores.map(verdictOf).join(' ')).toBe(verdicts);
});

test('a session that was cut short says why, whatever its score', () => {
  expect(verdictOf(played(graded(10, 'mul'), 9, 'longBreak'))).toBe('away');
  expect(verdictOf(played(graded(10, 'mul'), 9, 'quit'))).toBe('stopped');
});

test.each([
  ['a miss', graded(10, 'mitori'), 6, [], undefined],
  ['a pass', graded(10, 'mitori', 'own-soroban'), 7, [], graded(9, 'mitori', 'own-soroban')],
  ['a grade’s first pass', graded(8, 'mitori'), 7, [], graded(8, 'mul')],
  ['a grade’s last pass', graded(9, 'mul'), 7, ['mitori'], graded(8, 'mitori')],
  [
    'the last free abacus pass',
    graded(7, 'div', 'own-soroban'),
    7,
    ['mitori', 'mul'],
    graded(7, 'mental_mitori'),
  ],
  ['good guided work', graded(8, 'div', 'guided'), 7, [], graded(8, 'div')],
  ['faint beads, not yet mastered', graded(8, 'mental_mul', 'faint'), 8, [], undefined],
  [
    'faint beads, mastered',
    graded(8, 'mental_mul', 'faint'),
    9,
    [],
    graded(8, 'mental_mul', 'touch'),
  ],
  ['a drill', { kind: 'drill', technique: 'five' }, 9, [], { kind: 'drill', technique: 'ten' }],
  ['a dan, once Pro has lapsed', { kind: 'dan', dan: 1 }, 10, [], undefined],
])('the step after %s', (_, wish, correct, passed, onward) => {
  const passes = passed.map((mode) => ({ grade: wish.grade, mode }));
  expect(onwardFrom(played(wish, correct), { isPro: false, passes })).toEqual(onward);
});

test('with Pro, the step after grade 7 is grade 6', () => {
  const standing = { isPro: true, passes: [] };
  expect(onwardFrom(played(graded(7, 'flash'), 7), standing)).toEqual(graded(6, 'flash'));
});
