import { sum } from '../../number/counts';
import { plus, type Decimal } from '../../number/decimal';
import { movesBetween } from '../../soroban/moves';
import type { Moment } from '../../soroban/trace';
import { changeOf, type Entry } from '../../tasks/entry';
import { kindsOf, type Slip, type SlipKind } from '../slips';
import type { Alignment } from './align';
import { mayBePutDown } from './put-down';
import type { Interpretation, LineVerdict } from './interpretations';
import type { Track } from './track';

/** One step of the child's work, marked from the total that they had. */
export interface Line {
  /** More than one if no total between them is known for sure. */
  readonly entries: readonly Entry[];
  /** What the beads read, from the step's start to its end. */
  readonly moments: readonly Moment[];
  readonly before: Decimal;
  readonly after: Decimal;
  /** What should have become of `before`. */
  readonly expected: Decimal;
  readonly verdict: LineVerdict;
  /** The likeliest account of a wrong line. Empty if its slip could not be placed. */
  readonly slips: readonly Slip[];
  /** The kinds among them that the moves leave no doubt of. */
  readonly certain: readonly SlipKind[];
  /** Every kind that would leave the same beads, likeliest first. */
  readonly possible: readonly SlipKind[];
}

const NO_SLIPS = { slips: [], certain: [], possible: [] };
const SURE_OF_PLACE = 0.75;
const SURE_OF_KIND = 0.9;
/** A step with this chance of holding a neighbour's slip shares the doubt. */
const SUSPECT = 0.05;

/** A line that is judged by its totals alone. */
export function lineOf(entries: readonly Entry[], moments: readonly Moment[]): Line {
  const [before, after] = [moments[0]?.value ?? '0', moments.at(-1)?.value ?? '0'];
  const expected = entries.map(changeOf).reduce(plus, before);
  const verdict = after === expected ? 'right' : 'wrong';
  return { entries, moments, before, after, expected, verdict, ...NO_SLIPS };
}

/** The best interpretation of a trace, less whatever another interpretation throws into doubt. */
export function linesOf({ best, chances }: Alignment, track: Track): Line[] {
  const { moments } = track;
  // Where setting the answer would make the same moves, no step is known to have been tried.
  const isBare = best.flatMap(({ entries }) => entries).length > 1 && mayBePutDown(track);
  const wrongs = chances.filter(
    ({ interpretation, chance }) => interpretation.verdict === 'wrong' && chance > 1e-4,
  );
  const blaming = ({ entries }: Interpretation): Alignment['chances'] =>
    wrongs.filter(
      ({ interpretation }) =>
        isPlaced(interpretation) && isSameStep(interpretation.entries[0], entries[0]),
    );
  const chanceOf = (some: Alignment['chances']): number => sum(some.map(({ chance }) => chance));
  const isSure = (idea: Interpretation): boolean =>
    isPlaced(idea) && chanceOf(blaming(idea)) >= SURE_OF_PLACE;
  const isInDoubt = (idea: Interpretation): boolean =>
    idea.verdict === 'wrong'
      ? !isSure(idea)
      : chanceOf(wrongs.filter(({ interpretation }) => sharesStep(interpretation, idea))) >=
        SUSPECT;

  const joined = (interpretations: readonly Interpretation[]): Line =>
    lineOf(
      interpretations.flatMap(({ entries }) => entries),
      moments.slice(interpretations[0]?.from, (interpretations.at(-1)?.to ?? 0) + 1),
    );

  function marked(idea: Interpretation): Line[] {
    if (idea.verdict !== 'wrong') return [{ ...joined([idea]), verdict: idea.verdict }];
    const accounts = [...idea.accounts].sort((one, other) => one.cost - other.cost);
    const slips = accounts[0]?.slips ?? [];
    const rivals = blaming(idea);
    const certain = kindsOf(slips).filter(
      (kind) =>
        !isBare &&
        sum(rivals.map(({ interpretation, chance }) => chance * shareOf(kind, interpretation))) >=
          SURE_OF_KIND * chanceOf(rivals),
    );
    const possible = kindsOf(accounts.flatMap((account) => account.slips));
    // Where the work stopped short, the first step that is missing takes the blame.
    return idea.entries.map((entry, at) => {
      const line = joined([{ ...idea, entries: [entry] }]);
      // A digit that was raised for no reason should have stayed as it was.
      const expected = line.after === line.expected ? line.before : line.expected;
      return at === 0
        ? { ...line, expected, verdict: 'wrong', slips, certain, possible }
        : { ...line, verdict: 'unjudged' };
    });
  }

  // With no step right and no move to spare, slips at every step are less likely than a bare answer.
  const isDirect = moments.length - 1 <= movesBetween('0', moments.at(-1)?.value ?? '0').length;
  const isAllWrong = best.length > 1 && best.every(({ verdict }) => verdict === 'wrong');
  if (isDirect && isAllWrong && best.some(({ from, to }) => from === to)) return [joined(best)];

  return runsOf(best, isInDoubt)
    .flatMap((run) =>
      run.some((idea) => idea.verdict === 'wrong' && !isSure(idea))
        ? joined(run)
        : run.flatMap(marked),
    )
    .map((line, at, lines) =>
      rodsOffIn(line) !== undefined &&
      line.entries[0]?.places &&
      rodsOffIn(line) === rodsOffIn(lines[at - 1])
        ? { ...line, verdict: 'shifted', ...NO_SLIPS }
        : line,
    );
}

function isPlaced({ entries, from, to }: Interpretation): boolean {
  return entries.length === 1 || from === to;
}

function isSameStep(one: Entry | undefined, other: Entry | undefined): boolean {
  return one?.stage === other?.stage && one?.rod === other?.rod;
}

function sharesStep(one: Interpretation, other: Interpretation): boolean {
  return one.entries.some((entry) => other.entries.some((each) => isSameStep(entry, each)));
}

/** Habits are left out of this: two causes that leave the same beads stay two. */
function shareOf(kind: SlipKind, { accounts }: Interpretation): number {
  const oddsOf = (some: Interpretation['accounts']): number =>
    sum(some.map(({ cost }) => Math.exp(-cost)));
  return oddsOf(accounts.filter(({ slips }) => kindsOf(slips).includes(kind))) / oddsOf(accounts);
}

function rodsOffIn(line: Line | undefined): number | undefined {
  return line?.slips[0]?.rodsOff;
}

/** Neighbours that both pass the test come together, and everything else stands alone. */
function runsOf<T>(items: readonly T[], test: (item: T) => boolean): T[][] {
  const runs: T[][] = [];
  let isOpen = false;
  for (const item of items) {
    const passes = test(item);
    if (isOpen && passes) runs.at(-1)?.push(item);
    else runs.push([item]);
    isOpen = passes;
  }
  return runs;
}
