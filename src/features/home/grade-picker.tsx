import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isGatePassed } from '@/core/syllabus/course/gates';
import { gradeNeedsPro, type Grade } from '@/core/syllabus/grades';
import { useUnlock } from '@/features/pro/on-home';
import { useTranslation } from '@/i18n';
import { useChosenGrade, useIsPro } from '@/purchases';
import { useChangeLearner, usePasses } from '@/records';
import { GradeGrid } from '@/ui/controls/grade-grid';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';
import { useLayout } from '@/ui/layout/use-layout';

export function GradePicker(): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const changeLearner = useChangeLearner();
  const unlock = useUnlock();
  const chosen = useChosenGrade();
  const isPro = useIsPro();
  const passes = usePasses();
  const isLocked = (grade: Grade): boolean => !isPro && gradeNeedsPro(grade);
  const isPassed = (grade: Grade): boolean => isGatePassed(grade, passes ?? []);
  return (
    <View style={styles.picker}>
      {!isShort && (
        <Text aria-hidden variant="tag" color="inkSoft" style={styles.caption}>
          {t('home.grade')}
        </Text>
      )}
      <GradeGrid
        testID="grade"
        chosen={chosen}
        isLocked={isLocked}
        isPassed={isPassed}
        onPress={(grade) =>
          isLocked(grade) ? unlock(() => changeLearner({ grade })) : changeLearner({ grade })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.xs },
  caption: { paddingLeft: space.xs },
});
