import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { laterScreen } from '@/features/shell';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { useLink } from '@/ui/navigation/use-link';

const MoveSessionScreen = laterScreen('MoveSessionScreen');

const linkSchema = z.object({ session: z.string(), to: z.string() });

export default function MoveSessionRoute(): ReactElement {
  const link = useLink(linkSchema);
  return link ? <MoveSessionScreen chainId={link.session} learnerId={link.to} /> : <LostScreen />;
}
