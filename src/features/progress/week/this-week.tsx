import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { accuracyPercent, sum } from '@/core/number/counts';
import { WEEK_DAYS } from '@/core/number/days';
import { needsPro } from '@/core/planners/locks';
import { wishToRepeat } from '@/core/planners/wish';
import type { Problem } from '@/core/session/score';
import { useReadiness } from '@/features/exam';
import { useTranslation, type TFunction } from '@/i18n';
import { useToday } from '@/platform/local-day';
import { useIsPro } from '@/purchases';
import { useLearner, useRecordsQuery, type DailyStat } from '@/records';
import { EmblemDisc } from '@/ui/art/emblem';
import { UnitStamp } from '@/ui/art/seals';

import { Panel, Rule } from '../panel';
import { Finding, PICTURE_SIZE, PractiseButton } from './finding';
import { ReadinessReport } from './readiness-report';
import { strandName, type Strand } from './strands';
import { loadWeekReport, type WeekReport } from './week-report';

interface ThisWeekProps {
  days: readonly DailyStat[];
  onReview: (problem: Problem) => void;
}

function marksIn(t: TFunction, { source, correct, answered }: Strand): string {
  return t('progress.week.marks', {
    name: strandName(t, source),
    percent: accuracyPercent(correct, answered),
  });
}

/** Where no marks stand out, the effort is what there is to praise. */
function effortIn(t: TFunction, days: readonly DailyStat[]): string {
  const counts = days.slice(-WEEK_DAYS).flatMap(({ problems }) => problems || []);
  if (counts.length === 0) return t('progress.week.idle');
  return t('progress.summary', { count: sum(counts), days: counts.length, span: WEEK_DAYS });
}

/** A parent's three questions. */
export function ThisWeek({ days, onReview }: ThisWeekProps): ReactElement | null {
  const { t } = useTranslation();
  const { id } = useLearner();
  const today = useToday();
  // The days are in the key, since new answers outdate the report as well as the coach's findings.
  const { data: report } = useRecordsQuery(
    ['skills', id, 'week', days],
    (records) => loadWeekReport(records, id, today),
    { placeholderData: keepPreviousData },
  );
  const readiness = useReadiness(useIsPro());
  if (!report || !readiness) return null;
  return (
    <Panel testID="this-week" title={t('progress.week.title')}>
      <Finding
        testID="going-well"
        picture={<UnitStamp size={PICTURE_SIZE} />}
        question={t(report.best ? 'progress.week.goingWell' : 'progress.week.effort')}
        answer={report.best ? marksIn(t, report.best) : effortIn(t, days)}
      />
      <Rule />
      <ToWorkOn weakest={report.weakest} onReview={onReview} />
      <Rule />
      <ReadinessReport readiness={readiness} />
    </Panel>
  );
}

function ToWorkOn({
  weakest,
  onReview,
}: Pick<WeekReport, 'weakest'> & Pick<ThisWeekProps, 'onReview'>): ReactElement {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const { source, strand, example } = weakest ?? {};
  const name = source ? strandName(t, source) : t('progress.daily');
  const unmarked = source ? name : t('progress.week.noWeakness');
  return (
    <Finding
      testID="to-work-on"
      picture={<EmblemDisc name="review" size={PICTURE_SIZE} />}
      question={t('progress.week.toWorkOn')}
      answer={strand ? marksIn(t, strand) : unmarked}
      link={example && { label: t('progress.week.example'), onPress: () => onReview(example) }}
    >
      {(!source || isPro || !needsPro(source)) && (
        <PractiseButton
          testID="practise"
          name={name}
          wish={source ? wishToRepeat(source) : { kind: 'today' }}
        />
      )}
    </Finding>
  );
}
