import { openApp, restartApp, tap } from '@test/app';
import { screen } from '@testing-library/react-native';

test('a child picks their animal with no gate, and it stays', async () => {
  await openApp();
  for (const handle of ['pick-animal', 'animal-turtle']) await tap(handle);
  expect(screen.queryByTestId('animal-cat')).toBeNull();
  await restartApp();
  expect(screen.getByTestId('companion-turtle-waiting')).toBeOnTheScreen();
});
