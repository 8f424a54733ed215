import { useLayoutEffect } from 'react';

import type { AbacusController } from '@/abacus';
import type { Answer } from '@/core/session/answer';
import { beadsOf } from '@/core/session/marking';

/** Sets the beads as they stood when the answer was given, once there is one. */
export function useAnswerOnBeads(abacus: AbacusController, answer: Answer | undefined): void {
  useLayoutEffect(() => {
    if (answer) abacus.set(answer.reading ? beadsOf(answer.reading) : 0);
  }, [abacus, answer]);
}
