import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TouchArea } from '@/platform/touch-area';
import type { TouchAreaProps } from '@/platform/touch-area-props';

import { surface, type Tone } from '../theme/surface';
import { usePalette } from '../theme/theme';
import { TOUCH_SIZE } from '../theme/tokens';
import { usePress, type PressKind } from './use-press';

export interface TappableProps extends Omit<TouchAreaProps, 'onFinger' | 'onActivate'> {
  /** What a screen reader says. Nothing can be made tappable without it. */
  label: string;
  onPress: () => void;
  worksAs?: PressKind;
  tone?: Tone;
}

/** Every control is one of these, so that all of them stand up to extra fingers and double taps. */
export function Tappable({
  label,
  onPress,
  worksAs = 'button',
  role = 'button',
  tone = 'card',
  style,
  ...props
}: TappableProps): ReactElement {
  const palette = usePalette();
  const { isHeld, isResting, ...touches } = usePress(props.testID ?? label, worksAs, onPress);
  return (
    <TouchArea
      role={role}
      aria-label={label}
      {...props}
      {...touches}
      isMain={props.isMain && !isResting}
      style={[
        styles.base,
        surface(palette, tone),
        style,
        isHeld && styles.held,
        isResting && styles.resting,
        props.disabled ? tone !== 'sunken' && styles.disabled : styles.enabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, userSelect: 'none' },
  held: { opacity: 0.8, transform: [{ translateY: 2 }] },
  resting: { pointerEvents: 'none' },
  enabled: { cursor: 'pointer' },
  disabled: { opacity: 0.45 },
});
