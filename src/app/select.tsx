import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { DISCIPLINES } from '@/core/syllabus/grades';
import { laterScreen } from '@/features/shell';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { useLink } from '@/ui/navigation/use-link';

const SelectScreen = laterScreen('SelectScreen');

const linkSchema = z.object({ discipline: z.enum(DISCIPLINES) });

export default function SelectRoute(): ReactElement {
  const link = useLink(linkSchema);
  return link ? <SelectScreen key={link.discipline} {...link} /> : <LostScreen />;
}
