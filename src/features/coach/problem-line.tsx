import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { times, type Decimal } from '@/core/number/decimal';
import { digitAt, writeNumber } from '@/core/number/digits';
import type { Entry } from '@/core/tasks/entry';
import { unroundedOf, writeTask, writeTerm, type Task } from '@/core/tasks/task';
import { termBox } from '@/ui/figures/term-list';
import { useBySize } from '@/ui/layout/use-layout';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

import { PointedNumber } from './pointed-number';

export interface ProblemLineProps {
  task: Task;
  /** The term to box, or the step whose very digits are pointed at. */
  entry?: Entry;
  isSmall?: boolean;
}

const LONG_LINE = 24;

/** The problem on a line or two. A division has its quotient, since its steps go by those digits. */
export function ProblemLine({ task, entry, isSmall = false }: ProblemLineProps): ReactElement {
  const palette = usePalette();
  const answer = unroundedOf(task);
  const yen = 'isYen' in task && task.isYen && '¥';
  const line = task.op === 'div' ? `${writeTask(task)} = ${writeNumber(answer)}` : writeTask(task);
  const fullSize = useBySize(
    isSmall ? { short: 16, phone: 24, tablet: 28 } : { short: 22, phone: 30, tablet: 38 },
  );
  const size = Math.round(fullSize * (line.length > LONG_LINE ? 0.72 : 1));

  if (task.op === 'list') {
    return (
      <View style={styles.line}>
        {task.operands.map((term, index) => (
          <View key={index} style={[styles.term, index === entry?.stage && termBox(palette)]}>
            <Text variant="heading" size={size}>
              {index === 0 ? writeNumber(term) : writeTerm(term)}
            </Text>
          </View>
        ))}
      </View>
    );
  }

  const pointed = (value: Decimal, place: number | undefined): ReactElement => (
    <PointedNumber value={value} size={size} isPointed={(each) => each === place} />
  );
  const [left, right] = entry?.places ?? [];
  return (
    <Text variant="figure" size={size} centered={isSmall}>
      {yen}
      {task.op === 'mul' && (
        <>
          {pointed(task.operands[0], left)} × {pointed(task.operands[1], right)}
        </>
      )}
      {task.op === 'div' && (
        <>
          {writeNumber(task.operands[0])} ÷ {pointed(task.operands[1], right)} = {yen}
          {pointed(answer, entry && isAboutOwnDigit(entry, answer) ? undefined : left)}
          {times(answer, task.operands[1]) !== task.operands[0] && '…'}
        </>
      )}
      {task.op !== 'mul' && task.op !== 'div' && line}
    </Text>
  );
}

/** The step is worked with a guess, which is no digit of the right quotient. */
function isAboutOwnDigit({ purpose, amount, places }: Entry, quotient: Decimal): boolean {
  const rightDigit = digitAt(quotient, places?.[0] ?? 0);
  if (purpose.kind === 'product') return purpose.left !== rightDigit;
  return purpose.kind === 'estimate' && Number(amount) !== rightDigit;
}

const styles = StyleSheet.create({
  // Hangs the first term's box in the margin, so that the figures line up with the words below.
  line: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -space.xs },
  term: { paddingHorizontal: space.xs, paddingVertical: 1 },
  pointed: { textDecorationLine: 'underline' },
});
