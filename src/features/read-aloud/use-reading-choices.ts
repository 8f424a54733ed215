import type { Pace } from '@/core/read-aloud';
import { currentLanguage, type Language } from '@/i18n';
import { useSettings } from '@/records';

/** Until a reading language is chosen, it is the language of the screen. */
export function useReadingChoices(): { language: Language; pace: Pace } {
  const { readAloudLanguage, readAloudPace } = useSettings();
  const language = readAloudLanguage ?? currentLanguage();
  return { language, pace: readAloudPace };
}
