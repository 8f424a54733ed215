import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from './tappable';
import { Text } from '../theme/text';
import { usePalette } from '../theme/theme';
import { radius, space } from '../theme/tokens';

interface ChoicesProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon; testID?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sets the options in two even columns. */
  paired?: boolean;
}

/** One choice from a few, as a row that wraps. */
export function Choices<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  paired = false,
}: ChoicesProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const color = isChosen ? 'onPrimary' : 'ink';
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            label={option.label}
            testID={option.testID}
            tone={isChosen ? 'primary' : 'card'}
            onPress={() => onChange(option.value)}
            style={[styles.option, paired && styles.half]}
          >
            {option.icon && <option.icon aria-hidden color={palette[color]} size={24} />}
            <Text variant="label" color={color} centered style={styles.label}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  label: { flexShrink: 1, minWidth: 0 },
  half: { width: '40%', paddingHorizontal: space.xs },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
});
