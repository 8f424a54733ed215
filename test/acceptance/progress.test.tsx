import { screen } from 'expo-router/testing-library';

// Compiled here, since on a cold cache that takes most of a test's time limit.
import '@/features/progress/charts/chart';

import { openApp, restartApp, tap, wait } from '../app';
import { playSession, readProblem, startSession } from '../play';
import { passGate } from '../pro';
import { printSheet } from '../stand-ins/printer';
import { disk } from '../stand-ins/sqlite';

const HOUR_MS = 60 * 60_000;

async function openOn4March() {
  await openApp();
  jest.setSystemTime(new Date(2027, 2, 4, 22));
}

async function openProgress() {
  await tap('home');
  await tap('tile-progress');
}

const todaysFigures = () =>
  ['problems', 'accuracy', 'minutes'].map((name) =>
    screen.getByTestId(`today-${name}`).children.join(''),
  );

test('1. a fresh install shows "No practice yet", zero counts and no accuracy', async () => {
  await openApp();
  await tap('tile-progress');
  expect(screen.getByText('No practice yet')).toBeOnTheScreen();
  expect(todaysFigures()).toEqual(['0', '—', '0']);
});

test('5. ten correct answers offer no retry, and Progress lists the grade with today’s date', async () => {
  await openOn4March();
  await startSession(10, 'mul');
  await playSession();
  expect(screen.getByTestId('score')).toHaveTextContent('10 / 10');
  expect(screen.queryByTestId('retry')).toBeNull();
  expect(disk.query('select grade, mode from grade_passes')).toEqual([{ grade: 10, mode: 'mul' }]);

  await openProgress();
  expect(screen.getByTestId(/^pass-\d/)).toHaveTextContent(/Grade 10 · Multiply\s*4 Mar 2027/);
});

test('12. three sessions today show 30 problems and the accuracy of their attempts', async () => {
  await openOn4March();
  await startSession(10, 'mental_mitori');
  await playSession({ wrong: [1] });
  await tap('again');
  await playSession();
  await tap('again');
  await playSession({ wrong: [2, 3, 10] });
  await openProgress();
  expect(disk.query('select count(*) as "all", sum(isCorrect) as right from attempts')).toEqual([
    { all: 30, right: 26 },
  ]);
  expect(todaysFigures().slice(0, 2)).toEqual(['30', '87%']);
});

test('a past session opens to its answers, and its retry leaves first-try accuracy alone', async () => {
  await openOn4March();
  await startSession(10, 'mental_mul');
  const problems = await playSession({ count: 4, wrong: [2] });
  await restartApp('/progress');
  await tap('recent-session');
  expect(screen.getByText(/Unfinished/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('line-right')).toHaveLength(3);
  expect(screen.getByTestId('line-wrong')).toHaveTextContent(problems[1][0], { exact: false });

  await tap('retry');
  expect(readProblem().lines).toEqual(problems[1]);
  await playSession({ count: 1 });
  await openProgress();
  expect(todaysFigures().slice(0, 2)).toEqual(['5', '80%']);
  expect(screen.getByTestId('today-detail')).toHaveTextContent('75% right at the first try');
});

test('at midnight the open screen starts a new day, and the chart keeps the old one', async () => {
  await openOn4March();
  await startSession(10, 'mental_mul');
  await playSession({ count: 2, wrong: [2] });
  await restartApp('/progress');
  expect(todaysFigures()).toEqual(['2', '50%', '1']);

  jest.setSystemTime(Date.now() + 2 * HOUR_MS);
  await wait(60_000);
  expect(todaysFigures()).toEqual(['0', '—', '0']);
  expect(screen.getByTestId('today-detail')).toHaveTextContent('Last practice: 4 Mar 2027');
  expect(screen.getByTestId('chart')).toHaveAccessibleName('Day by day. 4 Mar: 2 problems, 50%');
  const labels = screen.getByTestId('chart').findAllByType('RNSVGTSpan');
  expect(labels.map(({ props }) => props.content)).toEqual(
    expect.arrayContaining(['5 Mar', '2', '50%']),
  );

  jest.setSystemTime(Date.now() + 7 * 24 * HOUR_MS);
  await wait(60_000);
  expect(screen.getByTestId('trend-summary')).toHaveTextContent('0 problems on 0 of 7 days');
  await tap('days-30');
  expect(screen.getByTestId('trend-summary')).toHaveTextContent('2 problems on 1 of 30 days');
});

test('a worksheet needs the gate, follows its grade’s lock and tells of a failure', async () => {
  await openApp('/worksheets');
  expect(screen.queryByTestId('print')).toBeNull();
  await passGate();
  for (const handle of ['sheet-grade-8', 'sheet-div', 'paper-A4', 'print']) await tap(handle);
  expect(printSheet.jobs.at(-1)).toMatchObject({
    html: expect.stringContaining('Grade 8 · Divide'),
    width: 595,
    height: 842,
  });

  printSheet.ending = 'failed';
  await tap('print');
  expect(screen.getByText('Printing did not start. Try again.')).toBeOnTheScreen();

  await tap('sheet-grade-6');
  expect(screen).toHavePathname('/pro');
});

test.each(['/progress/missing', '/certificate?sitting=never-sat'])(
  '%s lands on the friendly screen',
  async (url) => {
    await openApp(url);
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  },
);
