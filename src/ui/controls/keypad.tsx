import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslation } from '@/i18n';

import { IconButton } from './button';
import { Tappable } from './tappable';
import { Text } from '../theme/text';
import { radius, space } from '../theme/tokens';
import { useLayout } from '../layout/use-layout';

const ROWS = [
  [7, 8, 9],
  [4, 5, 6],
  [1, 2, 3],
];
const FLAT_ROWS = [
  [1, 2, 3, 4, 5, 6],
  [7, 8, 9],
];

interface KeypadProps {
  onDigit: (digit: number) => void;
  onErase: () => void;
  /** Two rows instead of four, for a screen that also holds an abacus. */
  flat?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Stretches to the room it is given, down to keys of the smallest touch size. */
export const Keypad = memo(function Keypad({
  onDigit,
  onErase,
  flat = false,
  style,
}: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const key = (digit: number): ReactElement => (
    <Tappable
      key={digit}
      testID={`key-${digit}`}
      label={String(digit)}
      onPress={() => onDigit(digit)}
      style={[styles.key, digit === 0 && !flat && styles.wide]}
    >
      <Text variant={isTablet && !flat ? 'figure' : 'title'}>{digit}</Text>
    </Tappable>
  );
  const gap = flat ? space.xs / 2 : space.sm;
  const rows = flat ? FLAT_ROWS : [...ROWS, []];
  return (
    <View style={[{ gap: flat ? space.xs : space.sm }, style]}>
      {rows.map((digits, index) => (
        <View key={index} style={[styles.row, { gap }]}>
          {digits.map(key)}
          {index === rows.length - 1 && (
            <>
              {key(0)}
              <IconButton
                testID="key-erase"
                tone="sunken"
                icon={Delete}
                label={t('common.keypad.erase')}
                onPress={onErase}
                style={[styles.key, flat && styles.wide]}
              />
            </>
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row' },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  wide: { flex: 2, flexBasis: space.sm },
});
