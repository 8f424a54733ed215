// The web and Jest run a worklet as an ordinary function, and so forgive what crashes a phone.
import { act, render } from '@testing-library/react-native';
import { createElement } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Abacus, useAbacus } from '@/abacus';
import { Projector } from '@/features/flash/projector';

import { fingerOn, readBeads } from './beads';
import { compileWorklets, missingNames, toUi, workletsRun } from './ui-runtime';

jest.mock('react-native-worklets', () => {
  const actual = jest.requireActual('react-native-worklets');
  const { isLibraryWorklet, shared, toUi } = jest.requireActual('./ui-runtime');
  const scheduleOnRN = (fn, ...args) => (fn.onJsThread ?? fn)(...args);
  shared.add(scheduleOnRN);
  const scheduleOnUI = (worklet, ...args) =>
    isLibraryWorklet(worklet)
      ? actual.scheduleOnUI(worklet, ...args)
      : toUi(worklet)(...toUi(args));
  return { ...actual, scheduleOnRN, scheduleOnUI };
});

const mockFrames = { draw: undefined };

jest.mock('react-native-reanimated', () => {
  const { toUi } = jest.requireActual('./ui-runtime');
  return {
    ...jest.requireActual('react-native-reanimated'),
    __esModule: true,
    useAnimatedStyle: (worklet) => toUi(worklet)(),
    useFrameCallback: (worklet) => (mockFrames.draw = toUi(worklet)),
  };
});

const worklets = compileWorklets();

function pinchOnUiThread() {
  render(
    createElement(() =>
      createElement(Abacus, { controller: useAbacus({ rodCount: 2, unitRod: 0 }) }),
    ),
  );
  const { handlers } = getByGestureTestId('beads');
  const call = (name, ...changedTouches) =>
    act(() =>
      toUi(handlers[name])({ changedTouches, numberOfTouches: 0 }, { activate() {}, end() {} }),
    );
  const [index, thumb, stray] = [fingerOn(0, 'five', 0), fingerOn(0, 2, 1), fingerOn(1, 1, 2)];
  call('onTouchesDown', index, thumb, stray);
  call('onTouchesMove', { ...thumb, y: thumb.y - thumb.travel });
  call('onTouchesCancelled', stray, thumb);
  call('onTouchesUp', index);
  return readBeads();
}

function flashOnUiThread() {
  const cues = [];
  const onCue = ({ kind }) => cues.push(kind);
  render(createElement(Projector, { terms: ['4', '9'], intervalMs: 200, termSize: 80, onCue }));
  for (let timestamp = 0; timestamp < 3000; timestamp += 16) mockFrames.draw({ timestamp });
  return cues.filter((kind) => kind !== 'blank');
}

beforeEach(() => jest.useFakeTimers());

test('every worklet in the app runs with only its closure', () => {
  expect(pinchOnUiThread()).toBe(7);
  expect(flashOnUiThread()).toEqual(['count', 'count', 'count', 'term', 'term', 'done']);
  // A new worklet fails here until this test runs it.
  expect([...workletsRun].sort()).toEqual([...worklets.keys()].sort());
});

test('no branch of a worklet names something that it has not captured', () => {
  expect([...worklets.values()].flatMap(missingNames)).toEqual([]);
});

describe('the stand-in runtime refuses what a phone does', () => {
  const LIMIT = 9;
  const plain = () => 1;

  test('a call to a plain function', () => {
    function callsPlain() {
      'worklet';
      return plain();
    }
    expect(toUi(callsPlain)).toThrow('plain is not a worklet');
  });

  test('a default parameter that names an outer constant', () => {
    function hasDefault(limit = LIMIT) {
      'worklet';
      return limit;
    }
    expect(toUi(hasDefault)).toThrow('LIMIT is not defined');
    expect(missingNames(hasDefault.__initData.code)).toEqual(['LIMIT']);
  });
});
