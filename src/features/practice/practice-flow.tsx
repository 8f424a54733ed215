import { useState, type ReactElement } from 'react';

import { needsPro } from '@/core/planners/rules';

import { Lock } from './lock';
import { ResultScreen } from './result/result-screen';
import { SessionRunner } from './session-runner';
import { planRetry, planSession } from './session/plan-session';
import { givenAnswers, type Round, type SessionPlan } from './session/round';

/** A session, its result, and each retry or repeat that follows. */
export function PracticeFlow({ planFirst }: { planFirst: () => SessionPlan }): ReactElement {
  const [{ plan, ended }, setStep] = useState<{ plan: SessionPlan; ended?: Round }>(() => ({
    plan: planFirst(),
  }));

  if (ended) {
    return (
      <ResultScreen
        round={ended}
        onRetry={() =>
          setStep({ plan: planRetry(plan.learnerId, { ...plan, answers: givenAnswers(ended) }) })
        }
        onStart={(exercise) => setStep({ plan: planSession(plan.learnerId, exercise) })}
      />
    );
  }
  return (
    <Lock key={plan.id} needsPro={needsPro(plan.exercise)}>
      <SessionRunner plan={plan} onEnd={(round) => setStep({ plan, ended: round })} />
    </Lock>
  );
}
