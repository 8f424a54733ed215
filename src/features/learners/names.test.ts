import { distinctNames, faultOfName, tidyName } from './names';

test.each([
  ['\u200b\u200d', 'nameMissing'],
  ['\u3164', 'nameMissing'],
  ['\u2800 \ufe0f', 'nameMissing'],
  ['\u00ad\u0301', 'nameMissing'],
  [' hana ', 'nameTaken'],
  ['Ｈａｎａ', 'nameTaken'],
  ['Ha\u200bna', 'nameTaken'],
  ['learner1', 'nameTaken'],
  ['Hanna', undefined],
  ['ばな', undefined],
  ['👩‍🚀', undefined],
])('beside Hana, はな and Learner 1, the name %j gives %s', (typed, fault) => {
  expect(faultOfName(tidyName(typed), ['Hana', 'はな', 'Learner 1'])).toBe(fault);
});

test('names that were stored alike or unseen are still told apart', () => {
  const names = distinctNames(['', 'Ken', 'ken', '\u200b', 'No. 1'], (number) => `No. ${number}`);
  expect(names).toEqual(['No. 1', 'Ken', 'ken (3)', 'No. 4', 'No. 1 (5)']);
});
