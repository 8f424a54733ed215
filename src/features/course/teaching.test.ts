import { answerBeat, exampleBeats, questionBeat } from '@/core/coach/lesson/beats';
import { seededRandom } from '@/core/number/random';
import { examplesOf, problemsOf } from '@/core/planners/course/items';
import { unitOf, UNITS } from '@/core/syllabus/course/units';
import { i18n, LANGUAGES } from '@/i18n';
import { palettes } from '@/ui/theme/tokens';

import { plateOf } from './plates';
import { oneLine, speechOf, wordsOf } from './words';

const random = seededRandom(1);
const items = UNITS.flatMap((unit) => [
  ...examplesOf(unit, random),
  ...problemsOf(unit, { help: 'alone', count: 2, after: [] }, random),
]);
// Any problem can become an example, through Show me.
const beatsOf = (item) => [
  questionBeat(item),
  ...(item.task.op === 'list' && item.input.kind !== 'beads' ? [] : exampleBeats(item)),
  ...(item.task.op === 'set' ? [answerBeat(item.task)] : []),
];
const captionOf = (item, beat, language = 'en') => {
  const { lead, detail } = wordsOf(i18n.getFixedT(language), item, beat);
  return `${lead} ${detail}`.trim();
};

test.each(LANGUAGES)('no caption of any unit has more than ten words in %s', (language) => {
  const captions = items.flatMap((item) =>
    beatsOf(item).map((beat) => captionOf(item, beat, language)),
  );
  const isBad = (caption) => caption.split(' ').length > 10 || /^$|{|undefined|NaN/.test(caption);
  expect(captions.filter(isBad)).toEqual([]);
});

test.each([
  ['numbers-1-4', 1, ['Clear the beads.']],
  ['five-pairs', 0, ['4 and what make 5?', '4 and 1 are friends. They make 5.']],
  ['five-add-4', 0, ['Set 3.', 'Add 4. Add 5, then take 1 away.', 'That makes 7.']],
  ['starting-rod', 1, ['Count the digits: 3. So start on rod 3.', '3 × 6 = 18.']],
  ['two-rods-left', 0, ['Set 84.', '2 fits in 8. Go two rods left.']],
  ['one-rod-left', 0, ['Set 126.', '3 does not fit in 1. Go one rod left.']],
  ['point-in-products', 1, ['Count whole digits.', 'Count 2 − 1. Start on the ones rod.']],
  ['point-in-quotients', 1, ['Then add 1.', 'Count −2 + 1. The ones move 1 right.', 'Set 0.084.']],
  ['rounding', 1, ['Round to 3 places. Work one digit past that.']],
  ['below-zero', 0, ['Set 37.', 'Too little to take from. Borrow 1,000.']],
])('how %s opens', (unit, nth, openings) => {
  const item = examplesOf(unitOf(unit), random)[nth];
  const captions = exampleBeats(item).map((beat) => captionOf(item, beat));
  expect(captions.slice(0, openings.length)).toEqual(openings.map(expect.stringContaining));
});

test.each([
  ['en', 'What is 7 − 4 + 2?', 'What is 7 minus 4 plus 2?'],
  ['en', '4 × 8 = 32. Add 3: +5, −2.', '4 times 8 is 32. Add 3: plus 5, minus 2.'],
  ['ja', '4 × 8 = 32。 3を たす。', 'しハさんじゅうに。 3を たす。'],
  ['ja', '12 ÷ 3 = 4', '12 わる 3 わ 4'],
  ['ja', '34 × 6は いくつ？', '34 かける 6は いくつ？'],
])('in %s, "%s" is spoken without signs', (language, line, speech) => {
  expect(speechOf(i18n.getFixedT(language), language, oneLine(line))).toBe(speech);
});

test('every picture is a drawing that a phone can show, with its figures inside it', () => {
  const pictures = items.flatMap(beatsOf).flatMap(({ picture }) => picture ?? []);
  const faulty = pictures.filter((picture) => {
    if (picture.kind === 'beads') return false;
    const { width, height, art, labels } = plateOf(picture, palettes.light);
    const isInside = ({ x, y }) => x > 0 && x < width && y > 0 && y < height;
    return /NaN|undefined|[^ -~]|width="-/.test(art) || !(width > 0) || !labels.every(isInside);
  });
  expect(faulty).toEqual([]);
});
