import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '../theme/theme';
import { radius } from '../theme/tokens';

export type Tint = 'accent' | 'pine' | 'amber' | 'vermilion';

interface IconDiscProps {
  icon: LucideIcon;
  tint?: Tint;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A line icon on a wash of its own colour. */
export function IconDisc({
  icon: Icon,
  tint = 'accent',
  size = 40,
  style,
}: IconDiscProps): ReactElement {
  const palette = usePalette();
  const disc = {
    padding: 0.225 * size,
    borderRadius: radius.round,
    backgroundColor: palette[`${tint}Wash`],
  };
  return (
    <View style={[disc, style]}>
      <Icon aria-hidden color={palette[tint]} size={0.55 * size} />
    </View>
  );
}
