import { GRADES, MODES } from '@/core/syllabus/grades';
import { seededRandom } from '@/core/number/random';
import { i18n } from '@/i18n';
import { solve } from '@test/solve';

import { certificateOf } from './certificate';
import { worksheetOf } from './worksheet';

const t = i18n.getFixedT('en');
const sitting = { grade: 8, discipline: 'abacus', localDate: '2027-03-04' };
const matches = (html: string, pattern: RegExp) =>
  [...html.matchAll(pattern)].map(([, inside]) => inside.replaceAll(',', ''));

function problemsOf(html: string): string[][] {
  const lists = matches(html, /<\/b>(.*?)<i>/g).map((list) => matches(list, /<p>(.*?)<\/p>/g));
  return lists.length > 0 ? lists : matches(html, /<td>([^<]*) =/g).map((line) => [line]);
}

describe('a worksheet', () => {
  test.each(MODES.filter((mode) => mode !== 'flash'))(
    'of %s has the right answers at every grade',
    (mode) => {
      for (const grade of GRADES) {
        const { html } = worksheetOf(t, { grade, mode, paper: 'A4' }, seededRandom(grade));
        const [, paper, , key] = html.split('<section>');
        const answers = matches(key, /<td>([\d,]+)<\/td>/g).map(Number);
        expect(answers).toHaveLength(mode.startsWith('mental') ? 20 : 15);
        expect(answers).toEqual(problemsOf(paper).map(solve));
      }
    },
  );

  test.each([
    ['en', ['Name', 'Answers', 'not official']],
    ['ja', ['なまえ', 'こたえ', '公式の検定ではありません']],
  ])('is written in %s', (language, words) => {
    const choice = { grade: 9, mode: 'mul', paper: 'A4' } as const;
    const { html } = worksheetOf(i18n.getFixedT(language), choice, seededRandom(1));
    for (const word of words) expect(html).toContain(word);
  });
});

describe('a certificate', () => {
  test('gives the grade and the day, and says that it is not official', () => {
    const { html } = certificateOf(t, sitting, '', 'A4');
    for (const words of ['Grade 8', '4 Mar 2027', 'It is not official'])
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
