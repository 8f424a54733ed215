import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { standingOf } from '@/core/coach/tally';
import { TECHNIQUES, type Technique } from '@/core/moves';
import { useTranslation } from '@/i18n';
import { Header } from '@/ui/header';
import { LinkRow } from '@/ui/link-row';
import { ScrollScreen } from '@/ui/screen';
import { sessionHref } from '@/ui/session-links';

import { badgeOf } from './standing-badge';
import { useTechniqueRecord } from './use-technique-record';

const EXAMPLES: Record<Technique, string> = {
  direct: '1 + 7,  9 − 6',
  five: '4 + 3,  7 − 3',
  ten: '8 + 9,  12 − 9',
  combined: '6 + 7,  13 − 7',
  across50: '49 + 1,  50 − 1',
  across100: '99 + 1,  100 − 1',
};

export function DrillsScreen(): ReactElement {
  const { t } = useTranslation();
  const standings = useTechniqueRecord()?.map(standingOf);
  return (
    <ScrollScreen header={<Header title={t('coach.drills.title')} />}>
      {TECHNIQUES.map((technique, index) => {
        const standing = standings?.[index] ?? 'tooLittle';
        return (
          <LinkRow
            key={technique}
            testID={`drill-${technique}`}
            label={t(`common.technique.${technique}`)}
            detail={EXAMPLES[technique]}
            onPress={() => router.navigate(sessionHref({ kind: 'drill', technique }))}
            badge={standing === 'tooLittle' ? undefined : badgeOf(t, standing)}
          />
        );
      })}
    </ScrollScreen>
  );
}
