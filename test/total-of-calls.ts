import { numberOfWords } from './gate-words';

/** Adds up a list from the English lines that were read aloud. */
export function totalOfCalls(lines: string[]): number {
  return lines.reduce((total, line) => {
    const [, lead, words] = /^(Starting with|Plus|Minus) (.+?)\./.exec(line);
    return total + numberOfWords(words) * (lead === 'Minus' ? -1 : 1);
  }, 0);
}
