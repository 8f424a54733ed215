import type { FlashRow } from './ladder';

/** Each dan as [digits, terms, seconds for them all]. */
const DAN_LADDER = [
  [2, 15, 10],
  [3, 4, 4],
  [3, 6, 5],
  [3, 8, 6],
  [3, 10, 7],
  [3, 12, 8],
  [3, 15, 8],
  [3, 15, 6],
  [3, 15, 4.5],
  [3, 15, 3],
] as const;

export const DANS: readonly number[] = DAN_LADDER.map((_, index) => index + 1);

export const FREE_FLASH_LIMITS = {
  digits: { min: 1, max: 4 },
  terms: { min: 2, max: 20 },
  intervalMs: { min: 200, max: 3000 },
} as const;

export function freeFlashRow(digits: number, terms: number, flashIntervalMs: number): FlashRow {
  return { digitsMin: digits, digitsMax: digits, terms, flashIntervalMs };
}

export function danRow(dan: number): FlashRow {
  const row = DAN_LADDER[dan - 1];
  if (!row) throw new RangeError(`There is no dan ${dan}`);
  const [digits, terms, seconds] = row;
  return freeFlashRow(digits, terms, Math.round((seconds * 1000) / terms));
}
