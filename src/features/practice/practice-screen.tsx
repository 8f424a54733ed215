import type { ReactElement } from 'react';

import { exerciseOfParams, type LinkParams } from '@/core/planners/exercise-params';
import { useLearner, useStoredSession } from '@/records';
import { LostScreen } from '@/ui/navigation/lost-screen';

import { PracticeFlow } from './practice-flow';
import { planRetry, planSession } from './session/plan-session';

export function PracticeScreen({ params }: { params: LinkParams }): ReactElement {
  return typeof params.retry === 'string' ? (
    <StoredRetry key={params.retry} sessionId={params.retry} />
  ) : (
    <LinkedExercise key={JSON.stringify(params)} params={params} />
  );
}

function LinkedExercise({ params }: { params: LinkParams }): ReactElement {
  const learner = useLearner();
  const exercise = exerciseOfParams(params);
  if (!exercise) return <LostScreen />;
  return <PracticeFlow planFirst={() => planSession(learner.id, exercise)} />;
}

function StoredRetry({ sessionId }: { sessionId: string }): ReactElement | null {
  const past = useStoredSession(sessionId);
  if (past === undefined) return null;
  if (!past?.answers.some(({ isCorrect }) => !isCorrect)) return <LostScreen />;
  return <PracticeFlow planFirst={() => planRetry(past.learnerId, past)} />;
}
