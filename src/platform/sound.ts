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

/** Starting the audio device is slow, so it is done soon after Home, not when a session starts. */
const PRELOAD_AFTER_MS = 300;

function load(name: SoundName): void {
  loaded[name] ??= loadSound(ASSETS[name]);
}

export function usePreloadedSounds(isSoundOn: boolean): void {
  useEffect(() => {
    if (!isSoundOn) return;
    const timer = setTimeout(() => (['click', 'tick'] as const).forEach(load), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isSoundOn]);
}

export function useSound(name: SoundName): () => void {
  const { sound } = useContext(FeedbackSettingsContext);
  useEffect(() => {
    if (sound) load(name);
  }, [sound, name]);
  return sound ? PLAYERS[name] : staySilent;
}
