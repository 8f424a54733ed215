import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { surface } from './surface';
import { usePalette } from './theme';
import { space } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      {...props}
      style={[surface(palette, 'card'), { padding: space.lg, gap: space.sm }, style]}
    />
  );
}
