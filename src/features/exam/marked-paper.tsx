import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Answer } from '@/core/answer';
import { modeOf } from '@/core/exercise';
import type { Grade } from '@/core/grades';
import { answerOf, writeProblem } from '@/core/problem';
import { givenAnswers, isPassed, outcomeOf, type Round } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { modeName } from '@/i18n/exercise-names';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Mark } from '@/ui/mark';
import { retryHref } from '@/ui/session-links';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { usePalette } from '@/ui/theme';
import { space, TOUCH_SIZE } from '@/ui/tokens';

interface MarkedPaperProps {
  grade: Grade;
  paper: Round;
  onReview: (answer: Answer) => void;
}

export function MarkedPaper({ grade, paper, onReview }: MarkedPaperProps): ReactElement {
  const { t } = useTranslation();
  const mode = modeOf(paper.plan.exercise);
  const { correct, total } = outcomeOf(paper);
  const answers = givenAnswers(paper);
  return (
    <>
      <Card testID={`paper-${mode}`} style={styles.paper}>
        <View style={styles.line}>
          <View style={styles.words}>
            <Text role="heading" aria-level={2} variant="heading">
              {modeName(t, mode, grade)}
            </Text>
            <Text variant="caption" color={isPassed(paper) ? 'vermilion' : 'inkSoft'}>
              {isPassed(paper)
                ? t('exam.paperPassed')
                : t('exam.passAt', { score: paper.rules.passScore })}
            </Text>
          </View>
          <Text testID="score" variant="title">{`${correct} / ${total}`}</Text>
        </View>
        {answers.map((answer, index) => (
          <MarkedLine key={index} answer={answer} onReview={() => onReview(answer)} />
        ))}
      </Card>
      {correct < answers.length && (
        <Button
          guarded
          testID="retry"
          label={t('practice.result.retry')}
          onPress={() => router.navigate(retryHref(paper.plan.id))}
        />
      )}
    </>
  );
}

function MarkedLine({ answer, onReview }: { answer: Answer; onReview: () => void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const problem = writeProblem(answer.problem);
  const given = answer.reading?.value ?? t('practice.noAnswer');
  const label = t('exam.line', {
    problem,
    given,
    mark: t(answer.isCorrect ? 'common.right' : 'common.wrong'),
  });
  const style = [styles.line, styles.ruled, { borderColor: palette.edge }];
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
  return answer.isCorrect ? (
    <View testID="line-right" accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  ) : (
    <Tappable testID="line-wrong" tone="bare" label={label} onPress={onReview} style={style}>
      {content}
      <ChevronRight aria-hidden color={palette.inkSoft} size={20} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  paper: { gap: 0, paddingVertical: space.sm },
  line: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  ruled: { borderTopWidth: 1, borderRadius: 0 },
  words: { flex: 1 },
  answers: { alignItems: 'flex-end' },
});
