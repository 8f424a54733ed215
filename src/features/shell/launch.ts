import bold from '@assets/fonts/MPLUS1p-Bold.ttf';
import regular from '@assets/fonts/MPLUS1p-Medium.ttf';
import { loadAsync } from 'expo-font';
import { createStore, useStore } from 'zustand';

import { claimStorage } from '@/platform/claim-storage';
import { startShop, type Shop } from '@/purchases';
import {
  startRecords,
  storageStatus,
  failureOf,
  type OpenRecords,
  type StorageFailure,
} from '@/records';
import { fonts } from '@/ui/theme/tokens';

import { applyLanguage } from './language';
import { loadRest } from './later/later-screen';

export type Startup =
  | { readonly stage: 'opening' }
  | { readonly stage: 'migrating'; readonly fraction: number }
  | { readonly stage: 'blocked'; readonly cause: StorageFailure | 'elsewhere' }
  | { readonly stage: 'ready'; readonly open: OpenRecords; readonly shop: Shop };

const OPENING: Startup = { stage: 'opening' };

const startup = createStore<Startup>(() => OPENING);
/** A browser fetches the catalogue, and until then nothing can be said. */
const hasWords = createStore(() => false);

const report = (next: Startup): void => startup.setState(next, true);
const block = (cause: StorageFailure | 'elsewhere'): void => report({ stage: 'blocked', cause });

storageStatus.subscribe(({ migrated }) => {
  if (migrated !== undefined) report({ stage: 'migrating', fraction: migrated });
});

export function useStartup(): Startup {
  const now = useStore(startup);
  return useStore(hasWords) ? now : OPENING;
}

/**
 * Opens all that Home needs, so that no screen has a loading state for it. It runs once for each
 * process, and never for a mount: Android mounts the app again whenever it recreates the activity.
 */
export async function launch(): Promise<void> {
  report(OPENING);
  // Without its typeface the app still reads, in the system's.
  const typeface = loadAsync({ [fonts.regular]: regular, [fonts.bold]: bold }).catch(
    () => undefined,
  );
  const words = applyLanguage('device').then(() => hasWords.setState(true));
  try {
    await claimStorage(() => block('elsewhere'));
    const open = await startRecords(() => block('damaged'), loadRest);
    const [shop] = await Promise.all([startShop(open.records), typeface, words]);
    await applyLanguage(open.household.getState().settings.language);
    const now = startup.getState();
    // A write that nothing here waits for may have met damage in the meantime.
    if (now.stage !== 'blocked' || now.cause !== 'damaged') report({ stage: 'ready', open, shop });
  } catch (error) {
    await typeface;
    block(failureOf(error));
  }
}
