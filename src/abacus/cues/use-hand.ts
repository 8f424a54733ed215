import { useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';

import type { AbacusController } from '../controller';
import { SETTLE_MS } from '../field/touches';
import type { Live } from '../live/live';
import { isMadeOn, type CueStore, type Stroke } from './stroke';

/** How long the hand stays with the beads that it has pushed, and then takes to reach the next. */
const LINGER_MS = 380;
const REACH_MS = 260;

interface HandState {
  readonly stroke: Stroke;
  readonly isMade: boolean;
  readonly glideMs: number;
}

/**
 * The hand waits on the beads of the cue. When a demonstration makes that move, it goes along with
 * them before it reaches for the next. When the child makes it, the hand is at the next at once.
 */
export function useHand(store: CueStore, controller: AbacusController): Live<HandState> {
  const [hand] = useState(() =>
    createStore<HandState>(() => ({ stroke: store.getState().cues, isMade: false, glideMs: 0 })),
  );

  useLayoutEffect(() => {
    let lingering: ReturnType<typeof setTimeout> | undefined;

    function reach(glideMs: number): void {
      lingering = undefined;
      hand.setState({ stroke: store.getState().cues, isMade: false, glideMs });
    }

    function push(): void {
      const { stroke } = hand.getState();
      if (lingering || stroke.length === 0) return;
      if (!isMadeOn(controller.rods(), controller.unitRod, stroke)) return;
      hand.setState({ isMade: true, glideMs: SETTLE_MS });
      lingering = setTimeout(reach, LINGER_MS, REACH_MS);
    }

    reach(0);
    const subscriptions = [
      store.subscribe(() => lingering ?? reach(0)),
      controller.subscribe(({ cause }) => cause === 'set' && push()),
    ];
    return () => {
      clearTimeout(lingering);
      subscriptions.forEach((stop) => stop());
    };
  }, [hand, store, controller]);

  return hand;
}
