import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { loadCertificate, useLearners, useRecordsQuery } from '@/records';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { Notice } from '@/ui/layout/notice';

import { certificateOf } from './certificate';
import { PrintPage } from './print-page';

/** Made from the stored award, so that no link can award one. */
export function CertificateScreen({ sittingId }: { sittingId: string }): ReactElement | null {
  const { t } = useTranslation();
  const learners = useLearners();
  const { data: sitting, isFetching } = useRecordsQuery(
    ['passes', 'certificate', sittingId],
    (records) => loadCertificate(records, sittingId),
  );
  if (!sitting) return isFetching ? null : <LostScreen />;
  const name = learners.find(({ id }) => id === sitting.learnerId)?.name ?? '';
  return (
    <PrintPage
      title={t('print.certificate.title')}
      compose={(paper) => certificateOf(t, sitting, name, paper)}
    >
      <Notice
        icon={Award}
        title={t('exam.title', { grade: sitting.grade })}
        message={t('print.certificate.notOfficial')}
      />
    </PrintPage>
  );
}
