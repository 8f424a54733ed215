import { movesBetween } from '../soroban/moves';
import { sum } from '../number/counts';
import { blame, departure, lastSlipShown, type Diagnosis, type Stage } from './stages';

/**
 * In a list or a multiplication, one slip puts every later total off by the final error. So the
 * stage to blame is the one before which the beads show right totals, and after which shifted ones.
 */
export function diagnoseSum(
  stages: readonly Stage[],
  values: readonly number[],
  error: number,
): Diagnosis | undefined {
  const totalsIf = (suspect: number): number[] =>
    stages.map(({ index, after }) => after + (index < suspect ? 0 : error));
  const scores = stages.map(({ index }) => countInOrder(totalsIf(index), values));
  const best = Math.max(...scores);
  const suspects = stages.filter(({ index }) => scores[index] === best);
  // Two terms added in the head hide one total. More unseen than that, and this is not the story.
  if (suspects.length > 2 && best < stages.length - 1) return firstOfSeveral(stages, values);

  const findings = suspects.map((stage) => blame(stage, error));
  const explained = findings.filter(({ slip }) => slip);
  const candidates = explained.length > 0 ? explained : findings;
  if (candidates.length === 1) return best > 1 || stages.length <= 2 ? candidates[0] : undefined;

  // Both a total and its shifted twin were shown, one of them in passing. The true story is the
  // one that leaves fewest of the child's moves pointless.
  const work = candidates.map(({ stage }) => workAlong(totalsIf(stage)));
  const fullest = candidates.filter((_, at) => work[at] === Math.max(...work));
  return fullest.length === 1 ? fullest[0] : undefined;
}

function workAlong(totals: readonly number[]): number {
  return sum(totals.map((total, at) => movesBetween(`${totals[at - 1] ?? 0}`, `${total}`).length));
}

/** How many of the totals appear among the values, in order. A value may serve twice running. */
function countInOrder(totals: readonly number[], values: readonly number[]): number {
  // The earliest place at which a run of each length can end.
  const ends = [0];
  for (const total of totals) {
    [...ends].forEach((end, length) => {
      const found = values.indexOf(total, end);
      if (found !== -1) ends[length + 1] = Math.min(found, ends[length + 1] ?? found);
    });
  }
  return ends.length - 1;
}

/** With more than one slip, the first is trusted only if the next total carries it along. */
function firstOfSeveral(
  stages: readonly Stage[],
  values: readonly number[],
): Diagnosis | undefined {
  const { next, since } = departure(stages, values);
  const following = next && stages[next.index + 1];
  return (
    following &&
    lastSlipShown(
      next,
      since.filter((value) => since.includes(value + following.after - next.after)),
    )
  );
}
