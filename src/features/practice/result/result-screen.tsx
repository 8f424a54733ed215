import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Exercise } from '@/core/exercise';
import { nextFadeExercise, rulesOf } from '@/core/rules';
import { DrillSuggestion } from '@/features/drills';
import { useTranslation } from '@/i18n';
import { exerciseName } from '@/i18n/exercise-names';
import { Button } from '@/ui/button';
import { Header } from '@/ui/header';
import { HomeButton } from '@/ui/home-button';
import { goHome } from '@/ui/navigation';
import { ScrollScreen } from '@/ui/screen';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';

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
              guarded
              testID="retry"
              label={t('practice.result.retry')}
              onPress={onRetry}
              style={isLandscape ? styles.wide : styles.ownRow}
            />
          )}
          <Button
            guarded
            testID="again"
            kind={hasWrong ? 'secondary' : 'primary'}
            label={t('practice.result.again')}
            onPress={() => onStart(exercise)}
            style={styles.half}
          />
          <HomeButton guarded kind="secondary" style={styles.half} />
        </View>
      }
    >
      <ScoreBoard round={round} />
      {fainter ? (
        <Button
          guarded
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
