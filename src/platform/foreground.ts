import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function isInForeground(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

/** Returns the function that stops listening. */
export function onForegroundChange(listener: (inForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

export function useInForeground(): boolean {
  return useSyncExternalStore(onForegroundChange, isInForeground);
}
