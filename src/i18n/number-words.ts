import { toCardinal as english } from 'n2words/en-US';
import { toCardinal as japanese } from 'n2words/ja-JP';

import type { Decimal } from '@/core/number/decimal';

import type { Language } from '.';

/** "four hundred twelve", or 四百十二. */
export function numberWords(value: number | Decimal, language: Language): string {
  return { en: english, ja: japanese }[language](value);
}
