import { createInstance, type TFunction } from 'i18next';
import { useMemo, useSyncExternalStore } from 'react';

import { LANGUAGES, type Language } from './catalogue';
import { bundled, fetchCatalogue } from './catalogues';

export { LANGUAGES, type Language, type TFunction };

export const i18n = createInstance();

void i18n.init({
  resources: bundled,
  lng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // Messages are drawn as text, never as markup, and a name is never searched for placeholders.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export function hasLanguage(language: Language): boolean {
  return i18n.hasResourceBundle(language, 'translation');
}

export async function loadLanguage(language: Language): Promise<void> {
  if (hasLanguage(language)) return;
  i18n.addResourceBundle(language, 'translation', { ...(await fetchCatalogue(language)) });
}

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
