import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sprite } from '@/abacus';
import { sum } from '@/core/number/counts';
import { isNegative, type Decimal } from '@/core/number/decimal';
import { placesOf, writeNumber } from '@/core/number/digits';
import type { Part } from '@/core/tasks/solution';
import { answerOf, writeAmount, writeTask, type Task } from '@/core/tasks/task';
import { FIGURE_EM, fitFigures, LINE_EM, widthInFigures } from '@/ui/figures/fit-figures';
import { termBox } from '@/ui/figures/term-list';
import { useBySize } from '@/ui/layout/use-layout';
import type { Size } from '@/ui/layout/use-size';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import type { ColorName } from '@/ui/theme/tokens';

import type { Scene } from './scene';

interface Token {
  readonly text: string;
  readonly testID?: string;
  readonly color?: ColorName;
  /** Whether a part is worked with it. */
  readonly isIn?: (part: Part) => boolean;
}

const IN_PLACE = { x: 0, y: 0, testID: 'term-in-hand' };

function digitTokens(
  value: Decimal,
  written: string,
  isIn: (part: Part, place: number) => boolean,
): Token[] {
  const places = placesOf(value);
  return [...written].map((text) => {
    const place = /\d/.test(text) ? places.shift() : undefined;
    return place === undefined ? { text } : { text, isIn: (part) => isIn(part, place) };
  });
}

function tokensOf(task: Task, isAnswered: boolean): Token[] {
  const answer = isAnswered ? writeNumber(answerOf(task)) : '?';
  switch (task.op) {
    case 'set':
      return [{ text: writeTask(task), testID: 'target' }];
    case 'read':
      return [{ text: answer, color: 'accent' }];
    case 'pair':
      return [
        { text: task.operands[0], color: 'accent' },
        { text: ' + ' },
        { text: answer, color: 'pine' },
        { text: ' = ' },
        { text: task.operands[1], color: 'amber' },
      ];
    case 'list':
      return task.operands.map((term, index) => ({
        text: `${index === 0 || isNegative(term) ? '' : '+'}${writeNumber(term)}`,
        testID: 'term',
        isIn: ({ stage }) => stage === index,
      }));
    case 'mul':
    case 'div':
      return [
        ...digitTokens(
          task.operands[0],
          writeAmount(task, task.operands[0]),
          ({ places }, at) => task.op === 'mul' && places?.[0] === at,
        ),
        { text: task.op === 'mul' ? ' × ' : ' ÷ ' },
        ...digitTokens(
          task.operands[1],
          writeNumber(task.operands[1]),
          ({ places, purpose }, at) => purpose.kind === 'estimate' || places?.[1] === at,
        ),
      ];
  }
}

interface TaskLineProps {
  task: Task;
  scene: Scene;
  /** The answer takes the place of a question mark. */
  isAnswered: boolean;
  box: Size;
}

/** A task in large figures, with a box on the very ones that are being worked. */
export function TaskLine({ task, scene, isAnswered, box }: TaskLineProps): ReactElement {
  const palette = usePalette();
  const mostSize = useBySize({ short: 64, phone: 84, tablet: 128 });
  const tokens = tokensOf(task, isAnswered);
  const margin = task.op === 'list' ? 0.3 : 0;
  const widths = tokens.map(({ text }) => widthInFigures([text]) + margin);
  const size = fitFigures(box, 1, sum(widths), mostSize);
  const height = Math.round(size * LINE_EM);
  const isProblem = task.op === 'pair' || task.op === 'mul' || task.op === 'div';
  return (
    <View accessible testID={isProblem ? 'problem' : undefined} style={styles.line}>
      {tokens.map(({ text, isIn, ...look }, index) => {
        const width = (widths[index] ?? 0) * FIGURE_EM * size;
        return (
          <View key={index} style={{ minWidth: width }}>
            {isIn && (
              <Sprite
                store={scene}
                select={({ part }) => (part && isIn(part) ? IN_PLACE : undefined)}
              >
                <View style={[{ width, height }, termBox(palette)]} />
              </Sprite>
            )}
            <Text {...look} variant="figure" size={size} centered>
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row' } });
