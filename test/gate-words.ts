import { toCardinal } from 'n2words/en-US';

const FORMAL = { 壱: 1, 弐: 2, 参: 3, 伍: 5, 拾: 10, 百: 100, 千: 1000, '': 1 };

/** Reads the gate's number as a parent would, in either language. */
export function numberOfWords(words: string): number {
  const formal = [...words.matchAll(/([壱弐参伍])([拾百千]?)/g)];
  if (formal.length === 0)
    return [...Array(1000).keys()].findIndex((number) => toCardinal(number) === words);
  const valueOf = (sign?: string) => FORMAL[sign as keyof typeof FORMAL];
  return formal.reduce((total, [, digit, place]) => total + valueOf(digit) * valueOf(place), 0);
}
