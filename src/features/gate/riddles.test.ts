import { seededRandom } from '@/core/number/random';
import { numberOfWords } from '@test/gate-words';

import { drawRiddles } from './riddles';

test.each(['en', 'ja'])('in %s, the words say the number that is asked for', (language) => {
  for (const { words, digits } of drawRiddles(30, language, seededRandom(1)))
    expect(String(numberOfWords(words))).toBe(digits);
});

test('the Japanese gate uses no digit that is taught at school', () => {
  expect(numberOfWords('参千伍百弐拾壱')).toBe(3521);
  for (const { words } of drawRiddles(100, 'ja', seededRandom(2)))
    expect(words).not.toMatch(/[一二三四五六七八九十\d\p{Script=Hiragana}]/u);
});
