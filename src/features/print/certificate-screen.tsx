import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { loadCertificate, useLearner, useRecordsQuery } from '@/records';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { Notice } from '@/ui/layout/notice';

import { PrintPage } from './print-page';

/** Made from the stored award, so that no link can award one. */
export function CertificateScreen({ sittingId }: { sittingId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { id, name } = useLearner();
  const { data: sitting, isFetching } = useRecordsQuery(
    ['passes', 'certificate', id, sittingId],
    (records) => loadCertificate(records, id, sittingId),
  );
  if (!sitting) return isFetching ? null : <LostScreen />;
  return (
    <PrintPage
      title={t('print.certificate.title')}
      compose={async (paper) => (await import('./layouts')).certificateOf(t, sitting, name, paper)}
    >
      <Notice
        icon={Award}
        title={t('exam.title', { grade: sitting.grade })}
        message={t('print.certificate.notOfficial')}
      />
    </PrintPage>
  );
}
