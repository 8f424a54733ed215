// The native half of expo-speech, after its SpeechModule.swift and SpeechModule.kt.
import { Platform } from 'react-native';

const MS_PER_CHARACTER = 60;

const fresh = () => ({
  /** `isMissing` is what Android knows and expo-speech does not pass on. */
  voices: [] as { identifier: string; language: string; isMissing?: boolean }[],
  /** Each line that reached the ear to its end. */
  heard: [] as { text: string; voice: string; rate: number }[],
  queue: [],
  isSilentSwitchOn: false,
  /** It takes every call and answers none, as Android's does once its activity is destroyed. */
  isHung: false,
});

let timer;

export const speechEngine = {
  ...fresh(),
  reset() {
    clearTimeout(timer);
    Object.assign(speechEngine, fresh());
  },
  /** Installs the platform's ordinary voice for a tag such as "en-US", and gives its name. */
  install(language: string) {
    const identifier =
      Platform.OS === 'ios'
        ? `com.apple.voice.compact.${language}.Reader`
        : `${language.toLowerCase()}-x-abc-local`;
    speechEngine.voices.push({ identifier, language });
    return identifier;
  },
};

const report = (event, { id }) => nativeModule.emit(`Exponent.speaking${event}`, { id });

function speakNext() {
  const [line] = speechEngine.queue;
  if (!line) return;
  const { text, voice, rate = 1, volume, useApplicationAudioSession } = line;
  const { isMissing } = speechEngine.voices.find(({ identifier }) => identifier === voice) ?? {};
  const isMuted =
    Platform.OS === 'ios' && speechEngine.isSilentSwitchOn && useApplicationAudioSession !== false;
  if (!isMissing) report('Started', line);
  timer = setTimeout(
    () => {
      speechEngine.queue.shift();
      if (!isMissing && !isMuted && volume !== 0) speechEngine.heard.push({ text, voice, rate });
      speakNext();
      report(isMissing ? 'Error' : 'Done', line);
    },
    isMissing ? 0 : (text.length * MS_PER_CHARACTER) / rate,
  );
}

export const nativeModule = Object.assign(new globalThis.expo.NativeModule(), {
  async getVoices() {
    if (speechEngine.isHung) await new Promise(() => {});
    return speechEngine.voices.map(({ identifier, language }) => ({
      identifier,
      language,
      name: identifier,
      quality: 'Default',
    }));
  },
  /** Both platforms queue a line behind the last. */
  async speak(id, text, options) {
    if (!speechEngine.isHung && speechEngine.queue.push({ id, text, ...options }) === 1)
      speakNext();
  },
  async stop() {
    clearTimeout(timer);
    speechEngine.queue.splice(0).forEach((line) => report('Stopped', line));
  },
});
