import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable, type TappableProps } from '@/ui/controls/tappable';
import { useBySize } from '@/ui/layout/use-layout';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

interface ViewButtonProps extends Omit<TappableProps, 'children'> {
  icon: LucideIcon;
  /** Its view is the one on the abacus. */
  isOn?: boolean;
}

/** A picture over a word, narrow enough for several to stand in a row. */
export function ViewButton({ icon: Icon, isOn, style, ...props }: ViewButtonProps): ReactElement {
  const { accent, accentWash } = usePalette();
  const size = useBySize({ short: 12, phone: 13, tablet: 17 });
  const on = { backgroundColor: accentWash, boxShadow: `inset 0 0 0 2px ${accent}` };
  return (
    <Tappable {...props} style={[styles.button, isOn && on, style]}>
      <Icon aria-hidden color={accent} size={size * 1.7} />
      <Text variant="tag" color="accent" size={size} numberOfLines={1}>
        {props.label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', padding: space.xs },
});
