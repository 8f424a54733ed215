import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable, type TappableProps } from './tappable';
import { Text } from '../theme/text';
import { usePalette } from '../theme/theme';
import { space, type ColorName } from '../theme/tokens';
import { useLayout } from '../layout/use-layout';

const kinds = {
  primary: { tone: 'primary', color: 'onPrimary', variant: 'heading' },
  secondary: { tone: 'card', color: 'accent', variant: 'label' },
  /** Its icon stands over its words, so that several fit beside the main button. */
  minor: { tone: 'card', color: 'accent', variant: 'tag' },
  danger: { tone: 'card', color: 'vermilion', variant: 'label' },
  quiet: { tone: 'bare', color: 'accent', variant: 'label' },
} as const;

/** False where a stray Enter could buy or delete something, so no button may take it unasked. */
export const LeadsKeyboardContext = createContext(true);

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  kind?: keyof typeof kinds;
  icon?: LucideIcon;
  isIconSolid?: boolean;
  /** Drawn over the button. */
  children?: ReactNode;
}

export function Button({
  kind = 'primary',
  icon: Icon,
  isIconSolid = false,
  style,
  children,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { isShort, isTablet } = useLayout();
  const leadsKeyboard = useContext(LeadsKeyboardContext);
  const { tone, color, variant } = kinds[kind];
  return (
    <Tappable
      tone={tone}
      isMain={kind === 'primary' && leadsKeyboard}
      {...props}
      style={[
        styles.button,
        !isShort && { minHeight: isTablet ? 68 : 58 },
        isShort && !Icon && styles.tight,
        kind === 'minor' && styles.stacked,
        style,
      ]}
    >
      {Icon && (
        <Icon
          aria-hidden
          color={palette[color]}
          fill={isIconSolid ? palette[color] : 'none'}
          size={isTablet ? 26 : 22}
          style={styles.icon}
        />
      )}
      <Text variant={variant} color={color} centered style={styles.text}>
        {props.label}
      </Text>
      {children}
    </Tappable>
  );
}

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: LucideIcon;
  color?: ColorName;
}

export function IconButton({
  icon: Icon,
  color = 'inkSoft',
  style,
  ...props
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const { isTablet } = useLayout();
  return (
    <Tappable tone="bare" {...props} style={[styles.centered, style]}>
      <Icon aria-hidden color={palette[color]} size={isTablet ? 34 : 26} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  icon: { flexShrink: 0 },
  stacked: { flexDirection: 'column', gap: 2, paddingHorizontal: space.xs },
  tight: { paddingHorizontal: space.xs },
  text: { flexShrink: 1, minWidth: 0 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
