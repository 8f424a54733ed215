import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { composeTasks } from '@/core/planners/compose';
import { signOfMode, type Grade, type Mode } from '@/core/syllabus/grades';
import { LADDER } from '@/core/syllabus/ladder';
import { writeTask } from '@/core/tasks/task';
import { seededRandom } from '@/core/number/random';
import { useTranslation } from '@/i18n';
import { subjectName } from '@/i18n/source-names';
import { Mark } from '@/ui/art/mark';
import { Tappable } from '@/ui/controls/tappable';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';
import { useLayout } from '@/ui/layout/use-layout';

interface ModeCardProps {
  grade: Grade;
  mode: Mode;
  isChosen: boolean;
  isPassed: boolean;
  onPress: () => void;
}

/** Shows a mode by its sign and a sample problem, for a child who cannot read yet. */
export function ModeCard({
  grade,
  mode,
  isChosen,
  isPassed,
  onPress,
}: ModeCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isShort, isTablet, isLandscape } = useLayout();
  const subject = subjectName(t, mode, grade);
  const sample = composeTasks(grade, mode, 1, seededRandom(grade)).map(writeTask).join();
  const color = isChosen ? 'onPrimary' : 'ink';
  const signSize = isTablet ? 52 : 32;
  return (
    <Tappable
      testID={`mode-${mode}`}
      role="radio"
      aria-checked={isChosen}
      label={isPassed ? t('home.select.passed', { subject }) : subject}
      tone={isChosen ? 'primary' : 'card'}
      onPress={onPress}
      style={[
        styles.card,
        { paddingVertical: isShort ? space.sm : space.lg },
        isTablet && { minHeight: isLandscape ? 112 : 140, gap: space.xl },
      ]}
    >
      <View style={[styles.sign, { width: 1.5 * signSize, backgroundColor: palette.accentWash }]}>
        <Text variant="figure" color="accent" size={signSize}>
          {signOfMode(mode)}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant={isTablet ? 'title' : 'heading'} color={color}>
          {subject}
        </Text>
        <Text color={isChosen ? color : 'inkSoft'} numberOfLines={1}>
          {sample}
        </Text>
        {mode === 'flash' && (
          <Text variant="caption" color={color}>
            {t('home.select.flashPace', { seconds: LADDER.flash[grade].flashIntervalMs / 1000 })}
          </Text>
        )}
      </View>
      {isPassed && (
        <View style={[styles.ring, { backgroundColor: palette.card }]}>
          <Mark kind="right" size={24} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg },
  sign: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  words: { flex: 1 },
  ring: { padding: space.xs, borderRadius: radius.round },
});
