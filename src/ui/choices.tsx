import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space } from './tokens';

interface ChoicesProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice from a few, as a row that wraps. */
export function Choices<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            label={option.label}
            testID={option.testID}
            tone={isChosen ? 'primary' : 'card'}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <Text variant="label" color={isChosen ? 'onPrimary' : 'ink'} centered>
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
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
});
