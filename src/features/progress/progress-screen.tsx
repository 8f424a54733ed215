import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TechniqueReport } from '@/features/drills';
import { LearnerSwitcher } from '@/features/learners';
import { useTranslation } from '@/i18n';
import { useToday } from '@/platform/local-day';
import { idleDay, useLearner, usePasses, useRecordsQuery } from '@/records';
import { Button } from '@/ui/controls/button';
import { Header } from '@/ui/layout/header';
import { ScrollScreen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/theme/text';
import { COLUMN_WIDTH, space } from '@/ui/theme/tokens';
import { useLayout } from '@/ui/layout/use-layout';

import { loadOverview } from './overview';
import { Passes } from './passes';
import { ChainRow } from './session-row';
import { Sittings } from './sittings';
import { Today } from './today';
import { Trend } from './trend';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isLandscape } = useLayout();
  const { id } = useLearner();
  const today = useToday();
  const {
    data: overview,
    isError,
    refetch,
  } = useRecordsQuery(['practice', 'overview', id, today], (records) =>
    loadOverview(records, id, today),
  );
  const passes = usePasses();
  const latest = overview?.chains[0]?.sessions.at(-1);
  // Today's figures are drawn first, and the rest of the long page behind them.
  const showsRest = useDeferredValue(overview !== undefined, false);
  const isWide = (isTablet || isLandscape) && latest !== undefined;
  const column = [styles.column, isWide && styles.half];
  return (
    <ScrollScreen
      maxWidth={isWide ? 2 * COLUMN_WIDTH : COLUMN_WIDTH}
      header={<Header title={t('progress.title')} />}
    >
      <LearnerSwitcher />
      {isError && (
        <>
          <Text role="alert">{t('progress.failed')}</Text>
          <Button label={t('common.tryAgain')} onPress={refetch} />
        </>
      )}
      {overview && (
        <View style={isWide ? styles.columns : styles.column}>
          <View style={column}>
            <Today
              day={overview.days.at(-1) ?? idleDay(today)}
              lastPracticeDate={latest?.localDate}
            />
            {showsRest && latest && <Trend days={overview.days} />}
            {showsRest && passes && <Passes passes={passes} />}
          </View>
          {showsRest && latest && (
            <View style={column}>
              <Section title={t('progress.sessions')}>
                {overview.chains.map((chain) => (
                  <ChainRow key={chain.id} chain={chain} />
                ))}
              </Section>
              <TechniqueReport />
              <Sittings key={id} learnerId={id} />
            </View>
          )}
        </View>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { gap: space.md },
  half: { width: '48.5%' },
});
