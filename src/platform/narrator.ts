// The app's one voice. Whatever speaks does it through here, so no two lines ever overlap.
import pTimeout from 'p-timeout';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { onForegroundChange } from './foreground';
import { findVoice } from './speech';
import type { LineEnding, Voice } from './voice';

export interface Delivery {
  /** Such as "en". */
  readonly language: string;
  /** Relative to the voice's own. */
  readonly rate?: number;
  /** Aborting stops this line, and never a later one. */
  readonly signal?: AbortSignal;
}

const SEARCH_LIMIT_MS = 8000;

/** About twice what a slow voice needs. A kanji takes far longer to say than a letter. */
const ALLOWANCE_MS = { start: 4000, letter: 150, kanji: 500 };

const voices = new Map<string, Promise<Voice | undefined>>();
let stopLastLine: (() => void) | undefined;

/** A voice is kept until it fails. Its absence is not kept, as a parent may go and install one. */
function voiceFor(language: string): Promise<Voice | undefined> {
  const search =
    voices.get(language) ??
    pTimeout(findVoice(language), { milliseconds: SEARCH_LIMIT_MS })
      .catch(() => undefined)
      .then((voice) => {
        if (!voice) voices.delete(language);
        return voice;
      });
  voices.set(language, search);
  return search;
}

function limitMs(text: string, rate: number): number {
  const { start, letter, kanji } = ALLOWANCE_MS;
  const letters = text.replace(/[^ -~]/g, '').length;
  return start + (letters * letter + (text.length - letters) * kanji) / rate;
}

/**
 * Says one line, and always settles. A line is `stopped` by the next line, by its signal or by
 * leaving the foreground. It has `failed` if there is no voice, or the voice errs or hangs.
 */
export async function say(
  text: string,
  { language, rate = 1, signal }: Delivery,
): Promise<LineEnding> {
  if (signal?.aborted || AppState.currentState === 'background') return 'stopped';
  stopLastLine?.();

  return new Promise((resolve) => {
    let speaker: Voice | undefined;
    let watchdog: ReturnType<typeof setTimeout> | undefined;
    const stop = (): void => end('stopped');
    const isOver = (): boolean => stopLastLine !== stop;
    const stopListening = onForegroundChange((inForeground) => inForeground || stop());

    function end(ending: LineEnding): void {
      if (isOver()) return;
      stopLastLine = undefined;
      clearTimeout(watchdog);
      stopListening();
      signal?.removeEventListener('abort', stop);
      if (ending !== 'said') speaker?.stop();
      if (ending === 'failed') voices.delete(language);
      resolve(ending);
    }

    stopLastLine = stop;
    signal?.addEventListener('abort', stop);
    voiceFor(language)
      .then((voice) => {
        if (!voice || isOver()) return 'failed';
        speaker = voice;
        watchdog = setTimeout(() => end('failed'), limitMs(text, rate));
        return voice.speak(text, rate);
      })
      .then(end, () => end('failed'));
  });
}

/** Undefined until the device has answered. It is asked again on each return to the app. */
export function useHasVoice(language: string): boolean | undefined {
  const [known, setKnown] = useState<Readonly<Record<string, boolean>>>({});
  useEffect(() => {
    const ask = async (): Promise<void> => {
      const hasVoice = (await voiceFor(language)) !== undefined;
      setKnown((before) => ({ ...before, [language]: hasVoice }));
    };
    void ask();
    return onForegroundChange((inForeground) => inForeground && void ask());
  }, [language]);
  return known[language];
}
