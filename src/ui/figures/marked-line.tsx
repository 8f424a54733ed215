import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Problem } from '@/core/session/score';
import { answerOf, writeAmount, writeTask } from '@/core/tasks/task';
import { useTranslation } from '@/i18n';

import { Mark } from '../art/mark';
import { Tappable } from '../controls/tappable';
import { Text } from '../theme/text';
import { usePalette } from '../theme/theme';
import { space, TOUCH_SIZE } from '../theme/tokens';
import { widthInFigures } from './fit-figures';

const WIDTH_A_FIGURE = 11;

/** A problem with its mark and answer. A wrong one opens its review. */
export function MarkedLine({
  problem: { item, attempt },
  number,
  onReview,
}: {
  problem: Problem;
  /** As it stood on its paper. */
  number?: number;
  onReview: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const problem = writeTask(item.task);
  const isCorrect = attempt?.isCorrect;
  const given = attempt?.given ? writeAmount(item.task, attempt.given) : t('practice.noAnswer');
  const correct = writeAmount(item.task, answerOf(item.task));
  const told = isCorrect
    ? t('exam.line', { problem, given, mark: t('common.right') })
    : t('common.missedLine', { problem, given, correct });
  const label = number === undefined ? told : `${number}. ${told}`;
  const style = [styles.line, { borderColor: palette.hairline }];
  const content = (
    <>
      {number !== undefined && (
        <Text variant="tag" color="inkSoft" centered style={styles.number}>
          {number}
        </Text>
      )}
      <Mark kind={isCorrect ? 'right' : 'wrong'} />
      <View style={styles.work}>
        <Text
          style={[styles.words, { width: WIDTH_A_FIGURE * widthInFigures(problem.split(' ')) }]}
        >
          {problem}
        </Text>
        <View style={styles.answers}>
          <Text variant={attempt?.given ? 'label' : 'caption'}>{given}</Text>
          {!isCorrect && (
            <Text variant="label" color="vermilion">
              {correct}
            </Text>
          )}
        </View>
      </View>
    </>
  );
  const testID = isCorrect ? 'line-right' : 'line-wrong';
  return isCorrect ? (
    <View testID={testID} accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  ) : (
    <Tappable testID={testID} tone="bare" label={label} onPress={onReview} style={style}>
      {content}
      <ChevronRight aria-hidden color={palette.inkSoft} size={20} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderRadius: 0,
  },
  number: { minWidth: 20, marginRight: -space.xs },
  // An answer goes under its problem where their numbers are too long to stand side by side.
  work: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  words: { flexGrow: 1 },
  answers: { marginLeft: 'auto', alignItems: 'flex-end' },
});
