import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

/** Quick fingers start the next click before the last has died away. */
const VOICES = 3;

/** Returns the function that plays the sound. */
export function loadSound(asset: number): () => void {
  void setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  const voices = Array.from({ length: VOICES }, () =>
    createAudioPlayer(asset, { keepAudioSessionActive: true }),
  );
  let turn = 0;
  return () => {
    const voice = voices[turn++ % VOICES];
    void voice?.seekTo(0).then(() => voice.play());
  };
}
