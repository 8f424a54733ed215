import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Text } from '../theme/text';
import { space, type ColorName } from '../theme/tokens';

export const ROW: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  paddingHorizontal: space.lg,
  paddingVertical: space.md,
};

interface RowWordsProps {
  label: string;
  detail: string | undefined;
  color?: ColorName;
}

/** The middle of a row in a list: a label over its detail. */
export function RowWords({ label, detail, color }: RowWordsProps): ReactElement {
  return (
    <View style={{ flex: 1 }}>
      <Text variant="label" color={color}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color={color ?? 'inkSoft'}>
          {detail}
        </Text>
      )}
    </View>
  );
}
