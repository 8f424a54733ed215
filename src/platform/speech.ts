import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { speakersOf, type LineEnding, type Voice } from './voice';

/** iOS lists its joke and robot voices among the rest. */
const NOVELTY_ON_IOS = /^com\.apple\.(speech\.synthesis|eloquence)\./;

/** Android also lists remote voices, and only the name tells: Google's first, then Samsung's. */
const LOCAL_ON_ANDROID = /-(local|SMT[a-z]\d+)$/i;

function utter(
  text: string,
  voice: Speech.Voice,
  options: Speech.SpeechOptions,
): Promise<LineEnding> {
  return new Promise((resolve) =>
    Speech.speak(text, {
      ...options,
      voice: voice.identifier,
      // The app's own audio session obeys the silent switch, which would mute a dictation.
      useApplicationAudioSession: false,
      onDone: () => resolve('said'),
      onStopped: () => resolve('stopped'),
      onError: () => resolve('failed'),
    }),
  );
}

async function choose(voices: Speech.Voice[], language: string): Promise<Speech.Voice | undefined> {
  if (Platform.OS === 'ios')
    return voices.find(({ identifier }) => !NOVELTY_ON_IOS.test(identifier)) ?? voices[0];
  // expo-speech drops Android's "not installed" flag, so each voice is tried on a silent word.
  for (const voice of voices.filter(({ identifier }) => LOCAL_ON_ANDROID.test(identifier))) {
    if ((await utter('1', voice, { language, volume: 0 })) !== 'failed') return voice;
  }
  return undefined;
}

export async function findVoice(language: string): Promise<Voice | undefined> {
  const listed = await Speech.getAvailableVoicesAsync();
  const speakers = speakersOf(language, listed, (voice) => voice.language);
  const voice = await choose(speakers, language);
  return (
    voice && {
      speak: (text, rate) => utter(text, voice, { language, rate }),
      stop: () => void Speech.stop(),
    }
  );
}
