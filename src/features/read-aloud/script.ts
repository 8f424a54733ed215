import { callsOf } from '@/core/read-aloud';
import { i18n, type Language } from '@/i18n';

const NUMBER_WORDS = {
  en: () => import('n2words/en-US'),
  ja: () => import('n2words/ja-JP'),
};

/** One line for each term. Amounts are spelt out, or a voice may read 1984 as a year. */
export async function scriptOf(terms: readonly number[], language: Language): Promise<string[]> {
  const { toCardinal } = await NUMBER_WORDS[language]();
  const t = i18n.getFixedT(language);
  return callsOf(terms).map(({ lead, amount, isLast }) =>
    t(isLast ? 'readAloud.script.lastTerm' : 'readAloud.script.term', {
      call: t(`readAloud.script.${lead}`, { amount: toCardinal(amount) }),
    }),
  );
}
