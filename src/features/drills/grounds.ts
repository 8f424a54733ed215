import type { TechniqueMastery } from '@/core/coach/habits';
import type { Mastery } from '@/core/coach/mastery';
import type { TFunction } from '@/i18n';

function stepsRight(t: TFunction, { tries, slips }: Mastery): string {
  return t('coach.drills.right', { right: tries - slips, tries });
}

/** The figures that a technique's standing rests on. */
export function groundsOf(t: TFunction, mastery: TechniqueMastery): string {
  const { tries, doubts, msPerTry, weakPart } = mastery;
  if (weakPart) {
    const { way, digit } = weakPart;
    const steps = stepsRight(t, weakPart);
    return digit
      ? t(`coach.drills.weakDigit.${way}`, { digit, steps })
      : t(`coach.drills.weakWay.${way}`, { steps });
  }
  const figures = [
    tries > 0 && stepsRight(t, mastery),
    msPerTry !== undefined && t('coach.drills.pace', { seconds: (msPerTry / 1000).toFixed(1) }),
    doubts > 0 && t('coach.drills.doubts', { number: doubts }),
  ];
  return figures.filter(Boolean).join(' · ');
}
