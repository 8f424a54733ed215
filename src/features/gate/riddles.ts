import type { Random } from '@/core/number/random';
import type { Language } from '@/i18n';
import { numberWords } from '@/i18n/number-words';

/** A number, written so that only an adult reads it. */
interface Riddle {
  readonly words: string;
  readonly digits: string;
}

// A first-grader reads 二百五十七. These are the formal numerals of deeds and gift envelopes, less
// those that few adults know. 伍 can be guessed from 五, so it comes at most once.
const FORMAL_NUMERALS = { 1: '壱', 2: '弐', 3: '参', 5: '伍' };
const FORMAL_DIGITS = [1, 1, 2, 2, 3, 3, 5] as const;
const PLACES = ['千', '百', '拾', ''];

const DRAW: Record<Language, (random: Random) => Riddle> = {
  en(random) {
    const number = random.int(101, 999);
    return { words: numberWords(number, 'en'), digits: String(number) };
  },
  ja(random) {
    const digits = random.shuffle(FORMAL_DIGITS).slice(0, PLACES.length);
    return {
      words: digits.map((digit, index) => FORMAL_NUMERALS[digit] + PLACES[index]).join(''),
      digits: digits.join(''),
    };
  },
};

/** All different. */
export function drawRiddles(count: number, language: Language, random: Random): Riddle[] {
  const riddles = new Map<string, Riddle>();
  while (riddles.size < count) {
    const riddle = DRAW[language](random);
    riddles.set(riddle.digits, riddle);
  }
  return [...riddles.values()];
}
