import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';
import { usePalette } from './theme';
import { space } from './tokens';

interface LinkRowProps extends TappableProps {
  icon?: LucideIcon;
  detail?: string;
}

/** A row that leads somewhere. Its children, if any, stand before the chevron. */
export function LinkRow({
  icon: Icon,
  detail,
  children,
  style,
  ...props
}: LinkRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Tappable accessibilityHint={detail} {...props} style={[styles.row, style]}>
      {Icon && <Icon aria-hidden color={palette.accent} size={24} />}
      <View style={styles.words}>
        <Text variant="label">{props.label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="inkSoft">
            {detail}
          </Text>
        )}
      </View>
      {children}
      <ChevronRight aria-hidden color={palette.inkSoft} size={20} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
