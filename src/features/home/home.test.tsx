import { openApp, restartApp, tap } from '@test/app';
import { setBeads } from '@test/beads';
import { screen } from '@testing-library/react-native';

test('Today leads a beginner to the next step of the tutorial', async () => {
  await openApp();
  await tap('today');
  await setBeads(3);
  await tap('check');
  await restartApp();
  await tap('today');
  expect(screen.getByTestId('target')).toHaveTextContent(/5/);
});

test('a child picks their animal with no gate, and it stays', async () => {
  await openApp();
  for (const handle of ['pick-animal', 'animal-turtle']) await tap(handle);
  expect(screen.queryByTestId('animal-cat')).toBeNull();
  await restartApp();
  expect(screen.getByTestId('companion-turtle-waiting')).toBeOnTheScreen();
});
