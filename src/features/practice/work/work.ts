import { useEffect, useEffectEvent, type ReactNode } from 'react';

import type { Problem } from '@/core/tasks/task';
import type { Rules } from '@/core/planners/rules';

import type { Submission } from '../session/round';

/** What the session hands to the screen on which one problem is worked. */
export interface WorkProps {
  problem: Problem;
  rules: Rules;
  /** `due` asks for whatever is there, and `right` rings it. */
  phase: 'open' | 'due' | 'right';
  onSubmit: (submission: Submission) => void;
  /** Stands beside Check in an examination. */
  skipButton: ReactNode;
}

/** Hands in the unfinished answer when the time runs out, so that it is not lost. */
export function useSubmitWhenDue(phase: WorkProps['phase'], submit: () => void): void {
  const onDue = useEffectEvent(submit);
  useEffect(() => {
    if (phase === 'due') onDue();
  }, [phase]);
}
