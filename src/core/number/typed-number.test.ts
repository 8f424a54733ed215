import { parseTypedNumber } from './typed-number';

test.each([
  ['123', 123],
  ['１２３', 123],
  [' 123 ', 123],
  ['　１，２３４　', 1234],
  ['1,234', 1234],
  ['1 234', 1234],
  ["1'234", 1234],
  ['007', 7],
  ['0', 0],
  ['0999,999,999,999', 999_999_999_999],
])('"%s" reads as %d', (text, value) => {
  expect(parseTypedNumber(text)).toEqual({ kind: 'number', value });
});

test.each([
  ['', 'empty'],
  [' , ', 'empty'],
  ['1.234', 'notWhole'],
  ['1e3', 'notDigits'],
  ['-4', 'notDigits'],
  ['0x10', 'notDigits'],
  ['1234567890123', 'tooLong'],
])('"%s" is refused as %s', (text, kind) => {
  expect(parseTypedNumber(text)).toEqual({ kind });
});
