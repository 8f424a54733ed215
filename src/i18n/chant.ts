// 九九: the times tables as Japanese children chant them.

const DIGITS = ['', 'いち', 'に', 'さん', 'し', 'ご', 'ろく', 'しち', 'はち', 'く'];

/** The pairs that have worn smooth with use. */
const IRREGULAR: Partial<Record<string, string>> = {
  '2x2': 'ににん',
  '3x3': 'さざん',
  '3x6': 'さぶろく',
  '3x8': 'さんぱ',
  '4x8': 'しは',
  '5x8': 'ごは',
  '5x9': 'ごっく',
  '6x8': 'ろくは',
  '6x9': 'ろっく',
  '7x8': 'しちは',
  '8x8': 'はっぱ',
  '8x9': 'はっく',
  '9x8': 'くは',
};

/** 2 × 3 is にさんがろく. */
export function chantOf(left: number, right: number): string {
  const pair =
    IRREGULAR[`${left}x${right}`] ?? `${left === 1 ? 'いん' : DIGITS[left]}${DIGITS[right]}`;
  const tens = Math.floor((left * right) / 10);
  const head = tens === 0 ? 'が' : `${tens === 1 ? '' : DIGITS[tens]}じゅう`;
  return `${pair}${head}${DIGITS[(left * right) % 10]}`;
}
