import { digitAt } from '../number/digits';
import { departure, lastSlipShown, type Diagnosis, type Stage } from './stages';

/**
 * A wrong remainder changes every later quotient digit, so an error does not ride along to the end.
 * The slip is in the first stage whose remainder never stood on the beads, however it was guessed.
 */
export function diagnoseDivision(
  stages: readonly Stage[],
  values: readonly number[],
): Diagnosis | undefined {
  const { done, next, since } = departure(stages, values);
  const quotientRod = next?.parts[0]?.rod ?? 0;
  if (!done) return next && lastSlipShown(next, ownValues(since, next, stages[1]));

  // The right remainder may have been only passed through, on the way to a product taken twice.
  const overrun = lastSlipShown(done, ownValues(since, done, next));
  if (overrun || !next) return overrun;

  const remainderOf = (value: number): number => value % 10 ** quotientRod;
  const wasWorkedOnBeads = since.some((value) => remainderOf(value) !== remainderOf(done.after));
  const unexplained = wasWorkedOnBeads
    ? { stage: next.index, parts: next.parts, slip: undefined }
    : undefined;
  return lastSlipShown(next, ownValues(since, next, stages[next.index + 1])) ?? unexplained;
}

/** The values that belong to a stage: those before the next quotient digit is set on its empty rod. */
function ownValues(
  values: readonly number[],
  stage: Stage,
  next: Stage | undefined,
): readonly number[] {
  const rod = next?.parts[0]?.rod;
  const last = stage.parts.at(-1);
  if (rod === undefined || !last) return values;
  const set = values.findIndex(
    (value, at) => digitAt(`${value}`, rod) > 0 && digitAt(`${values[at - 1] ?? 0}`, rod) === 0,
  );
  // A number entered twice, or a rod too far left, can itself spill onto that rod.
  const spills = [2, 10].map(
    (times) => Number(last.before) + times * (Number(last.after) - Number(last.before)),
  );
  return values.filter((value, at) => set === -1 || at < set || spills.includes(value));
}
