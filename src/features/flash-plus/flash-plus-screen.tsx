import type { ReactElement } from 'react';

import { DANS } from '@/core/syllabus/dan';
import { useTranslation } from '@/i18n';
import { flashBests, useLearner, useRecordsQuery } from '@/records';
import { Header } from '@/ui/layout/header';
import { ScrollScreen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/theme/text';

import { FlashRow } from './flash-row';
import { FreeSetting } from './free-setting';

const BESTS_SHOWN = 5;

export function FlashPlusScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLearner();
  const { data: danBests = [] } = useRecordsQuery(['practice', 'dan-bests', id], (records) =>
    flashBests(records, id, { kind: 'dan', limit: DANS.length }),
  );
  const { data: ownBests = [] } = useRecordsQuery(['practice', 'free-flash-bests', id], (records) =>
    flashBests(records, id, { kind: 'free-flash', limit: BESTS_SHOWN }),
  );
  return (
    <ScrollScreen header={<Header title={t('home.select.flashPlus')} />}>
      <Section title={t('common.freeFlash')}>
        <FreeSetting />
        {ownBests.map(({ wish, correct }) => (
          <FlashRow key={JSON.stringify(wish)} wish={wish} best={correct} />
        ))}
      </Section>
      <Section title={t('flash.plus.dans')}>
        {DANS.map((dan) => (
          <FlashRow
            key={dan}
            wish={{ kind: 'dan', dan }}
            best={danBests.find(({ wish }) => wish.kind === 'dan' && wish.dan === dan)?.correct}
          />
        ))}
      </Section>
      <Text variant="caption" color="inkSoft">
        {t('flash.plus.fastWarning')}
      </Text>
    </ScrollScreen>
  );
}
