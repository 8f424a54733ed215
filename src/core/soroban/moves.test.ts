import { digitStep, fingerOf, valueAfter } from './moves';

const DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const strokes = ({ moves }) => moves.map(({ rod, amount }) => amount * 10 ** rod);

// A row for each digit on the rod, 0 to 9, and a column for each digit added or subtracted, 1 to 9:
// d is direct, f five, t ten and c combined.
const ADDING = [
  'ddddddddd',
  'dddfddddt',
  'ddffdddtt',
  'dfffddttt',
  'ffffdtttt',
  'ddddtcccc',
  'dddttccct',
  'ddtttcctt',
  'dttttcttt',
  'ttttttttt',
];
const SUBTRACTING = [
  'ttttttttt',
  'dttttcttt',
  'ddtttcctt',
  'dddttccct',
  'ddddtcccc',
  'ffffdtttt',
  'dfffddttt',
  'ddffdddtt',
  'dddfddddt',
  'ddddddddd',
];

const both = (first, second) => [first, second].filter(Boolean);
const RECIPES = {
  '+d': (n) => both(n >= 5 ? 5 : 0, n % 5),
  '+f': (n) => [5, n - 5],
  '+t': (n) => [...RECIPES['-d'](10 - n), 10],
  '+c': (n) => [n - 5, -5, 10],
  '-d': (n) => both(-(n % 5), n >= 5 ? -5 : 0),
  '-f': (n) => [5 - n, -5],
  '-t': (n) => [-10, ...RECIPES['+d'](10 - n)],
  '-c': (n) => [-10, 5, 5 - n],
};
const NAMES = { d: 'direct', f: 'five', t: 'ten', c: 'combined' };

const cases = Object.entries({ '+': ADDING, '-': SUBTRACTING }).flatMap(([sign, table]) =>
  table.flatMap((row, from) =>
    DIGITS.map((digit) => ({ sign, from, digit, letter: row[digit - 1] })),
  ),
);

test.each(cases)('2$from $sign $digit', ({ sign, from, digit, letter }) => {
  const step = digitStep(`${20 + from}`, 0, Number(sign + digit));
  expect([step.technique, strokes(step)]).toEqual([NAMES[letter], RECIPES[sign + letter](digit)]);
  expect(step.moves.reduce(valueAfter, step.before)).toBe(`${20 + from + Number(sign + digit)}`);
});

test.each([1, -1])(
  'of the 90 cases with sign %d, 35 are direct, 10 five, 35 ten and 10 combined',
  (sign) => {
    const techniques = [0, ...DIGITS].flatMap((from) =>
      DIGITS.map((digit) => digitStep(`${20 + from}`, 0, sign * digit).technique),
    );
    expect(
      Object.values(NAMES).map(
        (name) => techniques.filter((technique) => technique === name).length,
      ),
    ).toEqual([35, 10, 35, 10]);
  },
);

test.each([
  [49, 1, 'across50', [-4, -5, 50, -40]],
  [50, -1, 'across50', [40, -50, 5, 4]],
  [99, 1, 'across100', [-4, -5, -40, -50, 100]],
  [100, -1, 'across100', [-100, 50, 40, 5, 4]],
])('%d with %d goes %s', (before, amount, technique, moves) => {
  const step = digitStep(`${before}`, 0, amount);
  expect([step.technique, strokes(step)]).toEqual([technique, moves]);
});

test('the thumb only raises one-beads, and 1 + 7 is a pinch', () => {
  expect(digitStep('1', 0, 7).moves.map((move) => [fingerOf(move), move.withPrevious])).toEqual([
    ['index', undefined],
    ['thumb', true],
  ]);
  expect(digitStep('9', 0, -6).moves.map(fingerOf)).toEqual(['index', 'index']);
});
