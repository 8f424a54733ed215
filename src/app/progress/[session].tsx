import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { laterScreen } from '@/features/shell';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { useLink } from '@/ui/navigation/use-link';

const SessionDetailScreen = laterScreen('SessionDetailScreen');

const linkSchema = z.object({ session: z.string() });

export default function SessionDetailRoute(): ReactElement {
  const link = useLink(linkSchema);
  return link ? <SessionDetailScreen chainId={link.session} /> : <LostScreen />;
}
