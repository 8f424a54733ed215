import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { runningTotals, sum } from '@/core/problem';
import { digitCount } from '@/core/rods';
import { useTranslation } from '@/i18n';
import { FIGURE_EM, fitList } from '@/ui/fit-figures';
import { Fitted } from '@/ui/fitted';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';
import type { Size } from '@/ui/use-size';

/** Each term beside the total so far, as large as the box allows. */
export function RunningTotals({ terms }: { terms: readonly number[] }): ReactElement {
  return <Fitted style={styles.box}>{(box) => <Totals terms={terms} box={box} />}</Fitted>;
}

function Totals({ terms, box }: { terms: readonly number[]; box: Size }): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const termWidth = Math.max(...terms.map(digitCount)) + 1;
  const totalWidth = digitCount(sum(terms));
  const { rows, size } = fitList(box, terms.length, termWidth + totalWidth + 2, isTablet ? 52 : 36);
  const cell = (characters: number) => [styles.cell, { width: characters * size * FIGURE_EM }];

  const lines = runningTotals(terms).map((total, index) => (
    <View
      key={index}
      accessible
      role="listitem"
      aria-label={t('flash.makes', { term: terms[index], total })}
      style={styles.row}
    >
      <Text testID="term" variant="figure" size={size} style={cell(termWidth)}>
        {index === 0 ? terms[index] : `+${terms[index]}`}
      </Text>
      <Text size={size * 0.7} color="inkSoft" centered style={{ width: 2 * size * FIGURE_EM }}>
        →
      </Text>
      <Text
        testID="running-total"
        variant="figure"
        size={size}
        color={index === terms.length - 1 ? 'vermilion' : 'accent'}
        style={cell(totalWidth)}
      >
        {total}
      </Text>
    </View>
  ));

  return (
    <View role="list" aria-label={t('flash.totals')} style={[styles.columns, { gap: size }]}>
      {Array.from({ length: Math.ceil(terms.length / rows) }, (_, column) => (
        <View key={column}>{lines.slice(column * rows, (column + 1) * rows)}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  columns: { flexDirection: 'row' },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { textAlign: 'right' },
});
