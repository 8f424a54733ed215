import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

/** Several fingers land together, and the next ones before those clicks have died away. */
const VOICES = 4;

/** A voice rewinds as soon as it ends, so that the next touch has only to start it. */
function createVoice(asset: number): AudioPlayer {
  const voice = createAudioPlayer(asset, { keepAudioSessionActive: true });
  voice.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    if (!didJustFinish) return;
    // Unpaused, Android would play again; with no tolerances given, iOS may stop anywhere.
    voice.pause();
    void voice.seekTo(0, 0, 0);
  });
  return voice;
}

/** Returns the function that plays the sound. */
export function loadSound(asset: number): () => void {
  void setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  const voices = Array.from({ length: VOICES }, () => createVoice(asset));
  let turn = 0;
  return () => {
    try {
      voices[turn++ % VOICES]?.play();
    } catch {
      // iOS throws while a call holds the audio. The move that made the sound must still count.
    }
  };
}
