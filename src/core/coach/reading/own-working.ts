import { leastBy } from '../../number/counts';
import { abs, isNegative, minus, runningTotals, shift, type Decimal } from '../../number/decimal';
import { digitAt, digitCount, figuresOf, headPlace } from '../../number/digits';
import type { Attempt } from '../../session/attempt';
import { momentsOf, type Moment } from '../../soroban/trace';
import { listEntries } from '../../tasks/below-zero';
import { changeOf, type Entry } from '../../tasks/entry';
import { quantityOn } from '../../tasks/quantity';
import { entriesOf, RIGHT_AT_ONCE } from '../../tasks/solution';
import { answerOf, roundedFor, unroundedOf } from '../../tasks/task';
import { followMoments } from '../follow/follow';
import { lineOf, type Line } from '../follow/lines';
import { misreadingOf } from './misreadings';

/** Beads that were only the working, followed on the rods that the child chose for them. */
export interface OwnWorking {
  readonly lines: readonly Line[];
  /** How far left of its true place the whole work stands. */
  readonly rodsOff: number;
  /** Where the work ended, and what that means. Undefined unless it could be followed so far. */
  readonly ending?: { readonly beads: Decimal; readonly quantity: Decimal };
}

const NO_WORKING: OwnWorking = { lines: [], rodsOff: 0 };

export function ownWorking(attempt: Attempt): OwnWorking {
  const moments = momentsOf(attempt.trace ?? []);
  const working = (attempt.task.op === 'list' ? listWorking : longWorking)(attempt, moments);
  // An answer that was only put down has no steps to mark.
  const hasSteps = working.lines.some((line) => isJudged(line) && line.entries.length === 1);
  return hasSteps || working.lines.filter(isJudged).length > 1 ? working : NO_WORKING;
}

/** Work that stands on other rods throughout is sound, if the point is then placed to match. */
function longWorking(attempt: Attempt, all: readonly Moment[]): OwnWorking {
  const { task, given, isCorrect } = attempt;
  const entries = entriesOf(task, RIGHT_AT_ONCE);
  const totals = totalsOf(entries);
  const rodsOff = likeliestShift(totals, all);
  const moments = withoutTidying(attempt, shifted(all, -rodsOff), totals.at(-1), (beads) =>
    roundedFor(task, quantityOn(task, beads)),
  );
  const quantity = quantityOn(task, moments.at(-1)?.value ?? '0');
  // Work may stop once the rest could not change the answer, and stopping to cut off has a name.
  const areBeadsAnswer =
    !isCorrect &&
    given === roundedFor(task, quantity) &&
    !misreadingOf(task, unroundedOf(task), given);
  const lines = followMoments(task, entries, moments, { isCorrect, areBeadsAnswer }).map((line) =>
    moved(line, rodsOff),
  );
  const last = lines.at(-1);
  const isEnded = last && (isJudged(last) || last.entries.at(-1)?.purpose.kind === 'estimate');
  return { lines, rodsOff, ending: isEnded ? { beads: last.after, quantity } : undefined };
}

/** One total may turn up on another rod by chance. */
const LEAST_TOTALS_SHIFTED = 2;

function likeliestShift(totals: readonly Decimal[], moments: readonly Moment[]): number {
  const byFigures = new Map(totals.map((total) => [figuresOf(total), total]));
  const shifts = [...new Set(moments.map(({ value }) => value))].flatMap((value) => {
    const total = byFigures.get(figuresOf(value));
    return total ? headPlace(value) - headPlace(total) : [];
  });
  const seen = (rods: number): number => shifts.filter((each) => each === rods).length;
  const [likeliest = 0] = leastBy([...new Set([0, ...shifts])], (rods) => -seen(rods));
  return seen(likeliest) >= LEAST_TOTALS_SHIFTED ? likeliest : 0;
}

function shifted(moments: readonly Moment[], rods: number): readonly Moment[] {
  return rods === 0 ? moments : moments.map((one) => ({ ...one, value: shift(one.value, rods) }));
}

export function movedEntries(entries: readonly Entry[], rods: number): Entry[] {
  return entries.map((entry) => ({ ...entry, rod: entry.rod + rods }));
}

function moved(line: Line, rods: number): Line {
  if (rods === 0) return line;
  const { verdict, certain, possible } = line;
  return {
    ...lineOf(movedEntries(line.entries, rods), shifted(line.moments, rods)),
    verdict,
    certain,
    possible,
    slips: line.slips.map((slip) =>
      slip.rod === undefined ? slip : { ...slip, rod: slip.rod + rods },
    ),
  };
}

/** The 1 may be borrowed on any rod that is high enough, and repaid at once, last or never. */
function listWorking(attempt: Attempt, all: readonly Moment[]): OwnWorking {
  const { task, isCorrect } = attempt;
  const loanRod = ownLoanRod(task.operands, all);
  const stood = new Set(all.map(({ value }) => value));
  const [entries = []] = leastBy(
    waysToRepay(listEntries(task.operands, loanRod)),
    (way) => -new Set(totalsOf(way).filter((total) => stood.has(total))).size,
  );
  const owed = isNegative(answerOf(task)) ? shift(1, loanRod) : '0';
  const moments = withoutTidying(attempt, all, totalsOf(entries).at(-1), (beads) =>
    minus(beads, owed),
  );
  const lines = untilNoLoan(
    withLoansInHead(followMoments(task, entries, moments, { isCorrect, areBeadsAnswer: false })),
    stood,
  );

  const isUnclear = (line: Line): boolean =>
    isJudged(line) ? line.verdict !== 'right' && holds(line, 'repay') : holds(line, 'term');
  const beads = lines.findLast(isJudged)?.after;
  if (!beads || lines.some(isUnclear)) return { lines, rodsOff: 0 };
  const quantity = lines.filter(isJudged).flatMap(loansIn).map(changeOf).reduce(minus, beads);
  // With no digit next to the loan's rod, the beads do not look like a complement.
  const isReadable = !isNegative(quantity) || digitCount(beads) === loanRod;
  return { lines, rodsOff: 0, ending: isReadable ? { beads, quantity } : undefined };
}

/** The highest rod that was touched holds the 1, unless the 1 was only thought of. */
function ownLoanRod(terms: readonly Decimal[], moments: readonly Moment[]): number {
  const highest = Math.max(...moments.map(({ value }) => digitCount(value))) - 1;
  const holdsOne = moments.every(({ value }) => digitAt(value, highest) <= 1);
  const debts = runningTotals(terms).filter(isNegative);
  return Math.max(highest + Number(!holdsOne), ...debts.map(digitCount));
}

function waysToRepay(prompt: readonly Entry[]): (readonly Entry[])[] {
  const [borrowing, ...later] = prompt.filter(({ purpose }) => purpose.kind !== 'term');
  const last = later.at(-1);
  if (!last) return [prompt];
  const unpaid = prompt.filter((entry) => entry === borrowing || entry.purpose.kind === 'term');
  return [prompt, last.purpose.kind === 'repay' ? [...unpaid, last] : unpaid];
}

/** A child who was not seen to borrow may have gone another way, such as taking the terms apart. */
function untilNoLoan(lines: readonly Line[], stood: ReadonlySet<Decimal>): readonly Line[] {
  const isMissing = (line: Line): boolean =>
    holds(line, 'borrow') &&
    (line.verdict !== 'right' || loansIn(line).at(-1)?.purpose.kind === 'repay');
  if (!lines.some(isMissing)) return lines;
  // The moves of that other way may have been laid on a step before, whose total was in fact reached.
  const at = lines.findIndex(
    (line) => isMissing(line) || (line.verdict === 'wrong' && stood.has(line.expected)),
  );
  return [...lines.slice(0, at), { ...joined(lines.slice(at)), verdict: 'unjudged' }];
}

/** A 1 that is only thought of looks like a step left out, beside a borrow or a carry left out. */
function withLoansInHead(lines: readonly Line[]): Line[] {
  return lines.reduce<Line[]>((earlier, line) => {
    const last = earlier.at(-1);
    const isPair =
      last && last.verdict !== 'right' && (holds(last, 'borrow') || holds(line, 'repay'));
    const both = isPair ? joined([last, line]) : undefined;
    return both?.verdict === 'right' ? [...earlier.slice(0, -1), both] : [...earlier, line];
  }, []);
}

function joined(lines: readonly Line[]): Line {
  return lineOf(
    lines.flatMap(({ entries }) => entries),
    lines.flatMap(({ moments }, nth) => moments.slice(Number(nth > 0))),
  );
}

/**
 * What is done once the right total stands, such as rounding it or turning it over, is no step.
 * But if the answer was read from where the beads ended, they only passed through that total.
 */
function withoutTidying(
  { task, given, isCorrect }: Attempt,
  moments: readonly Moment[],
  total: Decimal | undefined,
  read: (beads: Decimal) => Decimal,
): readonly Moment[] {
  const isMisread =
    given !== null &&
    abs(given) !== abs(read(moments.at(-1)?.value ?? '0')) &&
    misreadingOf(task, unroundedOf(task), given) !== undefined;
  const last = moments.findLastIndex(({ value }) => value === total);
  return last > 0 && (isCorrect || isMisread) ? moments.slice(0, last + 1) : moments;
}

function totalsOf(entries: readonly Entry[]): Decimal[] {
  return runningTotals(entries.map(changeOf));
}

function loansIn({ entries }: Line): Entry[] {
  return entries.filter(({ purpose }) => purpose.kind !== 'term');
}

function isJudged({ verdict }: Line): boolean {
  return verdict !== 'unjudged';
}

function holds({ entries }: Line, kind: Entry['purpose']['kind']): boolean {
  return entries.some(({ purpose }) => purpose.kind === kind);
}
