import { composeLists } from '../tasks/compose-lists';
import type { ListRow } from './ladder';
import type { Technique } from '../soroban/moves';
import type { Problem } from '../tasks/task';
import type { Random } from '../number/random';

const oneDigit: ListRow = { digitsMin: 1, digitsMax: 1, terms: 3, minusTerms: 1 };

/** The shortest lists that give each technique room. */
const DRILL_ROWS: Readonly<Record<Technique, ListRow>> = {
  direct: oneDigit,
  five: oneDigit,
  ten: oneDigit,
  combined: oneDigit,
  across50: { digitsMin: 1, digitsMax: 2, terms: 3, totalDigits: 4, minusTerms: 1 },
  across100: { digitsMin: 1, digitsMax: 2, terms: 3, totalDigits: 5, minusTerms: 1 },
};

/** Every problem needs the technique, and none needs a later one. */
export function composeDrill(technique: Technique, count: number, random: Random): Problem[] {
  return composeLists(DRILL_ROWS[technique], count, random, (hardest) => hardest === technique);
}
