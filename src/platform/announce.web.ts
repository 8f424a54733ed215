/** A browser already reads out whatever has the role of an alert or a status. */
export function announce(_words: string): void {}
