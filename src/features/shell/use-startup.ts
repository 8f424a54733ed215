import { useEffect, useState, useSyncExternalStore } from 'react';

import { launch, type Launch, type Startup } from './launch';

/** Begun as the code loads, so that the database opens on its thread while the router sets up. */
let headStart: Launch | undefined = launch();

export function useStartup(): Startup {
  const [{ subscribe, startup }] = useState(() => headStart ?? launch());
  // Android can mount the app again without loading its code again.
  useEffect(() => {
    headStart = undefined;
  }, []);
  return useSyncExternalStore(subscribe, startup);
}
