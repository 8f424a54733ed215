import { digitOf, type Rods } from '@/core/soroban/rods';

import { BEADS, beadTop, FIVE, isCounted, type Geometry } from '../geometry';

// How fingers move beads. These are worklets, so a phone runs them on its UI thread. Each is
// defined before its callers, because a worklet captures what it calls when it is created.

export const SETTLE_MS = 70;
const MIN_TAP_SLOP = 6;

export type TouchPhase = 'down' | 'move' | 'up' | 'cancel';

export interface Touch {
  readonly id: number;
  readonly x: number;
  readonly y: number;
}

/** A finger on a bead. It keeps that bead wherever it wanders. */
interface Grip {
  readonly start: Touch;
  readonly rod: number;
  readonly bead: number;
  readonly startPosition: number;
  hasMoved: boolean;
}

/** Changed in place, since it is updated on every frame of a drag. */
export interface Board {
  /** By rod, then by bead. */
  readonly positions: number[][];
  grips: Grip[];
}

export interface RodView {
  readonly rod: number;
  readonly positions: readonly number[];
  readonly digit: number;
  readonly isHeld: boolean;
}

export function restingBoard(rods: Rods): Board {
  'worklet';
  return {
    positions: rods.map((digit) => BEADS.map((bead) => Number(isCounted(digit, bead)))),
    grips: [],
  };
}

/** A bead counts from the moment it is past halfway. */
export function countsAt(position: number): boolean {
  'worklet';
  return position > 0.5;
}

export function viewOf(board: Board, rod: number): RodView {
  'worklet';
  const positions = board.positions[rod] ?? [];
  const isIn = positions.map((position) => countsAt(position));
  return {
    rod,
    positions,
    digit: digitOf(isIn[FIVE] === true, isIn.slice(1).filter((counts) => counts).length),
    isHeld: board.grips.some((grip) => grip.rod === rod),
  };
}

/** A one-bead pushes the beads in its way, and leaves the others where they are. */
function slide(board: Board, { rod, bead }: Grip, to: number): void {
  'worklet';
  const position = Math.min(1, Math.max(0, to));
  board.positions[rod] = (board.positions[rod] ?? []).map((old, other) => {
    if (other === bead) return position;
    if (bead === FIVE || other === FIVE) return old;
    return other < bead ? Math.max(old, position) : Math.min(old, position);
  });
}

/** Every bead that no finger can still be pushing falls to its nearer end. */
function letGo(board: Board, grip: Grip): void {
  'worklet';
  board.grips = board.grips.filter((other) => other !== grip);
  const others = board.grips.filter(({ rod }) => rod === grip.rod);
  board.positions[grip.rod] = (board.positions[grip.rod] ?? []).map((position, bead) =>
    others.some((other) => (other.bead === FIVE) === (bead === FIVE))
      ? position
      : Number(countsAt(position)),
  );
}

/** The frame is for holding, so a finger that lands on it moves nothing wherever it goes next. */
function isOnFrame({ width, height, frame }: Geometry, { x, y }: Touch): boolean {
  'worklet';
  return Math.min(x, y, width - x, height - y) <= frame;
}

/** The whole height of a rod is live, so a near miss takes the nearest bead on its side of the beam. */
function take(board: Board, geometry: Geometry, touch: Touch): Grip {
  'worklet';
  const { rodCount, frame, pitch, beadHeight, beamTop, beamHeight } = geometry;
  const rod = Math.max(0, rodCount - 1 - Math.floor((touch.x - frame) / pitch));
  const positions = board.positions[rod] ?? [];
  const distances = positions.map((position, bead) =>
    (bead === FIVE) === touch.y < beamTop + beamHeight / 2
      ? Math.abs(beadTop(geometry, bead, position) + beadHeight / 2 - touch.y)
      : Infinity,
  );
  const bead = distances.indexOf(Math.min(...distances));
  const grip = { start: touch, rod, bead, startPosition: positions[bead] ?? 0, hasMoved: false };
  board.grips.push(grip);
  return grip;
}

function follow(
  board: Board,
  geometry: Geometry,
  grip: Grip,
  touch: Touch,
  isLifting: boolean,
): void {
  'worklet';
  const slop = Math.max(MIN_TAP_SLOP, geometry.travel / 5);
  const towardsBeam = (touch.y - grip.start.y) * (grip.bead === FIVE ? 1 : -1);
  const isStroke = Math.abs(towardsBeam) >= slop;
  if (isStroke || Math.abs(touch.x - grip.start.x) >= geometry.pitch / 2) grip.hasMoved = true;

  // A flick of any length carries the bead all the way, and a tap sends it to its other end.
  if (isLifting && isStroke) slide(board, grip, Number(towardsBeam > 0));
  else if (isLifting && !grip.hasMoved) slide(board, grip, Number(!countsAt(grip.startPosition)));
  else slide(board, grip, grip.startPosition + towardsBeam / geometry.travel);
}

/** Applies one finger's event, and returns the rod that it touched. */
export function applyTouch(
  board: Board,
  geometry: Geometry,
  phase: TouchPhase,
  touch: Touch,
): RodView | undefined {
  'worklet';
  const grip = board.grips.find(({ start }) => start.id === touch.id);
  if (!grip) {
    const takesBead = phase === 'down' && !isOnFrame(geometry, touch);
    return takesBead ? viewOf(board, take(board, geometry, touch).rod) : undefined;
  }
  if (phase === 'move' || phase === 'up') follow(board, geometry, grip, touch, phase === 'up');
  // A second 'down' for one finger means that its 'up' was lost.
  if (phase !== 'move') letGo(board, grip);
  return viewOf(board, grip.rod);
}
