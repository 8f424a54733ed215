import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { Mark } from '@/ui/art/mark';
import { Fitted } from '@/ui/layout/fitted';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

import type { Column } from './chart';
import { LazyChart } from './lazy-chart';

interface ColumnChartProps {
  testID: string;
  columns: readonly Column[];
  /** What the bars measure. */
  amountName: string;
  /** All of it in words, for a screen reader. */
  sentences: readonly string[];
}

export function ColumnChart({
  testID,
  columns,
  amountName,
  sentences,
}: ColumnChartProps): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  return (
    <>
      <Fitted
        testID={testID}
        accessible
        role="img"
        aria-label={sentences.join('. ')}
        style={styles.chart}
      >
        {(box) => <LazyChart columns={columns} {...box} />}
      </Fitted>
      <View aria-hidden style={styles.legend}>
        <View style={[styles.swatch, { backgroundColor: accent }]} />
        <Text variant="caption" color="inkSoft">
          {amountName}
        </Text>
        <Mark kind="right" size={12} />
        <Text variant="caption" color="inkSoft">
          {t('progress.accuracy')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: 190, overflow: 'hidden' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
  },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
