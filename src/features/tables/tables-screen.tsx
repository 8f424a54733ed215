import { router, useIsFocused } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TABLES } from '@/core/tasks/course/facts';
import { useTranslation } from '@/i18n';
import { useLearner } from '@/records';
import { Button } from '@/ui/controls/button';
import { Choices } from '@/ui/controls/choices';
import { Card } from '@/ui/layout/card';
import { Header } from '@/ui/layout/header';
import { ScrollScreen } from '@/ui/layout/screen';
import { sessionHref } from '@/ui/navigation/session-links';
import { COLUMN_WIDTH, space } from '@/ui/theme/tokens';

import { FactMap } from './fact-map';
import { TableChant } from './table-chant';
import { useFactMap } from './use-fact-map';

const FIRST_TABLE = 2;

export function TablesScreen(): ReactElement {
  const { t } = useTranslation();
  const facts = useFactMap(useLearner().id);
  const isFocused = useIsFocused();
  const [table, setTable] = useState(FIRST_TABLE);
  return (
    <ScrollScreen
      maxWidth={1.6 * COLUMN_WIDTH}
      header={<Header title={t('course.stages.tables')} />}
      footer={
        <Button
          testID="start"
          icon={Play}
          isIconSolid
          label={t('common.start')}
          onPress={() => router.navigate(sessionHref({ kind: 'facts' }))}
        />
      }
    >
      {facts && (
        <View style={styles.halves}>
          <Card style={styles.half}>
            <FactMap facts={facts} />
          </Card>
          <View style={styles.half}>
            <Choices
              label={t('course.stages.tables')}
              options={TABLES.map((value) => ({
                value,
                label: `${value}×`,
                testID: `table-${value}`,
              }))}
              value={table}
              onChange={setTable}
            />
            {/* Leaving the screen, or the table, ends its chant. */}
            <TableChant key={`${table} ${isFocused}`} table={table} />
          </View>
        </View>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  halves: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.md },
  half: { flexBasis: 264, flexGrow: 1, flexShrink: 1, gap: space.md },
});
