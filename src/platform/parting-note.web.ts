const KEY = 'abacus-practice-parting-note';

/** Stored at once, which is all that a page has time for when it is reloaded or closed. */
export function leavePartingNote(text: string): void {
  try {
    localStorage.setItem(KEY, text);
  } catch {
    // With no room for it, the last moment's work is lost and nothing else.
  }
}

export function partingNote(): string | null {
  return localStorage.getItem(KEY);
}
