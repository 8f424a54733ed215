import type { Problem } from './task';

/** One problem for each slot, no two alike. `draw` is asked again until it gives a new one. */
export function distinctProblems<Slot>(
  slots: readonly Slot[],
  draw: (slot: Slot) => Problem | undefined,
): Problem[] {
  const seen = new Set<string>();
  return slots.map((slot) => {
    for (;;) {
      const problem = draw(slot);
      if (problem && !seen.has(problem.operands.join())) {
        seen.add(problem.operands.join());
        return problem;
      }
    }
  });
}
