import { openApp, restartApp, tap, wait } from '@test/app';
import { flickBead, readBeads, setBeads } from '@test/beads';
import { motor } from '@test/stand-ins/haptics';
import { screen } from 'expo-router/testing-library';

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
  await flickBead(0, 4, 'down');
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
