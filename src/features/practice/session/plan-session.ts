import type { Answer } from '@/core/session/answer';
import type { Exercise } from '@/core/planners/exercise';
import { problemsFor } from '@/core/planners/problems-for';
import { seededRandom } from '@/core/number/random';
import { retryExerciseOf } from '@/core/planners/rules';
import { newId, newSeed } from '@/platform/ids';

import type { SessionPlan } from './round';

interface PastSession {
  readonly id: string;
  readonly exercise: Exercise;
  readonly answers: readonly Answer[];
}

export function planSession(learnerId: string, exercise: Exercise): SessionPlan {
  const problems = problemsFor(exercise, seededRandom(newSeed()));
  return { id: newId(), learnerId, exercise, problems, parentSessionId: null };
}

/** The wrong problems of a past session, in their order. */
export function planRetry(learnerId: string, { id, exercise, answers }: PastSession): SessionPlan {
  const problems = answers.filter(({ isCorrect }) => !isCorrect).map(({ problem }) => problem);
  return {
    id: newId(),
    learnerId,
    exercise: retryExerciseOf(exercise),
    problems,
    parentSessionId: id,
  };
}
