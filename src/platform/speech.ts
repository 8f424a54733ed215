import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { speaksLanguage, type Voice } from './voice';

/** iOS lists only installed voices. Android also lists remote ones, and only the name tells. */
function isOnDevice({ identifier }: Speech.Voice): boolean {
  return Platform.OS === 'ios' || /[-_]local$/i.test(identifier);
}

/** iOS lists its joke and robot voices among the rest. */
function isNovelty({ identifier }: Speech.Voice): boolean {
  return /^com\.apple\.(speech\.synthesis|eloquence)\./.test(identifier);
}

export async function findVoice(language: string): Promise<Voice | undefined> {
  const voices = (await Speech.getAvailableVoicesAsync()).filter(
    (voice) => isOnDevice(voice) && speaksLanguage(voice.language, language),
  );
  const voice = voices.find((candidate) => !isNovelty(candidate)) ?? voices[0];
  return (
    voice && {
      say: (text, rate, signal) =>
        new Promise((resolve, reject) => {
          signal.onabort = () => void Speech.stop();
          Speech.speak(text, {
            voice: voice.identifier,
            language,
            rate,
            onDone: resolve,
            onStopped: () => reject(new Error('Speech was stopped')),
            onError: reject,
          });
        }),
    }
  );
}
