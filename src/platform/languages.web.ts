/** expo-localization would also load each language's number formats, which slows the start. */
export function deviceLanguages(): readonly string[] {
  return navigator.languages;
}

export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function onDeviceLanguageChange(listener: () => void): () => void {
  addEventListener('languagechange', listener);
  return () => removeEventListener('languagechange', listener);
}
