import Big from 'big.js';
import fc from 'fast-check';

import { parseTypedNumber } from './typed-number';

describe('a whole number', () => {
  test.each([
    ['123', '123'],
    ['１２３', '123'],
    ['٤١٢', '412'],
    ['\u200f۴۱۲', '412'],
    ['四一二', '412'],
    [' 4 1 2 ', '412'],
    ['　１，２３４　', '1234'],
    ['１、２３４', '1234'],
    ['1,234', '1234'],
    ['1 234', '1234'],
    ["1'234", '1234'],
    ['12,34,567', '1234567'],
    ['007', '7'],
    ['0,056', '56'],
    ['0', '0'],
    ['100', '100'],
    ['0999,999,999,999', '999999999999'],
  ])('"%s" reads as %s', (text, value) => {
    expect(parseTypedNumber(text)).toEqual({ kind: 'number', value });
  });

  test.each([
    ['', 'empty'],
    [' , ', 'empty'],
    ['12,3', 'strayComma'],
    ['1,23', 'strayComma'],
    [',123', 'strayComma'],
    ['1234,567', 'strayComma'],
    ['1.234', 'notWhole'],
    ['1e3', 'notDigits'],
    ['-4', 'notDigits'],
    ['¥4', 'notDigits'],
    ['0x10', 'notDigits'],
    ['四百十二', 'notDigits'],
    ['1234567890123', 'tooLong'],
  ])('"%s" is refused as %s', (text, kind) => {
    expect(parseTypedNumber(text)).toEqual({ kind });
  });
});

describe('an examination answer', () => {
  const parse = (text: string) => parseTypedNumber(text, { decimals: true });

  test.each([
    ['.45', '0.45'],
    ['4.790', '4.79'],
    ['40.', '40'],
    ['0.0000001', '0.0000001'],
    ['¥4,402', '4402'],
    ['\\4,402', '4402'],
    ['４４０２円', '4402'],
    ['−¥1,234', '-1234'],
    ['￥ー１２。５', '-12.5'],
    ['-0.0', '0'],
  ])('"%s" reads as %s', (text, value) => {
    expect(parse(text)).toEqual({ kind: 'number', value });
  });

  test.each([
    ['-', 'empty'],
    ['¥.', 'empty'],
    ['4,79', 'strayComma'],
    ['0,450', 'strayComma'],
    ['1.234,5', 'strayComma'],
    ['1.2.3', 'notNumber'],
    ['4-', 'notNumber'],
    ['--4', 'notNumber'],
    ['1e3', 'notNumber'],
    ['1234567890.123', 'tooLong'],
  ])('"%s" is refused as %s', (text, kind) => {
    expect(parse(text)).toEqual({ kind });
  });

  test('reads back what every numbering system writes', () => {
    for (const numberingSystem of Intl.supportedValuesOf('numberingSystem')) {
      const { format } = new Intl.NumberFormat('en', { numberingSystem });
      fc.assert(
        fc.property(fc.integer(), (thousandths) => {
          const value = Big(thousandths).div(1000).toFixed();
          expect(parse(format(Number(value)))).toEqual({ kind: 'number', value });
        }),
        { seed: 1, numRuns: 5, examples: [[1234567890]] },
      );
    }
  });
});
