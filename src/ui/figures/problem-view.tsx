import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { writeTask, type Task } from '@/core/tasks/task';

import { fitFigures, listHeight } from './fit-figures';
import { Fitted } from '../layout/fitted';
import { TermList, type TermListProps } from './term-list';
import { Text } from '../theme/text';
import { useBySize, useLayout } from '../layout/use-layout';

/** A problem asks for the height of this type, and leaves the rest to the beads. */
const EASY_TO_READ = {
  short: { rows: 5, size: 19 },
  phone: { rows: 10, size: 22 },
  tablet: { rows: 10, size: 30 },
};

/** Writes a problem as large as its box allows: a list in a column, anything else on a line. */
export function ProblemView({ task, ...listProps }: TermListProps & { task: Task }): ReactElement {
  const { isTablet } = useLayout();
  const maxSize = isTablet ? 72 : 48;
  const line = writeTask(task);
  const { rows, size } = useBySize(EASY_TO_READ);
  const neededHeight = Math.max(
    3 * size,
    task.op === 'list' ? listHeight(task.operands.length, rows, size) : 0,
  );
  return (
    <Fitted style={[styles.box, { flexBasis: neededHeight }]}>
      {(box) =>
        task.op === 'list' ? (
          <TermList terms={task.operands} box={box} maxSize={maxSize} {...listProps} />
        ) : (
          <Text
            testID="problem"
            variant="figure"
            size={fitFigures(box, 1, line.length - 1, maxSize)}
          >
            {line}
          </Text>
        )
      }
    </Fitted>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', minHeight: 44 },
});
