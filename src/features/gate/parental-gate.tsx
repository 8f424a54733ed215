import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { onForegroundChange } from '@/platform/foreground';
import { LeadsKeyboardContext } from '@/ui/controls/button';

import { Challenge } from './challenge';

/** A purchase can end a moment before its sheet uncovers the app. A later return is a new visit. */
const SHEET_CLOSING_MS = 3000;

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
    const releasedAtMs = Date.now();
    return onForegroundChange((inForeground) => {
      if (!inForeground || Date.now() - releasedAtMs > SHEET_CLOSING_MS) setPassed(false);
    });
  }, [holdOpen]);

  if (!isFocused) return null;
  if (!isPassed) return <Challenge onPass={() => setPassed(true)} />;
  return <LeadsKeyboardContext value={false}>{children}</LeadsKeyboardContext>;
}
