import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { writeProblem, type Problem } from '@/core/problem';
import { digitCount } from '@/core/rods';

import { FIGURE_EM, fitFigures, fitList } from './fit-figures';
import { Fitted } from './fitted';
import { Text } from './text';
import { usePalette } from './theme';
import { radius } from './tokens';
import { useLayout } from './use-layout';
import type { Size } from './use-size';

interface ProblemViewProps {
  problem: Problem;
  /** The highlighted line of a list. */
  activeTerm?: number;
  onTermPress?: (index: number) => void;
}

/** Writes a problem as large as its box allows: a list in a column, anything else on a line. */
export function ProblemView({ problem, ...listProps }: ProblemViewProps): ReactElement {
  const { isTablet } = useLayout();
  const maxSize = isTablet ? 72 : 48;
  const line = writeProblem(problem);
  return (
    <Fitted style={styles.box}>
      {(box) =>
        problem.op === 'list' ? (
          <List terms={problem.operands} box={box} maxSize={maxSize} {...listProps} />
        ) : (
          <Text
            testID="problem"
            variant="figure"
            size={fitFigures(box, 1, line.length - 1, maxSize)}
          >
            {line}
          </Text>
        )
      }
    </Fitted>
  );
}

interface ListProps extends Omit<ProblemViewProps, 'problem'> {
  terms: readonly number[];
  box: Size;
  maxSize: number;
}

function List({ terms, box, maxSize, activeTerm, onTermPress }: ListProps): ReactElement {
  const palette = usePalette();
  const characters = Math.max(...terms.map((term) => digitCount(term) + Number(term < 0)));
  const { rows, size } = fitList(box, terms.length, characters, maxSize);
  const lines = terms.map((term, index) => (
    <Pressable
      key={index}
      role={onTermPress && 'button'}
      accessible={Boolean(onTermPress)}
      focusable={Boolean(onTermPress)}
      onPress={() => onTermPress?.(index)}
      style={[
        styles.term,
        { paddingHorizontal: size * 0.3 },
        index === activeTerm && { backgroundColor: palette.accentWash },
      ]}
    >
      {index === activeTerm && (
        <View style={[styles.bookmark, { backgroundColor: palette.accent }]} />
      )}
      <Text testID="term" variant="figure" size={size}>
        {term < 0 ? `−${-term}` : term}
      </Text>
    </Pressable>
  ));
  const columns = Array.from({ length: Math.ceil(terms.length / rows) }, (_, column) =>
    lines.slice(column * rows, (column + 1) * rows),
  );
  return (
    <View style={[styles.columns, { gap: size * 0.4 }]}>
      {columns.map((column, index) => (
        <View key={index} style={{ minWidth: size * (characters * FIGURE_EM + 0.6) }}>
          {column}
          {index === columns.length - 1 && (
            <View style={[styles.rule, { marginTop: size * 0.1, backgroundColor: palette.ink }]} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, alignSelf: 'stretch', minHeight: 44 },
  columns: { flexDirection: 'row' },
  term: { alignItems: 'flex-end', borderRadius: radius.sm, userSelect: 'none' },
  bookmark: { position: 'absolute', left: 0, top: '20%', bottom: '20%', width: 3, borderRadius: 2 },
  rule: { height: 2.5, borderRadius: 2 },
});
