import { useEffect, useState } from 'react';

import { claimStorage } from '@/platform/claim-storage';
import { startShop, type Shop } from '@/purchases';
import { startRecords, troubleOf, type OpenRecords, type Trouble } from '@/records';

import { applyLanguage } from './language';

export type Startup =
  | { readonly stage: 'opening' }
  | { readonly stage: 'blocked'; readonly cause: Trouble | 'elsewhere' }
  | { readonly stage: 'ready'; readonly open: OpenRecords; readonly shop: Shop };

/** Opens all that Home needs, so that no screen has a loading state for it. */
export function useStartup(): Startup {
  const [startup, setStartup] = useState<Startup>({ stage: 'opening' });
  useEffect(() => {
    const block = (cause: Trouble | 'elsewhere'): void => setStartup({ stage: 'blocked', cause });
    async function start(): Promise<void> {
      applyLanguage('device');
      await claimStorage(() => block('elsewhere'));
      const open = await startRecords(() => block('damaged'));
      const shop = await startShop(open.records);
      applyLanguage(open.household.settings.language);
      setStartup({ stage: 'ready', open, shop });
    }
    start().catch((error: unknown) => block(troubleOf(error)));
  }, []);
  return startup;
}
