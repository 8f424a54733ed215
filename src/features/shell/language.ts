import { getLocales } from 'expo-localization';

import { i18n, LANGUAGES } from '@/i18n';
import { declareLanguage } from '@/platform/page-language';
import type { Settings } from '@/records';

/** The device's language is the first of its preferences that the app speaks. */
export function applyLanguage(setting: Settings['language']): void {
  const wishes =
    setting === 'device' ? getLocales().map(({ languageCode }) => languageCode) : [setting];
  const language =
    wishes.flatMap((wish) => LANGUAGES.filter((spoken) => spoken === wish))[0] ?? 'en';
  if (language !== i18n.language) void i18n.changeLanguage(language);
  declareLanguage(language);
}
