import { screen } from '@testing-library/react-native';

import { openApp, setForeground, tap, wait } from '../app';
import { recordFlash, watchFlash } from '../flash';

const mockTick = jest.fn();
jest.mock('@/platform/sound-player', () => ({ loadSound: () => mockTick }));

test('8. Flash grade 10 shows the terms one by one, then the keypad, and marks their sum right', async () => {
  await openApp('/select?discipline=flash');
  await tap('start');
  mockTick.mockClear();
  const firstTerms = await watchFlash(4600);
  expect(screen.queryByTestId('key-0')).toBeNull();
  const terms = [...firstTerms, ...(await watchFlash())];
  expect(terms).toHaveLength(4);
  expect(mockTick).toHaveBeenCalledTimes(4);

  for (const digit of String(terms.reduce((total, term) => total + term)))
    await tap(`key-${digit}`);
  await tap('check');
  expect(screen.getByTestId('right-mark')).toBeTruthy();
});

test('leaving the foreground restarts the problem from its countdown', async () => {
  await openApp('/session?grade=10&mode=flash');
  expect(await watchFlash(3000)).toHaveLength(2);
  await setForeground(false);
  await wait(10_000);
  expect(screen.queryByTestId('key-0')).toBeNull();

  await setForeground(true);
  const again = await recordFlash(3000);
  expect(again.flatMap(({ count, term }) => count ?? (term ? 'term' : []))).toEqual([
    3,
    2,
    1,
    'term',
    'term',
  ]);
  expect(screen.getByTestId('counter')).toHaveTextContent('1/10');
});
