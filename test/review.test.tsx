import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { openApp, restartApp, tap, wait } from './app';
import { readBeads, setBeads } from './beads';
import { playSession, readProblem, startSession } from './play';
import { solve } from './solve';
import { disk } from './stand-ins/sqlite';

// On a few problems a slip could lie in either of two steps.
jest.mock('@/platform/ids', () => ({ ...jest.requireActual('@/platform/ids'), newSeed: () => 1 }));

test('no mark shows before its answer is stored, and a stray bead does not reach the review', async () => {
  await openApp();
  await startSession(10, 'mul');
  await setBeads(1);
  const release = disk.stall();
  await tap('check');
  await setBeads(501);
  expect(screen.queryByTestId('your-answer')).toBeNull();
  expect(screen.getByLabelText('0 right, 0 not right, 10 to go')).toBeTruthy();

  release();
  await wait();
  expect(screen.getByTestId('your-answer')).toHaveTextContent('1');
  expect(readBeads()).toBe(1);
});

test('a stray bead does not stay under the ring of a right answer', async () => {
  await openApp();
  await startSession(10, 'mul');
  const { answer } = readProblem();
  await setBeads(answer);
  const release = disk.stall();
  await tap('check');
  await setBeads(answer + 1);

  release();
  await wait();
  expect(screen.getByLabelText('1 right, 0 not right, 9 to go')).toBeTruthy();
  expect(readBeads()).toBe(answer);
});

test('Next in the middle of Show me leaves the next problem’s beads clear', async () => {
  await openApp();
  await startSession(9, 'mitori');
  await setBeads(9999);
  for (const handle of ['check', 'show-me']) await tap(handle);
  await wait(1500);
  expect([0, 9999]).not.toContain(readBeads());
  await tap('next');
  await wait(5000);
  expect(readBeads()).toBe(0);
});

test('a mistake in a past session opens on the beads as they were left', async () => {
  await openApp();
  await startSession(10, 'mul');
  const { answer } = readProblem();
  await playSession({ count: 1, wrong: [1] });
  await restartApp('/progress');
  for (const handle of ['recent-session', 'line-wrong']) await tap(handle);
  expect(screen.getByTestId('correct-answer')).toHaveTextContent(`${answer}`);
  expect(readBeads()).toBe(answer + 1);
  act(() => router.back());
  expect(screen.getByTestId('line-wrong')).toBeVisible();
});

test('a slipped step can be replayed and tried again, and the answer stays as it was given', async () => {
  await openApp();
  await startSession(8, 'mitori');
  const { lines, answer } = readProblem();
  const totals = lines.map((_, index) => solve(lines.slice(0, index + 1)));
  for (const total of [...totals, answer + 3000]) await setBeads(total);
  await tap('check');
  expect(screen.getByTestId('slip-at-5')).toHaveTextContent(lines[4]);

  await tap('my-moves');
  expect(readBeads()).toBe(totals[3]);
  await tap('try-again');
  await setBeads(answer);
  expect(screen.getByTestId('advice')).toHaveTextContent(`Yes! That makes ${answer}.`);
  await tap('my-beads');
  expect(readBeads()).toBe(answer + 3000);
  expect(disk.query('select userAnswer from attempts')).toEqual([
    { userAnswer: `${answer + 3000}` },
  ]);
});

test('the week’s mistake opens replaying, with the right moves one tap away', async () => {
  await openApp();
  await startSession(10, 'mul');
  await playSession({ count: 5, wrong: [4, 5] });
  await restartApp('/progress');
  await wait();
  await tap('to-work-on');
  const first = readBeads();
  await wait(1500);
  expect(readBeads()).not.toBe(first);
  expect(screen.getByTestId('my-beads')).toBeVisible();
  expect(screen.getByTestId('show-me')).toBeVisible();
});
