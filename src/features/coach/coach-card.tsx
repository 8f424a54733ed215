import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/layout/card';
import { ProblemView } from '@/ui/figures/problem-view';
import { space } from '@/ui/theme/tokens';
import { useLayout } from '@/ui/layout/use-layout';

import { Advice, type AdviceProps } from './advice';
import { ProblemLine, type ProblemLineProps } from './problem-line';

/** A problem, and what the coach says about it. */
export function CoachCard({ lead, detail, ...line }: ProblemLineProps & AdviceProps): ReactElement {
  const { isShort, isTablet, isLandscape } = useLayout();

  // Beside the beads of a tablet, a list stays in the column that it was worked from.
  if (isTablet && isLandscape && line.task.op === 'list') {
    return (
      <Card style={styles.card}>
        <ProblemView isQuoted task={line.task} activeTerm={line.entry?.stage} />
        <Advice lead={lead} detail={detail} />
      </Card>
    );
  }
  return (
    <Card style={[styles.card, isShort && styles.tight, isTablet && !isLandscape && styles.roomy]}>
      <View style={!isShort && styles.apart}>
        <ProblemLine {...line} />
        <Advice lead={lead} detail={detail} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  tight: { paddingVertical: space.sm, paddingHorizontal: space.md },
  roomy: { paddingHorizontal: space.xxl },

  apart: { gap: space.sm },
});
