import { useEffect, useState } from 'react';

import { PACING, type Pace } from '@/core/session/read-aloud';
import type { Language } from '@/i18n';
import { onForegroundChange } from '@/platform/foreground';
import { say, useHasVoice } from '@/platform/narrator';

export interface ReadingProgress {
  readonly status: 'reading' | 'finished' | 'stopped' | 'noVoice';
  /** How many lines have been begun. */
  readonly position: number;
}

interface ReadingOptions {
  readonly language: Language;
  readonly pace: Pace;
  readonly isPaused: boolean;
}

/** Lets the child's hand get back to the beads before the first term. */
const LEAD_IN_MS = 500;

/** Reads the lines once. After a pause it goes on from the first that was not heard to its end. */
export function useReadAloud(
  lines: readonly string[],
  { language, pace, isPaused }: ReadingOptions,
): ReadingProgress {
  const hasVoice = useHasVoice(language);
  const [position, setPosition] = useState(0);
  const [heard, setHeard] = useState(0);
  const [isStopped, setStopped] = useState(false);
  const due = hasVoice && !isPaused && !isStopped ? lines[heard] : undefined;

  useEffect(() => {
    if (due === undefined) return;
    const stopper = new AbortController();
    const { signal } = stopper;
    const { rate, gapMs } = PACING[pace];

    const read = async (): Promise<void> => {
      setPosition(heard + 1);
      const ending = await say(due, { language, rate, signal });
      if (ending === 'said') setHeard(heard + 1);
      else if (!signal.aborted) setStopped(true);
    };
    const timer = setTimeout(read, heard === 0 ? LEAD_IN_MS : gapMs);
    // Leaving between two lines loses the thread too.
    const stopListening = onForegroundChange((inForeground) => inForeground || setStopped(true));
    return () => {
      clearTimeout(timer);
      stopListening();
      stopper.abort();
    };
  }, [due, heard, language, pace]);

  if (hasVoice === false) return { status: 'noVoice', position };
  if (heard === lines.length) return { status: 'finished', position };
  return { status: isStopped ? 'stopped' : 'reading', position };
}
