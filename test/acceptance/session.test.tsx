import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';

import * as marks from '@/ui/figures/marks-row';
import { palettes } from '@/ui/theme/tokens';

import { openApp, restartApp, tap, wait } from '../app';
import { readBeads, setBeads } from '../beads';
import { playSession, readProblem, startSession } from '../play';
import { disk } from '../stand-ins/sqlite';

jest.mock('@/platform/ids', () => ({
  ...jest.requireActual('@/platform/ids'),
  newSeed: () => jest.requireActual('../seed-for-43').SEED_FOR_43,
}));

const resize = (width, height) =>
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));

test('3. setting 34 for 43 shows both answers, tints both rods and shows 4 and 3 in red', async () => {
  await openApp();
  await startSession(10, 'mitori');
  expect(readProblem().answer).toBe(43);
  await setBeads(34);
  await tap('check');
  expect(screen.getByTestId('your-answer')).toHaveTextContent('34');
  expect(screen.getByTestId('correct-answer')).toHaveTextContent('43');
  expect(screen.getAllByTestId(/^wrong-rod-/)).toHaveLength(2);
  expect(screen.getByTestId('correct-digit-1')).toHaveTextContent('4');
  expect(screen.getByTestId('correct-digit-0')).toHaveTextContent('3');
  expect(screen.getByTestId('correct-digit-0')).toHaveStyle({ color: palettes.light.vermilion });
  expect(readBeads()).toBe(34);
});

test('4. Retry wrong ones replays the three wrong problems', async () => {
  await openApp();
  await startSession(9, 'mental_mul');
  const problems = await playSession({ wrong: [2, 5, 10] });
  await tap('retry');
  expect(screen.getByTestId('counter')).toHaveTextContent('1/3');
  expect(await playSession({ count: 3 })).toEqual([problems[1], problems[4], problems[9]]);
  expect(screen.getByTestId('score')).toHaveTextContent('3 / 3');
});

test('11. rotating a tablet in mid-session keeps the beads and the answer', async () => {
  resize(820, 1180);
  await openApp();
  await startSession(8, 'mitori');
  const problem = readProblem();
  await setBeads(problem.answer);
  resize(1180, 820);
  await wait();
  expect([readProblem(), readBeads()]).toEqual([problem, problem.answer]);
  await tap('check');
  expect(screen.getByTestId('right-mark')).toBeTruthy();
});

test('going back in mid-session asks first, and keeps what was answered', async () => {
  await openApp();
  await startSession(10, 'mental_mul');
  await playSession({ count: 2 });
  act(() => router.back());
  await tap('quit-stay');
  expect(screen.getByTestId('counter')).toHaveTextContent('3/10');
  act(() => router.back());
  await tap('quit-confirm');
  expect(screen.getByTestId('start')).toBeTruthy();
  expect(disk.query('select correct, passed, endedAt is null as open from sessions')).toEqual([
    { correct: 2, passed: 0, open: 0 },
  ]);
});

test('a nonsense link lands on a friendly screen that leads Home', async () => {
  await openApp();
  for (const link of [
    '/session?grade=99&mode=mul',
    '/session?grade=9&mode=roots',
    '/session?retry=gone',
    '/progress/gone',
    '/certificate?sitting=gone',
    '/nowhere',
  ]) {
    await restartApp(link);
    expect(screen.getByText('Nothing here')).toBeTruthy();
  }
  await tap('home');
  expect(screen.getByTestId('tile-abacus')).toBeTruthy();
});

test('a render error offers a way Home', async () => {
  await openApp();
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(marks, 'MarksRow').mockImplementation(() => {
      throw new Error('A broken screen');
    }),
  ];
  await startSession(10, 'mul');
  expect(screen.getByText('Something went wrong')).toBeTruthy();
  await tap('home');
  spies.forEach((spy) => spy.mockRestore());
  expect(screen.getByTestId('tile-abacus')).toBeTruthy();
});
