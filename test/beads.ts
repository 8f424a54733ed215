import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { beadTop, FIVE, isCounted, rodLeft } from '@/abacus/geometry';

import { tapsBetween, type BeadName } from './bead-taps';
import { glass, type Phase } from './stand-ins/gestures';

export interface Finger {
  id: number;
  x: number;
  y: number;
}

/** The native tag of the mounted abacus's gesture. */
export function beadGesture(): number {
  return getByGestureTestId('beads').handlerTag;
}

/** The abacus is taken to lie below every control, which `newSpot` puts along the top. */
export const inWindow = ({ x, y }: Finger) => ({ x, y: y + 1000 });

export async function touchBeads(phase: Phase, ...fingers: Finger[]) {
  const touches = fingers.map(({ id, x, y }) => {
    const { x: absoluteX, y: absoluteY } = inWindow({ id, x, y });
    return { id, x, y, absoluteX, absoluteY };
  });
  await act(async () => glass.touch(beadGesture(), phase, touches));
  await letThreadsTalk();
}

/** Messages between the two threads wait on the fake clock. */
export async function letThreadsTalk() {
  await act(() => jest.advanceTimersByTimeAsync(1));
}

function digitsShown(): number[] {
  return screen.getAllByTestId(/^rod--?\d+$/).map((rod) => rod.props['aria-valuenow']);
}

export function readBeads(): number {
  return Number(`${digitsShown().join('')}e-${screen.queryAllByTestId(/^rod--/).length}`);
}

/** A finger on the middle of a resting bead, and how far that bead slides. */
export function fingerOn(place: number, name: BeadName, id = 0): Finger & { travel: number } {
  const digits = digitsShown().reverse();
  const { geometry } = screen.getByTestId('abacus').findAll(({ props }) => props.geometry)[0].props;
  const rod = place + geometry.unitRod;
  const bead = name === 'five' ? FIVE : name;
  return {
    id,
    x: rodLeft(geometry, rod) + geometry.pitch / 2,
    y: beadTop(geometry, bead, Number(isCounted(digits[rod], bead))) + geometry.beadHeight / 2,
    travel: geometry.travel,
  };
}

export async function flickBead(rod: number, name: BeadName, direction: 'up' | 'down') {
  await letThreadsTalk();
  const start = fingerOn(rod, name);
  const end = { ...start, y: start.y + (direction === 'up' ? -start.travel : start.travel) };
  await touchBeads('down', start);
  await touchBeads('move', end);
  await touchBeads('up', end);
}

/** Taps beads until the abacus reads `value`. */
export async function setBeads(value: number) {
  await letThreadsTalk();
  for (const [rod, name] of tapsBetween(readBeads(), value)) {
    const finger = fingerOn(rod, name);
    await touchBeads('down', finger);
    await touchBeads('up', finger);
  }
  expect(readBeads()).toBe(value);
}
