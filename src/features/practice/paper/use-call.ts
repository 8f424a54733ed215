import { useContext } from 'react';

import { currentLanguage, useTranslation } from '@/i18n';
import { FeedbackSettingsContext } from '@/platform/feedback-settings';
import { useHaptics } from '@/platform/haptics';
import { say } from '@/platform/narrator';
import { useSound } from '@/platform/sound';

/** Calls out as an examiner does. A child whose eyes are on the paper may have no voice to hear. */
export function useCall(): (call: 'ready' | 'begin' | 'stop') => void {
  const { t } = useTranslation();
  const { sound } = useContext(FeedbackSettingsContext);
  const tick = useSound('tick');
  const vibrate = useHaptics();
  return (call) => {
    tick();
    vibrate();
    if (sound) void say(t(`exam.call.${call}`), { language: currentLanguage() });
  };
}
