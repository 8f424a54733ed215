import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import { LeadsKeyboardContext } from '@/ui/controls/button';
import { Coverable } from '@/ui/layout/coverable';

import { Challenge } from './challenge';
import { usePass } from './use-pass';

interface ParentalGateProps {
  /** Keeps the pass while the store's sheet covers the app. */
  holdOpen?: boolean;
  children: ReactNode;
}

/** Stands in for its children until it is passed. If it closes again, they wait as they were left. */
export function ParentalGate({ holdOpen = false, children }: ParentalGateProps): ReactElement {
  const { isPassed, pass } = usePass(holdOpen);
  const isFocused = useIsFocused();
  const [wasOpened, setOpened] = useState(false);
  if (isPassed && isFocused && !wasOpened) setOpened(true);
  return (
    <>
      {wasOpened && (
        <Coverable isCovered={!isPassed || !isFocused}>
          <LeadsKeyboardContext value={false}>{children}</LeadsKeyboardContext>
        </Coverable>
      )}
      {!isPassed && isFocused && <Challenge onPass={pass} />}
    </>
  );
}
