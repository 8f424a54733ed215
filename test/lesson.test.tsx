import { screen } from 'expo-router/testing-library';

import { holdHistory } from '@/platform/held-history';

import { openApp, restartApp, tap, wait } from './app';
import { readBeads } from './beads';
import { speechEngine } from './stand-ins/speech';
import { disk } from './stand-ins/sqlite';

jest.mock('@/platform/held-history');

const heard = () => speechEngine.heard.map(({ text }) => text).filter((text) => text.length > 1);

beforeEach(() => {
  speechEngine.reset();
  speechEngine.install('en-US');
});

test('an example is narrated a beat at a time, and each caption waits for the child', async () => {
  await openApp('/unit?unit=five-add-4');
  await wait(2000);
  await tap('next');
  for (const ms of [1500, 1500, 6000]) await wait(ms);
  expect(readBeads()).toBe(7);
  expect(screen.getByTestId('advice')).toHaveTextContent(/Add 5, then take 1 away/);
  expect(screen.getByTestId('picture-pairs', { includeHiddenElements: true })).toBeTruthy();

  await tap('hear-again');
  await wait(4000);
  await tap('next');
  await tap('quit');
  await wait(4000);
  const step = 'Add 4. Add 5, then take 1 away.';
  expect(heard()).toEqual(['Set 3.', step, step, 'That makes 7.']);
});

test('with the sound off, nothing is said and the lesson goes on', async () => {
  await openApp('/settings');
  for (const handle of ['sound', 'back', 'tile-tutorial', 'lesson-mul', 'next']) await tap(handle);
  await wait(4000);
  expect(readBeads()).toBe(10);
  expect(heard()).toEqual([]);
});

test('the browser’s Back is held at a lesson’s own address', async () => {
  await openApp('/lesson/div');
  expect(holdHistory).toHaveBeenLastCalledWith(expect.objectContaining({ path: '/lesson/div' }));
});

test('a unit’s session that a long break ends at launch is judged there and then', async () => {
  await openApp('/unit?unit=five-add-4');
  await wait(2000);
  disk.query(`update sessions set draft = json_set(draft, '$.stopwatch.readAt.wallMs', 0)`);
  await restartApp();
  await wait();
  expect(
    disk.query('select ending, unit, step from rounds join sessions on sessions.id = sessionId'),
  ).toEqual([{ ending: 'longBreak', unit: 'five-add-4', step: 'teach' }]);
});

test('the placement check asks for the moves that it gives credit for', async () => {
  await openApp();
  for (const handle of ['today', 'placement']) await tap(handle);
  while (!screen.queryByTestId('item-list-alone')) await tap('skip');
  expect(screen.getByTestId('advice')).toHaveTextContent(/Show me every move on the beads/);
});
