import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useBySize } from '../layout/use-layout';
import { usePalette } from '../theme/theme';
import { space } from '../theme/tokens';
import { Tappable, type TappableProps } from './tappable';

/** A button for a child who cannot read: large signs, and words only for a screen reader. */
export function SignButton({
  signs,
  style,
  children,
  ...props
}: TappableProps & { signs: readonly LucideIcon[] }): ReactElement {
  const palette = usePalette();
  const minHeight = useBySize({ short: 48, phone: 58, tablet: 72 });
  const isPrimary = props.tone === 'primary';
  return (
    <Tappable isMain={isPrimary} {...props} style={[styles.button, { minHeight }, style]}>
      {signs.map((Sign, index) => (
        <Sign
          key={index}
          aria-hidden
          color={isPrimary ? palette.onPrimary : palette.accent}
          size={minHeight * 0.58}
          strokeWidth={2.4}
        />
      ))}
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
