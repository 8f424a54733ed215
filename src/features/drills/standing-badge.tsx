import type { ReactElement } from 'react';

import type { Standing } from '@/core/coach/tally';
import { useTranslation } from '@/i18n';
import { Text } from '@/ui/text';
import type { ColorName } from '@/ui/tokens';

const COLORS: Record<Standing, ColorName> = {
  solid: 'pine',
  slow: 'amber',
  needsWork: 'vermilion',
  tooLittle: 'inkSoft',
};

export function StandingBadge({ standing }: { standing: Standing }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant={standing === 'tooLittle' ? 'caption' : 'label'} color={COLORS[standing]}>
      {t(`coach.drills.standing.${standing}`)}
    </Text>
  );
}
