// Room for a few hundred answers is held inside the records file, and room for their transactions
// inside its journal. A file of its own would give its room back to whichever app asked first.
import type { Transaction } from './connection';

const BLOCK_BYTES = 250_000;
const JOURNAL_BYTES = 300_000;

/** Has SQLite keep its journal between transactions, at the size that it has reached. */
export const KEEP_JOURNAL = `pragma journal_mode = persist; pragma journal_size_limit = ${JOURNAL_BYTES}`;

export function stockReserve(tx: Transaction): Promise<unknown> {
  return tx.run(`create table if not exists __reserve (id integer primary key, bytes blob);
    insert or ignore into __reserve select column1, randomblob(${BLOCK_BYTES}) from (values (1), (2))`);
}

/** Rewriting a block passes it through the journal, which keeps that size. */
export async function stretchJournal(tx: Transaction): Promise<void> {
  await stockReserve(tx);
  await tx.run(`update __reserve set bytes = randomblob(${BLOCK_BYTES}) where id = 1`);
}

export function spendReserve(tx: Transaction): Promise<unknown> {
  return tx.run('drop table if exists __reserve');
}
