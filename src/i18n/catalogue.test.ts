import * as en from './en';
import * as ja from './ja';

const entriesOf = (messages, path = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : entriesOf(value, `${path}${key}.`),
  );

const shapeOf = (catalogue) =>
  Object.fromEntries(
    entriesOf(catalogue).map(([key, text]) => [
      key,
      text === '' ? 'empty' : [...new Set(text.match(/{{\w+}}/g))].sort(),
    ]),
  );

test('Japanese has every English message, with the same placeholders', () => {
  const english = shapeOf(en);
  expect(shapeOf(ja)).toEqual(english);
  expect(Object.values(english)).not.toContain('empty');
});

test('children’s screens use no kanji but 算', () => {
  const { abacus, home, practice, exam, tutorial, freePlay, flash, course, path, tables } = ja;
  expect(
    entriesOf({
      abacus,
      home,
      practice,
      exam,
      tutorial,
      freePlay,
      flash,
      course,
      path,
      tables,
    }).filter(([, text]) => /\p{Script=Han}/u.test(text.replaceAll('算', ''))),
  ).toEqual([]);
});
