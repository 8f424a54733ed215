import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openApp, setForeground, tap, wait } from '@test/app';
import { passGate } from '@test/pro';
import { announced } from '@test/screen-reader';
import { printSheet } from '@test/stand-ins/printer';
import { speechEngine } from '@test/stand-ins/speech';

const FAILURE = 'Printing did not start. Try again.';

test('the print sheet gets the chosen paper, and only a real failure is called one', async () => {
  printSheet.reset();
  await openApp('/worksheets');
  await passGate();
  await tap('paper-A4');

  printSheet.ending = 'open';
  await tap('print');
  expect(printSheet.jobs).toMatchObject([{ width: 595, height: 842, textZoom: 100 }]);
  // iOS is still drawing the pages, and expo-print refuses a second request meanwhile.
  if (Platform.OS === 'ios') await tap('print');
  printSheet.close();
  await wait();
  expect(announced()).not.toContain(FAILURE);

  printSheet.ending = 'failed';
  await tap('print');
  expect(announced()).toContain(FAILURE);
  printSheet.ending = 'closed';
  await tap('print');
  expect([printSheet.jobs.length, screen.queryByText(FAILURE)]).toEqual([2, null]);
});

test('a printed paper has its start and its end called, and a call that is interrupted starts no clock', async () => {
  printSheet.reset();
  speechEngine.reset();
  speechEngine.install('en-US');
  await openApp('/exam?grade=10&discipline=mental');
  await tap('on-paper');
  await tap('print-paper');
  await passGate();
  await tap('print');
  await tap('start-paper');
  await setForeground(false);
  await wait(10_000);
  await setForeground(true);

  await tap('start-paper');
  await wait(3000);
  expect(screen.getByTestId('time-left')).toHaveTextContent('3:00');
  await wait(180_000);
  await wait(3000);
  expect(speechEngine.heard.map(({ text }) => text)).toEqual([
    'Get ready…',
    'Begin!',
    'Stop! Pencils down.',
  ]);
  expect(announced()).toContain('Time is up! Type what you wrote.');
});
