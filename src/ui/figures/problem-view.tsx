import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { writeTask, type Task } from '@/core/tasks/task';

import { fitFigures } from './fit-figures';
import { Fitted } from '../layout/fitted';
import { TermList, type TermListProps } from './term-list';
import { Text } from '../theme/text';
import { useLayout } from '../layout/use-layout';

/** Writes a problem as large as its box allows: a list in a column, anything else on a line. */
export function ProblemView({ task, ...listProps }: TermListProps & { task: Task }): ReactElement {
  const { isTablet } = useLayout();
  const maxSize = isTablet ? 72 : 48;
  const line = writeTask(task);
  return (
    <Fitted style={styles.box}>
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

const styles = StyleSheet.create({ box: { flex: 1, alignSelf: 'stretch', minHeight: 44 } });
