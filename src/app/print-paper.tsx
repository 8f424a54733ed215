import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { examFields } from '@/core/session/source';
import { laterScreen } from '@/features/shell';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { useLink } from '@/ui/navigation/use-link';

const PrintPaperScreen = laterScreen('PrintPaperScreen');

const linkSchema = z.object({ ...examFields, discipline: z.enum(['abacus', 'mental']) });

export default function PrintPaperRoute(): ReactElement {
  const exam = useLink(linkSchema);
  return exam ? <PrintPaperScreen exam={exam} /> : <LostScreen />;
}
