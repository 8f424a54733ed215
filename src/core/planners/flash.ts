import type { Random } from '../number/random';
import { PRACTICE, type Plan } from '../session/plan';
import { danRow, freeFlashRow } from '../syllabus/dan';
import { PASS_SCORE, PROBLEMS_PER_SESSION } from '../syllabus/grades';
import type { FlashRow } from '../syllabus/ladder';
import { composeLists } from '../tasks/compose-lists';
import type { WishFor } from './wish';

/** Flash outside the grades. */
export type FlashWish = WishFor<'dan' | 'free-flash'>;

export function flashRowOf(wish: FlashWish): FlashRow {
  return wish.kind === 'dan'
    ? danRow(wish.dan)
    : freeFlashRow(wish.digits, wish.terms, wish.intervalMs);
}

export function planFlash(source: FlashWish, random: Random): Plan {
  const row = flashRowOf(source);
  return {
    source,
    items: composeLists(row, PROBLEMS_PER_SESSION, random).map((task) => ({
      task,
      skills: [],
      prompt: { kind: 'flashed', intervalMs: row.flashIntervalMs },
      input: { kind: 'keypad' },
      help: 'alone',
    })),
    policy: source.kind === 'dan' ? { ...PRACTICE, passScore: PASS_SCORE } : PRACTICE,
  };
}
