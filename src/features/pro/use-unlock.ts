import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useShop } from '@/purchases';

/** Leads to Pro. If the parent comes back with it, what the lock held back is then done. */
export function useUnlock(): (heldBack: () => void) => void {
  const { store } = useShop();
  const isFocused = useIsFocused();
  const waiting = useRef<() => void>(undefined);
  useEffect(() => {
    if (!isFocused) return;
    if (store.getState().pro.active) waiting.current?.();
    waiting.current = undefined;
  }, [isFocused, store]);
  return (heldBack) => {
    waiting.current = heldBack;
    router.navigate('/pro');
  };
}
