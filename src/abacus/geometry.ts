import { isFiveDown, onesUp } from '@/core/soroban/rods';
import type { Size } from '@/ui/layout/use-size';

/** A rod's beads: 0 is the five-bead, and 1 to 4 are the one-beads, counted from the beam. */
export const BEADS = [0, 1, 2, 3, 4] as const;
export const FIVE = 0;

export interface Geometry extends Size {
  readonly rodCount: number;
  /** The thickness of the frame. */
  readonly frame: number;
  /** From one rod to the next. */
  readonly pitch: number;
  readonly beadHeight: number;
  /** How far a bead slides. */
  readonly travel: number;
  readonly beamTop: number;
  readonly beamHeight: number;
}

// In bead heights.
const TRAVEL = 0.64;
const BEAM = 0.3;
const INNER_HEIGHT = 5 + 2 * TRAVEL + BEAM;
// In pitches.
const FRAME = 0.22;
const TALLEST_BEAD = 0.78;
const FLATTEST_BEAD = 0.5;

export function naturalAspectRatio(rodCount: number): number {
  return (rodCount + 2 * FRAME) / (INNER_HEIGHT * TALLEST_BEAD + 2 * FRAME);
}

/** The largest abacus that fits the box. In a low box the beads flatten before the frame narrows. */
export function fitGeometry(box: Size, rodCount: number): Geometry {
  const pitch = Math.min(
    box.width / (rodCount + 2 * FRAME),
    box.height / (INNER_HEIGHT * FLATTEST_BEAD + 2 * FRAME),
  );
  const frame = pitch * FRAME;
  const beadHeight = Math.min(pitch * TALLEST_BEAD, (box.height - 2 * frame) / INNER_HEIGHT);
  return {
    rodCount,
    frame,
    pitch,
    beadHeight,
    travel: beadHeight * TRAVEL,
    beamTop: frame + beadHeight * (1 + TRAVEL),
    beamHeight: beadHeight * BEAM,
    width: rodCount * pitch + 2 * frame,
    height: INNER_HEIGHT * beadHeight + 2 * frame,
  };
}

export function rodLeft({ frame, pitch, rodCount }: Geometry, rod: number): number {
  return frame + (rodCount - 1 - rod) * pitch;
}

/** `position` runs from 0, away from the beam, to 1, against it. */
export function beadTop(geometry: Geometry, bead: number, position: number): number {
  'worklet';
  const { frame, beadHeight, travel, beamTop, beamHeight } = geometry;
  if (bead === FIVE) return frame + position * travel;
  return beamTop + beamHeight + (bead - 1) * beadHeight + (1 - position) * travel;
}

export function restingPosition(digit: number, bead: number): number {
  'worklet';
  return Number(bead === FIVE ? isFiveDown(digit) : bead <= onesUp(digit));
}
