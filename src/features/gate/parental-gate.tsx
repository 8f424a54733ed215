import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { onForegroundChange } from '@/platform/foreground';

import { Challenge } from './challenge';

interface ParentalGateProps {
  /** Keeps the pass while the store's sheet covers the app. */
  holdOpen?: boolean;
  children: ReactNode;
}

/** Stands in for its children until it is passed. The pass ends when the screen is left. */
export function ParentalGate({
  holdOpen = false,
  children,
}: ParentalGateProps): ReactElement | null {
  const [isPassed, setPassed] = useState(false);
  const isFocused = useIsFocused();
  if (isPassed && !isFocused) setPassed(false);

  useEffect(() => {
    if (holdOpen) return;
    return onForegroundChange((inForeground) => inForeground || setPassed(false));
  }, [holdOpen]);

  if (!isFocused) return null;
  return isPassed ? <>{children}</> : <Challenge onPass={() => setPassed(true)} />;
}
