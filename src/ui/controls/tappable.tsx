import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { controlProps } from '@/platform/control-props';

import { surface, type Tone } from '../theme/surface';
import { usePalette } from '../theme/theme';
import { TOUCH_SIZE } from '../theme/tokens';

export const DOUBLE_TAP_MS = 400;

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. Nothing can be made tappable without it. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  /**
   * Lets a double tap act once: the control rests for a moment after each tap, and after it
   * appears, since it may have appeared under a finger that is about to land again.
   */
  guarded?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Tappable({
  label,
  onPress,
  role = 'button',
  tone = 'card',
  guarded = false,
  disabled,
  style,
  ...props
}: TappableProps): ReactElement {
  const palette = usePalette();
  const [isResting, setResting] = useState(guarded);

  useEffect(() => {
    if (!isResting) return;
    const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isResting]);

  return (
    <Pressable
      role={role}
      aria-label={label}
      {...props}
      {...controlProps(role, onPress)}
      disabled={disabled || isResting}
      onPress={() => {
        setResting(guarded);
        onPress();
      }}
      style={({ pressed }) => [
        styles.base,
        surface(palette, tone),
        style,
        pressed && styles.pressed,
        disabled && tone !== 'sunken' && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, userSelect: 'none' },
  pressed: { opacity: 0.8, transform: [{ translateY: 2 }] },
  disabled: { opacity: 0.45 },
});
