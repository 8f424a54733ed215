import { disk } from '@test/stand-ins/sqlite';
import { eq, sql } from 'drizzle-orm';

import { openRecords } from './database';
import { learners } from './schema';

const add = (tx, id: string, name = id) => tx.insert(learners).values({ id, name, createdAt: '' });
const names = () => disk.query('select name from learners').map(({ name }) => name);

let records;
beforeEach(async () => {
  disk.wipe();
  records = await openRecords(() => {});
});

test('a write of a known shape is one trip, and its values stay values', async () => {
  const addAndRename = (id, name) =>
    records.write(async (tx) => {
      await add(tx, id);
      await tx.update(learners).set({ name }).where(eq(learners.id, id));
    });
  await addAndRename('a', 'Who?');
  const before = disk.trips;
  await addAndRename('b', `'); delete from learners; -- new.v0`);
  expect(disk.trips - before).toBe(1);
  expect(names()).toEqual(['Who?', `'); delete from learners; -- new.v0`]);
});

describe.each([
  ['only writes', async () => {}, ['a']],
  [
    'reads what it wrote',
    async (tx) => {
      const [[first], [second]] = await Promise.all([0, 1].map(() => tx.select().from(learners)));
      await add(tx, first.name + second.name);
    },
    ['a', 'aa'],
  ],
  ['has a question mark of its own', (tx) => add(tx, 'b', sql`'?'`), ['a', '?']],
  [
    'is long',
    async (tx) => {
      for (const id of 'bcdefghijk') await add(tx, id);
    },
    [...'abcdefghijk'],
  ],
])('a transaction that %s', (_, middle, stored) => {
  const write = (end) =>
    records.write(async (tx) => {
      await add(tx, 'a');
      await middle(tx);
      await end(tx);
    });

  test('is stored whole, or not at all', async () => {
    await expect(write((tx) => add(tx, 'a'))).rejects.toThrow();
    await expect(write(() => Promise.reject(new Error('Given up')))).rejects.toThrow('Given up');
    expect(names()).toEqual([]);
    await write((tx) => add(tx, 'z'));
    expect(names()).toEqual([...stored, 'z']);
  });
});
