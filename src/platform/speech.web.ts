// expo-speech is not used here: it waits for ever in a browser that has no voices, and when a
// voice is missing it takes the first in the list, which may be a remote one.
import { speakersOf, type Voice } from './voice';

const VOICE_LIST_WAIT_MS = 5000;

/** A browser fills its list a moment after it is first asked, or never. */
async function listVoices(): Promise<SpeechSynthesisVoice[]> {
  if (!window.speechSynthesis) return [];
  if (speechSynthesis.getVoices().length === 0) await (firstListing ??= nextListing());
  return speechSynthesis.getVoices();
}

let firstListing: Promise<unknown> | undefined;

function nextListing(): Promise<unknown> {
  return new Promise((resolve) => {
    speechSynthesis.onvoiceschanged = resolve;
    setTimeout(resolve, VOICE_LIST_WAIT_MS);
  });
}

export async function findVoice(language: string): Promise<Voice | undefined> {
  const local = (await listVoices()).filter((voice) => voice.localService);
  const speakers = speakersOf(language, local, (voice) => voice.lang);
  const voice = speakers.find((candidate) => candidate.default) ?? speakers[0];
  return (
    voice && {
      speak: (text, rate) =>
        new Promise((resolve) => {
          const utterance = new SpeechSynthesisUtterance(text);
          Object.assign(utterance, { voice, lang: voice.lang, rate });
          utterance.onend = () => resolve('said');
          utterance.onerror = () => resolve('failed');
          speechSynthesis.speak(utterance);
        }),
      stop: () => speechSynthesis.cancel(),
    }
  );
}
