import { deviceLanguages } from './languages';

/** How a line ended. */
export type LineEnding = 'said' | 'stopped' | 'failed';

/** A voice that is known to speak without the network. Only the narrator uses one. */
export interface Voice {
  /** May never settle: every speech engine has ways to fail without a word. */
  speak(text: string, rate: number): Promise<LineEnding>;
  stop(): void;
}

const plainTag = (tag: string): string => tag.replaceAll('_', '-').toLowerCase();

/** Whether a tag such as "en-GB" or "ja_JP" is of `language`. */
export function speaksLanguage(tag: string, language: string): boolean {
  return plainTag(tag).split('-')[0] === language;
}

/** The voices of a language: the device's own accent first, then the one that engines ship with. */
export function speakersOf<Candidate>(
  language: string,
  candidates: readonly Candidate[],
  tagOf: (candidate: Candidate) => string,
): Candidate[] {
  const accents = [...deviceLanguages(), 'en-US'].map(plainTag);
  const rank = (candidate: Candidate): number => {
    const index = accents.indexOf(plainTag(tagOf(candidate)));
    return index < 0 ? accents.length : index;
  };
  return candidates
    .filter((candidate) => speaksLanguage(tagOf(candidate), language))
    .sort((a, b) => rank(a) - rank(b));
}
