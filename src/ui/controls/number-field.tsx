import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FIGURE_EM, widthInFigures } from '../figures/fit-figures';
import { Badge } from '../layout/badge';
import { usePalette } from '../theme/theme';
import { fonts, radius, space, TOUCH_SIZE } from '../theme/tokens';
import { useBySize } from '../layout/use-layout';
import { useSize } from '../layout/use-size';
import { notePress } from './tap-guard';
import type { NumberEntry } from './use-number-entry';

/** Its padding and its border. */
const EDGES = 2 * (space.xs + 2);

interface NumberFieldProps {
  label: string;
  entry: NumberEntry;
  /** Called for Enter on a hardware keyboard. */
  onSubmit: () => void;
  testID: string;
}

/** Shows what the `Keypad` or a hardware keyboard types. It never raises the system keyboard. */
export function NumberField({ label, entry, onSubmit, testID }: NumberFieldProps): ReactElement {
  const palette = usePalette();
  const fullSize = useBySize({ short: 26, phone: 32, tablet: 44 });
  const [box, measured] = useSize();
  const fitting = ((box?.width ?? Infinity) - EDGES) / (widthInFigures([entry.text]) * FIGURE_EM);
  const fontSize = Math.max(fullSize / 2, Math.min(fullSize, fitting));
  return (
    <View {...measured}>
      <TextInput
        testID={testID}
        aria-label={label}
        value={entry.text}
        onChangeText={entry.setText}
        onSubmitEditing={() => {
          notePress();
          onSubmit();
        }}
        placeholder="?"
        placeholderTextColor={palette.inkSoft}
        submitBehavior="submit"
        blurOnSubmit={false}
        inputMode="none"
        showSoftInputOnFocus={false}
        autoFocus
        autoComplete="off"
        // With any of these three left on, an iPad lays its shortcut bar over the keypad.
        autoCorrect={false}
        spellCheck={false}
        disableKeyboardShortcuts
        allowFontScaling={false}
        style={[
          styles.input,
          {
            fontSize,
            height: Math.max(TOUCH_SIZE, fullSize * 1.8),
            color: palette.ink,
            backgroundColor: palette.card,
            borderColor: entry.complaint ? palette.vermilion : palette.accent,
          },
        ]}
      />
      {entry.complaint && (
        // Floats, so that the keys stay where they are.
        <Badge role="alert" style={styles.complaint}>
          {entry.complaint}
        </Badge>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    width: '100%',
    paddingHorizontal: space.xs,
    paddingVertical: 0,
    borderWidth: 2,
    borderRadius: radius.md,
    fontFamily: fonts.bold,
    textAlign: 'center',
  },
  complaint: { position: 'absolute', bottom: '90%', alignSelf: 'center' },
});
