import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';

import { Button } from '../controls/button';

export function CertificateButton({ sitting }: { sitting: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      testID="certificate"
      kind="secondary"
      icon={Award}
      label={t('print.certificate.open')}
      onPress={() => router.navigate({ pathname: '/certificate', params: { sitting } })}
    />
  );
}
