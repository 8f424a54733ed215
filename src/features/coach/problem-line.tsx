import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { writeNumber } from '@/core/number/digits';
import { writeTask, writeTerm, type Task } from '@/core/tasks/task';
import { termBox } from '@/ui/figures/term-list';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { useBySize } from '@/ui/layout/use-layout';

export interface ProblemLineProps {
  task: Task;
  /** The stage to single out, from 0. */
  stage?: number;
  isSlip?: boolean;
}

const LONG_LINE = 32;

/** The problem on a line or two, with one term boxed. */
export function ProblemLine({ task, stage, isSlip = false }: ProblemLineProps): ReactElement {
  const palette = usePalette();
  const line = writeTask(task);
  const size = Math.round(
    useBySize({ short: 20, phone: 28, tablet: 36 }) * (line.length > LONG_LINE ? 0.68 : 1),
  );
  const slipId = isSlip && stage !== undefined ? `slip-at-${stage + 1}` : undefined;
  if (task.op !== 'list') {
    return (
      <Text testID={slipId} variant="figure" size={size + 4}>
        {line}
      </Text>
    );
  }
  return (
    <View style={styles.line}>
      {task.operands.map((term, index) => (
        <View
          key={index}
          testID={index === stage ? slipId : undefined}
          style={[styles.term, index === stage && termBox(palette, isSlip)]}
        >
          <Text variant="heading" size={size}>
            {index === 0 ? writeNumber(term) : writeTerm(term)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Hangs the first term's box in the margin, so that the figures line up with the words below.
  line: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -space.xs },
  term: { paddingHorizontal: space.xs, paddingVertical: 1 },
});
