import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { AbacusController } from '@/abacus';
import { followBeads, nextStroke, type Guide } from '@/core/coach/guide';
import type { Decimal } from '@/core/number/decimal';
import { writeNumber } from '@/core/number/digits';
import type { BeadMove, DigitStep } from '@/core/soroban/moves';
import { needsReading } from '@/core/tasks/quantity';
import type { Part } from '@/core/tasks/solution';
import { useTranslation, type TFunction } from '@/i18n';

import { stepCaption, type Caption } from './captions';
import { readingCaption } from './reading-captions';

interface GuideState extends Caption {
  readonly cues: readonly BeadMove[];
  /** Undefined once all is done. */
  readonly part?: Part;
  readonly step?: DigitStep;
  readonly isDone?: boolean;
  /** The last right total, while the beads are off the way. */
  readonly undoTo?: Decimal;
}

/** Changes with every bead move. Give it to `Abacus` as its cues, and show it with live text. */
export type GuideStore = StoreApi<GuideState>;

export interface Guidance {
  readonly store: GuideStore;
  /** Set while the beads are off the way. */
  readonly undo: (() => void) | undefined;
}

/** Follows the child's moves with the hand and a caption. Each new `subject` begins again. */
export function useGuide(
  abacus: AbacusController,
  subject: object | undefined,
  begin: () => Guide,
  handDelayMs: number,
): Guidance | undefined {
  const { t } = useTranslation();
  const [store] = useState(() =>
    createStore<GuideState>(() => ({ cues: [], lead: '', detail: '' })),
  );
  const first = useEffectEvent(begin);
  const delayFor = useEffectEvent((guide: Guide) =>
    // A hand that is already helping with a step stays for the rest of it.
    guide.value !== guide.rightTotal && store.getState().cues.length > 0 ? 0 : handDelayMs,
  );

  useLayoutEffect(() => {
    if (subject === undefined) return;
    let guide = first();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function show(): void {
      const cues = nextStroke(guide);
      const delayMs = delayFor(guide);
      clearTimeout(timer);
      store.setState({ ...stateOf(t, guide), cues: delayMs > 0 ? [] : cues }, true);
      if (delayMs > 0) timer = setTimeout(() => store.setState({ cues }), delayMs);
    }

    if (abacus.value() !== guide.value) abacus.set(guide.value);
    show();
    const unsubscribe = abacus.subscribe(({ value, cause }) => {
      guide = followBeads(guide, value, cause === 'set');
      show();
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [abacus, subject, store, t]);

  const undoTo = useStore(store, (state) => state.undoTo);
  if (subject === undefined) return undefined;
  return { store, undo: undoTo === undefined ? undefined : () => abacus.set(undoTo) };
}

function stateOf(t: TFunction, guide: Guide): Omit<GuideState, 'cues'> {
  const { task, parts, index, step, rightTotal, isOff } = guide;
  const part = parts[index];
  if (isOff)
    return { part, step, lead: t('coach.offTrack'), detail: t('coach.undoIt'), undoTo: rightTotal };
  if (part) return { part, step, ...stepCaption(t, part, step) };
  if (task && needsReading(task)) return { ...readingCaption(t, task), isDone: true };
  const lead = task ? t('coach.doneCheck') : t('coach.redone', { total: writeNumber(rightTotal) });
  return { lead, detail: '', isDone: true };
}
