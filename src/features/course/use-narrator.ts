import { useContext } from 'react';

import { useTranslation } from '@/i18n';
import { FeedbackSettingsContext } from '@/platform/feedback-settings';
import { say, useHasVoice } from '@/platform/narrator';

import { speechOf, type Words } from './words';

/** A little slower than a voice speaks to adults. */
const RATE = 0.9;

/** Resolves to whether the words were said to their end. */
export type Narrate = (words: Words, signal: AbortSignal) => Promise<boolean>;

/** Undefined with the sound off, or with no voice for the language. */
export function useNarrator(): Narrate | undefined {
  const { t, language } = useTranslation();
  const { sound } = useContext(FeedbackSettingsContext);
  const isHeard = useHasVoice(language) !== false && sound;
  const narrate: Narrate = async (words, signal) =>
    (await say(speechOf(t, language, words), { language, rate: RATE, signal })) === 'said';
  return isHeard ? narrate : undefined;
}
