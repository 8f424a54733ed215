import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, type TextProps } from '../theme/text';
import { usePalette } from '../theme/theme';
import { radius, space } from '../theme/tokens';

/** A few words in the teacher's red, on a slip of their own. */
export function Badge({ style, ...props }: TextProps): ReactElement {
  const { vermilionWash } = usePalette();
  return (
    <Text
      variant="caption"
      color="vermilion"
      centered
      {...props}
      style={[styles.badge, { backgroundColor: vermilionWash }, style]}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
});
