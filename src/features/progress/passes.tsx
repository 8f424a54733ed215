import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasPassed } from '@/core/syllabus/course/gates';
import { DISCIPLINES, GRADES, MODES_OF, signOfMode } from '@/core/syllabus/grades';
import { useTranslation } from '@/i18n';
import { dateName } from '@/i18n/dates';
import { sourceName } from '@/i18n/source-names';
import { usePasses, type GradePass } from '@/records';
import { Button } from '@/ui/controls/button';
import { Mark } from '@/ui/art/mark';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

import { Panel } from './panel';

const LATEST_SHOWN = 5;
const CELL_SIZE = 18;

export function Passes(): ReactElement | null {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const passes = usePasses();
  if (!passes) return null;
  const shown = showsAll ? passes : passes.slice(0, LATEST_SHOWN);
  return (
    <Panel title={t('progress.passed')}>
      <PassMap passes={passes} />
      {passes.length === 0 && <Text color="inkSoft">{t('progress.nonePassed')}</Text>}
      {shown.map(({ grade, mode, localDate }) => (
        <View key={`${grade} ${mode}`} testID={`pass-${grade}-${mode}`} style={styles.pass}>
          <Text variant="label" style={styles.fill}>
            {sourceName(t, { kind: 'graded', grade, mode, style: 'plain' })}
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
    </Panel>
  );
}

/** Grades across and modes down. The list below it says the same to a screen reader. */
function PassMap({ passes }: { passes: readonly GradePass[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID="pass-map" accessible role="img" aria-label={t('progress.map')}>
      <View style={styles.row}>
        {['', ...GRADES].map((grade) => (
          <Text key={grade} size={13} color="inkSoft" centered style={styles.cell}>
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
              <Text variant="label" size={16} color="accent" centered style={styles.cell}>
                {signOfMode(mode)}
              </Text>
              {GRADES.map((grade) => (
                <Mark
                  key={grade}
                  kind={hasPassed({ grade, mode }, passes) ? 'right' : 'waiting'}
                  size={CELL_SIZE}
                />
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  fill: { flex: 1 },
  cell: { width: CELL_SIZE },
  pass: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
