import { launchRecords } from '@test/sample-records';
import { disk } from '@test/stand-ins/sqlite';

test('reads overlap, and a write waits for those before it and holds back those after', async () => {
  disk.wipe();
  const { records } = await launchRecords();
  const log = [];
  const task = (name) => async (db) => {
    log.push(`${name} begins`);
    await db.values('select 1');
    await new Promise((resolve) => setTimeout(resolve, 5));
    log.push(`${name} ends`);
  };
  await Promise.all([
    records.read(task('a')),
    records.read(task('b')),
    records.write(task('write')),
    records.read(task('c')),
  ]);
  expect(log.join(', ')).toBe(
    'a begins, b begins, a ends, b ends, write begins, write ends, c begins, c ends',
  );
});
