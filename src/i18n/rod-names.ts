import type { TFunction } from 'i18next';

const WHOLE = ['ones', 'tens', 'hundreds', 'thousands'] as const;
const DECIMAL = ['tenths', 'hundredths', 'thousandths'] as const;

/** "tens rod" for place 1 and "tenths rod" for −1. Farther rods are counted from the point. */
export function rodName(t: TFunction, place: number): string {
  const name = WHOLE[place] ?? DECIMAL[-place - 1];
  if (name) return t(`abacus.rod.${name}`);
  return place > 0
    ? t('abacus.rod.numbered', { number: place + 1 })
    : t('abacus.rod.decimal', { number: -place });
}
