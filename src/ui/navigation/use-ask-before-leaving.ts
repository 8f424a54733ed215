import { router, useIsFocused } from 'expo-router';
import { usePreventRemove, useRoute } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';

import { holdHistory } from '@/platform/held-history';

/** While `isOn`, every way back calls `ask` and leaves the screen in place. */
export function useAskBeforeLeaving(isOn: boolean, ask: () => void): void {
  usePreventRemove(isOn, ask);

  const isHeld = useIsFocused() && isOn;
  const path = `/${useRoute().name}`;
  const onBack = useEffectEvent(ask);
  useEffect(() => {
    if (isHeld)
      return holdHistory({ path, hasScreenBehind: router.canGoBack(), onBack: () => onBack() });
  }, [isHeld, path]);
}
