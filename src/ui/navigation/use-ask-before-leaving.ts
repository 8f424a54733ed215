import { usePreventRemove } from 'expo-router/react-navigation';

import { useHeldHistory } from '@/platform/held-history';

/** While `isOn`, every way back calls `ask` and leaves the screen in place. */
export function useAskBeforeLeaving(isOn: boolean, ask: () => void): void {
  usePreventRemove(isOn, ask);
  useHeldHistory(isOn, ask);
}
