import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradeNeedsPro, GRADES, MODES_OF, type Grade } from '@/core/grades';
import { useTranslation } from '@/i18n';
import { useChosenGrade, useIsPro } from '@/purchases';
import { useChangeLearner, usePasses } from '@/records';
import { Mark } from '@/ui/mark';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { usePalette } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';

const ROWS = [GRADES.slice(0, 5), GRADES.slice(5)];

export function GradePicker(): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const passes = usePasses();
  const isPassed = (grade: Grade): boolean =>
    MODES_OF.abacus.every((mode) =>
      passes?.some((pass) => pass.grade === grade && pass.mode === mode),
    );
  const gap = isShort ? space.xs + 2 : space.sm;
  return (
    <View role="radiogroup" aria-label={t('home.grade')} style={{ gap }}>
      {!isShort && (
        <Text variant="caption" color="inkSoft" style={styles.caption}>
          {t('home.grade')}
        </Text>
      )}
      {ROWS.map((grades, row) => (
        <View key={row} style={[styles.row, { gap }]}>
          {grades.map((grade) => (
            <GradeButton key={grade} grade={grade} isPassed={isPassed(grade)} />
          ))}
        </View>
      ))}
    </View>
  );
}

function GradeButton({ grade, isPassed }: { grade: Grade; isPassed: boolean }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isShort, isTablet } = useLayout();
  const changeLearner = useChangeLearner();
  const isChosen = useChosenGrade() === grade;
  const isLocked = !useIsPro() && gradeNeedsPro(grade);
  const openLabel = isPassed ? 'home.gradePassed' : 'common.grade';
  const openTone = isChosen ? 'primary' : 'card';
  const openColor = isChosen ? 'onPrimary' : 'ink';
  return (
    <Tappable
      testID={`grade-${grade}`}
      role="radio"
      aria-checked={isChosen}
      label={t(isLocked ? 'home.gradeLocked' : openLabel, { grade })}
      tone={isLocked ? 'sunken' : openTone}
      onPress={() => (isLocked ? router.navigate('/pro') : changeLearner({ grade }))}
      style={[styles.grade, !isShort && { minHeight: isTablet ? 76 : 56 }]}
    >
      <Text variant="title" color={isLocked ? 'inkSoft' : openColor}>
        {grade}
      </Text>
      {isLocked && (
        <View testID={`lock-${grade}`} style={styles.lock}>
          <LockKeyhole aria-hidden color={palette.inkSoft} size={13} strokeWidth={2.6} />
        </View>
      )}
      {isPassed && (
        <View testID={`ring-${grade}`} style={[styles.ring, { backgroundColor: palette.card }]}>
          <Mark kind="right" size={15} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  caption: { paddingLeft: space.xs },
  row: { flexDirection: 'row' },
  grade: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  lock: { position: 'absolute', top: 6, right: 6 },
  ring: { position: 'absolute', top: -3, left: -3, padding: 2, borderRadius: radius.round },
});
