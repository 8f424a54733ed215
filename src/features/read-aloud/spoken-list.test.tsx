import { screen } from '@testing-library/react-native';

import { openApp, setForeground, tap, wait } from '@test/app';
import { enter, startSession } from '@test/play';
import { announced } from '@test/screen-reader';
import { speechEngine } from '@test/stand-ins/speech';
import { totalOfCalls } from '@test/total-of-calls';

const heard = () => speechEngine.heard.map(({ text }) => text);
const status = () => screen.getByTestId('reading-status');

async function startListening(hasVoice = true) {
  speechEngine.reset();
  if (hasVoice) speechEngine.install('en-US');
  await openApp();
  await startSession(10, 'mitori', 'read-aloud');
}

async function listenToTheEnd() {
  for (let seconds = 0; seconds < 60 && !screen.queryByText('That is all'); seconds++)
    await wait(1000);
  expect(status()).toHaveTextContent('That is all');
}

// First, since the narrator keeps a voice once it has found one.
test('with no voice the list is written, until a parent installs one', async () => {
  await startListening(false);
  expect(screen.getAllByTestId('term').length).toBeGreaterThan(1);
  expect(announced()).toContainEqual(expect.stringContaining('no English voice'));
  await setForeground(false);
  speechEngine.install('en-US');
  await setForeground(true);
  await listenToTheEnd();
  expect(heard()[0]).toMatch(/^Starting with/);
});

test('a list is worked by ear, and each mark reaches a screen reader', async () => {
  await startListening();
  await listenToTheEnd();
  await enter(totalOfCalls(heard()));
  await tap('check');
  expect(announced()).toContain('Right');

  await wait(2000);
  await enter(9999);
  await tap('check');
  expect(announced()).toContainEqual(
    expect.stringMatching(/^Your answer 9,?999 Correct answer \d/),
  );
});

test('a voice that hangs ends the reading, and the list can then be seen', async () => {
  await startListening();
  speechEngine.isHung = true;
  await wait(15_000);
  expect(status()).toHaveTextContent('The reading stopped');
  await tap('show-list');
  expect(screen.getAllByTestId('term').length).toBeGreaterThan(1);
});
