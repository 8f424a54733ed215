import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/layout/card';
import { ProblemView } from '@/ui/figures/problem-view';
import { EVEN_SHARE, space } from '@/ui/theme/tokens';
import { useLayout } from '@/ui/layout/use-layout';

import { Advice, type AdviceProps } from './advice';
import { ProblemLine, type ProblemLineProps } from './problem-line';

export interface CoachCardProps extends ProblemLineProps, AdviceProps {
  /** Stands under the words, or beside them on a phone that lies on its side. */
  children?: ReactNode;
}

/** A problem, and what the coach says about it. */
export function CoachCard({ lead, detail, children, ...line }: CoachCardProps): ReactElement {
  const { isShort, isTablet, isLandscape } = useLayout();
  const isBeside = Boolean(children) && isLandscape && !isTablet;
  // Beside the beads of a tablet, a list stays in the column that it was worked from.
  if (isTablet && isLandscape && !children && line.task.op === 'list') {
    return (
      <Card style={styles.card}>
        <ProblemView isQuoted task={line.task} activeTerm={line.stage} isSlip={line.isSlip} />
        <Advice lead={lead} detail={detail} />
      </Card>
    );
  }
  return (
    <Card
      style={[
        styles.card,
        isShort && styles.tight,
        isTablet && !isLandscape && styles.roomy,
        isBeside && styles.row,
      ]}
    >
      <View style={[!isShort && styles.apart, isBeside && styles.half]}>
        <ProblemLine {...line} />
        <Advice lead={lead} detail={detail} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  tight: { paddingVertical: space.sm, paddingHorizontal: space.md },
  roomy: { paddingHorizontal: space.xxl },
  row: { flexDirection: 'row' },
  apart: { gap: space.sm },
  half: { ...EVEN_SHARE, justifyContent: 'center' },
});
