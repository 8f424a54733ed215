import { keepPreviousData } from '@tanstack/react-query';
import { Fragment, useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { sourceName } from '@/i18n/source-names';
import { chainSummaries, useRecordsQuery } from '@/records';
import { Button } from '@/ui/controls/button';
import { CertificateButton } from '@/ui/navigation/certificate-button';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

import { SessionRow } from './session-row';

const FIRST_SHOWN = 2;
const MORE_SHOWN = 10;

export function Sittings({ learnerId }: { learnerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const [count, setCount] = useState(FIRST_SHOWN);
  // One more than is shown tells whether there are more.
  const { data: sittings = [] } = useRecordsQuery(
    ['practice', 'sittings', learnerId, count],
    (records) => chainSummaries(records, { learnerId, kind: 'exam', limit: count + 1 }),
    { placeholderData: keepPreviousData },
  );
  const shown = sittings.slice(0, count);
  if (sittings.length === 0) return null;
  return (
    <Section title={t('progress.exams')}>
      {shown.map(
        ({ id, wish, sessions, hasCertificate }) =>
          wish.kind === 'exam' && (
            <Fragment key={id}>
              <Text testID="sitting" variant="label" style={{ margin: space.xs }}>
                {[
                  t('common.grade', wish),
                  t(`common.discipline.${wish.discipline}`),
                  t(hasCertificate ? 'progress.examPassed' : 'progress.examNotYet'),
                ].join(' · ')}
              </Text>
              {sessions.map((paper) => (
                <SessionRow
                  key={paper.id}
                  testID="exam-paper"
                  label={sourceName(t, paper.source)}
                  session={paper}
                />
              ))}
              {hasCertificate && <CertificateButton sitting={id} />}
            </Fragment>
          ),
      )}
      {shown.length < sittings.length && (
        <Button
          kind="quiet"
          testID="more-sittings"
          label={t('progress.showMore')}
          onPress={() => setCount(count + MORE_SHOWN)}
        />
      )}
    </Section>
  );
}
