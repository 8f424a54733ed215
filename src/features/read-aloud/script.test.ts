import { scriptOf } from './script';

const TERMS = [1984, 7, -16, -5, 92].map(String);

test('Japanese names the operation only where it changes, and closes with 円では', () => {
  expect(scriptOf(TERMS, 'ja')).toEqual([
    '願いましては、千九百八十四円なり',
    '七円なり',
    '引いては、十六円なり',
    '五円なり',
    '加えて、九十二円では',
  ]);
});

test('English names every operation, and spells its numbers out', () => {
  expect(scriptOf(TERMS, 'en')).toEqual([
    'Starting with one thousand nine hundred eighty-four.',
    'Plus seven.',
    'Minus sixteen.',
    'Minus five.',
    'Plus ninety-two. That is all.',
  ]);
});
