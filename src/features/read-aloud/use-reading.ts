import { useEffect, useState } from 'react';

import { PACING, type Pace } from '@/core/session/read-aloud';
import type { Language } from '@/i18n';
import { onForegroundChange } from '@/platform/foreground';
import { findVoice } from '@/platform/speech';

import { scriptOf } from './script';

export interface Reading {
  readonly status: 'reading' | 'finished' | 'stopped' | 'noVoice';
  /** How many terms have been begun. */
  readonly position: number;
}

/** Lets the child's hand get back to the beads before the first term. */
const LEAD_IN_MS = 500;

function pause(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** Reads the list once, from when it mounts until it ends, unmounts or leaves the foreground. */
export function useReading(terms: readonly number[], language: Language, pace: Pace): Reading {
  const [status, setStatus] = useState<Reading['status']>('reading');
  const [position, setPosition] = useState(0);

  useEffect(() => {
    if (status !== 'reading') return;
    const stopper = new AbortController();
    const { signal } = stopper;
    const { rate, gapMs } = PACING[pace];

    const read = async (): Promise<Reading['status']> => {
      const voice = await findVoice(language);
      if (!voice) return 'noVoice';
      for (const [index, line] of scriptOf(terms, language).entries()) {
        await pause(index === 0 ? LEAD_IN_MS : gapMs);
        if (signal.aborted) return 'stopped';
        setPosition(index + 1);
        await voice.say(line, rate, signal);
      }
      return 'finished';
    };
    const end = (outcome: Reading['status']): void => {
      if (!signal.aborted) setStatus(outcome);
    };

    read().then(end, () => end('stopped'));
    const stopListening = onForegroundChange((inForeground) => {
      if (inForeground) return;
      end('stopped');
      stopper.abort();
    });
    return () => {
      stopListening();
      stopper.abort();
    };
  }, [status, terms, language, pace]);

  return { status, position };
}
