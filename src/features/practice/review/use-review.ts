import type { AbacusController } from '@/abacus';
import { diagnose, type Diagnosis } from '@/core/coach/diagnosis';
import type { Attempt } from '@/core/session/attempt';
import type { Item } from '@/core/session/item';
import { quotientRod, wrongDigits } from '@/core/session/marking';
import { useDemonstration, type Demonstration } from '@/features/coach';
import { useStateFor } from '@/ui/state/use-state-for';

import type { Beads } from '../bench/bench';

export interface Review {
  readonly item: Item;
  readonly attempt: Attempt;
  readonly diagnosis: Diagnosis | undefined;
  /** Set from Show me on. */
  readonly demonstration: Demonstration | undefined;
  readonly beads: Beads | undefined;
  readonly showMe: () => void;
}

/** The state of Mistake Review, once there is a wrong attempt to look at. */
export function useReview(
  item: Item,
  attempt: Attempt | undefined,
  abacus: AbacusController,
): Review | undefined {
  const [isShowing, setShowing] = useStateFor(attempt, () => false);
  const [diagnosis] = useStateFor(attempt, () => attempt && diagnose(attempt));
  const demonstration = useDemonstration(
    abacus,
    isShowing ? attempt?.task : undefined,
    diagnosis?.stage,
  );
  if (!attempt) return undefined;

  const beads = {
    locked: true,
    controller: abacus,
    markedRod: quotientRod(attempt.task),
    cues: demonstration?.player.cues,
    wrongDigits: demonstration ? undefined : wrongDigits(attempt.task, attempt.beads ?? '0'),
  };
  return {
    item,
    attempt,
    diagnosis,
    demonstration,
    beads: demonstration || item.input.kind === 'beads' ? beads : undefined,
    showMe: () => setShowing(() => true),
  };
}
