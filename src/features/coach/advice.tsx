import type { ReactElement } from 'react';

import { LiveBox, LiveText } from '@/abacus';
import { useBySize, useLayout } from '@/ui/layout/use-layout';
import { LiveView } from '@/ui/theme/announcement';
import { Text } from '@/ui/theme/text';

import type { GuideStore } from './use-guide';

/** Three lines, in ems. The room is kept, so that the beads stay put as the words change. */
const ROOM = 4.3;

export interface AdviceProps {
  lead?: string;
  detail: string;
}

function useAdviceSize(isSmall = false): number {
  const { isLandscape } = useLayout();
  const tablet = isLandscape ? 22 : 26;
  return useBySize(
    isSmall ? { short: 12, phone: 15, tablet: 21 } : { short: 14, phone: 18, tablet },
  );
}

export function Advice({
  lead,
  detail,
  isSmall,
}: AdviceProps & { isSmall?: boolean }): ReactElement {
  const size = useAdviceSize(isSmall);
  return (
    <LiveView
      testID="advice"
      role="status"
      style={{ minHeight: size * ROOM, justifyContent: 'center' }}
    >
      {Boolean(lead) && (
        <Text variant="label" size={size}>
          {lead}
        </Text>
      )}
      {Boolean(detail) && <Text size={size}>{detail}</Text>}
    </LiveView>
  );
}

/** A guide's advice, which follows the beads without rendering the screen. */
export function LiveAdvice({
  store,
  isSmall,
}: {
  store: GuideStore;
  isSmall?: boolean;
}): ReactElement {
  const size = useAdviceSize(isSmall);
  return (
    <LiveBox testID="advice" style={{ height: size * ROOM }}>
      <LiveText
        store={store}
        select={({ lead }) => lead}
        role="status"
        variant="label"
        size={size}
      />
      <LiveText store={store} select={({ detail }) => detail} role="status" size={size} />
    </LiveBox>
  );
}
