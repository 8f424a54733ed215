import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Answer } from '@/core/session/answer';
import { modeOf } from '@/core/planners/exercise';
import type { Grade } from '@/core/syllabus/grades';
import { givenAnswers, isPassed, outcomeOf, type Round } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { modeName } from '@/i18n/exercise-names';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { MarkedLine } from '@/ui/figures/marked-line';
import { retryHref } from '@/ui/navigation/session-links';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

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
          testID="retry"
          label={t('practice.result.retry')}
          onPress={() => router.navigate(retryHref(paper.plan.id))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paper: { gap: 0, paddingVertical: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
});
