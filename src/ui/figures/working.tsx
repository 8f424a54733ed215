import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { writeNumber } from '@/core/number/digits';
import type { Task } from '@/core/tasks/task';
import { workingOf } from '@/core/tasks/working';
import { useTranslation } from '@/i18n';

import { FIGURE_EM, fitList, inColumns, widthInFigures } from './fit-figures';
import { termBox } from './term-list';
import { Fitted } from '../layout/fitted';
import { Text } from '../theme/text';
import { usePalette } from '../theme/theme';
import { useLayout } from '../layout/use-layout';
import type { Size } from '../layout/use-size';

/** In figures. */
const SIGN_WIDTH = 2;
const MARGIN_WIDTH = 0.4;

interface WorkingProps {
  task: Task;
  /** The key of the line that the coach asks about. */
  askedKey?: number;
}

/** A problem worked on paper, as large as the box allows. */
export function Working(props: WorkingProps): ReactElement {
  return <Fitted style={styles.box}>{(box) => <Lines {...props} box={box} />}</Fitted>;
}

/** The width of a number's point and what follows it. */
function fractionWidth(written: string): number {
  return widthInFigures([written.replace(/^[^.]*/, '')]);
}

function Lines({ task, askedKey, box }: WorkingProps & { box: Size }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isTablet } = useLayout();
  const working = workingOf(task);
  const stepWidth = widthInFigures(working.map(({ step }) => step));
  const results = working.map(({ result }) => writeNumber(result));
  // The results are added up, so their points stand in line.
  const indentOf = (one: string) => Math.max(...results.map(fractionWidth)) - fractionWidth(one);
  const resultWidth = Math.max(0, ...results.map((one) => widthInFigures([one]) + indentOf(one)));
  const characters = stepWidth + SIGN_WIDTH + resultWidth + MARGIN_WIDTH;
  const { rows, size } = fitList(box, working.length, characters, isTablet ? 52 : 36);
  const cell = (width: number) => ({ minWidth: width * size * FIGURE_EM });

  const lines = working.map(({ step, sign, result, key }, index) => {
    const total = writeNumber(result);
    const isAsked = key !== undefined && key === askedKey;
    return (
      <View
        key={index}
        testID={isAsked ? 'asked-line' : undefined}
        accessible
        role="listitem"
        aria-label={step ? t('coach.makes', { step, total }) : t('coach.done', { answer: total })}
        style={[
          styles.row,
          { paddingHorizontal: size * MARGIN_WIDTH * FIGURE_EM },
          isAsked && termBox(palette),
          sign === '' && { borderTopWidth: 2, borderColor: palette.ink },
        ]}
      >
        <Text
          variant="figure"
          size={size}
          numberOfLines={1}
          style={[styles.figure, cell(stepWidth)]}
        >
          {step}
        </Text>
        <Text size={size * 0.7} color="inkSoft" centered style={cell(SIGN_WIDTH)}>
          {sign}
        </Text>
        <Text
          testID="running-total"
          variant="figure"
          size={size}
          color={index === working.length - 1 ? 'vermilion' : 'accent'}
          style={[
            styles.figure,
            cell(resultWidth),
            { paddingRight: indentOf(total) * size * FIGURE_EM },
          ]}
        >
          {total}
        </Text>
      </View>
    );
  });

  return (
    <View role="list" aria-label={t('coach.working')} style={[styles.columns, { gap: size / 2 }]}>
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
