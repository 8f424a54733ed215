import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { surface } from '../theme/surface';
import { usePalette } from '../theme/theme';
import { space } from '../theme/tokens';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const palette = usePalette();
  return <View {...props} style={[surface(palette, 'card'), styles.card, style]} />;
}

// In a sheet, since on the web an inline `padding` would beat a caller's `paddingHorizontal`.
const styles = StyleSheet.create({ card: { padding: space.lg, gap: space.sm } });
