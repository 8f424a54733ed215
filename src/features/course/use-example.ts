import { useMovePlayer, type AbacusController } from '@/abacus';
import { exampleBeats, type Beat } from '@/core/coach/lesson/beats';
import type { Item } from '@/core/session/item';
import type { BeadMove } from '@/core/soroban/moves';
import { useStateFor } from '@/ui/state/use-state-for';

export interface Example {
  readonly beat: Beat;
  readonly cues: readonly BeadMove[];
  /** The hand is at work, so going on is not yet the thing to do. */
  readonly isPlaying: boolean;
  /** To the next stroke, or else the next beat. Undefined once all has been shown. */
  readonly goOn: (() => void) | undefined;
  /** Plays the beat again, or the one before if nothing of this one has moved. */
  readonly goBack: () => void;
}

/** Plays an item that is to be watched, one beat at a time. */
export function useExample(item: Item, abacus: AbacusController): Example | undefined {
  const beats = item.help === 'watch' ? exampleBeats(item) : [];
  // A fresh copy of a beat is played afresh.
  const at = (index: number) => ({ index, beat: beats[index] && { ...beats[index] } });
  const [{ index, beat }, setPlace] = useStateFor(item.help === 'watch' && abacus, () => at(0));
  const player = useMovePlayer(abacus, beat);
  if (!beat) return undefined;

  const nextBeat = index + 1 < beats.length ? () => setPlace(() => at(index + 1)) : undefined;
  return {
    beat,
    cues: player.cues,
    isPlaying: player.isPlaying,
    goOn: player.cues.length > 0 ? player.step : nextBeat,
    goBack: () => setPlace(() => at(player.index > 0 ? index : Math.max(0, index - 1))),
  };
}
