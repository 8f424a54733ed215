import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { MoveSessionScreen } from '@/features/learners';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { useLink } from '@/ui/navigation/use-link';

const linkSchema = z.object({ session: z.string(), to: z.string() });

export default function MoveSessionRoute(): ReactElement {
  const link = useLink(linkSchema);
  return link ? <MoveSessionScreen chainId={link.session} learnerId={link.to} /> : <LostScreen />;
}
