import { keepPreviousData } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { range } from '@/core/number/counts';
import { daysBefore, WEEK_DAYS } from '@/core/number/days';
import { useTranslation } from '@/i18n';
import { dateName } from '@/i18n/dates';
import { useToday } from '@/platform/local-day';
import { useLearner, useRecordsQuery } from '@/records';
import { IconButton } from '@/ui/controls/button';
import { Text } from '@/ui/theme/text';

import { ColumnChart } from '../charts/column-chart';
import { Figures, Panel } from '../panel';
import { changeOver, loadGrowth, type Change, type WeekForm } from './growth';
import { strandName } from './strands';

const WEEKS_SHOWN = 8;

/** Pace and accuracy over the weeks, in one kind of problem at a time. */
export function GettingBetter(): ReactElement | null {
  const { t } = useTranslation();
  const weeks = { learnerId: useLearner().id, today: useToday(), count: WEEKS_SHOWN };
  const [turn, setTurn] = useState(0);
  const { data: growth } = useRecordsQuery(
    ['practice', 'growth', weeks, turn],
    (records) => loadGrowth(records, weeks, turn),
    { placeholderData: keepPreviousData },
  );
  if (!growth?.strand) return null;
  const change = changeOver(growth.forms);
  const turner = (way: 'previous' | 'next'): ReactElement | false =>
    growth.strands.length > 1 && (
      <IconButton
        testID={`${way}-strand`}
        worksAs="stepper"
        tone="sunken"
        icon={way === 'next' ? ChevronRight : ChevronLeft}
        label={t(`progress.better.${way}`)}
        onPress={() => setTurn(turn + (way === 'next' ? 1 : -1))}
      />
    );
  return (
    <Panel testID="getting-better" title={t('progress.better.title')}>
      <View style={styles.chooser}>
        {turner('previous')}
        <Text testID="strand" variant="label" centered style={styles.name}>
          {strandName(t, growth.strand.source)}
        </Text>
        {turner('next')}
      </View>
      {change && <ChangeFigures {...change} />}
      <WeeksChart forms={growth.forms} today={weeks.today} />
      <Text variant="caption" color="inkSoft" centered>
        {t(change ? 'progress.better.alike' : 'progress.better.tooSoon')}
      </Text>
    </Panel>
  );
}

function ChangeFigures({ first, last, pace, accuracy }: Change): ReactElement {
  const { t } = useTranslation();
  return (
    <Figures
      size={19}
      figures={[
        {
          testID: 'pace-change',
          value: t('progress.seconds', { seconds: `${first.seconds} → ${last.seconds}` }),
          caption: t(`progress.better.${pace}`),
        },
        {
          testID: 'accuracy-change',
          value: `${first.percent} → ${last.percent}%`,
          caption: t(`progress.better.${accuracy}`),
        },
      ]}
    />
  );
}

function WeeksChart({ forms, today }: { forms: readonly WeekForm[]; today: string }): ReactElement {
  const { t } = useTranslation();
  const columns = range(1, WEEKS_SHOWN).map((week) => {
    const weeksAgo = WEEKS_SHOWN - week;
    const form = forms.find((one) => one.weeksAgo === weeksAgo);
    const label = dateName(t, daysBefore(today, weeksAgo * WEEK_DAYS), 'short');
    return { label, amount: form?.seconds, percent: form?.percent };
  });
  return (
    <ColumnChart
      testID="weeks-chart"
      columns={columns}
      amountName={t('progress.better.seconds')}
      sentences={columns.flatMap(({ label, amount, percent }) =>
        amount === undefined
          ? []
          : t('progress.better.week', { date: label, seconds: amount, percent }),
      )}
    />
  );
}

const styles = StyleSheet.create({
  chooser: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, minWidth: 0 },
});
