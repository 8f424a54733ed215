import { div, mul, properTotals } from '@test/attempts';
import { BELOW_ZERO, onPaper, paperTasks, plain, worked, yen } from '@test/written-tasks';

import { diagnose } from '@/core/coach/diagnosis';
import { shift } from '@/core/number/decimal';
import { solve } from '@/core/tasks/solution';
import { i18n, LANGUAGES } from '@/i18n';

import { stepCaption } from './captions';
import { answerCaption, pointCaption, readingCaption } from './reading-captions';
import { remarkOn } from './remarks';

const [SINKS, RECOVERS] = BELOW_ZERO;
const PRODUCT = plain(mul(168, 0.0225));
const PRICE = yen(mul(6100, 0.145));
const QUOTIENT = plain(div(9.5128, 0.23));
const SHARE = yen(div(2817, 0.64));

const english = i18n.getFixedT('en');
const sentence = ({ lead, detail }) => `${lead} ${detail}`.trim();
const rodsLeft = (task, rods) => properTotals(task).map((total) => shift(total, rods));
const remarks = (attempt, t) =>
  diagnose(attempt)
    .findings.map((finding) => sentence(remarkOn(t, attempt.task, finding)))
    .join(' / ');

test.each([
  [worked(PRODUCT, 37.8), '200 × 0.02 is about 4. The point is misplaced.'],
  [onPaper(QUOTIENT, 413.6), '10 ÷ 0.2 is about 50. The point is misplaced.'],
  [onPaper(PRICE, 88), '6,000 × 0.1 is about 600. Is the point misplaced?'],
  [
    worked(PRODUCT, 37.8, rodsLeft(PRODUCT, 1)),
    'You began one rod too far left. The point is misplaced.',
  ],
  [
    worked(QUOTIENT, 0.414, rodsLeft(QUOTIENT, -2)),
    'You began 2 rods too far right. The point is misplaced.',
  ],
  [worked(PRICE, 884), '884.5 rounds up to ¥885. It was cut off instead of rounded.'],
  [onPaper(PRICE, 884), '884.5 rounds up to ¥885. Was it cut off instead of rounded?'],
  [
    worked(
      SHARE,
      4401,
      solve(SHARE)
        .slice(0, -3)
        .map(({ after }) => after),
    ),
    '4,401.5 rounds up to ¥4,402. It was cut off instead of rounded.',
  ],
  [
    onPaper(plain(mul(0.258, 0.036)), 0.0093),
    '0.009288 rounds down to 0.009. Too many places were kept.',
  ],
  [onPaper(PRODUCT, 3.8), '3.78 needs no rounding. Did the rounding slip?'],
  [worked(QUOTIENT, 41.63), 'Your beads said 41.36, but you typed 41.63.'],
  [worked(SINKS, -15), 'Your beads said 984, which reads −16. The complement was misread.'],
  [worked(SINKS, 984), 'Your beads said 984, which reads −16. The complement was misread.'],
  [
    worked(SINKS, -26, [15, 37, 74, 84]),
    'Your beads said 84, which reads −16. The complement was misread.',
  ],
  [worked(SINKS, -61), 'Your beads said 984, which reads −16. Was the complement misread?'],
  [worked(SINKS, -15, [...properTotals(SINKS), 985]), '974 + 10 is 984, and your beads said 985.'],
  [onPaper(SINKS, -15), 'The total is −16. Was the complement misread?'],
  [onPaper(SINKS, 16), 'The total is −16. The minus sign was lost.'],
  [onPaper(SINKS, -38), 'Was 22 left out? Tap Show me, and we will do it together.'],
  [
    worked(SINKS, 38, [15, 1015, 952, 962]),
    '15 + 22: 22 was left out. / Your beads said 962, which reads −38. The minus sign was lost.',
  ],
  [
    worked(RECOVERS, 1000540, [3280, 1003280, 998040, 1000540]),
    'Your beads said 1,000,540, which reads 540. The borrowed 1 was not paid back.',
  ],
])('remark %#', (attempt, expected) => {
  expect(remarks(attempt, english)).toBe(expected);
  const numbersIn = (text) => text.match(/\d+/g) ?? [];
  expect(numbersIn(remarks(attempt, i18n.getFixedT('ja')))).toEqual(
    expect.arrayContaining(numbersIn(expected)),
  );
});

test.each([
  [pointCaption, PRODUCT, 'Count 3 − 1. Start on the tens rod.'],
  [pointCaption, plain(mul(47.02, 0.4)), 'Count 2 + 0. Start on the tens rod.'],
  [pointCaption, QUOTIENT, 'Count 0 + 1. The ones move 1 left.'],
  [pointCaption, plain(div(1, 0.02)), 'Count −1 + 1. The ones stay put.'],
  [answerCaption, QUOTIENT, 'That makes 41.36. The point follows the blue diamond.'],
  [answerCaption, PRICE, 'Round to a whole yen. 884.5 rounds up to ¥885.'],
  [answerCaption, SINKS, '984 reads −16. Make 9s, and 10 last.'],
  [answerCaption, RECOVERS, 'That makes 540.'],
])('caption %#', (caption, task, expected) => {
  expect(sentence(caption(english, task))).toBe(expected);
});

test.each(LANGUAGES)('no caption for a grade 1 paper has more than ten words in %s', (language) => {
  const t = i18n.getFixedT(language);
  const captions = paperTasks('zenshuren', 1, 1).flatMap((task) => [
    ...[answerCaption, readingCaption, ...(task.op === 'list' ? [] : [pointCaption])].map(
      (caption) => caption(t, task),
    ),
    ...solve(task).map((part) => stepCaption(t, part, part.steps[0])),
  ]);
  const isBad = (caption) => caption.split(' ').length > 10 || /^$|{|undefined/.test(caption);
  expect(captions.map(sentence).filter(isBad)).toEqual([]);
});
