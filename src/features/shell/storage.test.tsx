import { openApp, restartApp, tap, wait } from '@test/app';
import { playSession, startSession } from '@test/play';
import { disk } from '@test/stand-ins/sqlite';
import { screen } from '@testing-library/react-native';

const PAGE = 4096;

async function practise(count: number) {
  await startSession(10, 'mental_mul');
  await playSession({ count });
}

async function loseFirstPageOf(table: string) {
  const [{ rootpage }] = disk.query('select rootpage from sqlite_master where name = ?', [table]);
  await disk.write(disk.read().fill(0, (rootpage - 1) * PAGE, rootpage * PAGE));
}

test('on a full disk practice is still stored, and the parent is told until there is room', async () => {
  await openApp();
  await practise(1);
  // One answer now fills its page, so that the next needs another.
  disk.query(`update attempts set trace = printf('%3800s', '[]')`);
  disk.allowGrowth(false);
  await playSession({ count: 2 });
  expect(screen.queryByTestId('unsaved')).toBeNull();
  expect(screen.getByTestId('full')).toBeOnTheScreen();
  for (const handle of ['quit', 'quit-confirm']) await tap(handle);

  await restartApp('/progress');
  expect(screen.getByTestId('today-problems')).toHaveTextContent('3');
  expect(screen.getByTestId('full')).toBeOnTheScreen();
  await wait(20_000);
  expect(screen.queryByTestId('full')).toBeNull();
  await tap('back');
  expect(screen.getByTestId('full')).toBeOnTheScreen();

  disk.allowGrowth(true);
  await wait(20_000);
  await tap('tile-progress');
  expect(screen.queryByTestId('full')).toBeNull();
});

test('damaged records are saved once there is room, and the parent is told what was', async () => {
  await openApp();
  await practise(10);
  await tap('home');
  await loseFirstPageOf('learners');
  await restartApp();

  disk.allowGrowth(false);
  await tap('salvage');
  expect(screen.getByTestId('no-new-file')).toBeOnTheScreen();
  disk.allowGrowth(true);
  await tap('salvage');
  expect(screen.getByText('These records were saved')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^saved-/).map(({ props }) => props.children)).toEqual([1, 10, 1]);

  await restartApp('/progress');
  expect(screen.getByTestId('today-problems')).toHaveTextContent('10');
  expect(screen.getByTestId('pass-10-mental_mul')).toBeOnTheScreen();
});
