import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { beadTop, FIVE, isCounted, rodLeft } from '@/abacus/geometry';

import { tapsBetween, type BeadName } from './bead-taps';

export interface Finger {
  id: number;
  x: number;
  y: number;
}

const CALLBACKS = {
  down: 'onTouchesDown',
  move: 'onTouchesMove',
  up: 'onTouchesUp',
  cancel: 'onTouchesCancelled',
} as const;

/** Calls the mounted abacus's gesture callback, as the native handler does while it is enabled. */
export async function touchBeads(phase: keyof typeof CALLBACKS, ...changedTouches: Finger[]) {
  const { handlers, config } = getByGestureTestId('beads');
  if (config.enabled === false) return;
  await act(async () => {
    handlers[CALLBACKS[phase]]({ changedTouches }, { activate() {}, end() {} });
  });
  await letThreadsTalk();
}

/** Messages between the two threads wait on the fake clock. */
export async function letThreadsTalk() {
  await act(() => jest.advanceTimersByTimeAsync(1));
}

function digitsShown(): number[] {
  return screen.getAllByTestId(/^rod-\d+$/).map((rod) => rod.props['aria-valuenow']);
}

export function readBeads(): number {
  return Number(digitsShown().join(''));
}

/** A finger on the middle of a resting bead, and how far that bead slides. */
export function fingerOn(rod: number, name: BeadName, id = 0): Finger & { travel: number } {
  const digits = digitsShown().reverse();
  const { geometry } = screen.getByTestId('abacus').findAll(({ props }) => props.geometry)[0].props;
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
