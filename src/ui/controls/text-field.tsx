import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text } from '../theme/text';
import { usePalette } from '../theme/theme';
import { fonts, radius, space, TOUCH_SIZE } from '../theme/tokens';

interface TextFieldProps extends TextInputProps {
  label: string;
  complaint: string | undefined;
}

export function TextField({ label, complaint, ...props }: TextFieldProps): ReactElement {
  const { ink, card, inkSoft, vermilion } = usePalette();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        {...props}
        style={[
          styles.input,
          { color: ink, backgroundColor: card, borderColor: complaint ? vermilion : inkSoft },
        ]}
      />
      {complaint !== undefined && (
        <Text role="alert" variant="caption" color="vermilion">
          {complaint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    borderWidth: 1.5,
    borderRadius: radius.md,
    fontFamily: fonts.regular,
    fontSize: 18,
  },
});
