import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { accuracyPercent, sum } from '@/core/number/counts';
import { useTranslation } from '@/i18n';
import { dateName } from '@/i18n/dates';
import type { DailyStat } from '@/records';
import { Card } from '@/ui/layout/card';
import { Choices } from '@/ui/controls/choices';
import { Fitted } from '@/ui/layout/fitted';
import { Mark } from '@/ui/art/mark';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

import { LazyChart } from './lazy-chart';
import { SPANS } from './overview';

const CHART_HEIGHT = 180;

export function Trend({ days }: { days: readonly DailyStat[] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [span, setSpan] = useState<number>(SPANS[0]);
  const shown = useMemo(() => days.slice(-span), [days, span]);
  const practised = shown.filter(({ problems }) => problems > 0);
  const total = (field: 'problems' | 'firstTries' | 'firstTryCorrect'): number =>
    sum(shown.map((day) => day[field]));
  const firstTry = accuracyPercent(total('firstTryCorrect'), total('firstTries'));
  const inWords = practised.map(({ date, problems, correct }) =>
    t('progress.day', {
      date: dateName(t, date, 'short'),
      count: problems,
      percent: accuracyPercent(correct, problems),
    }),
  );
  return (
    <Section title={t('progress.chart')}>
      <Choices
        label={t('progress.chart')}
        options={SPANS.map((value) => ({
          value,
          label: t('progress.days', { days: value }),
          testID: `days-${value}`,
        }))}
        value={span}
        onChange={setSpan}
      />
      <Card>
        <Text testID="trend-summary" variant="label">
          {t('progress.summary', { count: total('problems'), days: practised.length, span })}
        </Text>
        <Fitted
          testID="chart"
          accessible
          role="img"
          aria-label={[t('progress.chart'), ...inWords].join('. ')}
          style={styles.chart}
        >
          {(box) => <LazyChart days={shown} {...box} />}
        </Fitted>
        <View style={styles.legend}>
          <View
            style={[
              styles.swatch,
              { backgroundColor: palette.accentWash, borderColor: palette.accent },
            ]}
          />
          <Text variant="caption">{t('progress.problems')}</Text>
          <Mark kind="right" size={12} />
          <Text variant="caption">{t('progress.accuracy')}</Text>
          {firstTry !== undefined && (
            <Text variant="caption" color="inkSoft">
              {t('progress.firstTry', { percent: firstTry })}
            </Text>
          )}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, overflow: 'hidden' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  swatch: { width: 10, height: 14, borderWidth: 1, borderRadius: 2 },
});
