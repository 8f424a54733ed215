import type { Technique } from '../soroban/moves';
import type { ListRow } from '../tasks/compose-lists';

/** The digits of the shortest three terms that give each technique room. */
const TOTAL_DIGITS: Readonly<Record<Technique, number>> = {
  // On one rod, too many such lists end at 9.
  direct: 5,
  five: 3,
  ten: 3,
  combined: 3,
  across50: 4,
  across100: 5,
};

/** Every list needs the technique, and none needs a later one. */
export function drillRow(technique: Technique): ListRow {
  return {
    digitsMin: 1,
    digitsMax: 2,
    terms: 3,
    totalDigits: TOTAL_DIGITS[technique],
    minusTerms: 1,
    hardest: [technique, technique],
    spreadsAnswers: true,
  };
}
