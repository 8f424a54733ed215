import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { hasPassed } from '@/core/syllabus/course/gates';
import { MODES_OF, type Discipline } from '@/core/syllabus/grades';
import { useTranslation } from '@/i18n';
import { useChosenGrade } from '@/purchases';
import { gradeBests, useLearner, usePasses, useRecordsQuery } from '@/records';
import { Companion } from '@/ui/art/companion';
import { Landscape } from '@/ui/art/landscape';
import { Button } from '@/ui/controls/button';
import { Fitted } from '@/ui/layout/fitted';
import { Header } from '@/ui/layout/header';
import { Screen } from '@/ui/layout/screen';
import { useBySize, useLayout } from '@/ui/layout/use-layout';
import { sessionHref } from '@/ui/navigation/session-links';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

import { Extras } from './extras';
import { ModeCard } from './mode-card';
import { StyleOptions } from './style-options';
import { useStyle } from './use-style';

const COMPANION = { least: 64, most: 300 };

export function SelectScreen({ discipline }: { discipline: Discipline }): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const gap = useBySize({ short: 6, phone: 10, tablet: space.lg });
  const meadowHeight = useBySize({ short: 104, phone: 210, tablet: 300 });
  const noteSize = useBySize({ short: 11, phone: 12, tablet: 15 });
  const { id, picture } = useLearner();
  const grade = useChosenGrade();
  const passes = usePasses() ?? [];
  const bests = useRecordsQuery(['practice', 'grade-bests', id, grade], (records) =>
    gradeBests(records, id, grade),
  ).data;
  const modes = MODES_OF[discipline];
  const [mode, setMode] = useState(modes[0]);
  const [style, setStyle] = useStyle(mode);
  const cards = (
    <View
      role="radiogroup"
      aria-label={t('home.select.subject')}
      style={{ flexGrow: modes.length > 1 ? 1.2 : 0.2, gap }}
    >
      {modes.map((option) => (
        <ModeCard
          key={option}
          grade={grade}
          mode={option}
          isChosen={option === mode}
          isPassed={hasPassed({ grade, mode: option }, passes)}
          best={bests?.[option]}
          onPress={() => setMode(option)}
        />
      ))}
    </View>
  );
  return (
    <Screen
      backdrop={<Landscape view="meadow" style={[styles.meadow, { height: meadowHeight }]} />}
      header={
        <Header
          title={`${t('common.grade', { grade })} · ${t(`common.discipline.${discipline}`)}`}
        />
      }
    >
      <View style={[styles.page, { gap: 1.5 * gap }]}>
        {isLandscape && (
          <ScrollView
            style={styles.beside}
            contentContainerStyle={[styles.content, styles.aboveLip]}
          >
            {cards}
          </ScrollView>
        )}
        <View style={styles.main}>
          <ScrollView contentContainerStyle={[styles.content, { gap }]}>
            {!isLandscape && cards}
            <StyleOptions mode={mode} style={style} onChange={setStyle} />
            <Extras grade={grade} discipline={discipline} />

            <Fitted style={styles.spare}>
              {({ height }) =>
                height >= COMPANION.least && (
                  <View style={styles.companion}>
                    <Companion animal={picture} size={Math.min(height + gap, COMPANION.most)} />
                  </View>
                )
              }
            </Fitted>
          </ScrollView>
          <Button
            testID="start"
            icon={Play}
            isIconSolid
            label={t('common.start')}
            onPress={() => router.navigate(sessionHref({ kind: 'graded', grade, mode, style }))}
          />
        </View>
      </View>
      <Text
        variant="caption"
        color="inkSoft"
        size={noteSize}
        maxFontSizeMultiplier={1.3}
        centered
        style={{ marginTop: gap }}
      >
        {t('common.notOfficial')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  meadow: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  page: { flex: 1, flexDirection: 'row' },
  beside: { width: 0, flexGrow: 1.15 },
  main: { width: 0, flexGrow: 1 },
  content: { flexGrow: 1, paddingTop: space.xs },
  aboveLip: { paddingBottom: 2 },
  spare: { flexGrow: 1 },
  companion: { position: 'absolute', right: space.xl, bottom: -space.xs },
});
