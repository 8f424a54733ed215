import type { TFunction } from 'i18next';

const NAMED = ['ones', 'tens', 'hundreds', 'thousands'] as const;

/** "tens rod". Beyond the thousands, rods are counted from the right. */
export function rodName(t: TFunction, rod: number): string {
  const name = NAMED[rod];
  return name ? t(`abacus.rod.${name}`) : t('abacus.rod.numbered', { number: rod + 1 });
}
