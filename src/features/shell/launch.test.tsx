import { openApp, remountApp, tap, wait } from '@test/app';
import { disk } from '@test/stand-ins/sqlite';
import { act, screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';

import { storageStatus } from '@/records';

test('a database that is opened twice is lost when one handle is collected', async () => {
  await openDatabaseAsync('twice.db');
  const second = await openDatabaseAsync('twice.db');
  disk.collectGarbage();
  await expect(second.execAsync('select 1')).rejects.toThrow('NullPointerException');
});

test('a recreated activity goes on with the database that is already open', async () => {
  await openApp();
  disk.log = [];
  await remountApp();
  disk.collectGarbage();
  await tap('grade-9');
  expect(disk.query('select grade from learners')).toEqual([{ grade: 9 }]);
  expect(disk.log.filter(({ sql }) => sql.startsWith('pragma'))).toEqual([]);
});

test('a migration shows how far it has come, and then Home', async () => {
  const release = disk.stall();
  await openApp();
  act(() => storageStatus.setState({ migrated: 0.4 }));
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  release();
  await wait();
  expect(screen.getByTestId('tile-abacus')).toBeOnTheScreen();
});
