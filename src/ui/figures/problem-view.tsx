import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { writeTask, type Task } from '@/core/tasks/task';

import { FIGURE_EM, fitFigures, listHeight, widthInFigures } from './fit-figures';
import { Fitted } from '../layout/fitted';
import type { Size } from '../layout/use-size';
import { RoundingNote, useRoundingHeight } from './rounding-note';
import { TermList, type TermListProps } from './term-list';
import { Text } from '../theme/text';
import { useBySize, useLayout } from '../layout/use-layout';

/** A problem asks for the height of this type, and leaves the rest to the beads. */
const EASY_TO_READ = {
  short: { rows: 5, size: 19 },
  phone: { rows: 10, size: 22 },
  tablet: { rows: 10, size: 30 },
};

interface ProblemViewProps extends TermListProps {
  task: Task;
  /** A list asks for no more height than a line would. */
  isCramped?: boolean;
}

/** Writes a problem as large as its box allows: a list in a column, anything else on a line. */
export function ProblemView({ task, isCramped, ...listProps }: ProblemViewProps): ReactElement {
  const { isTablet } = useLayout();
  const maxSize = isTablet ? 72 : 48;
  const noteHeight = useRoundingHeight(task);
  const { rows, size } = useBySize(EASY_TO_READ);
  const neededHeight = Math.max(
    3 * size,
    task.op === 'list' && !isCramped ? listHeight(task.operands.length, rows, size) : 0,
  );
  return (
    <Fitted style={[styles.box, { flexBasis: neededHeight + noteHeight / 2 }]}>
      {(box) =>
        task.op === 'list' ? (
          <TermList terms={task.operands} box={box} maxSize={maxSize} {...listProps} />
        ) : (
          <>
            <Line task={task} box={{ ...box, height: box.height - noteHeight }} maxSize={maxSize} />
            <RoundingNote task={task} />
          </>
        )
      }
    </Fitted>
  );
}

/** A line that would be smaller than this is broken after its sign, if that makes it larger. */
const BREAKS_BELOW = 28;

function Line({ task, box, maxSize }: { task: Task; box: Size; maxSize: number }): ReactElement {
  const line = writeTask(task);
  const cut = line.lastIndexOf(' ');
  const halfWidth = widthInFigures([line.slice(0, cut), line.slice(cut + 1)]);
  const whole = fitFigures(box, 1, widthInFigures([line]), maxSize);
  const broken = cut > 0 && whole < BREAKS_BELOW ? fitFigures(box, 2, halfWidth, maxSize) : 0;
  return (
    <Text
      testID="problem"
      variant="figure"
      centered
      size={Math.max(whole, broken)}
      style={broken > whole && { width: broken * halfWidth * FIGURE_EM }}
    >
      {line}
    </Text>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', minHeight: 44 },
});
