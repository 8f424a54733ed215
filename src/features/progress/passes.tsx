import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISCIPLINES, GRADES, MODES_OF, signOfMode } from '@/core/grades';
import { useTranslation } from '@/i18n';
import { dateName } from '@/i18n/dates';
import { exerciseName } from '@/i18n/exercise-names';
import type { GradePass } from '@/records';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { usePalette } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

const LATEST_SHOWN = 5;

export function Passes({ passes }: { passes: readonly GradePass[] }): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? passes : passes.slice(0, LATEST_SHOWN);
  return (
    <Section title={t('progress.passed')}>
      <Card>
        <PassMap passes={passes} />
        {passes.length === 0 && <Text color="inkSoft">{t('progress.nonePassed')}</Text>}
        {shown.map(({ grade, mode, localDate }) => (
          <View key={`${grade} ${mode}`} testID={`pass-${grade}-${mode}`} style={styles.pass}>
            <Text variant="label" style={styles.fill}>
              {exerciseName(t, { kind: 'graded', grade, mode, style: 'plain' })}
            </Text>
            <Text variant="caption" color="inkSoft">
              {dateName(t, localDate)}
            </Text>
          </View>
        ))}
        {shown.length < passes.length && (
          <Button
            testID="all-passes"
            kind="quiet"
            label={t('progress.showAll')}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Card>
    </Section>
  );
}

/** Grades across and modes down. The list below it says the same to a screen reader. */
function PassMap({ passes }: { passes: readonly GradePass[] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const ring = [styles.ring, { borderColor: palette.vermilion }];
  const dot = [styles.dot, { backgroundColor: palette.inkSoft }];
  return (
    <View testID="pass-map" accessible role="img" aria-label={t('progress.map')}>
      <View style={styles.row}>
        <View style={styles.fill} />
        {GRADES.map((grade) => (
          <Text key={grade} size={13} color="inkSoft" centered style={styles.fill}>
            {grade}
          </Text>
        ))}
      </View>
      {DISCIPLINES.map((discipline) => (
        <View key={discipline}>
          <Text variant="caption" color="inkSoft">
            {t(`common.discipline.${discipline}`)}
          </Text>
          {MODES_OF[discipline].map((mode) => (
            <View key={mode} style={styles.row}>
              <Text variant="label" size={16} color="accent" centered style={styles.fill}>
                {signOfMode(mode)}
              </Text>
              {GRADES.map((grade) => (
                <View key={grade} style={styles.cell}>
                  <View
                    style={
                      passes.some((pass) => pass.grade === grade && pass.mode === mode) ? ring : dot
                    }
                  />
                </View>
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  cell: { flex: 1, alignItems: 'center' },
  ring: { width: 17, height: 17, borderWidth: 3, borderRadius: radius.round },
  dot: { width: 6, height: 6, opacity: 0.25, borderRadius: radius.round },
  pass: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
