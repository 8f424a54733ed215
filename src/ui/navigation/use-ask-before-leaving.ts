import { router, useIsFocused } from 'expo-router';
import { usePreventRemove, useRoute } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';

import { holdHistory } from '@/platform/held-history';

/** A screen's own address: `lesson/[op]` with its `op` filled in. */
function pathOf({ name, params = {} }: { name: string; params?: object }): string {
  return Object.entries(params).reduce(
    (path, [key, value]) => path.replace(`[${key}]`, String(value)),
    `/${name}`,
  );
}

/** While `isOn`, every way back calls `ask` and leaves the screen in place. */
export function useAskBeforeLeaving(isOn: boolean, ask: () => void): void {
  usePreventRemove(isOn, ask);

  const isHeld = useIsFocused() && isOn;
  const path = pathOf(useRoute());
  const onBack = useEffectEvent(ask);
  useEffect(() => {
    if (isHeld)
      return holdHistory({ path, hasScreenBehind: router.canGoBack(), onBack: () => onBack() });
  }, [isHeld, path]);
}
