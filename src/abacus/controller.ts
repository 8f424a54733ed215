import { useSyncExternalStore } from 'react';

import { digitAt, rodsOf, type Rods } from '@/core/soroban/rods';
import { useStateFor } from '@/ui/state/use-state-for';

/** `before` and `value` are what the whole abacus read, and now reads. */
export type BeadChange = { readonly before: number; readonly value: number } & (
  | { readonly cause: 'touch'; readonly rod: number; readonly digit: number }
  | { readonly cause: 'set' }
);

/** The state of an abacus, kept outside React so that a bead move renders nothing. */
export interface AbacusController {
  readonly rodCount: number;
  /** How many rods stand to the right of the unit rod. */
  readonly unitRod: number;
  value(): number;
  rods(): Rods;
  /** Slides all the beads to a value. */
  set(value: number): void;
  /** Notes that the child has changed a rod. */
  commit(rod: number, digit: number): void;
  subscribe(listener: (change: BeadChange) => void): () => void;
}

function createController(rodCount: number, initialValue: number): AbacusController {
  let value = initialValue;
  const listeners = new Set<(change: BeadChange) => void>();

  function announce(change: BeadChange): void {
    value = change.value;
    listeners.forEach((listener) => listener(change));
  }

  return {
    rodCount,
    unitRod: 0,
    value: () => value,
    rods: () => rodsOf(value, rodCount),
    set: (next) => announce({ cause: 'set', before: value, value: next }),
    commit(rod, digit) {
      const next = value + (digit - digitAt(value, rod)) * 10 ** rod;
      if (next !== value) announce({ cause: 'touch', rod, digit, before: value, value: next });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A new `task` gets fresh beads, which an `Abacus` shows without being drawn again from nothing. */
export function useAbacus(rodCount: number, initialValue = 0, task?: unknown): AbacusController {
  return useStateFor(task, () => createController(rodCount, initialValue))[0];
}

export function useAbacusValue({ subscribe, value }: AbacusController): number {
  return useSyncExternalStore(subscribe, value);
}

export function useRodDigit({ subscribe, value }: AbacusController, rod: number): number {
  return useSyncExternalStore(subscribe, () => digitAt(value(), rod));
}
