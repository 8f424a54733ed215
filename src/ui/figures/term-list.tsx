import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { sum } from '@/core/number/counts';
import type { Decimal } from '@/core/number/decimal';
import { digitCount, writeNumber } from '@/core/number/digits';

import { FIGURE_EM, fitList, inColumns, LINE_EM, widthInFigures } from './fit-figures';
import { Tappable } from '../controls/tappable';
import { Text } from '../theme/text';
import { usePalette } from '../theme/theme';
import { radius, washOf, type Palette } from '../theme/tokens';
import { FollowingScroll } from '../layout/following-scroll';
import type { Size } from '../layout/use-size';

/** Only an examination has a list of this many digits. It scrolls before it gets too small to read. */
const LONG_LIST = { digits: 50, leastSize: 16, scrollingSize: 20 };

export interface TermListProps {
  /** The boxed line. */
  activeTerm?: number;
  /** Draws under a line of this size, for a box that moves without a render. */
  behindTerm?: (index: number, size: Size) => ReactElement;
  onTermPress?: (index: number) => void;
}

/** The box around the term in hand, or around the one that the coach blames. */
export function termBox(palette: Palette, isSlip = false): ViewStyle {
  const color = isSlip ? 'vermilion' : 'accent';
  return {
    borderRadius: radius.sm,
    backgroundColor: palette[`${color}Wash`],
    boxShadow: `inset 0 0 0 1px ${palette[color]}`,
  };
}

/** Terms lined up by place, in as few columns as keep them readable. */
export function TermList({
  terms,
  box,
  maxSize,
  activeTerm,
  ...marks
}: TermListProps & { terms: readonly Decimal[]; box: Size; maxSize: number }): ReactElement {
  const palette = usePalette();
  const isLong = sum(terms.map(digitCount)) >= LONG_LIST.digits;
  const written = terms.map(writeNumber);
  const characters = isLong
    ? widthInFigures(written) - 1
    : Math.max(...written.map(({ length }) => length));
  const whole = fitList(box, terms.length, characters, maxSize);
  const tall = fitList(
    { ...box, height: Infinity },
    terms.length,
    characters,
    LONG_LIST.scrollingSize,
  );
  const scrolls = isLong && whole.size < Math.min(LONG_LIST.leastSize, tall.size);
  const { rows, size } = scrolls ? tall : whole;
  const width = size * (characters * FIGURE_EM + 0.6);
  const lines = terms.map((term, index) => (
    <Term
      key={index}
      {...marks}
      term={term}
      index={index}
      size={size}
      width={width}
      isActive={index === activeTerm}
    />
  ));
  const columns = inColumns(lines, rows);
  // A line between the columns says that they are read down, not across.
  const ruled = { paddingLeft: size * 0.2, borderLeftWidth: 1, borderColor: washOf(palette.ink) };
  const list = (
    <View style={[styles.columns, { gap: size * 0.2 }]}>
      {columns.map((column, index) => (
        <View key={index} style={[{ minWidth: width }, index > 0 && ruled]}>
          {column}
          {index === columns.length - 1 && (
            <View style={[styles.rule, { marginTop: size * 0.1, backgroundColor: palette.ink }]} />
          )}
        </View>
      ))}
    </View>
  );
  return scrolls ? (
    <FollowingScroll
      tabIndex={0}
      at={activeTerm ?? 0}
      pitch={Math.round(size * LINE_EM)}
      style={box}
      contentContainerStyle={styles.scrolled}
    >
      {list}
    </FollowingScroll>
  ) : (
    list
  );
}

interface TermProps extends Omit<TermListProps, 'activeTerm'> {
  term: Decimal;
  index: number;
  size: number;
  width: number;
  isActive: boolean;
}

function Term({
  term,
  index,
  size,
  width,
  isActive,
  behindTerm,
  onTermPress,
}: TermProps): ReactElement {
  const palette = usePalette();
  const style = [styles.term, { paddingHorizontal: size * 0.3 }, isActive && termBox(palette)];
  const figure = (
    <Text testID="term" variant="figure" size={size}>
      {writeNumber(term)}
    </Text>
  );
  return onTermPress ? (
    <Tappable
      testID={`place-${index + 1}`}
      tone="bare"
      label={writeNumber(term)}
      onPress={() => onTermPress(index)}
      style={style}
    >
      {figure}
    </Tappable>
  ) : (
    <View style={style}>
      {behindTerm?.(index, { width, height: Math.round(size * LINE_EM) })}
      {figure}
    </View>
  );
}

const styles = StyleSheet.create({
  scrolled: { alignItems: 'center' },
  columns: { flexDirection: 'row' },
  term: { minHeight: 0, minWidth: 0, alignItems: 'flex-end', userSelect: 'none' },
  rule: { height: 2.5, borderRadius: 2 },
});
