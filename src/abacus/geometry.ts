import { isFiveDown, onesUp } from '@/core/soroban/rods';
import type { Size } from '@/ui/layout/use-size';

/** A rod's beads: 0 is the five-bead, and 1 to 4 are the one-beads, counted from the beam. */
export const BEADS = [0, 1, 2, 3, 4] as const;
export const FIVE = 0;

/** A `rod` is counted from the right edge, and a `place` from the unit rod: −1 is the tenths. */
export interface RodPlan {
  readonly rodCount: number;
  readonly unitRod: number;
}

export interface Geometry extends Size, RodPlan {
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
const SHORTEST_TRAVEL = 0.64;
const LONGEST_TRAVEL = 1.05;
const BEAM = 0.34;
const SOLID = BEADS.length + BEAM;
// In pitches.
const FLATTEST_BEAD = 0.48;
const TALLEST_BEAD = 1.1;
/** The frame's thickness is the lesser of these shares of the box, kept between these dp. */
const FRAME = { ofWidth: 0.028, ofHeight: 0.042, least: 3.5, most: 22 };

/** Width ÷ height of the tallest abacus that still looks like one. */
export function tallestAspectRatio(rodCount: number): number {
  const frames = 2 * FRAME.ofWidth;
  return 1 / (((1 - frames) / rodCount) * TALLEST_BEAD * (SOLID + 2 * LONGEST_TRAVEL) + frames);
}

/**
 * The largest abacus that fits the box. In a low box the beads flatten before the frame narrows,
 * and in a tall one they grow before their travel does.
 */
export function fitGeometry(box: Size, { rodCount, unitRod }: RodPlan): Geometry {
  const share = Math.min(box.width * FRAME.ofWidth, box.height * FRAME.ofHeight);
  const frame = Math.min(FRAME.most, Math.max(FRAME.least, share));
  const room = box.height - 2 * frame;
  const roomForBead = room / (SOLID + 2 * SHORTEST_TRAVEL);
  const pitch = Math.min((box.width - 2 * frame) / rodCount, roomForBead / FLATTEST_BEAD);
  const beadHeight = Math.min(pitch * TALLEST_BEAD, roomForBead);
  const travel = Math.min(beadHeight * LONGEST_TRAVEL, (room - SOLID * beadHeight) / 2);
  return {
    rodCount,
    unitRod,
    frame,
    pitch,
    beadHeight,
    travel,
    beamTop: frame + beadHeight + travel,
    beamHeight: beadHeight * BEAM,
    width: rodCount * pitch + 2 * frame,
    height: SOLID * beadHeight + 2 * (travel + frame),
  };
}

export function rodLeft({ frame, pitch, rodCount }: Geometry, rod: number): number {
  return frame + (rodCount - 1 - rod) * pitch;
}

export function placeLeft(geometry: Geometry, place: number): number {
  return rodLeft(geometry, place + geometry.unitRod);
}

/** The rods from the left, which is the order that they are read in. */
export function rodsFromLeft({ rodCount }: RodPlan): number[] {
  return Array.from({ length: rodCount }, (_, column) => rodCount - 1 - column);
}

/** `position` runs from 0, away from the beam, to 1, against it. */
export function beadTop(geometry: Geometry, bead: number, position: number): number {
  'worklet';
  const { frame, beadHeight, travel, beamTop, beamHeight } = geometry;
  if (bead === FIVE) return frame + position * travel;
  return beamTop + beamHeight + (bead - 1) * beadHeight + (1 - position) * travel;
}

export function isCounted(digit: number, bead: number): boolean {
  'worklet';
  return bead === FIVE ? isFiveDown(digit) : bead <= onesUp(digit);
}
