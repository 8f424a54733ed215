import bold from '@assets/fonts/MPLUS1p-Bold.ttf';
import regular from '@assets/fonts/MPLUS1p-Medium.ttf';
import { loadAsync } from 'expo-font';

import { claimStorage } from '@/platform/claim-storage';
import { startShop, type Shop } from '@/purchases';
import { startRecords, troubleOf, type OpenRecords, type Trouble } from '@/records';
import { fonts } from '@/ui/theme/tokens';

import { applyLanguage } from './language';

export type Startup =
  | { readonly stage: 'opening' }
  | { readonly stage: 'blocked'; readonly cause: Trouble | 'elsewhere' }
  | { readonly stage: 'ready'; readonly open: OpenRecords; readonly shop: Shop };

export interface Launch {
  startup(): Startup;
  subscribe(listener: () => void): () => void;
}

/** Opens all that Home needs, so that no screen has a loading state for it. */
export function launch(): Launch {
  let startup: Startup = { stage: 'opening' };
  let onChange: (() => void) | undefined;

  function report(next: Startup): void {
    startup = next;
    onChange?.();
  }
  const block = (cause: Trouble | 'elsewhere'): void => report({ stage: 'blocked', cause });

  // Without its typeface the app still reads, in the system's.
  const typeface = loadAsync({ [fonts.regular]: regular, [fonts.bold]: bold }).catch(
    () => undefined,
  );

  async function start(): Promise<void> {
    applyLanguage('device');
    await claimStorage(() => block('elsewhere'));
    const open = await startRecords(() => block('damaged'));
    const [shop] = await Promise.all([startShop(open.records), typeface]);
    applyLanguage(open.household.settings.language);
    report({ stage: 'ready', open, shop });
  }
  start().catch((error: unknown) => typeface.then(() => block(troubleOf(error))));

  return {
    startup: () => startup,
    subscribe(listener) {
      onChange = listener;
      return () => (onChange = undefined);
    },
  };
}
