import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CertificateScreen } from '@/features/print';

export default function CertificateRoute(): ReactElement {
  return <CertificateScreen sittingId={String(useLocalSearchParams().sitting)} />;
}
