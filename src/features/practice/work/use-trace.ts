import { useEffect, useRef } from 'react';

import type { AbacusController } from '@/abacus';
import { appendEvent, type Trace } from '@/core/soroban/trace';
import { onForegroundChange } from '@/platform/foreground';

import { elapsedMs, startedStopwatch, withRunning } from '../session/stopwatch';

/** Notes every bead move without rendering. Returns the way to read the notes. */
export function useTrace(abacus: AbacusController): () => Trace {
  const trace = useRef<Trace>([]);

  useEffect(() => {
    trace.current = [];
    let stopwatch = startedStopwatch(Date.now());
    const stopTiming = onForegroundChange((inForeground) => {
      stopwatch = withRunning(stopwatch, inForeground, Date.now());
    });
    const stopTracing = abacus.subscribe((change) => {
      const atMs = elapsedMs(stopwatch, Date.now());
      trace.current = appendEvent(
        trace.current,
        change.cause === 'touch'
          ? { atMs, rod: change.rod, digit: change.digit }
          : { atMs, value: change.value },
      );
    });
    return () => {
      stopTiming();
      stopTracing();
    };
  }, [abacus]);

  return () => trace.current;
}
