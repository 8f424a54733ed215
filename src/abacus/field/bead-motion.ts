import {
  Gesture,
  State,
  type GestureTouchEvent,
  type ManualGesture,
} from 'react-native-gesture-handler';
import { Easing, makeMutable, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { Rods } from '@/core/soroban/rods';
import { isShielded } from '@/platform/shield';

import type { AbacusController } from '../controller';
import type { Geometry } from '../geometry';
import {
  applyTouch,
  restingBoard,
  SETTLE_MS,
  viewOf,
  type RodView,
  type TouchPhase,
} from './touches';

export interface RodMotion {
  readonly positions: readonly SharedValue<number>[];
  readonly isHeld: SharedValue<boolean>;
}

interface BeadMotion {
  readonly rods: readonly RodMotion[];
  /** Drops every finger and slides the beads to what the controller holds. */
  rest(): void;
  gesture(geometry: Geometry): ManualGesture;
}

/** Touch handling and motion on the UI thread. JavaScript hears only of a changed digit. */
export function createBeadMotion(controller: AbacusController): BeadMotion {
  const first = restingBoard(controller.rods());
  const rods = first.positions.map((positions) => ({
    positions: positions.map((position) => makeMutable(position)),
    isHeld: makeMutable(false),
  }));
  // `era` counts the calls of `rest`, so that a move made just before one is not counted after it.
  let era = 0;
  const state = makeMutable({ board: first, digits: [...controller.rods()], era });

  function commit(moveEra: number, rod: number, digit: number): void {
    if (moveEra === era) controller.commit(rod, digit);
  }

  function draw({ rod, positions, isHeld }: RodView): void {
    'worklet';
    rods[rod]?.isHeld.set(isHeld);
    positions.forEach((position, bead) => {
      const shown = rods[rod]?.positions[bead];
      shown?.set(
        isHeld
          ? position
          : withTiming(position, { duration: SETTLE_MS, easing: Easing.out(Easing.quad) }),
      );
    });
  }

  function restAt(digits: Rods, nextEra: number): void {
    'worklet';
    const board = restingBoard(digits);
    state.set({ board, digits: [...digits], era: nextEra });
    digits.forEach((_, rod) => draw(viewOf(board, rod)));
  }

  function handle(
    geometry: Geometry,
    phase: TouchPhase,
    touches: GestureTouchEvent['changedTouches'],
  ): void {
    'worklet';
    const current = state.get();
    for (const touch of touches) {
      const view = applyTouch(current.board, geometry, phase, touch);
      if (!view) continue;
      draw(view);
      if (view.digit !== current.digits[view.rod])
        scheduleOnRN(commit, current.era, view.rod, view.digit);
      current.digits[view.rod] = view.digit;
    }
  }

  return {
    rods,
    rest: () => scheduleOnUI(restAt, controller.rods(), ++era),
    gesture: (geometry) =>
      Gesture.Manual()
        .withTestId('beads')
        .onTouchesDown((event, manager) => {
          'worklet';
          const meant = event.changedTouches.filter((touch) => !isShielded(touch));
          handle(geometry, 'down', meant);
          // Claiming a bead's touch at once keeps it from any scroll or swipe.
          if (event.state !== State.ACTIVE && state.get().board.grips.length > 0)
            manager.activate();
        })
        .onTouchesMove((event) => {
          'worklet';
          handle(geometry, 'move', event.changedTouches);
        })
        .onTouchesUp((event, manager) => {
          'worklet';
          handle(geometry, 'up', event.changedTouches);
          if (event.numberOfTouches === 0) manager.end();
        })
        .onTouchesCancelled((event, manager) => {
          'worklet';
          handle(geometry, 'cancel', event.changedTouches);
          // All fingers are cancelled together, and iOS then leaves the gesture running.
          manager.end();
        }),
  };
}
