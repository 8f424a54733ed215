import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Decimal } from '@/core/number/decimal';
import { AbacusPicture } from '@/abacus/abacus-picture';
import { techniqueMastery } from '@/core/coach/habits';
import { TECHNIQUES, type Technique } from '@/core/soroban/moves';
import { useTranslation } from '@/i18n';
import { Header } from '@/ui/layout/header';
import { LinkRow } from '@/ui/controls/link-row';
import { ScrollScreen } from '@/ui/layout/screen';
import { sessionHref } from '@/ui/navigation/session-links';
import { useLayout } from '@/ui/layout/use-layout';

import { badgeOf } from './standing-badge';
import { useTechniqueRecord } from './use-technique-record';

/** The beads are those that the first sum starts from. */
const EXAMPLES: Record<Technique, { beads: Decimal; sums: string }> = {
  direct: { beads: '1', sums: '1 + 7,  9 − 6' },
  five: { beads: '4', sums: '4 + 3,  7 − 3' },
  ten: { beads: '8', sums: '8 + 9,  12 − 9' },
  combined: { beads: '6', sums: '6 + 7,  13 − 7' },
  across50: { beads: '49', sums: '49 + 1,  50 − 1' },
  across100: { beads: '99', sums: '99 + 1,  100 − 1' },
};

export function DrillsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const record = useTechniqueRecord() ?? [];
  return (
    <ScrollScreen header={<Header title={t('coach.drills.title')} />}>
      {TECHNIQUES.map((technique) => {
        const { standing } = techniqueMastery(record, technique);
        const { beads, sums } = EXAMPLES[technique];
        return (
          <LinkRow
            key={technique}
            testID={`drill-${technique}`}
            label={t(`common.technique.${technique}`)}
            detail={sums}
            picture={<AbacusPicture value={beads} rodCount={3} width={isTablet ? 60 : 44} />}
            onPress={() => router.navigate(sessionHref({ kind: 'drill', technique }))}
            badge={standing === 'tooLittle' ? undefined : badgeOf(t, standing)}
          />
        );
      })}
    </ScrollScreen>
  );
}
