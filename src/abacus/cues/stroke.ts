import { fingerOf, type BeadMove } from '@/core/soroban/moves';
import { onesUp, type Rods } from '@/core/soroban/rods';

import { PINCH_SPAN } from '../art/hand';
import { beadTop, FIVE, isCounted, placeLeft, type Geometry } from '../geometry';
import type { Live, Pose } from '../live/live';

/** One move, or two for a pinch. A move's `rod` is its place. */
export type Stroke = readonly BeadMove[];

export type CueStore = Live<{ readonly cues: Stroke }>;

/** The bead that the finger touches. It pushes the others of its move along. */
export function pushedBead({ amount, from }: BeadMove): number {
  return Math.abs(amount) === 5 ? FIVE : onesUp(from) + amount + Number(amount < 0);
}

export function directionOf(move: BeadMove): 'up' | 'down' {
  return move.amount > 0 === (pushedBead(move) === FIVE) ? 'down' : 'up';
}

/** Where the pushed bead stands before its move, or after it. */
export function pushedTop(geometry: Geometry, move: BeadMove, isMade = false): number {
  return beadTop(geometry, pushedBead(move), Number(move.amount > 0 === isMade));
}

/** The middle of the bare stretch of rod that the beads will cross. */
export function gapMiddle(geometry: Geometry, move: BeadMove): number {
  const { frame, beadHeight, travel } = geometry;
  const top =
    pushedBead(move) === FIVE
      ? frame + (move.amount > 0 ? beadHeight : 0)
      : beadTop(geometry, onesUp(move.from) + 1, 1);
  return top + travel / 2;
}

export function isMadeOn(rods: Rods, unitRod: number, stroke: Stroke): boolean {
  return stroke.every(
    (move) => isCounted(rods[move.rod + unitRod] ?? 0, pushedBead(move)) === move.amount > 0,
  );
}

/** The size of one unit of the hand's drawing, which makes a fingertip a third of a bead. */
export function handUnit({ pitch, beadHeight }: Geometry): number {
  return Math.max(0.65, Math.min(beadHeight, pitch * 0.8) / 52);
}

/** The point of the hand that touches, and the size of the hand as a multiple of its usual one. */
export function handPose(geometry: Geometry, stroke: Stroke, isMade: boolean): Pose | undefined {
  const [move, pinched] = stroke;
  if (!move) return undefined;
  const { pitch, beadHeight } = geometry;
  // A little left of the rod, so that more of the hand is in view at the right edge.
  const x = placeLeft(geometry, move.rod) + pitch * (pinched ? 0.3 : 0.42);
  if (!pinched)
    return { x, y: pushedTop(geometry, move, isMade) + beadHeight / 2, face: fingerOf(move) };
  const [five, ones] = [pushedTop(geometry, move), pushedTop(geometry, pinched)];
  return {
    x,
    y: (five + ones + beadHeight) / 2,
    face: isMade ? 'pinched' : 'pinch',
    scale: (Math.abs(ones - five) - beadHeight / 4) / (PINCH_SPAN * handUnit(geometry)),
  };
}
