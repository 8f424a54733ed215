import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Decimal } from '@/core/number/decimal';
import type { Rods } from '@/core/soroban/rods';
import { sorobanOf, valueOf, type Frame, type Soroban } from '@/core/soroban/soroban';
import { useStateFor } from '@/ui/state/use-state-for';

/** The beads and their last change. `before` and `value` are what they read, and `rod` is a place. */
export type AbacusState = {
  readonly soroban: Soroban;
  readonly before: Decimal;
  readonly value: Decimal;
} & (
  | { readonly cause: 'touch'; readonly rod: number; readonly digit: number }
  | { readonly cause: 'set' }
);

/** The state of an abacus, kept outside React so that a bead move renders nothing. */
export interface AbacusController extends Readonly<Frame> {
  readonly store: StoreApi<AbacusState>;
  value(): Decimal;
  rods(): Rods;
  /** Slides all the beads to a value. */
  set(value: Decimal): void;
  /** Notes that the child has changed the rod at this index, counted from the right edge. */
  commit(index: number, digit: number): void;
  subscribe(listener: (state: AbacusState) => void): () => void;
}

function createController(frame: Frame, start: Decimal): AbacusController {
  const setTo = (value: Decimal, before: Decimal): AbacusState => ({
    cause: 'set',
    soroban: sorobanOf(value, frame),
    before,
    value,
  });
  const store = createStore(() => setTo(start, start));
  const { getState, setState, subscribe } = store;
  return {
    ...frame,
    store,
    subscribe,
    value: () => getState().value,
    rods: () => getState().soroban.digits,
    set: (value) => setState(setTo(value, getState().value), true),
    commit(index, digit) {
      const { soroban: old, value: before } = getState();
      if (old.digits[index] === digit) return;
      const soroban = { ...old, digits: old.digits.map((own, at) => (at === index ? digit : own)) };
      const rod = index - frame.unitRod;
      setState({ cause: 'touch', soroban, before, value: valueOf(soroban), rod, digit }, true);
    },
  };
}

/** A new `subject` gets fresh beads, which an `Abacus` shows without being drawn again from nothing. */
export function useAbacus(frame: Frame, start: Decimal = '0', subject?: unknown): AbacusController {
  return useStateFor(subject, () => createController(frame, start))[0];
}
