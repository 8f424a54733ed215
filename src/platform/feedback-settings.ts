import { createContext } from 'react';

export interface FeedbackSettings {
  readonly vibration: boolean;
  readonly sound: boolean;
}

/** Filled by the root provider, so that haptics and sound need not know where settings are kept. */
export const FeedbackSettingsContext = createContext<FeedbackSettings>({
  vibration: true,
  sound: true,
});
