import { useEffect } from 'react';

import type { Item } from '@/core/session/item';
import { useStateFor } from '@/ui/state/use-state-for';

/** The bare frame stands this long first, so that the child is looking when the beads come. */
const READY_MS = 900;

export interface Glimpse {
  readonly isShowing: boolean;
  /** A child who looked away is not made to guess. */
  readonly again: () => void;
}

/** Times the beads of a flashed picture. Each new `subject` begins again. */
export function useGlimpse({ prompt }: Item, subject: unknown): Glimpse | undefined {
  const shownMs = prompt.kind === 'pictured' ? prompt.shownMs : undefined;
  const [stage, setStage] = useStateFor<'ready' | 'showing' | 'gone'>(subject, () => 'ready');
  useEffect(() => {
    if (shownMs === undefined || stage === 'gone') return;
    const [next, ms] =
      stage === 'ready' ? (['showing', READY_MS] as const) : (['gone', shownMs] as const);
    const timer = setTimeout(() => setStage(() => next), ms);
    return () => clearTimeout(timer);
  }, [shownMs, stage, setStage]);
  if (shownMs === undefined) return undefined;
  return { isShowing: stage === 'showing', again: () => setStage(() => 'showing') };
}
