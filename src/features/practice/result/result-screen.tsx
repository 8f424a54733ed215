import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Exercise } from '@/core/planners/exercise';
import { nextFadeExercise, rulesOf } from '@/core/planners/rules';
import { DrillSuggestion } from '@/features/drills';
import { useTranslation } from '@/i18n';
import { exerciseName } from '@/i18n/exercise-names';
import { Button } from '@/ui/controls/button';
import { Header } from '@/ui/layout/header';
import { HomeButton } from '@/ui/navigation/home-button';
import { goHome } from '@/ui/navigation/navigation';
import { ScrollScreen } from '@/ui/layout/screen';
import { space } from '@/ui/theme/tokens';
import { useLayout } from '@/ui/layout/use-layout';

import { givenAnswers, outcomeOf, type Round } from '../session/round';
import { ScoreBoard } from './score-board';

interface ResultScreenProps {
  round: Round;
  onRetry: () => void;
  onStart: (exercise: Exercise) => void;
}

export function ResultScreen({ round, onRetry, onStart }: ResultScreenProps): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const { exercise } = round.plan;
  const answers = givenAnswers(round);
  const hasWrong = answers.some(({ isCorrect }) => !isCorrect);
  const fainter = nextFadeExercise(exercise, outcomeOf(round));
  const nextFade = fainter && rulesOf(fainter).fade;
  return (
    <ScrollScreen
      header={<Header exit="quit" title={exerciseName(t, exercise)} onExit={goHome} />}
      footer={
        <View style={styles.actions}>
          {hasWrong && (
            <Button
              testID="retry"
              label={t('practice.result.retry')}
              onPress={onRetry}
              style={isLandscape ? styles.wide : styles.ownRow}
            />
          )}
          <Button
            testID="again"
            kind={hasWrong ? 'secondary' : 'primary'}
            label={t('practice.result.again')}
            onPress={() => onStart(exercise)}
            style={styles.half}
          />
          <HomeButton kind="secondary" style={styles.half} />
        </View>
      }
    >
      <ScoreBoard round={round} />
      {fainter ? (
        <Button
          testID="next-fade"
          kind="secondary"
          label={t('practice.result.tryFade', {
            level: nextFade ? t(`common.style.${nextFade}`) : t('practice.result.noBeads'),
          })}
          onPress={() => onStart(fainter)}
        />
      ) : (
        <DrillSuggestion answers={answers} onStart={onStart} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  ownRow: { width: '100%' },
  wide: { flex: 2 },
  half: { flex: 1 },
});
