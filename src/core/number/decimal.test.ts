import fc from 'fast-check';

import { decimal, decimalSchema, plus, shift } from './decimal';
import { digitAt, placesOf, writeNumber } from './digits';

test.each(['01', '1.0', '-0', '.5', '1e3', '', '1,000', 5])(
  '%p is not a stored number',
  (value) => {
    expect(decimalSchema.safeParse(value).success).toBe(false);
  },
);

test('a number of any length is the sum of its digits at their places', () => {
  fc.assert(
    fc.property(fc.bigInt({ min: 0n, max: 10n ** 25n }), fc.nat(9), (digits, places) => {
      const value = shift(decimal(String(digits)), -places);
      const parts = placesOf(value).map((place) => shift(digitAt(value, place), place));
      expect(decimalSchema.parse(parts.reduce(plus))).toBe(value);
    }),
    { seed: 1 },
  );
});

test.each([
  ['999', '999'],
  ['1664530', '1,664,530'],
  ['-123456', '−123,456'],
  ['55437.5261', '55,437.5261'],
])('%s is written %s', (value, written) => {
  expect(writeNumber(value)).toBe(written);
});
