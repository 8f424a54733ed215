// expo-speech is not used here: it waits for ever in a browser that has no voices, and when a
// voice is missing it takes the first in the list, which may be a remote one.
import { speaksLanguage, type Voice } from './voice';

const VOICE_LIST_WAIT_MS = 1000;

/** A browser fills its list a moment after it is first asked, or never. */
async function listVoices(): Promise<SpeechSynthesisVoice[]> {
  if (!window.speechSynthesis) return [];
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise((resolve) => {
      speechSynthesis.onvoiceschanged = resolve;
      setTimeout(resolve, VOICE_LIST_WAIT_MS);
    });
  }
  return speechSynthesis.getVoices();
}

export async function findVoice(language: string): Promise<Voice | undefined> {
  const voices = (await listVoices()).filter(
    (voice) => voice.localService && speaksLanguage(voice.lang, language),
  );
  const voice = voices.find((candidate) => candidate.default) ?? voices[0];
  return (
    voice && {
      say: (text, rate, signal) =>
        new Promise((resolve, reject) => {
          const utterance = Object.assign(new SpeechSynthesisUtterance(text), {
            voice,
            lang: voice.lang,
            rate,
          });
          utterance.onend = () => resolve();
          utterance.onerror = ({ error }) => reject(new Error(`Speech failed: ${error}`));
          signal.onabort = () => speechSynthesis.cancel();
          speechSynthesis.speak(utterance);
        }),
    }
  );
}
