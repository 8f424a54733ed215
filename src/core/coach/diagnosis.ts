import type { Attempt } from '../session/attempt';
import { answerOf } from '../tasks/task';
import { momentsOf } from '../soroban/trace';
import { diagnoseDivision } from './diagnose-division';
import { diagnoseSum } from './diagnose-sum';
import { slipsIn } from './slips';
import { stagesOf, type Diagnosis, type Stage } from './stages';

export type { Diagnosis };

/** Finds where a wrong answer first went wrong. When unsure, it blames nothing. */
export function diagnose({ task, given, beads, trace, isCorrect }: Attempt): Diagnosis | undefined {
  if (isCorrect || given === null) return undefined;
  const stages = stagesOf(task);
  const values = trace && momentsOf(trace).map(({ value }) => Number(value));
  if (task.op === 'div') return values ? diagnoseDivision(stages, values) : undefined;
  const error = Number(beads ?? given) - Number(answerOf(task));
  return values ? diagnoseSum(stages, values, error) : onlyExplanation(stages, error);
}

/** A typed answer leaves only its error to go by. */
function onlyExplanation(stages: readonly Stage[], error: number): Diagnosis | undefined {
  const explanations = stages.flatMap(({ index, parts }) =>
    slipsIn(parts)
      .filter((slip) => slip.error === error)
      .map((slip) => ({ stage: index, parts, slip })),
  );
  return explanations.length === 1 ? explanations[0] : undefined;
}
