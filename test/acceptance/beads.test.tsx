import { openApp, restartApp, tap, wait } from '@test/app';
import { fingerOn, flickBead, readBeads, setBeads, touchBeads } from '@test/beads';
import { enter, readProblem } from '@test/play';
import { motor } from '@test/stand-ins/haptics';
import { screen } from 'expo-router/testing-library';
import { getAnimatedStyle } from 'react-native-reanimated';

const RING_MS = 1000;

test('6. setting 3 in tutorial step 1 unlocks step 2, also after a restart', async () => {
  await openApp('/tutorial/2');
  expect(screen).toHavePathname('/tutorial');
  expect(screen.getByTestId('step-2')).toBeDisabled();
  await tap('step-1');
  expect(screen.getByTestId('target')).toHaveTextContent('Set 3');

  await setBeads(4);
  await tap('check');
  expect(screen.getByTestId('hint')).toHaveTextContent('That is 4. Slide one bead back.');
  await flickBead(0, 2, 'down');
  expect(screen.getByTestId('hint')).toHaveTextContent('That is 1. Slide 2 more beads up.');
  await flickBead(0, 3, 'up');
  expect(screen.queryByTestId('hint')).toBeNull();
  await tap('check');
  await wait(RING_MS);
  expect(screen.getByTestId('target')).toHaveTextContent('Set 5');
  expect(readBeads()).toBe(0);

  await restartApp('/tutorial');
  expect(screen.getByTestId('step-1')).toHaveAccessibleName('1 One-beads, Set 3, done');
  expect(screen.getByTestId('step-2')).toHaveAccessibleName('2 The five-bead, Set 5');
  expect(screen.getByTestId('step-2')).toBeEnabled();
  expect(screen.getByTestId('step-3')).toBeDisabled();
});

test('7. with vibration off, a flicked bead moves and no haptic fires', async () => {
  await openApp('/free-play');
  motor.reset();
  await flickBead(0, 2, 'up');
  expect(motor.ticks).toBe(1);

  await restartApp('/settings');
  await tap('vibration');
  await restartApp('/free-play');
  motor.reset();
  await flickBead(0, 2, 'up');
  expect(screen.getByTestId('readout')).toHaveTextContent('2');
  expect(motor.ticks).toBe(0);
});

const cueHandles = (testID: RegExp) =>
  screen.queryAllByTestId(testID, { includeHiddenElements: true }).map(({ props }) => props.testID);

test('a guided pinch is made with two fingers, whichever arrives first', async () => {
  await openApp('/session?grade=7&mode=mitori&style=guided');
  for (let pinches = 0; pinches < 2;) {
    // After a right answer the hand comes later.
    if (cueHandles(/^cue-/).length === 0) await wait(5000);
    const fingers = cueHandles(/^cue-/).map((handle, id) => {
      const [, place, bead] = handle.split('-');
      return fingerOn(Number(place), Number(bead) || bead, id);
    });
    if (fingers.length === 0) {
      await tap('check');
      await wait(RING_MS);
      continue;
    }
    if (fingers.length === 2) {
      expect(cueHandles(/^hand-/)).toEqual(['hand-pinch']);
      if (pinches++ === 1) fingers.reverse();
    }
    const before = readBeads();
    await touchBeads('down', ...fingers);
    for (const finger of fingers) {
      await touchBeads('up', finger);
      expect(screen.queryByTestId('undo-move')).toBeNull();
    }
    expect(readBeads()).not.toBe(before);
  }
});

test('fading beads are worked unseen, and the answer is typed', async () => {
  await openApp('/session?grade=10&mode=mental_mitori&style=frame');
  const { answer } = readProblem();
  await setBeads(answer);
  expect(getAnimatedStyle(screen.getByTestId('bead-0-1')).opacity).toBe(0);
  await enter(answer);
  await tap('check');
  expect(screen.getByTestId('right-mark')).toBeOnTheScreen();
  await wait(RING_MS);
  expect(readBeads()).toBe(0);
});
