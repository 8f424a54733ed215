import { useActor } from '@xstate/react';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { fromPromise } from 'xstate';

import { TUTORIAL_STEPS, type TutorialStep } from '@/core/syllabus/tutorial';
import { useTranslation } from '@/i18n';
import { useChangeLearner, useLearner } from '@/records';
import { Header } from '@/ui/layout/header';
import { Screen } from '@/ui/layout/screen';

import { Trying, Watching } from './step-benches';
import { tutorialMachine } from './tutorial-machine';
import { stepWords } from './words';

export function StepScreen({ step }: { step: TutorialStep }): ReactElement {
  const { t } = useTranslation();
  const { lastTutorialStep } = useLearner();
  const changeLearner = useChangeLearner();
  const isLast = step.index === TUTORIAL_STEPS.length;
  const [state, send] = useActor(
    tutorialMachine.provide({
      actors: {
        tick: fromPromise(() =>
          changeLearner({ lastTutorialStep: Math.max(lastTutorialStep, step.index) }),
        ),
      },
      actions: {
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
      {state.matches('watching') ? (
        <Watching step={step} onTry={() => send({ type: 'TRY' })} />
      ) : (
        <Trying
          step={step}
          isRight={!state.matches('trying')}
          missedWith={state.context.missedWith}
          onWatch={() => send({ type: 'WATCH' })}
          onMove={(value) => send({ type: 'MOVE', value })}
          onCheck={(value) => send({ type: 'CHECK', value })}
        />
      )}
    </Screen>
  );
}
