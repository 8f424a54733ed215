import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { keepForOffline } from '@/platform/offline';
import { TouchRoot } from '@/platform/touch-area';
import { ShopProvider } from '@/purchases';
import { RecordsProvider } from '@/records';
import { SchemeContext } from '@/ui/theme/theme';
import { LayoutContext, layoutOf } from '@/ui/layout/use-layout';

import { BlockedScreen } from './blocked-screen';
import { useStartup } from './launch';
import { Screens } from './screens';
import { WorkingScreen } from './working-screen';

void SplashScreen.preventAutoHideAsync();

export function AppShell(): ReactElement | null {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const layout = layoutOf(useWindowDimensions());
  const startup = useStartup();
  const isLoading = startup.stage === 'opening';
  useEffect(() => {
    if (isLoading) return;
    SplashScreen.hide();
    keepForOffline();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <SchemeContext value={scheme}>
      <StatusBar />
      <LayoutContext value={layout}>
        <TouchRoot>
          {startup.stage === 'migrating' && (
            <WorkingScreen job="migrating" fraction={startup.fraction} />
          )}
          {startup.stage === 'blocked' && <BlockedScreen cause={startup.cause} />}
          {startup.stage === 'ready' && (
            <RecordsProvider open={startup.open}>
              <ShopProvider shop={startup.shop}>
                <Screens />
              </ShopProvider>
            </RecordsProvider>
          )}
        </TouchRoot>
      </LayoutContext>
    </SchemeContext>
  );
}
