import type { Standing } from '@/core/coach/mastery';
import type { TFunction } from '@/i18n';
import type { ColorName } from '@/ui/theme/tokens';

const COLORS: Record<Standing, ColorName> = {
  solid: 'pine',
  slow: 'amber',
  needsWork: 'vermilion',
  unsure: 'amber',
  tooLittle: 'inkSoft',
};

export function badgeOf(t: TFunction, standing: Standing): { text: string; color: ColorName } {
  return { text: t(`coach.drills.standing.${standing}`), color: COLORS[standing] };
}
