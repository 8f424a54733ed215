import { Stack } from 'expo-router';
import { useEffect, useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { FeedbackSettingsContext } from '@/platform/feedback-settings';
import { onDeviceLanguageChange } from '@/platform/languages';
import { usePreloadedSounds } from '@/platform/sound';
import { useSettings } from '@/records';
import { goHome } from '@/ui/navigation/navigation';
import { usePalette } from '@/ui/theme/theme';

import { CrashScreen } from './crash-screen';
import { applyLanguage } from './language';
import { loadRest } from './later/later-screen';
import { ResumeAtLaunch } from './resume-at-launch';
import { StorageBanner } from './storage-banner';

/** Where a stroke across the beads must not be taken for a swipe back. */
const BEAD_ROUTES = [
  'session',
  'today',
  'unit',
  'lesson/[op]',
  'exam',
  'free-play',
  'tutorial/[step]',
];

/** Each screen fails alone, so the records and their unsaved answers outlive a render error. */
function guardScreen({ children }: { children: ReactElement }): ReactElement {
  return (
    <ErrorBoundary
      onReset={goHome}
      fallbackRender={({ resetErrorBoundary }) => <CrashScreen onHome={resetErrorBoundary} />}
    >
      {children}
    </ErrorBoundary>
  );
}

/** The stack of screens, under the family's settings. */
export function Screens(): ReactElement {
  const palette = usePalette();
  const { vibration, sound, language } = useSettings();
  const feedback = useMemo(() => ({ vibration, sound }), [vibration, sound]);
  usePreloadedSounds(sound);
  useEffect(() => void loadRest(), []);
  useEffect(() => {
    void applyLanguage(language);
    return onDeviceLanguageChange(() => void applyLanguage(language));
  }, [language]);
  return (
    <FeedbackSettingsContext value={feedback}>
      <Stack
        screenLayout={guardScreen}
        screenOptions={({ route }) => ({
          headerShown: false,
          contentStyle: { backgroundColor: palette.paper },
          gestureEnabled: !BEAD_ROUTES.includes(route.name),
        })}
      />
      <ResumeAtLaunch />
      <StorageBanner />
    </FeedbackSettingsContext>
  );
}
