import { minus, plus, times, type Decimal } from '../number/decimal';
import type { Attempt } from '../session/attempt';
import { readBeads } from '../session/marking';
import { changeOf, type Entry } from '../tasks/entry';
import { needsReading } from '../tasks/quantity';
import { entriesOf, RIGHT_AT_ONCE } from '../tasks/solution';
import { answerOf, roundedFor } from '../tasks/task';
import { followTrace } from './follow/follow';
import type { Line } from './follow/lines';
import { ownWorking, type OwnWorking } from './reading/own-working';
import { displacedLines, readingSlipIn, type ReadingSlip } from './reading/reading-slip';
import type { SlipKind } from './slips';
import { suspectsInQuotient, suspectsInSum, type Suspect } from './suspects';

/** Something that the record shows for certain. */
export type Fact =
  /** A line went wrong, in just these ways. */
  | { readonly is: 'slip'; readonly line: Line; readonly entry: Entry }
  /** A line went wrong, and only its totals are certain. */
  | { readonly is: 'totals'; readonly line: Line }
  /** The answer, multiplied back, does not make the dividend. */
  | { readonly is: 'check'; readonly given: Decimal; readonly product: Decimal }
  /** The quotient is right, but beads stand to its right. */
  | { readonly is: 'leftOver'; readonly amount: Decimal }
  /** What was typed is not the right answer that the beads showed. */
  | { readonly is: 'copied'; readonly beads: Decimal; readonly given: Decimal }
  /** What the work comes to as an answer. With a line, the slip began there. */
  | { readonly is: 'reading'; readonly slip: ReadingSlip; readonly line?: Line };

export interface Question extends Suspect {
  /** The same slip would fit at no other entry. */
  readonly isPlaced: boolean;
}

export interface Finding {
  readonly fact?: Fact;
  readonly question?: Question;
}

export interface Diagnosis {
  /** The child's own work, step by step. Empty if no step of it was seen on the beads. */
  readonly lines: readonly Line[];
  /** One for each slip, in order. A wrong answer has at least one, though it may say nothing. */
  readonly findings: readonly Finding[];
}

/** Marks an attempt as a teacher does. `habits`, strongest first, choose questions and never facts. */
export function diagnose(attempt: Attempt, habits: readonly SlipKind[] = []): Diagnosis {
  const working = needsReading(attempt.task) ? ownWorking(attempt) : undefined;
  const slip = working && readingSlipIn(attempt, working);
  if (working && slip?.rodsOff) {
    const lines = displacedLines(working);
    return { lines, findings: [{ fact: { is: 'reading', slip, line: lines[0] } }] };
  }

  const lines = working?.lines ?? workedLines(attempt);
  const known = [...lines.flatMap(({ certain }) => certain), ...habits];
  const findings = lines
    .filter(({ verdict }) => verdict === 'wrong')
    .map((line) => findingIn(line, known));
  if (slip) findings.push({ fact: { is: 'reading', slip } });
  const isUnexplained = findings.length === 0 && !attempt.isCorrect;
  return {
    lines,
    findings: isUnexplained
      ? [copiedFrom(working, attempt) ?? findingInAnswer(attempt, known)]
      : findings,
  };
}

/** The term, table product or quotient digit that a line is blamed on, if it is just one. */
export function blamedStage({ verdict, entries }: Line): number | undefined {
  const stage = entries[0]?.stage;
  return verdict === 'wrong' && entries.every((entry) => entry.stage === stage) ? stage : undefined;
}

/** Leaves out an answer that was only put down, since it has no steps to mark. */
function workedLines(attempt: Attempt): Line[] {
  const { task, beads } = attempt;
  const lines = followTrace(attempt);
  if (lines.at(-1)?.entries.length === 1) return lines;
  // A quotient may be put at the unit rod, where the method's last total never stands.
  const isAtUnitRod = task.op === 'div' && readBeads(task, beads ?? '0').onesRod === 0;
  const worked = isAtUnitRod ? lines.slice(0, -1) : lines;
  return worked.length > 1 ? worked : [];
}

function findingIn(line: Line, habits: readonly SlipKind[]): Finding {
  const { entries, before, after, certain, possible } = line;
  const [entry] = entries;
  if (entry && certain.length > 0) return { fact: { is: 'slip', line, entry } };
  const question =
    entry && possible.length > 0
      ? questionFrom(
          possible.map((kind) => ({ kind, entry })),
          [...habits, ...possible],
        )
      : questionFrom(suspectsInSum(before, entries, after), habits);
  return { fact: { is: 'totals', line }, question };
}

function copiedFrom(
  working: OwnWorking | undefined,
  { task, given }: Attempt,
): Finding | undefined {
  const ending = working?.ending;
  if (given === null || !ending || roundedFor(task, ending.quantity) !== answerOf(task))
    return undefined;
  return { fact: { is: 'copied', beads: ending.quantity, given } };
}

function findingInAnswer({ task, given, beads }: Attempt, habits: readonly SlipKind[]): Finding {
  if (given === null || task.op === 'pair') return {};
  const right = answerOf(task);
  const onBeads = readBeads(task, beads ?? '0');
  if (beads !== null && onBeads.value === right) {
    return given === right
      ? { fact: { is: 'leftOver', amount: onBeads.leftOver } }
      : { fact: { is: 'copied', beads: right, given } };
  }
  const entries = entriesOf(task, RIGHT_AT_ONCE).filter(({ amount }) => amount !== '0');
  if (task.op !== 'div') {
    // The beads would be as far out as the answer is, whatever was borrowed or rounded away.
    const total = entries.map(changeOf).reduce(plus, minus(given, right));
    return { question: questionFrom(suspectsInSum('0', entries, total), habits) };
  }

  const [dividend, divisor] = task.operands;
  const isExact = times(right, divisor) === dividend;
  return {
    fact: isExact ? { is: 'check', given, product: times(given, divisor) } : undefined,
    question: questionFrom(suspectsInQuotient(entries, right, given), habits),
  };
}

/** Asks about the strongest habit that fits, or else about the only kind that does. */
function questionFrom(
  suspects: readonly Suspect[],
  habits: readonly SlipKind[],
): Question | undefined {
  const kinds = [...new Set(suspects.map(({ kind }) => kind))];
  const kind = habits.find((habit) => kinds.includes(habit)) ?? (kinds.length === 1 && kinds[0]);
  const [first, ...others] = suspects.filter((suspect) => suspect.kind === kind);
  return first && { ...first, isPlaced: others.every(({ entry }) => entry === first.entry) };
}
