// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Catalogue } from './catalogue';
import * as en from './en';
import * as ja from './ja';

export type { TFunction } from 'i18next';
export { useTranslation } from 'react-i18next';

export const LANGUAGES = ['en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

const resources: Record<Language, { translation: Catalogue }> = {
  en: { translation: en },
  ja: { translation: ja },
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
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
