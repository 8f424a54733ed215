import {
  beadGesture,
  fingerOn,
  flickBead,
  inWindow,
  letThreadsTalk,
  readBeads,
  setBeads,
  touchBeads,
} from '@test/beads';
import { newSpot, press } from '@test/fingers';
import { speaker } from '@test/stand-ins/audio';
import { glass } from '@test/stand-ins/gestures';
import { motor } from '@test/stand-ins/haptics';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createStore } from 'zustand';

import { movesOnRod } from '@/core/soroban/moves';

import { Abacus, ClearButton, useAbacus, type AbacusController } from '.';

beforeEach(() => jest.useFakeTimers());
// The voices outlive a test, so its last click is played out.
afterEach(() => settle());

async function mount(initialValue = 0, props = {}, rodCount = 3, unitRod = 0) {
  let controller: AbacusController;
  const onRender = jest.fn((rendered) => (controller = rendered));
  function Owner() {
    const abacus = useAbacus({ rodCount, unitRod }, `${initialValue}`);
    onRender(abacus);
    return (
      <>
        <Abacus controller={abacus} {...props} />
        <ClearButton controller={abacus} />
      </>
    );
  }
  render(<Owner />);
  await letThreadsTalk();
  const values: number[] = [];
  controller.subscribe(() => values.push(Number(controller.value())));
  return { controller, values, onRender };
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));
const styleOf = (bead: string) => getAnimatedStyle(screen.getByTestId(`bead-${bead}`));
const topOf = (bead: string) => styleOf(bead).transform[0].translateY;
const raised = (finger, share: number) => ({ ...finger, y: finger.y - share * finger.travel });

test('a bead follows the finger, and a half flick glides home as one change', async () => {
  const { values } = await mount();
  const [finger, rest] = [fingerOn(1, 3), topOf('1-1')];
  await touchBeads('down', finger);
  await touchBeads('move', raised(finger, 0.3));
  await settle();
  expect(topOf('1-1')).toBeCloseTo(rest - 0.3 * finger.travel);

  await touchBeads('up', raised(finger, 0.3));
  expect(values).toEqual([30]);
  expect(topOf('1-1')).toBeGreaterThan(rest - finger.travel + 1);
  await settle();
  expect(topOf('1-1')).toBeCloseTo(rest - finger.travel);
});

test('a pinch and a third finger work at once', async () => {
  await mount();
  const [index, thumb, other] = [fingerOn(0, 'five', 0), fingerOn(0, 3, 1), fingerOn(2, 1, 2)];
  await touchBeads('down', index, thumb, other);
  await touchBeads('up', raised(index, -1), raised(thumb, 1), other);
  expect(readBeads()).toBe(108);
});

test('the gesture keeps a bead from a swipe, and ends with the last finger', async () => {
  await mount();
  const [first, second] = [fingerOn(0, 1), fingerOn(1, 2, 1)];
  await touchBeads('down', first, second);
  act(() => glass.startSwipe(beadGesture()));
  await touchBeads('up', raised(first, 1));
  await touchBeads('up', raised(second, 1));
  expect(readBeads()).toBe(21);
  expect(glass.stateOf(beadGesture())).toBe('idle');
});

test('a cancelled touch leaves neither a bead nor the gesture stuck', async () => {
  await mount();
  const [finger, rest] = [fingerOn(0, 1), topOf('0-1')];
  await touchBeads('down', finger);
  await touchBeads('move', raised(finger, 0.4));
  await touchBeads('cancel');
  await settle();
  expect(topOf('0-1')).toBeCloseTo(rest);
  expect(glass.stateOf(beadGesture())).toBe('idle');
  await setBeads(2);
});

test('a hand on the frame moves nothing, and the other hand works', async () => {
  await mount();
  const holding = { id: 7, x: 2, y: fingerOn(2, 2).y };
  await touchBeads('down', holding);
  await setBeads(46);
  await touchBeads('move', { ...holding, x: 30, y: holding.y - 40 });
  await touchBeads('up', holding);
  expect(readBeads()).toBe(46);
});

test('the second half of a double tap on a button moves no bead', async () => {
  await mount();
  const finger = fingerOn(0, 4);
  press('clear', inWindow(finger));
  await act(() => jest.advanceTimersByTimeAsync(150));
  await touchBeads('down', finger);
  await touchBeads('up', finger);
  expect(readBeads()).toBe(0);
  await settle();
  await setBeads(4);
});

test('a bead changes its wood as it commits, with the finger still on it', async () => {
  await mount(10);
  const woodOf = (bead: string) =>
    getAnimatedStyle(screen.getByTestId(`bead-${bead}`).findByType('Image')).transform;
  const [counted, resting] = [woodOf('1-1'), woodOf('1-2')];
  expect(counted).not.toEqual(resting);
  const finger = fingerOn(0, 2);
  await touchBeads('down', finger);
  for (const [share, wood] of [
    [0.45, resting],
    [0.55, counted],
  ]) {
    await touchBeads('move', raised(finger, share));
    await act(() => jest.advanceTimersByTimeAsync(17));
    expect(['0-1', '0-2', '0-3'].map(woodOf)).toEqual([wood, wood, resting]);
  }
});

test('13 rods mount under 200 native views, with their digits and a pinching hand', async () => {
  await mount(0, { showsDigits: true, cues: movesOnRod(0, 0, 7) }, 13);
  const views = screen.getByTestId('abacus').findAll(({ type }) => typeof type === 'string');
  expect(screen.getAllByTestId(/^bead-/)).toHaveLength(65);
  expect(views.length).toBeLessThan(200);
});

const decoration = (testID: string | RegExp) =>
  screen.queryAllByTestId(testID, { includeHiddenElements: true });
const handlesOf = (testID: RegExp) => decoration(testID).map(({ props }) => props.testID);

test('with the unit rod inside, handles, names, digits and marks go by place', async () => {
  const { values } = await mount(
    3.07,
    { showsDigits: true, cues: movesOnRod(-1, 0, 2), wrongDigits: [{ rod: -2, correctDigit: 8 }] },
    21,
    5,
  );
  await setBeads(3.27);
  expect(values).toEqual([3.27]);
  expect(
    [4, 0, -1, -2, -5].map((place) => screen.getByTestId(`rod-${place}`).props['aria-label']),
  ).toEqual(['5th rod', 'ones rod', 'tenths rod', 'hundredths rod', '5th decimal rod']);
  expect(
    decoration(/^digit-/)
      .map(({ children }) => children)
      .join(''),
  ).toBe('000000000000000327000');
  expect(handlesOf(/^cue-/)).toEqual(['cue--1-2']);
  const { left } = StyleSheet.flatten(screen.getByTestId('rod--2').props.style);
  expect(screen.getByTestId('correct-digit--2')).toHaveStyle({ left });
});

test('the hand goes along with a demonstrated move, and keeps ahead of the child’s', async () => {
  const cues = createStore(() => ({ cues: movesOnRod(0, 0, 7) }));
  const { controller, onRender } = await mount(0, { cues });
  const shown = () => handlesOf(/^(hand|cue)-/);
  expect(shown()).toEqual(['hand-pinch', 'cue-0-five', 'cue-0-2']);

  act(() => {
    controller.set('7');
    cues.setState({ cues: movesOnRod(1, 0, 3) });
  });
  expect(shown()).toEqual(['hand-pinched', 'cue-1-3']);
  await settle();
  expect(shown()).toEqual(['hand-thumb', 'cue-1-3']);

  await flickBead(1, 3, 'up');
  act(() => cues.setState({ cues: movesOnRod(0, 7, 6) }));
  expect(shown()).toEqual(['hand-index', 'cue-0-2']);
  expect(onRender).toHaveBeenCalledTimes(1);
});

describe('a move is heard and felt', () => {
  beforeEach(() => [speaker, motor].forEach((device) => device.reset()));

  test('with the touch, and quick ones overlap', async () => {
    await mount();
    await settle();
    const touchedAt = [];
    for (let tap = 0; tap < 10; tap++) {
      const finger = fingerOn(tap % 3, 1);
      await touchBeads('down', finger);
      touchedAt.push(Date.now());
      await touchBeads('up', finger);
      await act(() => jest.advanceTimersByTimeAsync(40));
    }
    await settle();
    expect(speaker).toMatchObject({ onsets: touchedAt, cutShort: 0 });
    expect(motor.ticks).toBe(10);
  });

  test('but not heard on a silenced phone', async () => {
    await mount();
    speaker.isSilenced = true;
    await setBeads(3);
    expect([speaker.onsets, motor.ticks]).toEqual([[], 1]);
  });

  test('and still counts when the phone refuses both', async () => {
    const { values } = await mount();
    speaker.isTaken = motor.isBroken = true;
    await setBeads(3);
    expect(values).toEqual([3]);
  });
});

test('a rotation in mid-touch keeps the value and lets go of the bead', async () => {
  await mount(40);
  const finger = fingerOn(0, 1);
  await touchBeads('down', finger);
  await touchBeads('move', raised(finger, 0.4));
  fireEvent(screen.getByTestId('abacus'), 'layout', {
    nativeEvent: { layout: { width: 700, height: 500 } },
  });
  await settle();
  await touchBeads('up', raised(finger, 2));
  expect(fingerOn(0, 1).travel).toBeGreaterThan(finger.travel);
  expect(readBeads()).toBe(40);
  expect(topOf('0-1')).toBeCloseTo(topOf('2-1'));
  await setBeads(47);
});

test('a move renders neither the screen nor the other rods', async () => {
  const { onRender } = await mount();
  // A render gives the view a new props object.
  const propsOfRods = () => [0, 1, 2].map((rod) => screen.getByTestId(`rod-${rod}`).props);
  const before = propsOfRods();
  await flickBead(1, 2, 'up');
  expect(propsOfRods().map((props, rod) => props === before[rod])).toEqual([true, false, true]);
  expect(onRender).toHaveBeenCalledTimes(1);
});

test('a touch that was on its way when the beads were set does not spoil them', async () => {
  const { controller } = await mount();
  const finger = fingerOn(0, 1);
  await touchBeads('down', finger);
  act(() => controller.set('500'));
  await touchBeads('up', finger);
  await settle();
  expect(readBeads()).toBe(500);
  expect(topOf('0-1')).toBeCloseTo(topOf('1-1'));
});

test('Clear can be undone until the next move, and a double tap does not undo it', async () => {
  await mount(72);
  const spot = newSpot();
  press('clear', spot);
  press('clear', spot);
  await settle();
  expect(readBeads()).toBe(0);
  press('clear', spot);
  expect(readBeads()).toBe(72);

  await settle();
  press('clear', spot);
  await setBeads(1);
  expect(screen.getByTestId('clear')).toHaveAccessibleName('Clear');
});

test('a screen reader hears each rod and adjusts it within 0 to 9', async () => {
  const { values } = await mount(84);
  const adjust = (name: string, actionName: string) =>
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  adjust('ones rod', 'increment');
  adjust('tens rod', 'increment');
  adjust('tens rod', 'increment');
  adjust('hundreds rod', 'decrement');
  await settle();
  expect(values).toEqual([85, 95]);
  expect(screen.getByTestId('rod-0')).toHaveAccessibilityValue({ now: 5 });
  expect(topOf('0-five')).toBeCloseTo(topOf('1-five'));
});

test('a locked abacus takes neither a finger nor a screen reader', async () => {
  const { values } = await mount(0, { locked: true });
  await flickBead(0, 1, 'up');
  fireEvent(screen.getByTestId('rod-0'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(values).toEqual([]);
});

test.each([
  ['faint', 0.45, 0.45],
  ['touch', 1, 0],
  ['frame', 0, 0],
])(
  'faded to "%s", beads show at %d under the finger and at %d elsewhere',
  async (fade, held, free) => {
    await mount(0, { fade });
    const finger = fingerOn(0, 1);
    await touchBeads('down', finger);
    await settle();
    expect([styleOf('0-1').opacity, styleOf('1-1').opacity]).toEqual([held, free]);
    await touchBeads('up', finger);
    await settle();
    expect([styleOf('0-1').opacity, readBeads()]).toEqual([free, 1]);
  },
);
