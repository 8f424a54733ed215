import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslation } from '@/i18n';

import { IconButton } from './button';
import { Tappable } from './tappable';
import { Text } from '../theme/text';
import { radius, space } from '../theme/tokens';
import { useLayout } from '../layout/use-layout';

type Key = number | 'point' | 'minus' | 'erase';

/** Each layout's rows, and the key that takes up the spare place in its last row. */
// prettier-ignore
const LAYOUTS = {
  tall: { rows: [[7, 8, 9], [4, 5, 6], [1, 2, 3], [0, 'erase']], wide: 0 },
  flat: { rows: [[1, 2, 3, 4, 5, 6], [7, 8, 9, 0, 'erase']], wide: 'erase' },
  line: { rows: [[1, 2, 3, 4, 5, 6, 7, 8, 9, 0, 'erase']] },
  tallSigned: { rows: [[7, 8, 9], [4, 5, 6], [1, 2, 3], ['minus', 0, 'point', 'erase']] },
  flatSigned: { rows: [[1, 2, 3, 4, 5], [6, 7, 8, 9, 0], ['minus', 'point', 'erase']] },
  wideSigned: { rows: [[1, 2, 3, 4, 5, 6, 7], [8, 9, 0, 'minus', 'point', 'erase']], wide: 'erase' },
  signs: { rows: [['minus', 'point']] },
} satisfies Record<string, Layout>;

interface Layout {
  rows: Key[][];
  wide?: Key;
}

interface KeypadProps {
  onDigit: (digit: number) => void;
  onErase: () => void;
  /** Each of these adds its key. */
  onPoint?: () => void;
  onMinus?: () => void;
  /** Fewer, longer rows, for a screen that also holds an abacus. */
  flat?: boolean;
  /** With `flat`, as few rows as a wide screen allows: one, or two with the signs. */
  line?: boolean;
  /** Only the point and the minus, for where they must stand apart from the digits. */
  signsOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Stretches to the room it is given, down to keys of the smallest touch size. */
export const Keypad = memo(function Keypad({
  onDigit,
  onErase,
  onPoint,
  onMinus,
  flat = false,
  line = false,
  signsOnly = false,
  style,
}: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const shape = flat ? 'flat' : 'tall';
  const unsigned = line ? 'line' : shape;
  const signed = line ? 'wideSigned' : (`${shape}Signed` as const);
  const { rows, wide }: Layout = signsOnly
    ? LAYOUTS.signs
    : LAYOUTS[onPoint || onMinus ? signed : unsigned];
  const signs = { point: { face: '.', onPress: onPoint }, minus: { face: '−', onPress: onMinus } };

  function drawKey(key: Key): ReactElement | undefined {
    const shared = {
      testID: `key-${key}`,
      worksAs: 'key' as const,
      label: typeof key === 'number' ? String(key) : t(`common.keypad.${key}`),
      style: [styles.key, key === wide && styles.wide],
    };
    if (key === 'erase') {
      return <IconButton key={key} {...shared} tone="sunken" icon={Delete} onPress={onErase} />;
    }
    const { face, onPress } =
      typeof key === 'number' ? { face: key, onPress: () => onDigit(key) } : signs[key];
    return (
      onPress && (
        <Tappable key={key} {...shared} onPress={onPress}>
          <Text variant={isTablet && !flat ? 'figure' : 'title'}>{face}</Text>
        </Tappable>
      )
    );
  }

  return (
    <View style={[{ gap: flat ? space.xs : space.sm }, style]}>
      {rows.map((keys, index) => (
        <View key={index} style={[styles.row, { gap: flat ? space.xs / 2 : space.sm }]}>
          {keys.map(drawKey)}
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
