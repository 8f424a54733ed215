import click from '@assets/sounds/click.wav';
import tick from '@assets/sounds/tick.wav';
import { useContext, useEffect } from 'react';

import { FeedbackSettingsContext } from './feedback-settings';
import { loadSound } from './sound-player';

const ASSETS = { click, tick };
type SoundName = keyof typeof ASSETS;

const loaded: Partial<Record<SoundName, () => void>> = {};
const PLAYERS = { click: () => loaded.click?.(), tick: () => loaded.tick?.() };
const staySilent = (): void => undefined;

export function useSound(name: SoundName): () => void {
  const { sound } = useContext(FeedbackSettingsContext);
  useEffect(() => {
    if (sound) loaded[name] ??= loadSound(ASSETS[name]);
  }, [sound, name]);
  return sound ? PLAYERS[name] : staySilent;
}
