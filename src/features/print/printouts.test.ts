import { planPrinted } from '@/core/planners/printed';
import { SYLLABUSES } from '@/core/syllabus/examinations';
import { GRADES, MODES } from '@/core/syllabus/grades';
import { seededRandom } from '@/core/number/random';
import { i18n } from '@/i18n';
import { solveExactly } from '@test/solve';

import { certificateOf } from './certificate';
import { sittingOf } from './sitting';
import { worksheetOf } from './worksheet';

const t = i18n.getFixedT('en');
const sitting = { syllabus: 'nissho', grade: 8, discipline: 'abacus', localDate: '2027-03-04' };
const matches = (html: string, pattern: RegExp) =>
  [...html.matchAll(pattern)].map(([, inside]) => inside.replaceAll(',', ''));

function problemsOf(html: string): string[][] {
  const lists = matches(html, /<\/b>(.*?)<i>/g).map((list) => matches(list, /<p>(.*?)<\/p>/g));
  return lists.length > 0 ? lists : matches(html, /<td>([^<]*) =/g).map((line) => [line]);
}

const keyOf = (html: string) => matches(html, /<td>([^<]+)<\/td>/g);
const solved = (pages: string[]) =>
  pages
    .flatMap(problemsOf)
    .map((lines) => (lines[0].includes('¥') ? '¥' : '') + solveExactly(lines).replace('-', '−'));

test.each([
  ['zenshuren', 45],
  ['nissho', 50],
])(
  'a printed %s sitting has a page for each subject, and its %d answers apart',
  (syllabus, count) => {
    const exam = { syllabus, grade: 2, discipline: 'abacus' };
    const printed = { ...exam, id: '00000001-', plans: planPrinted(exam, seededRandom(1)) };
    const [, lists, products, quotients, back, key] = sittingOf(t, printed, 'A4').html.split(
      '<section>',
    );
    expect(back).toBe('</section>');
    expect(keyOf(key)).toHaveLength(count);
    expect(keyOf(key)).toEqual(solved([lists, products, quotients]));
    expect(quotients).toMatch(/Paper 1001.*Round half up.*Modelled on.*not official/);
  },
);

describe('a worksheet', () => {
  test.each(MODES.filter((mode) => mode !== 'flash'))(
    'of %s has the right answers at every grade',
    (mode) => {
      for (const choice of SYLLABUSES.flatMap((syllabus) =>
        GRADES.map((grade) => ({ syllabus, grade })),
      )) {
        const { html } = worksheetOf(
          t,
          { ...choice, mode, paper: 'A4' },
          seededRandom(choice.grade),
        );
        const [, paper, , key] = html.split('<section>');
        expect(keyOf(key).length).toBeGreaterThanOrEqual(10);
        expect(keyOf(key)).toEqual(solved([paper]));
      }
    },
  );

  test.each([
    ['en', ['Name', 'Answers', 'not official']],
    ['ja', ['なまえ', 'こたえ', '公式の検定ではありません']],
  ])('is written in %s', (language, words) => {
    const choice = { syllabus: 'zenshuren', grade: 9, mode: 'mul', paper: 'A4' } as const;
    const { html } = worksheetOf(i18n.getFixedT(language), choice, seededRandom(1));
    for (const word of words) expect(html).toContain(word);
  });
});

describe('a certificate', () => {
  test('gives the syllabus, the grade and the day, and says that it is not official', () => {
    const { html } = certificateOf(t, sitting, '', 'A4');
    for (const words of [
      'Grade 8',
      'Nissho',
      'practice certificate',
      '4 Mar 2027',
      'It is not official',
    ])
      expect(html).toContain(words);
  });

  test.each([
    ['はなこ', 'はなこ'],
    ['<b>A & B</b>', '&#60;b&#62;A &#38; B&#60;/b&#62;'],
    ['{{grade}} $t(common.home)', '{{grade}} $t(common.home)'],
  ])('holds the name %s as plain text', (name, written) => {
    expect(certificateOf(t, sitting, name, 'A4').html).toContain(`dir="auto">${written}</p>`);
  });
});
