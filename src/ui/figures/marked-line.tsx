import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Answer } from '@/core/session/answer';
import { answerOf, writeProblem } from '@/core/tasks/task';
import { useTranslation } from '@/i18n';

import { Mark } from '../art/mark';
import { Tappable } from '../controls/tappable';
import { Text } from '../theme/text';
import { usePalette } from '../theme/theme';
import { space, TOUCH_SIZE } from '../theme/tokens';

/** A problem with its mark and answer. A wrong one opens its review. */
export function MarkedLine({
  answer,
  onReview,
}: {
  answer: Answer;
  onReview: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const problem = writeProblem(answer.problem);
  const given = answer.reading?.value ?? t('practice.noAnswer');
  const label = t('exam.line', {
    problem,
    given,
    mark: t(answer.isCorrect ? 'common.right' : 'common.wrong'),
  });
  const style = [styles.line, { borderColor: palette.edge }];
  const content = (
    <>
      <Mark kind={answer.isCorrect ? 'right' : 'wrong'} />
      <Text style={styles.words}>{problem}</Text>
      <View style={styles.answers}>
        <Text variant={answer.reading ? 'label' : 'caption'}>{given}</Text>
        {!answer.isCorrect && (
          <Text variant="label" color="vermilion">
            {answerOf(answer.problem)}
          </Text>
        )}
      </View>
    </>
  );
  const testID = answer.isCorrect ? 'line-right' : 'line-wrong';
  return answer.isCorrect ? (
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
  words: { flex: 1 },
  answers: { alignItems: 'flex-end' },
});
