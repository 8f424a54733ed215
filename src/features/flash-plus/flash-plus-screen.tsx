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

export function FlashPlusScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLearner();
  const { data: bests = [] } = useRecordsQuery(['practice', 'flash-bests', id], (records) =>
    flashBests(records, id),
  );
  const ownBests = bests
    .flatMap(({ source, correct }) => (source.kind === 'free-flash' ? { ...source, correct } : []))
    .sort(
      (one, other) =>
        one.digits - other.digits || one.terms - other.terms || other.intervalMs - one.intervalMs,
    );
  return (
    <ScrollScreen header={<Header title={t('home.select.flashPlus')} />}>
      <Section title={t('common.freeFlash')}>
        <FreeSetting />
        {ownBests.map(({ correct, ...wish }) => (
          <FlashRow key={JSON.stringify(wish)} wish={wish} best={correct} />
        ))}
      </Section>
      <Section title={t('flash.plus.dans')}>
        {DANS.map((dan) => (
          <FlashRow
            key={dan}
            wish={{ kind: 'dan', dan }}
            best={bests.find(({ source }) => source.kind === 'dan' && source.dan === dan)?.correct}
          />
        ))}
      </Section>
      <Text variant="caption" color="inkSoft">
        {t('flash.plus.fastWarning')}
      </Text>
    </ScrollScreen>
  );
}
