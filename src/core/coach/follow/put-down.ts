import { isFiveDown, onesUp } from '../../soroban/rods';
import type { Track } from './track';

/**
 * Whether the moves are just those of setting the last number: rod after rod in one direction,
 * each in one push or bead by bead.
 */
export function mayBePutDown(track: Track): boolean {
  const moves = lastingMoves(track).map((to) => {
    const { start, end, lastRod: rod } = track.stretch(to - 1, to);
    const [was, now] = [start[rod] ?? 0, end[rod] ?? 0];
    return {
      rod,
      was,
      ones: onesUp(now) - onesUp(was),
      liftsFive: isFiveDown(was) && !isFiveDown(now),
    };
  });
  const isWorking = moves.some(({ was, ones, liftsFive }, at) => {
    const pushesAgain = onesUp(was) > 0 && Math.abs(ones) > 1;
    const makesFive = ones < 0 && moves[at - 1]?.ones === 0;
    return liftsFive || pushesAgain || makesFive;
  });
  const ways = moves.map(({ rod }, at) => Math.sign(rod - (moves[at - 1]?.rod ?? rod)));
  return !isWorking && !(ways.includes(1) && ways.includes(-1));
}

/** The moment after each move that was not simply taken back. */
function lastingMoves({ last, totalAt }: Track): number[] {
  const kept: number[] = [];
  for (let to = 1; to <= last; to++) {
    if (totalAt(to) === totalAt(kept.at(-2) ?? 0)) kept.pop();
    else kept.push(to);
  }
  return kept;
}
