import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MODES_OF, type Discipline } from '@/core/syllabus/grades';
import { useTranslation } from '@/i18n';
import { useChosenGrade } from '@/purchases';
import { hasPass, usePasses } from '@/records';
import { Button } from '@/ui/controls/button';
import { Header } from '@/ui/layout/header';
import { LinkRow } from '@/ui/controls/link-row';
import { ScrollScreen } from '@/ui/layout/screen';
import { sessionHref } from '@/ui/navigation/session-links';
import { Text } from '@/ui/theme/text';
import { COLUMN_WIDTH, EVEN_SHARE, space } from '@/ui/theme/tokens';
import { useLayout } from '@/ui/layout/use-layout';

import { ModeCard } from './mode-card';
import { StyleOptions } from './style-options';
import { useStyle } from './use-style';

export function SelectScreen({ discipline }: { discipline: Discipline }): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, isTablet } = useLayout();
  const grade = useChosenGrade();
  const passes = usePasses() ?? [];
  const [mode, setMode] = useState(MODES_OF[discipline][0]);
  const [style, setStyle] = useStyle(mode);
  // A tablet on its side has the height for one column, unless there are many options.
  const isSplit = isLandscape && (!isTablet || discipline === 'abacus');
  const half = [styles.stack, isSplit && EVEN_SHARE];
  return (
    <ScrollScreen
      maxWidth={isSplit ? 1.6 * COLUMN_WIDTH : COLUMN_WIDTH}
      header={
        <Header
          title={`${t('common.grade', { grade })} · ${t(`common.discipline.${discipline}`)}`}
        />
      }
      footer={
        <View style={styles.row}>
          <Button
            testID="start-exam"
            kind="secondary"
            label={t('common.exam')}
            onPress={() => router.navigate({ pathname: '/exam', params: { grade, discipline } })}
            style={styles.minor}
          />
          <Button
            testID="start"
            label={t('common.start')}
            onPress={() => router.navigate(sessionHref({ kind: 'graded', grade, mode, style }))}
            style={styles.main}
          />
        </View>
      }
    >
      <View style={[isSplit ? styles.row : styles.apart, isTablet && styles.centred]}>
        <View role="radiogroup" aria-label={t('home.select.subject')} style={half}>
          {MODES_OF[discipline].map((option) => (
            <ModeCard
              key={option}
              grade={grade}
              mode={option}
              isChosen={option === mode}
              isPassed={hasPass(passes, grade, option)}
              onPress={() => setMode(option)}
            />
          ))}
        </View>
        <View style={half}>
          <StyleOptions mode={mode} style={style} onChange={setStyle} />
          {discipline === 'abacus' && (
            <LinkRow
              testID="drills"
              icon={Target}
              label={t('home.select.drills')}
              detail={t('home.select.drillsDetail')}
              onPress={() => router.navigate('/drills')}
            />
          )}
          {discipline === 'flash' && (
            <LinkRow
              testID="flash-plus"
              icon={Gauge}
              label={t('home.select.flashPlus')}
              detail={t('home.select.flashPlusDetail')}
              onPress={() => router.navigate('/flash-plus')}
            />
          )}
        </View>
      </View>
      <Text variant="caption" color="inkSoft" centered>
        {t('common.notOfficial')}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  centred: { marginVertical: 'auto' },
  apart: { gap: space.xl },
  stack: { gap: space.sm + 2 },
  minor: { flex: 1 },
  main: { flex: 1.6 },
});
