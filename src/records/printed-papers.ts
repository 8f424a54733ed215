import { and, eq, getTableColumns } from 'drizzle-orm';
import * as z from 'zod/mini';

import { planSchema, type Plan } from '@/core/session/plan';
import type { Exam } from '@/core/syllabus/examinations';

import type { Transaction } from './connection';
import type { Records } from './database';
import { chains, printedPapers } from './schema';
import { readJson } from './stored-json';

/** A sitting that was printed and is not yet marked. Its chain takes its id. */
export interface PrintedPaper extends Omit<typeof printedPapers.$inferSelect, 'plans'> {
  readonly plans: readonly Plan[];
}

export type WaitingPaper = PrintedPaper & { readonly isBegun: boolean };

const plansSchema = z.array(planSchema);

export function savePrintedPaper(tx: Transaction, paper: PrintedPaper): Promise<unknown> {
  return tx
    .insert(printedPapers)
    .values({ ...paper, plans: JSON.stringify(paper.plans) })
    .onConflictDoNothing();
}

export function dropPrintedPaper(tx: Transaction, id: string): Promise<unknown> {
  return tx.delete(printedPapers).where(eq(printedPapers.id, id));
}

export async function loadPrintedPaper(
  records: Records,
  id: string,
): Promise<PrintedPaper | undefined> {
  const row = await records.read((db) =>
    db.select().from(printedPapers).where(eq(printedPapers.id, id)).get(),
  );
  const plans = row && readJson(plansSchema, row.plans);
  return plans && { ...row, plans };
}

/** Those that are begun come first, and then the oldest. */
export async function waitingPapers(
  records: Records,
  learnerId: string,
  { syllabus, grade, discipline }: Exam,
): Promise<WaitingPaper[]> {
  const rows = await records.read((db) =>
    db
      .select({ ...getTableColumns(printedPapers), state: chains.state })
      .from(printedPapers)
      .leftJoin(chains, eq(chains.id, printedPapers.id))
      .where(
        and(
          eq(printedPapers.learnerId, learnerId),
          eq(printedPapers.syllabus, syllabus),
          eq(printedPapers.grade, grade),
          eq(printedPapers.discipline, discipline),
        ),
      ),
  );
  return rows
    .flatMap(({ state, ...row }) => {
      const plans = readJson(plansSchema, row.plans);
      return plans ? { ...row, plans, isBegun: state !== null } : [];
    })
    .sort(
      (one, other) =>
        Number(other.isBegun) - Number(one.isBegun) || one.localDate.localeCompare(other.localDate),
    );
}

/** Four digits, printed on each sheet, by which a child tells one waiting paper from another. */
export function paperNumber(id: string): number {
  return 1000 + (parseInt(id.slice(0, 8), 16) % 9000);
}
