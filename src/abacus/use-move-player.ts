import { useEffect, useLayoutEffect } from 'react';

import type { Decimal } from '@/core/number/decimal';
import { strokeAt, valueAfter, type BeadMove } from '@/core/soroban/moves';
import { useStateFor } from '@/ui/state/use-state-for';

import type { AbacusController } from './controller';

const STROKE_MS = 1400;

export interface MoveScript {
  /** What the beads read before the first move. */
  readonly startValue: Decimal;
  readonly moves: readonly BeadMove[];
  /** The move to begin playing at. */
  readonly startIndex?: number;
}

export interface MovePlayer {
  /** How many moves have been made. */
  readonly index: number;
  /** What the beads read. */
  readonly value: Decimal;
  /** The stroke that comes next: one move, or two for a pinch. None at the end. */
  readonly cues: readonly BeadMove[];
  readonly isPlaying: boolean;
  /** From the start, if it has reached the end. */
  play(): void;
  pause(): void;
  step(): void;
  back(): void;
}

/** Plays a script on the beads. A new one starts afresh, and without one the beads are left alone. */
export function useMovePlayer(controller: AbacusController, script?: MoveScript): MovePlayer {
  const { startValue = '0', moves = [], startIndex = 0 } = script ?? {};
  const [{ index, isPlaying }, setPlace] = useStateFor(script, () => ({
    index: startIndex,
    isPlaying: script !== undefined,
  }));
  const cues = strokeAt(moves, index);
  const next = index + cues.length;
  const value = moves.slice(0, index).reduce(valueAfter, startValue);

  useLayoutEffect(() => script && controller.set(value), [controller, script, value]);

  useEffect(() => {
    if (!isPlaying) return;
    const advance = (): void => setPlace(() => ({ index: next, isPlaying: next < moves.length }));
    const timer = setTimeout(advance, STROKE_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, next, moves.length, setPlace]);

  const stopAt = (place: number): void => setPlace(() => ({ index: place, isPlaying: false }));
  return {
    index,
    value,
    cues,
    isPlaying,
    play: () => setPlace(() => ({ index: index === moves.length ? 0 : index, isPlaying: true })),
    pause: () => stopAt(index),
    step: () => stopAt(next),
    back: () => stopAt(Math.max(0, index - (moves[index - 1]?.withPrevious ? 2 : 1))),
  };
}
