export const MAX_TYPED_DIGITS = 12;

export type TypedNumber =
  | { readonly kind: 'number'; readonly value: number }
  | { readonly kind: 'empty' | 'tooLong' | 'notWhole' | 'notDigits' };

const SEPARATORS = /[\s,、'’]/g;

/** Reads a whole number as people type it: full-width digits, spaces, separators, leading zeros. */
export function parseTypedNumber(text: string): TypedNumber {
  const compact = text.normalize('NFKC').replace(SEPARATORS, '');
  if (compact === '') return { kind: 'empty' };
  if (/[^\d.。]/.test(compact)) return { kind: 'notDigits' };
  // "1.234" is a thousand to some and a decimal to others, so it is not guessed at.
  if (/\D/.test(compact)) return { kind: 'notWhole' };
  if (compact.replace(/^0+/, '').length > MAX_TYPED_DIGITS) return { kind: 'tooLong' };
  return { kind: 'number', value: Number(compact) };
}
