import { hasLanguage, i18n, LANGUAGES, loadLanguage } from '@/i18n';
import { declareLanguage, deviceLanguages } from '@/platform/languages';
import { speaksLanguage } from '@/platform/voice';
import type { Settings } from '@/records';

/** The device's language is the first of its preferences that the app speaks. */
export async function applyLanguage(setting: Settings['language']): Promise<void> {
  const wishes = setting === 'device' ? deviceLanguages() : [setting];
  const language =
    wishes.flatMap((wish) => LANGUAGES.filter((spoken) => speaksLanguage(wish, spoken)))[0] ?? 'en';
  if (!hasLanguage(language)) await loadLanguage(language);
  if (language !== i18n.language) void i18n.changeLanguage(language);
  declareLanguage(language);
}
