import { toCardinal as english } from 'n2words/en-US';
import { toCardinal as japanese } from 'n2words/ja-JP';

/** Reads the gate's number as a parent would, in either language. */
export function numberOfWords(words: string): number {
  return [...Array(1000).keys()].findIndex((number) =>
    [english(number), japanese(number)].includes(words),
  );
}
