import { getLocales } from 'expo-localization';

import { onForegroundChange } from './foreground';

/** Tags such as "en-GB", the most wished for first. */
export function deviceLanguages(): readonly string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

/** Only a web page declares its language. */
export function declareLanguage(_language: string): void {}

/** It is changed in the system's settings, so only while the app is away. */
export function onDeviceLanguageChange(listener: () => void): () => void {
  return onForegroundChange(listener);
}
