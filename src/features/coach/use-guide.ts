import { startTransition, useEffect, useMemo } from 'react';

import type { AbacusController } from '@/abacus';
import {
  arrowDelayMs,
  followBeads,
  GUIDE_START,
  nextStroke,
  type GuidePosition,
} from '@/core/coach/guide';
import { solve } from '@/core/coach/solution';
import type { BeadMove } from '@/core/soroban/moves';
import type { Task } from '@/core/tasks/task';
import { useTranslation } from '@/i18n';
import { useStateFor } from '@/ui/state/use-state-for';

import { reasonWords, strokeWords } from './words';

export interface Guide {
  readonly activeTerm: number | undefined;
  readonly cues: readonly BeadMove[];
  readonly lead: string;
  readonly detail: string;
  /** Set while the beads are off the way. */
  readonly undo: (() => void) | undefined;
}

/** Walks the child through a task, if it is given one, move by move. */
export function useGuide(
  task: Task | undefined,
  abacus: AbacusController,
  problemsRight: number,
): Guide | undefined {
  const { t } = useTranslation();
  const script = useMemo(
    () => (task ? solve(task) : []).flatMap((part) => part.steps.map((step) => ({ part, step }))),
    [task],
  );
  const [position, setPosition] = useStateFor(abacus, () => GUIDE_START);
  const [waitedAt, setWaitedAt] = useStateFor<GuidePosition | undefined>(abacus, () => undefined);

  useEffect(() => {
    if (script.length === 0) return;
    const steps = script.map(({ step }) => step);
    // As a transition, so that the bead is drawn before the words are.
    return abacus.subscribe(({ cause, value }) =>
      startTransition(() => setPosition((old) => followBeads(steps, old, value, cause === 'set'))),
    );
  }, [abacus, script, setPosition]);

  const delayMs = task ? arrowDelayMs(problemsRight) : 0;
  useEffect(() => {
    if (delayMs === 0) return;
    const timer = setTimeout(() => setWaitedAt(() => position), delayMs);
    return () => clearTimeout(timer);
  }, [position, delayMs, setWaitedAt]);

  if (!task) return undefined;
  const now = script[position.index];
  const showsArrow = now && !position.isOff && (delayMs === 0 || waitedAt === position);
  const cues = showsArrow ? nextStroke(now.step, position.goodValue) : [];
  return {
    activeTerm: now?.part.stage,
    cues,
    lead: now ? reasonWords(t, now.part, now.step) : t('coach.doneCheck'),
    detail: position.isOff ? t('coach.offTrack') : strokeWords(t, cues),
    undo: position.isOff ? () => abacus.set(position.goodValue) : undefined,
  };
}
