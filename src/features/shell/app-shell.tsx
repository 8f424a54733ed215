import bold from '@assets/fonts/MPLUS1p-Bold.ttf';
import regular from '@assets/fonts/MPLUS1p-Medium.ttf';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { usePalette } from '@/ui/theme';
import { fonts } from '@/ui/tokens';

export function AppShell(): ReactElement | null {
  const palette = usePalette();
  const [hasFonts, fontError] = useFonts({ [fonts.regular]: regular, [fonts.bold]: bold });
  if (!hasFonts && !fontError) return null;
  return (
    <>
      <StatusBar />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.paper } }}
      />
    </>
  );
}
