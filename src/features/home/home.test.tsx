import { openApp, restartApp, tap } from '@test/app';
import { setBeads } from '@test/beads';
import { screen, within } from '@testing-library/react-native';

test('Home points a beginner to the tutorial until its first step is done', async () => {
  await openApp();
  expect(await within(screen.getByTestId('tile-tutorial')).findByText('Start here')).toBeTruthy();
  for (const handle of ['tile-tutorial', 'step-1']) await tap(handle);
  await setBeads(3);
  await tap('check');
  await restartApp();
  await tap('grade-9');
  expect(screen.queryByText('Start here')).toBeNull();
});
