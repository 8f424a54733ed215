import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRADES, type Grade } from '@/core/syllabus/grades';
import { useTranslation } from '@/i18n';

import { UnitStamp } from '../art/seals';
import { Tappable } from './tappable';
import { Text } from '../theme/text';
import { usePalette } from '../theme/theme';
import { radius } from '../theme/tokens';
import { useGridGap, useLayout } from '../layout/use-layout';

const ROWS = [GRADES.slice(0, 5), GRADES.slice(5)];

interface GradeGridProps {
  /** Each button's handle is this and its grade. */
  testID: string;
  chosen: Grade;
  isLocked: (grade: Grade) => boolean;
  isPassed?: (grade: Grade) => boolean;
  onPress: (grade: Grade) => void;
}

export function GradeGrid({
  testID,
  chosen,
  isLocked,
  isPassed,
  onPress,
}: GradeGridProps): ReactElement {
  const { t } = useTranslation();
  const gap = useGridGap();
  return (
    <View role="radiogroup" aria-label={t('home.grade')} style={{ gap }}>
      {ROWS.map((grades, row) => (
        <View key={row} style={[styles.row, { gap }]}>
          {grades.map((grade) => (
            <GradeButton
              key={grade}
              testID={`${testID}-${grade}`}
              grade={grade}
              isChosen={grade === chosen}
              isLocked={isLocked(grade)}
              isPassed={isPassed?.(grade) ?? false}
              onPress={onPress}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface GradeButtonProps {
  testID: string;
  grade: Grade;
  isChosen: boolean;
  isLocked: boolean;
  isPassed: boolean;
  onPress: (grade: Grade) => void;
}

function GradeButton({
  testID,
  grade,
  isChosen,
  isLocked,
  isPassed,
  onPress,
}: GradeButtonProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isTablet } = useLayout();
  const openLabel = isPassed ? 'home.gradePassed' : 'common.grade';
  const openTone = isChosen ? 'primary' : 'card';
  const openColor = isChosen ? 'onPrimary' : 'ink';
  return (
    <Tappable
      testID={testID}
      role="radio"
      aria-checked={isChosen}
      label={t(isLocked ? 'home.gradeLocked' : openLabel, { grade })}
      tone={isLocked ? 'sunken' : openTone}
      onPress={() => onPress(grade)}
      style={[styles.grade, { borderRadius: radius.md }, isTablet && { minHeight: 76 }]}
    >
      <Text variant={isTablet ? 'title' : 'heading'} color={isLocked ? 'inkSoft' : openColor}>
        {grade}
      </Text>
      {isLocked && (
        <View testID={`lock-${grade}`} style={styles.lock}>
          <LockKeyhole
            aria-hidden
            color={palette.inkSoft}
            size={isTablet ? 18 : 13}
            strokeWidth={2.6}
          />
        </View>
      )}
      {isPassed && (
        <View testID={`ring-${grade}`} style={styles.ring}>
          <UnitStamp size={isTablet ? 32 : 21} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grade: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  lock: { position: 'absolute', top: 6, right: 6 },
  ring: { position: 'absolute', top: -3, left: -3 },
});
