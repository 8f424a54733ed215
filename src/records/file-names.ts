/** Holds the number of the records file in use, so that a damaged one is never written to. */
export const CHOICE_FILE = 'file-choice.db';

/** Records files are numbered from 0 without a gap, and none that was used is ever deleted. */
export function recordsFile(number: number): string {
  return `records-${number}.db`;
}

export function firstUnusedNumber(names: readonly (string | undefined)[]): number {
  let number = 0;
  while (names.includes(recordsFile(number))) number++;
  return number;
}
