import type { ReactElement } from 'react';

import { accuracyPercent } from '@/core/number/counts';
import { MINUTE_MS } from '@/core/number/days';
import { useTranslation } from '@/i18n';
import { dateName } from '@/i18n/dates';
import type { DailyStat } from '@/records';
import { Text } from '@/ui/theme/text';

import { Figures, Panel } from './panel';

interface TodayProps {
  day: DailyStat;
  lastPracticeDate: string | undefined;
}

/** Whether the child practised today and how it went, at a glance. */
export function Today({ day, lastPracticeDate }: TodayProps): ReactElement {
  const { t } = useTranslation();
  const accuracy = accuracyPercent(day.correct, day.problems);
  const firstTry = accuracyPercent(day.firstTryCorrect, day.firstTries);
  const hasPractised = day.problems > 0 || day.activeMs > 0;
  const values = {
    problems: day.problems,
    accuracy: accuracy === undefined ? '—' : `${accuracy}%`,
    // Any practice at all shows as a minute, never as none.
    minutes: Math.max(Number(hasPractised), Math.round(day.activeMs / MINUTE_MS)),
  };
  const detail = hasPractised
    ? firstTry !== undefined && t('progress.firstTry', { percent: firstTry })
    : lastPracticeDate && t('progress.lastPractice', { date: dateName(t, lastPracticeDate) });
  return (
    <Panel
      title={t('progress.today')}
      aside={
        detail && (
          <Text testID="today-detail" variant="caption" color="inkSoft">
            {detail}
          </Text>
        )
      }
    >
      <Figures
        size={30}
        figures={(['problems', 'accuracy', 'minutes'] as const).map((name) => ({
          testID: `today-${name}`,
          value: values[name],
          caption: t(`progress.${name}`),
        }))}
      />
    </Panel>
  );
}
