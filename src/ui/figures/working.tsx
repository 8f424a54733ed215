import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sum } from '@/core/number/counts';
import type { Task } from '@/core/tasks/task';
import { writeNumber } from '@/core/number/digits';
import { workingOf } from '@/core/tasks/working';
import { useTranslation } from '@/i18n';

import { FIGURE_EM, fitList, inColumns } from './fit-figures';
import { Fitted } from '../layout/fitted';
import { Text } from '../theme/text';
import { useLayout } from '../layout/use-layout';
import type { Size } from '../layout/use-size';

/** In digits. */
const ARROW_WIDTH = 2;
const SPACE_WIDTH = 0.5;

interface WorkingProps {
  task: Task;
  /** Nothing is written if it would have to be smaller than this. */
  minSize?: number;
}

/** Each step of a problem beside the answer so far, as large as the box allows. */
export function Working(props: WorkingProps): ReactElement {
  return <Fitted style={styles.box}>{(box) => <Lines {...props} box={box} />}</Fitted>;
}

function widthOf(step: string): number {
  return sum([...step].map((character) => (character === ' ' ? SPACE_WIDTH : 1)));
}

function Lines({ task, minSize = 0, box }: WorkingProps & { box: Size }): ReactElement | null {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const working = workingOf(task);
  const stepWidth = Math.max(...working.map(({ step }) => widthOf(step)));
  const totalWidth = Math.max(...working.map(({ total }) => writeNumber(total).length));
  const characters = stepWidth + ARROW_WIDTH + totalWidth;
  const { rows, size } = fitList(box, working.length, characters, isTablet ? 52 : 36);
  if (size < minSize) return null;
  const cell = (width: number) => ({ width: width * size * FIGURE_EM });

  const lines = working.map(({ step, total }, index) => (
    <View
      key={index}
      accessible
      role="listitem"
      aria-label={t('coach.makes', { step, total })}
      style={styles.row}
    >
      <Text variant="figure" size={size} style={[styles.figure, cell(stepWidth)]}>
        {step}
      </Text>
      <Text size={size * 0.7} color="inkSoft" centered style={cell(ARROW_WIDTH)}>
        →
      </Text>
      <Text
        testID="running-total"
        variant="figure"
        size={size}
        color={index === working.length - 1 ? 'vermilion' : 'accent'}
        style={[styles.figure, cell(totalWidth)]}
      >
        {writeNumber(total)}
      </Text>
    </View>
  ));

  return (
    <View role="list" aria-label={t('coach.working')} style={[styles.columns, { gap: size }]}>
      {inColumns(lines, rows).map((column, index) => (
        <View key={index}>{column}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  columns: { flexDirection: 'row' },
  row: { flexDirection: 'row', alignItems: 'center' },
  figure: { textAlign: 'right' },
});
