import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { press } from './fingers';
import { disk } from './stand-ins/sqlite';

// The router's test library swaps in a mock that runs no animation, and flash needs the real one.
jest.dontMock('react-native-reanimated');
// Only now, since it brings in every screen.
const { launch } = jest.requireActual('@/features/shell/launch');

const appStateListeners = new Set<(state: string) => void>();

beforeEach(() => {
  disk.wipe();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Runs the fake clock, and everything that was waiting on it or on the database. */
export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // A query that the first pass started reports in a timer of its own.
  await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Mounts the real routes on real SQLite, under fake timers. Each test starts as a new install. */
export async function openApp(url = '/') {
  await disk.ready;
  void launch();
  renderRouter('src/app', { initialUrl: url });
  await wait();
}

/** Kills the app, with no chance to save, and launches it again. */
export async function restartApp(url = '/') {
  disk.kill();
  screen.unmount();
  // Reanimated's queue sticks if the clock is replaced while a frame is still waiting on it.
  jest.advanceTimersByTime(40);
  AppState.currentState = 'active';
  await openApp(url);
}

/** What Android does when it recreates the activity: a new tree in the same process. */
export async function remountApp() {
  screen.unmount();
  renderRouter('src/app');
  await wait();
}

export async function setForeground(inForeground: boolean) {
  const state = inForeground ? 'active' : 'background';
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await wait();
}

/** Longer than the guard against double taps. */
const BETWEEN_TAPS_MS = 500;

/** Presses a control, at a person's pace. */
export async function tap(testID: string) {
  await wait(BETWEEN_TAPS_MS);
  press(testID);
  await wait();
}
