import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openApp, tap, wait } from '@test/app';
import { passGate } from '@test/pro';
import { announced } from '@test/screen-reader';
import { printSheet } from '@test/stand-ins/printer';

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
