import type { Pace } from '@/core/session/read-aloud';
import { useTranslation, type Language } from '@/i18n';
import { useSettings } from '@/records';

/** Until a reading language is chosen, it is the language of the screen. */
export function useReadAloudChoices(): { language: Language; pace: Pace } {
  const { readAloudLanguage, readAloudPace } = useSettings();
  const { language } = useTranslation();
  return { language: readAloudLanguage ?? language, pace: readAloudPace };
}
