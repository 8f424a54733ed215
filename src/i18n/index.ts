// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';
import { useMemo, useSyncExternalStore } from 'react';

import type { Catalogue } from './catalogue';
import * as en from './en';
import * as ja from './ja';

export type { TFunction };

export const LANGUAGES = ['en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

const resources: Record<Language, { translation: Catalogue }> = {
  en: { translation: en },
  ja: { translation: ja },
};

export const i18n = createInstance();

void i18n.init({
  resources,
  lng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // Messages are drawn as text, never as markup, and a name is never searched for placeholders.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export function currentLanguage(): Language {
  return LANGUAGES.find((language) => language === i18n.language) ?? 'en';
}

function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Not react-i18next's, which copies the instance at each mount and subscribes at each render. */
export function useTranslation(): { t: TFunction; language: Language } {
  const language = useSyncExternalStore(onLanguageChange, currentLanguage);
  return useMemo(() => ({ t: i18n.getFixedT(language), language }), [language]);
}
