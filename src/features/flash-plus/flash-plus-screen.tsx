import type { ReactElement } from 'react';

import { DANS } from '@/core/dan';
import { useTranslation } from '@/i18n';
import { flashBests, useLearner, useRecordsQuery } from '@/records';
import { Header } from '@/ui/header';
import { ScrollScreen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

import { FlashRow } from './flash-row';
import { FreeSetting } from './free-setting';

const BESTS_SHOWN = 5;

export function FlashPlusScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLearner();
  const { data: bests = [] } = useRecordsQuery(['flash-bests', id], (records) =>
    flashBests(records, id),
  );
  return (
    <ScrollScreen header={<Header title={t('flash.plus.title')} />}>
      <Section title={t('common.freeFlash')}>
        <FreeSetting />
        {bests
          .filter(({ exercise }) => exercise.kind === 'free-flash')
          .slice(0, BESTS_SHOWN)
          .map(({ exercise, correct }) => (
            <FlashRow key={JSON.stringify(exercise)} exercise={exercise} best={correct} />
          ))}
      </Section>
      <Section title={t('flash.plus.dans')}>
        {DANS.map((dan) => (
          <FlashRow
            key={dan}
            exercise={{ kind: 'dan', dan }}
            best={
              bests.find(({ exercise }) => exercise.kind === 'dan' && exercise.dan === dan)?.correct
            }
          />
        ))}
      </Section>
      <Text variant="caption" color="inkSoft">
        {t('flash.plus.fastWarning')}
      </Text>
    </ScrollScreen>
  );
}
