import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AbacusPicture } from '@/abacus/abacus-picture';
import type { TutorialStep } from '@/core/tutorial';
import { useTranslation } from '@/i18n';
import { ProblemCard } from '@/ui/problem-card';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';

import { stepWords } from './words';

interface TaskCardProps {
  step: TutorialStep;
  isRight?: boolean;
  /** Pictures the beads to aim for, for a child who cannot read the hint. */
  showsGoal?: boolean;
  children: ReactNode;
}

export function TaskCard({
  step,
  isRight = false,
  showsGoal = false,
  children,
}: TaskCardProps): ReactElement {
  const { t } = useTranslation();
  const { isShort, isTablet, isLandscape } = useLayout();
  const phone = isShort ? { size: 24, goalWidth: 48 } : { size: 34, goalWidth: 64 };
  const { size, goalWidth } = isTablet ? { size: isLandscape ? 44 : 56, goalWidth: 96 } : phone;
  return (
    <ProblemCard isRight={isRight}>
      <View style={styles.task}>
        <Text testID="target" variant="figure" size={size} centered>
          {stepWords(t, step).task}
        </Text>
        <View style={[styles.help, isRight && styles.spent]}>
          {showsGoal && <AbacusPicture value={step.targetValue} rodCount={2} width={goalWidth} />}
          <View style={styles.words}>{children}</View>
        </View>
      </View>
    </ProblemCard>
  );
}

const styles = StyleSheet.create({
  task: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.xs },
  // Room for three lines, so that a hint does not shift the beads.
  help: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  spent: { opacity: 0 },
  words: { flexShrink: 1 },
});
