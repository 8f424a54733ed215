import { div, list, mul, onBeads, typed } from '@test/attempts';

import { diagnose } from '@/core/coach/diagnosis';
import { seededRandom } from '@/core/number/random';
import { composeTasks } from '@/core/planners/compose';
import { solve } from '@/core/tasks/solution';
import { i18n, LANGUAGES } from '@/i18n';

import { stepCaption } from './captions';
import { remarkOn } from './remarks';

const sentence = ({ lead, detail }) => `${lead} ${detail}`.trim();
const remarks = (attempt, language) =>
  diagnose(attempt).findings.map((finding) =>
    sentence(remarkOn(i18n.getFixedT(language), attempt.task, finding)),
  );

test.each([
  [
    onBeads(list(8, 41, 65, 7, 47), [8, 49, 4, 1, 48]),
    ['49 + 65: 2 carries were left out.', '4 + 7: A carry was left out.'],
  ],
  [onBeads(list(36, 5), [36, 31]), ['36 + 5 is 41, and your beads said 31. Was a carry left out?']],
  [onBeads(list(42, -7, 21), [42, 45, 66]), ['42 − 7: A borrow was left out.']],
  [onBeads(list(16, 7, 21), [16, 28, 49]), ['16 + 7: The five-bead slipped on the ones rod.']],
  [
    onBeads(div(30, 6), [30, 80, 50]),
    ['A digit of the answer: 5 was on the wrong rod: one too far right.'],
  ],
  [onBeads(div(56, 7), [7]), ['7 × 7 is 49, not 56. Was your digit too small?']],
  [
    onBeads(mul(345, 7), [21000, 23800, 24150]),
    ['3 × 7 = 21: 21 was on the wrong rod: one too far left.'],
  ],
  [onBeads(mul(87, 6), [540, 582]), ['8 × 6 = 48: You used 54, not 48.']],
  [onBeads(div(2538, 9), [2538, 22538]), ['2 × 9 = 18: 18 was not taken away.']],
  [typed(list(16, 23, 47), 63), ['Was 23 left out? Tap Show me, and we will do it together.']],
])('remark %#', (attempt, english) => {
  expect(remarks(attempt, 'en')).toEqual(english);
  const numbersIn = (texts) => texts.join().match(/\d+/g).sort();
  expect(numbersIn(remarks(attempt, 'ja'))).toEqual(expect.arrayContaining(numbersIn(english)));
});

const captions = (task, language = 'en', guess?) =>
  solve(task, guess).flatMap((part) =>
    part.steps.map((step) => sentence(stepCaption(i18n.getFixedT(language), part, step))),
  );

test('a caption says what to do, and how', () => {
  expect(captions(list(3, 4, 80, 30, -9))).toEqual([
    'Add 3. Push 3 up with your thumb.',
    'Add 4. Add 5, then take 1 away.',
    'Add 80. Pinch 5 and 3 together.',
    'Add 30. Take 70 away, then carry 100.',
    'Take 9 away. Borrow 10, then add 1.',
  ]);
  expect(captions(div(864, 27))).toContain('4 × 7 is too much. Make it 3.');
});

test.each(LANGUAGES)('no caption in %s has more than ten words, signs included', (language) => {
  const tasks = ['mitori', 'mul', 'div'].flatMap((mode) =>
    composeTasks(5, mode, 10, seededRandom(1)),
  );
  const all = tasks.flatMap((task, at) => captions(task, language, at % 2 ? () => 4 : undefined));
  expect(all.filter((caption) => caption.split(' ').length > 10 || caption.includes('{'))).toEqual(
    [],
  );
});
