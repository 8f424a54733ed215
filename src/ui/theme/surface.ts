import type { ViewStyle } from 'react-native';

import { radius, type Palette } from './tokens';

export type Tone = 'card' | 'primary' | 'sunken' | 'bare';

/** The look shared by cards, tiles and buttons: a rounded face on a thin lip. */
export function surface(palette: Palette, tone: Tone): ViewStyle {
  const shape = { borderRadius: radius.lg };
  switch (tone) {
    case 'card':
      return { ...shape, backgroundColor: palette.card, boxShadow: `0 2px 0 ${palette.edge}` };
    case 'primary':
      return {
        ...shape,
        backgroundColor: palette.primary,
        boxShadow: `0 3px 0 ${palette.primaryEdge}, inset 0 36px 28px -20px ${palette.primaryLight}`,
      };
    case 'sunken':
      return { ...shape, backgroundColor: palette.sunken };
    case 'bare':
      return shape;
  }
}
