import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/ui/controls/button';
import { usePalette } from '@/ui/theme/theme';

/** One of the review's small buttons. `isOn` marks that of the view on the abacus. */
export function ViewButton({
  isOn,
  style,
  ...props
}: ButtonProps & { isOn?: boolean }): ReactElement {
  const { accent, accentWash } = usePalette();
  const on = { backgroundColor: accentWash, boxShadow: `inset 0 0 0 2px ${accent}` };
  return <Button kind="minor" {...props} style={[styles.narrow, isOn && on, style]} />;
}

const styles = StyleSheet.create({ narrow: { paddingHorizontal: 0 } });
