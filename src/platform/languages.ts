import { getLocales } from 'expo-localization';

/** Tags such as "en-GB", the most wished for first. */
export function deviceLanguages(): readonly string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

/** Only a web page declares its language. */
export function declareLanguage(_language: string): void {}
