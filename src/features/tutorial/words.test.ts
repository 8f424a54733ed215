import { fingerOf, valueAfter } from '@/core/soroban/moves';
import { demonstrationOf, TUTORIAL_STEPS } from '@/core/syllabus/tutorial';
import { i18n } from '@/i18n';

import { hintWords, stepWords } from './words';

const t = i18n.getFixedT('en');

test('each step states its task, and shows a teacher’s moves with the right fingers', () => {
  const lessons = TUTORIAL_STEPS.map((step) => {
    const moves = demonstrationOf(step);
    expect(moves.reduce(valueAfter, step.start)).toBe(step.targetValue);
    const strokes = moves.map((move) => `${fingerOf(move)} ${valueAfter(0, move)}`);
    return [stepWords(t, step).task, strokes.join(', ')];
  });
  expect(lessons).toEqual([
    ['Set 3', 'thumb 3'],
    ['Set 5', 'index 5'],
    ['Set 7', 'index 5, thumb 2'],
    ['Set 62', 'index 50, thumb 10, thumb 2'],
    ['1 + 7: make 8', 'index 5, thumb 2'],
    ['9 − 6: make 3', 'index -1, index -5'],
    ['4 + 1: make 5', 'index 5, index -4'],
    ['3 + 4: make 7', 'index 5, index -1'],
    ['9 + 1: make 10', 'index -4, index -5, thumb 10'],
    ['8 + 7: make 15', 'index -3, thumb 10'],
    ['7 − 3: make 4', 'thumb 2, index -5'],
    ['12 − 9: make 3', 'index -10, thumb 1'],
  ]);
});

test.each([
  [4, 3, 'That is 4. Slide one bead back.'],
  [0, 3, 'That is 0. Slide 3 more beads up.'],
  [2, 7, 'That is 2. Bring the top bead down.'],
  [8, 3, 'That is 8. Push the top bead back up.'],
  [300, 3, 'That is 300. Look at the hundreds rod. Slide 3 beads back.'],
  [61, 62, 'That is 61. Look at the ones rod. Slide one more bead up.'],
])('the hint for %i in place of %i is "%s"', (value, target, hint) => {
  expect(hintWords(t, `${value}`, `${target}`)).toBe(hint);
});
