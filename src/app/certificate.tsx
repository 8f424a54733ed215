import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { laterScreen } from '@/features/shell';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { useLink } from '@/ui/navigation/use-link';

const CertificateScreen = laterScreen('CertificateScreen');

const linkSchema = z.object({ sitting: z.string() });

export default function CertificateRoute(): ReactElement {
  const link = useLink(linkSchema);
  return link ? <CertificateScreen sittingId={link.sitting} /> : <LostScreen />;
}
