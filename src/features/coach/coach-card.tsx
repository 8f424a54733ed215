import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/ui/card';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';

export function CoachCard({ children }: { children: ReactNode }): ReactElement {
  const { isShort } = useLayout();
  return (
    <Card
      style={[{ flexGrow: 1, justifyContent: 'center' }, isShort && { padding: space.sm, gap: 0 }]}
    >
      {children}
    </Card>
  );
}
