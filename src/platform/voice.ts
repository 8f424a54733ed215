/** A voice that is known to speak without the network. */
export interface Voice {
  /**
   * Resolves when the text has been spoken to its end. Rejects if the voice fails or is stopped,
   * which aborting `signal` does.
   */
  say(text: string, rate: number, signal: AbortSignal): Promise<void>;
}

/** Whether a voice tagged "en-GB" or "ja_JP" speaks `language`. */
export function speaksLanguage(tag: string, language: string): boolean {
  return tag.split(/[-_]/)[0]?.toLowerCase() === language;
}
