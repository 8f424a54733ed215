import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';

/** A bold line and a plain one. Its room is fixed, so that the beads stay put as the words change. */
export function Advice({ lead, detail }: { lead: string; detail: string }): ReactElement {
  const { isShort, isTablet } = useLayout();
  const phoneSize = isShort ? 14 : 18;
  const size = isTablet ? 22 : phoneSize;
  return (
    <View testID="advice" role="status" style={{ minHeight: size * 4.4 }}>
      {lead !== '' && (
        <Text variant="label" size={size}>
          {lead}
        </Text>
      )}
      <Text size={size}>{detail}</Text>
    </View>
  );
}
