import Big from 'big.js';

export const MAX_TYPED_DIGITS = 12;

/** Why a text is not taken as a number. */
export type Refusal = 'empty' | 'tooLong' | 'notWhole' | 'notDigits' | 'notNumber' | 'strayComma';

type TypedNumber =
  { readonly kind: 'number'; readonly value: `${number}` } | { readonly kind: Refusal };

export interface TypingOptions {
  /** Also takes a point, a minus sign and a yen sign, as an examination needs. */
  readonly decimals?: boolean;
}

const DIGIT = /\p{Nd}/u;
const KANJI_DIGITS = '〇一二三四五六七八九';
const SPACING = /[\s\p{Cf}]/gu;
/** What other keyboards give for each sign. A Japanese one types ー on the minus key. */
const SIGNS = Object.entries({ ',': "、'’٬،", '.': '。٫', '-': '−‐–—ー', '¥': '\\' });

const PARTS = /^(?:¥?-?|-¥)([\d,]*)(?:\.([\d,]*))?円?$/;
/** In threes, or in India's twos before the last three. "12,3" is a decimal to half the world. */
const WELL_GROUPED = /^(\d*|0*\d{1,3}(,\d{3})+|[1-9]\d?(,\d\d)+,\d{3})$/;

function plainCharacter(character: string): string {
  if (DIGIT.test(character)) return String(digitValue(character));
  if (KANJI_DIGITS.includes(character)) return String(KANJI_DIGITS.indexOf(character));
  return SIGNS.find(([, variants]) => variants.includes(character))?.[0] ?? character;
}

/** Unicode keeps every script's digits in a run from 0 to 9, and some of the runs adjoin. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return (code - first) % 10;
}

/**
 * Reads a number as people type it: in any script, with spaces, separators and spare zeros. The
 * value has one spelling for each number, so two values are equal just when their texts are.
 */
export function parseTypedNumber(
  text: string,
  { decimals = false }: TypingOptions = {},
): TypedNumber {
  const plain = Array.from(text.normalize('NFKC').replace(SPACING, ''), plainCharacter).join('');
  if (!decimals && /[^\d,.]/.test(plain)) return { kind: 'notDigits' };
  // "1.234" is a thousand to some and a decimal to others, so it is not guessed at.
  if (!decimals && plain.includes('.')) return { kind: 'notWhole' };

  const parts = PARTS.exec(plain);
  if (!parts) return { kind: 'notNumber' };
  const [, whole = '', fraction = ''] = parts;
  if (!/\d/.test(plain)) return { kind: 'empty' };
  const mayBePoint = decimals && /^0+,/.test(whole);
  if (!WELL_GROUPED.test(whole) || fraction.includes(',') || mayBePoint)
    return { kind: 'strayComma' };

  const units = whole.replace(/^0+|,/g, '');
  if (units.length + fraction.length > MAX_TYPED_DIGITS) return { kind: 'tooLong' };
  const size = Big(`0${units}.${fraction}`);
  const value = plain.includes('-') ? size.neg() : size;
  return { kind: 'number', value: value.toFixed() as `${number}` };
}
