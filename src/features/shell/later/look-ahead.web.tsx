import { usePathname } from 'expo-router';
import { Activity, useLayoutEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { ErrorBoundary } from 'react-error-boundary';

import { ReadAhead, SampleSession } from '@/features/practice';
import { SelectScreen } from '@/features/select';
import { AssumedSizeContext } from '@/ui/layout/use-size';

const SCENES = [
  <SampleSession key="problem" of="problem" />,
  <SelectScreen key="select" discipline="abacus" />,
  <SampleSession key="mistake" of="mistake" />,
  <SampleSession key="today" of="today" />,
  <SampleSession key="guided" of="guided" />,
];

/** Where no bead is moving and no clock is running. */
const CALM_PATHS = ['/', '/select'];
const ANY_SIZE = { width: 360, height: 280 };

/**
 * A browser runs code several times slower the first time. So the screens that are likely to come
 * next are rendered once, in turn: at idle priority, outside the page, and with no effects.
 */
function Rehearsal({ onDone }: { onDone: () => void }): ReactElement | null {
  const [stage] = useState(() => document.createElement('div'));
  const [played, setPlayed] = useState(0);
  useLayoutEffect(() => {
    const watcher = new MutationObserver(() => {
      if (!stage.querySelector(`[data-scene="${played}"]`)) return;
      if (played + 1 < SCENES.length) setPlayed(played + 1);
      else onDone();
    });
    watcher.observe(stage, { childList: true });
    return () => watcher.disconnect();
  }, [stage, played, onDone]);

  if (!CALM_PATHS.includes(usePathname())) return null;
  return createPortal(
    <Activity key={played} mode="hidden">
      <div data-scene={played}>
        <ErrorBoundary fallback={null}>
          <AssumedSizeContext value={ANY_SIZE}>{SCENES[played]}</AssumedSizeContext>
        </ErrorBoundary>
      </div>
    </Activity>,
    stage,
  );
}

export function LookAhead(): ReactElement {
  const [isRehearsed, setRehearsed] = useState(false);
  return (
    <>
      <ReadAhead />
      {!isRehearsed && <Rehearsal onDone={() => setRehearsed(true)} />}
    </>
  );
}
