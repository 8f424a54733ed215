import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

import { onForegroundChange } from '@/platform/foreground';

/** A purchase can end a moment before its sheet uncovers the app. A later return is a new visit. */
const SHEET_CLOSING_MS = 3000;

const visit = createStore(() => ({ isPassed: false, gatesInFront: 0 }));

const pass = (): void => visit.setState({ isPassed: true });
const endVisit = (): void => visit.setState({ isPassed: false });
const countGate = (change: number): void =>
  visit.setState(({ gatesInFront }) => ({ gatesInFront: gatesInFront + change }));

/** Returns the function for when the gate is no longer in front. */
function standInFront(): () => void {
  countGate(1);
  return () => {
    countGate(-1);
    // By then the next screen has mounted, and its gate, if it has one, has taken the pass over.
    void Promise.resolve().then(() => visit.getState().gatesInFront === 0 && endVisit());
  };
}

/** One pass serves a parent's visit, which lasts while the app shows one gated screen or another. */
export function usePass(holdOpen: boolean): { isPassed: boolean; pass: () => void } {
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? standInFront() : undefined), [isFocused]);

  useEffect(() => {
    if (holdOpen || !isFocused) return;
    const releasedAtMs = Date.now();
    return onForegroundChange((inForeground) => {
      if (!inForeground || Date.now() - releasedAtMs > SHEET_CLOSING_MS) endVisit();
    });
  }, [holdOpen, isFocused]);

  return { isPassed: useStore(visit, ({ isPassed }) => isPassed), pass };
}
