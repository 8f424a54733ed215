import { createDealer } from './dealer';
import { distinctProblems } from './distinct-problems';
import type { ListRow } from '../syllabus/ladder';
import { isLaterThan, termSteps, type Technique } from '../soroban/moves';
import { runningTotals, sum, type Problem } from './task';
import type { Random } from '../number/random';

const SUBTRACTION_SHARE = 0.4;
/** Reordering keeps the deal even, so it is tried this often before the terms are dealt anew. */
const ARRANGEMENTS_PER_DEAL = 60;

/** Lists of the row's shape, kept to those whose hardest technique `suits`, where that is given. */
export function composeLists(
  row: ListRow,
  count: number,
  random: Random,
  suits?: (hardest: Technique) => boolean,
): Problem[] {
  const dealer = createDealer(random);
  const minusCounts = Array.from({ length: count }, (_, index) =>
    index < Math.round(count * SUBTRACTION_SHARE) ? (row.minusTerms ?? 0) : 0,
  );
  return distinctProblems(random.shuffle(minusCounts), (minusCount) => {
    const dealt = termLengths(row, random).map(dealer.number);
    for (let tries = 0; tries < ARRANGEMENTS_PER_DEAL; tries++) {
      const operands = arrange(dealt, minusCount, random);
      if (isWorkable(operands) && (!suits || suits(hardestTechnique(operands)))) {
        return { op: 'list', operands };
      }
    }
    return undefined;
  });
}

function termLengths(
  { terms, digitsMin, digitsMax, totalDigits }: ListRow,
  random: Random,
): number[] {
  for (;;) {
    const lengths = Array.from({ length: terms }, () => random.int(digitsMin, digitsMax));
    if (totalDigits === undefined || sum(lengths) === totalDigits) return lengths;
  }
}

function arrange(dealt: readonly number[], minusCount: number, random: Random): number[] {
  const laterSigns = random.shuffle(
    dealt.slice(1).map((_, index) => (index < minusCount ? -1 : 1)),
  );
  return random.shuffle(dealt).map((term, index) => term * (laterSigns[index - 1] ?? 1));
}

function isWorkable(terms: readonly number[]): boolean {
  return (
    sum(terms) > 0 &&
    runningTotals(terms).every((total) => total >= 0) &&
    terms.every((term, index) => Math.abs(term) !== Math.abs(terms[index - 1] ?? 0))
  );
}

function hardestTechnique(terms: readonly number[]): Technique {
  return terms
    .flatMap((term, index) => termSteps(sum(terms.slice(0, index)), term))
    .map(({ technique }) => technique)
    .reduce((hardest, technique) => (isLaterThan(technique, hardest) ? technique : hardest));
}
