import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/theme/text';
import { useBySize, useLayout } from '@/ui/layout/use-layout';

export interface AdviceProps {
  lead?: string;
  detail: string;
}

/** A bold line and a plain one. Its room is fixed, so that the beads stay put as the words change. */
export function Advice({ lead, detail }: AdviceProps): ReactElement {
  const { isLandscape } = useLayout();
  const tabletSize = isLandscape ? 22 : 26;
  const size = useBySize({ short: 14, phone: 18, tablet: tabletSize });
  return (
    <View testID="advice" role="status" style={{ minHeight: size * 4.4 }}>
      {Boolean(lead) && (
        <Text variant="label" size={size}>
          {lead}
        </Text>
      )}
      <Text size={size}>{detail}</Text>
    </View>
  );
}
