import { useActor } from '@xstate/react';
import { Redirect, router, Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Abacus, useAbacus, useMovePlayer } from '@/abacus';
import { demonstrationOf, TUTORIAL_STEPS, type TutorialStep } from '@/core/tutorial';
import { strokeWords } from '@/features/coach';
import { useTranslation } from '@/i18n';
import { useChangeLearner, useLearner } from '@/records';
import { Button } from '@/ui/button';
import { Header } from '@/ui/header';
import { ProblemCard } from '@/ui/problem-card';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { Workbench } from '@/ui/workbench';

import { tutorialMachine } from './tutorial-machine';
import { hintWords, stepWords } from './words';

export function StepScreen({ step }: { step: TutorialStep }): ReactElement {
  const { t } = useTranslation();
  const { lastTutorialStep } = useLearner();
  const changeLearner = useChangeLearner();
  const isLast = step.index === TUTORIAL_STEPS.length;
  const [state, send] = useActor(
    tutorialMachine.provide({
      actions: {
        tick: () => changeLearner({ lastTutorialStep: Math.max(lastTutorialStep, step.index) }),
        moveOn: () =>
          isLast ? router.dismissTo('/tutorial') : router.setParams({ step: step.index + 1 }),
      },
    }),
    { input: step },
  );

  if (step.index > lastTutorialStep + 1) return <Redirect href="/tutorial" />;
  return (
    <Screen
      header={
        <Header
          title={`${t('tutorial.step', { index: step.index })} · ${stepWords(t, step).title}`}
        />
      }
    >
      <Stack.Screen options={{ gestureEnabled: false }} />
      {state.matches('watching') ? (
        <Watching step={step} onTry={() => send({ type: 'TRY' })} />
      ) : (
        <Trying
          step={step}
          isRight={!state.matches('trying')}
          missedWith={state.context.missedWith}
          onWatch={() => send({ type: 'WATCH' })}
          onCheck={(value) => send({ type: 'CHECK', value })}
        />
      )}
    </Screen>
  );
}

function Watching({ step, onTry }: { step: TutorialStep; onTry: () => void }): ReactElement {
  const { t } = useTranslation();
  const abacus = useAbacus(step.rods, step.start);
  const player = useMovePlayer(abacus, step.start, demonstrationOf(step));
  return (
    <Workbench
      panel={
        <Task step={step} isRight={false}>
          <Text testID="advice" role="status" color="accent" centered>
            {strokeWords(t, player.cues) || t('coach.done', { answer: step.targetValue })}
          </Text>
        </Task>
      }
      instrument={<Abacus locked controller={abacus} cues={player.cues} />}
      actions={
        <>
          <Button
            testID="watch-again"
            kind="secondary"
            label={t('tutorial.again')}
            onPress={player.play}
            style={styles.minor}
          />
          <Button
            guarded
            testID="my-turn"
            label={t('tutorial.myTurn')}
            onPress={onTry}
            style={styles.main}
          />
        </>
      }
    />
  );
}

interface TryingProps {
  step: TutorialStep;
  isRight: boolean;
  missedWith: number | undefined;
  onWatch: () => void;
  onCheck: (value: number) => void;
}

function Trying({ step, isRight, missedWith, onWatch, onCheck }: TryingProps): ReactElement {
  const { t } = useTranslation();
  const abacus = useAbacus(step.rods, step.start);
  return (
    <Workbench
      panel={
        <Task step={step} isRight={isRight}>
          {missedWith === undefined ? (
            <Text centered>{stepWords(t, step).text}</Text>
          ) : (
            <Text testID="hint" role="alert" variant="label" color="accent" centered>
              {hintWords(t, missedWith, step.targetValue)}
            </Text>
          )}
        </Task>
      }
      instrument={<Abacus controller={abacus} locked={isRight} />}
      actions={
        <>
          <Button
            testID="show-me"
            kind="secondary"
            label={t('coach.showMe')}
            onPress={onWatch}
            style={styles.minor}
          />
          <Button
            guarded
            testID="check"
            label={t('common.check')}
            onPress={() => onCheck(abacus.value())}
            style={styles.main}
          />
        </>
      }
    />
  );
}

function Task({
  step,
  isRight,
  children,
}: {
  step: TutorialStep;
  isRight: boolean;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  return (
    <ProblemCard isRight={isRight}>
      <View style={styles.task}>
        <Text testID="target" variant={isShort ? 'title' : 'figure'} centered>
          {stepWords(t, step).task}
        </Text>
        <View style={styles.words}>{children}</View>
      </View>
    </ProblemCard>
  );
}

const styles = StyleSheet.create({
  task: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.xs },
  // Room for three lines, so that a hint does not shift the beads.
  words: { minHeight: 72 },
  minor: { flex: 1 },
  main: { flex: 2 },
});
