import { useEffect, useState, useSyncExternalStore } from 'react';

import { launch, type Launch, type Startup } from './launch';

/** Begun as the code loads, ahead of any rendering. */
let headStart: Launch | undefined = launch();

export function useStartup(): Startup {
  const [{ subscribe, startup }] = useState(() => headStart ?? launch());
  // Android can mount the app again without loading its code again.
  useEffect(() => {
    headStart = undefined;
  }, []);
  return useSyncExternalStore(subscribe, startup);
}
