import { useEffect, useState } from 'react';

import { strokeAt, valueAfter, type BeadMove } from '@/core/moves';

import type { AbacusController } from './controller';

const STROKE_MS = 1400;

export interface MovePlayer {
  /** How many moves have been made. */
  readonly index: number;
  /** The stroke that comes next: one move, or two for a pinch. None at the end. */
  readonly cues: readonly BeadMove[];
  readonly isPlaying: boolean;
  /** From the start, if it has reached the end. */
  play(): void;
  pause(): void;
  step(): void;
  back(): void;
}

/** Plays moves on the beads for as long as it is mounted. */
export function useMovePlayer(
  controller: AbacusController,
  startValue: number,
  moves: readonly BeadMove[],
  startIndex = 0,
): MovePlayer {
  const [{ index, isPlaying }, setState] = useState({ index: startIndex, isPlaying: true });
  const cues = strokeAt(moves, index);
  const next = index + cues.length;
  const value = moves.slice(0, index).reduce(valueAfter, startValue);

  useEffect(() => controller.set(value), [controller, value]);

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setTimeout(
      () => setState({ index: next, isPlaying: next < moves.length }),
      STROKE_MS,
    );
    return () => clearTimeout(timer);
  }, [isPlaying, next, moves.length]);

  return {
    index,
    cues,
    isPlaying,
    play: () => setState({ index: index === moves.length ? 0 : index, isPlaying: true }),
    pause: () => setState({ index, isPlaying: false }),
    step: () => setState({ index: next, isPlaying: false }),
    back: () =>
      setState({
        index: Math.max(0, index - (moves[index - 1]?.withPrevious ? 2 : 1)),
        isPlaying: false,
      }),
  };
}
