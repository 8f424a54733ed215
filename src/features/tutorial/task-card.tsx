import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AbacusPicture } from '@/abacus/abacus-picture';
import type { TutorialStep } from '@/core/syllabus/tutorial';
import { useTranslation } from '@/i18n';
import { ProblemCard } from '@/ui/figures/problem-card';
import { Text, type TextProps } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';
import { useBySize, useLayout } from '@/ui/layout/use-layout';

import { stepWords } from './words';

interface TaskCardProps {
  step: TutorialStep;
  /** The words under the task. */
  help: TextProps;
  isRight?: boolean;
  /** Pictures the beads to aim for, for a child who cannot read yet. */
  showsGoal?: boolean;
}

export function TaskCard({
  step,
  help,
  isRight = false,
  showsGoal = false,
}: TaskCardProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isLandscape } = useLayout();
  const { taskSize, helpSize, goalWidth, minHeight } = useBySize({
    short: { taskSize: isLandscape ? 24 : 28, helpSize: 14, goalWidth: 44, minHeight: 104 },
    phone: { taskSize: 36, helpSize: 17, goalWidth: 60, minHeight: 150 },
    tablet: {
      taskSize: isLandscape ? 42 : 60,
      helpSize: isLandscape ? 24 : 28,
      goalWidth: 84,
      minHeight: 210,
    },
  });
  const layout = isTablet && isLandscape ? styles.stacked : styles.beside;
  return (
    <ProblemCard isRight={isRight}>
      {/* It keeps its room through hints and under the ring, so that the beads stay put. */}
      <View style={[styles.task, layout, { gap: helpSize, minHeight }, isRight && styles.spent]}>
        {showsGoal && <AbacusPicture value={step.targetValue} rodCount={2} width={goalWidth} />}
        <View style={styles.words}>
          <Text testID="target" variant="figure" size={taskSize} centered>
            {stepWords(t, step).task}
          </Text>
          <Text size={helpSize} maxFontSizeMultiplier={1.4} centered {...help} />
        </View>
      </View>
      {isRight && (
        <View style={[StyleSheet.absoluteFill, styles.task]}>
          <Text variant="figure" size={2 * taskSize}>
            {step.targetValue}
          </Text>
        </View>
      )}
    </ProblemCard>
  );
}

const styles = StyleSheet.create({
  task: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  beside: { flexDirection: 'row' },
  stacked: { flexDirection: 'column' },
  spent: { opacity: 0 },
  words: { flexShrink: 1, maxWidth: '100%', gap: space.xs },
});
