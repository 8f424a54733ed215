import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Problem } from '@/core/session/score';
import { TechniqueReport } from '@/features/drills';
import { LearnerChoices } from '@/features/learners';
import { WithReview } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { useToday } from '@/platform/local-day';
import { idleDay, useLearner, useLearners, useRecordsQuery, ViewedLearnerContext } from '@/records';
import { Companion } from '@/ui/art/companion';
import { Portrait } from '@/ui/art/portrait';
import { Button } from '@/ui/controls/button';
import { Header } from '@/ui/layout/header';
import { ScrollScreen } from '@/ui/layout/screen';
import { useLayout } from '@/ui/layout/use-layout';
import { Text } from '@/ui/theme/text';
import { COLUMN_WIDTH, EVEN_SHARE, space } from '@/ui/theme/tokens';

import { PathReport, TablesReport } from './course-report';
import { History } from './history/history';
import { loadOverview } from './overview';
import { Passes } from './passes';
import { Today } from './today';
import { Trend } from './trend';
import { GettingBetter } from './week/getting-better';
import { ThisWeek } from './week/this-week';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const [viewedId, setViewedId] = useState(useLearner().id);
  const learners = useLearners();
  const { picture } = learners.find(({ id }) => id === viewedId) ?? learners[0];
  return (
    <ViewedLearnerContext value={viewedId}>
      <WithReview opensOnReplay title={t('progress.week.toWorkOn')}>
        {(review) => (
          <ScrollScreen
            maxWidth={2 * COLUMN_WIDTH}
            header={
              <Header title={t('progress.title')}>
                <Portrait animal={picture} size={36} />
              </Header>
            }
          >
            {learners.length > 1 && (
              <LearnerChoices
                label={t('progress.whose')}
                testID="learner"
                value={viewedId}
                onChange={setViewedId}
              />
            )}
            <Report key={viewedId} onReview={review} />
          </ScrollScreen>
        )}
      </WithReview>
    </ViewedLearnerContext>
  );
}

function Report({ onReview }: { onReview: (problem: Problem) => void }): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { id } = useLearner();
  const today = useToday();
  const {
    data: overview,
    isError,
    refetch,
  } = useRecordsQuery(['practice', 'overview', id, today], (records) =>
    loadOverview(records, id, today),
  );
  const isWide = isTablet && overview?.lastDate !== undefined;
  // Today's figures are drawn first, and the rest of the long page behind them.
  const days = useDeferredValue(overview?.lastDate ? overview.days : null, null);
  const column = [styles.column, isWide && EVEN_SHARE];
  return (
    <>
      {isError && (
        <>
          <Text role="alert">{t('progress.failed')}</Text>
          <Button label={t('common.tryAgain')} onPress={refetch} />
        </>
      )}
      {overview && (
        <View style={[styles.column, isWide && styles.beside]}>
          <View style={column}>
            <Today
              day={overview.days.at(-1) ?? idleDay(today)}
              lastPracticeDate={overview.lastDate}
            />
            {!overview.lastDate && <NoPractice />}
            {days && (
              <>
                <ThisWeek days={days} onReview={onReview} />
                <Trend days={days} />
                {!isWide && <GettingBetter />}
                <TechniqueReport />
                <PathReport />
                <TablesReport />
              </>
            )}
          </View>
          {days && (
            <View style={column}>
              {isWide && <GettingBetter />}
              <Passes />
              <History />
            </View>
          )}
        </View>
      )}
    </>
  );
}

function NoPractice(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.empty}>
      <Companion animal={useLearner().picture} size={120} />
      <Text variant="title" centered>
        {t('progress.empty')}
      </Text>
      <Text color="inkSoft" centered>
        {t('progress.emptyDetail')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.md },
  beside: { flexDirection: 'row' },
  empty: { alignItems: 'center', gap: space.sm, padding: space.xl },
});
