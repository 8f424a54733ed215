// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import type { Catalogue, Language } from './catalogue';
import * as en from './en';
import * as ja from './ja';

export const bundled: Record<Language, { translation: Catalogue }> = {
  en: { translation: en },
  ja: { translation: ja },
};

export async function fetchCatalogue(language: Language): Promise<Catalogue> {
  return bundled[language].translation;
}
