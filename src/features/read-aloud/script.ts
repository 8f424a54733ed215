import type { Decimal } from '@/core/number/decimal';
import { callsOf } from '@/core/session/read-aloud';
import { i18n, type Language } from '@/i18n';
import { numberWords } from '@/i18n/number-words';

/** One line for each term. Amounts are spelt out, or a voice may read 1984 as a year. */
export function scriptOf(terms: readonly Decimal[], language: Language): string[] {
  const t = i18n.getFixedT(language);
  return callsOf(terms).map(({ lead, amount, isLast }) =>
    t(isLast ? 'readAloud.script.lastTerm' : 'readAloud.script.term', {
      call: t(`readAloud.script.${lead}`, { amount: numberWords(amount, language) }),
    }),
  );
}
