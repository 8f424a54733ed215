import { Fragment, useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import type { Sitting } from '@/records';
import { Button } from '@/ui/button';
import { CertificateButton } from '@/ui/certificate-button';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

import { SessionRow } from './session-row';

const LATEST_SHOWN = 2;

export function Sittings({ sittings }: { sittings: readonly Sitting[] }): ReactElement | null {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? sittings : sittings.slice(0, LATEST_SHOWN);
  if (sittings.length === 0) return null;
  return (
    <Section title={t('progress.exams')}>
      {shown.map(({ id, grade, discipline, papers, isPassed }) => (
        <Fragment key={id}>
          <Text testID="sitting" variant="label" color={isPassed ? 'vermilion' : 'ink'}>
            {[
              t('common.grade', { grade }),
              t(`common.discipline.${discipline}`),
              t(isPassed ? 'progress.examPassed' : 'progress.examNotYet'),
            ].join(' · ')}
          </Text>
          {papers.map((paper) => (
            <SessionRow key={paper.id} testID="exam-paper" session={paper} />
          ))}
          {isPassed && <CertificateButton sitting={id} />}
        </Fragment>
      ))}
      {shown.length < sittings.length && (
        <Button kind="quiet" label={t('progress.showAll')} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}
