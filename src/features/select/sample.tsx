import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isNegative, plus } from '@/core/number/decimal';
import { writeNumber } from '@/core/number/digits';
import { seededRandom } from '@/core/number/random';
import { composeTasks } from '@/core/planners/compose';
import type { Grade, Mode } from '@/core/syllabus/grades';
import { writeTask, type Task } from '@/core/tasks/task';
import { fitFigures, widthInFigures } from '@/ui/figures/fit-figures';
import { Fitted } from '@/ui/layout/fitted';
import { useBySize } from '@/ui/layout/use-layout';
import type { Size } from '@/ui/layout/use-size';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import type { ColorName } from '@/ui/theme/tokens';

const READABLE_SIZE = 16;

/** The lines of a task as a paper has it, and another setting for a card that is too small. */
function settingsOf(task: Task, mode: Mode): [string[], string[]] {
  if (task.op !== 'list') return [[writeTask(task)], writeTask(task).split(/ (?=[×÷])/)];
  // The head of the list, with a term to take away where it has one.
  const [head, rest] = [task.operands.slice(0, 2), task.operands.slice(2)];
  const third =
    rest.find((term) => isNegative(term) && !isNegative(head.reduce(plus, term))) ?? rest[0];
  const operands = third ? [...head, third] : head;
  const inLine = [writeTask({ ...task, operands }) + (rest.length > 1 ? ' …' : '')];
  return [mode === 'flash' ? inLine : operands.map(writeNumber), inLine];
}

interface SampleProps {
  grade: Grade;
  mode: Mode;
  color: ColorName;
}

/** A problem of this mode, or the head of its list, as large as the card allows. */
export function Sample({ grade, mode, color }: SampleProps): ReactElement | undefined {
  const palette = usePalette();
  const maxSize = useBySize({ short: 24, phone: 30, tablet: 44 });
  const tasks = composeTasks(grade, mode, 3, seededRandom(grade));
  const task = tasks.find(({ operands }) => operands.some(isNegative)) ?? tasks[0];
  if (!task) return undefined;
  const [proper, cramped] = settingsOf(task, mode);
  const sizeOf = (lines: string[], box: Size): number =>
    fitFigures(box, lines.length + 0.25, widthInFigures(lines), maxSize);
  return (
    <Fitted style={styles.box}>
      {(box) => {
        const lines =
          sizeOf(proper, box) >= Math.min(READABLE_SIZE, sizeOf(cramped, box)) ? proper : cramped;
        return (
          <Text
            variant="figure"
            color={color}
            size={sizeOf(lines, box)}
            style={[
              styles.figures,
              lines.length > 2 && { borderBottomWidth: 2, borderColor: palette[color] },
            ]}
          >
            {lines.join('\n')}
          </Text>
        );
      }}
    </Fitted>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, minHeight: 38 },
  figures: { alignSelf: 'flex-start', textAlign: 'right' },
});
