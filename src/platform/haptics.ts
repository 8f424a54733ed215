import { useContext } from 'react';

import { FeedbackSettingsContext } from './feedback-settings';
import { vibrate } from './vibrate';

const stayStill = (): void => undefined;

export function useHaptics(): () => void {
  return useContext(FeedbackSettingsContext).vibration ? vibrate : stayStill;
}
