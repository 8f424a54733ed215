import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { unitIdSchema } from '@/core/session/source';
import { laterScreen } from '@/features/shell';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { useLink } from '@/ui/navigation/use-link';

const UnitScreen = laterScreen('UnitScreen');

const linkSchema = z.object({ unit: unitIdSchema });

export default function UnitRoute(): ReactElement {
  const link = useLink(linkSchema);
  return link ? <UnitScreen unit={link.unit} /> : <LostScreen />;
}
