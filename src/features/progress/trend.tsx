import { useState, type ReactElement } from 'react';

import { accuracyPercent, sum } from '@/core/number/counts';
import { useTranslation } from '@/i18n';
import { dateName } from '@/i18n/dates';
import type { DailyStat } from '@/records';
import { Choices } from '@/ui/controls/choices';
import { Text } from '@/ui/theme/text';

import { ColumnChart } from './charts/column-chart';
import { SPANS } from './overview';
import { Panel } from './panel';

export function Trend({ days }: { days: readonly DailyStat[] }): ReactElement {
  const { t } = useTranslation();
  const [span, setSpan] = useState<number>(SPANS[0]);
  const shown = days.slice(-span);
  const columns = shown.map(({ date, problems, correct }) => ({
    label: dateName(t, date, 'short'),
    amount: problems || undefined,
    percent: accuracyPercent(correct, problems),
  }));
  const practised = columns.flatMap(({ label, amount, percent }) =>
    amount ? t('progress.day', { date: label, count: amount, percent }) : [],
  );
  const total = (field: 'problems' | 'firstTries' | 'firstTryCorrect'): number =>
    sum(shown.map((day) => day[field]));
  const firstTry = accuracyPercent(total('firstTryCorrect'), total('firstTries'));
  return (
    <Panel
      title={t('progress.chart')}
      aside={
        <Text testID="trend-summary" variant="caption" color="inkSoft">
          {t('progress.summary', { count: total('problems'), days: practised.length, span })}
        </Text>
      }
    >
      <ColumnChart
        testID="chart"
        columns={columns}
        amountName={t('progress.problems')}
        sentences={[t('progress.chart'), ...practised]}
      />
      {firstTry !== undefined && (
        <Text variant="caption" color="inkSoft" centered>
          {t('progress.firstTry', { percent: firstTry })}
        </Text>
      )}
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
    </Panel>
  );
}
