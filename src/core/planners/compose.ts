import { composeLists } from '../tasks/compose-lists';
import { composeProducts } from '../tasks/compose-products';
import type { Grade, Mode } from '../syllabus/grades';
import { LADDER } from '../syllabus/ladder';
import { isLaterThan, type Technique } from '../soroban/moves';
import type { Problem } from '../tasks/task';
import type { Random } from '../number/random';

/** The first grades' abacus lists keep to the techniques taught so far. */
const LATEST_TECHNIQUE: Partial<Record<Grade, Technique>> = { 10: 'ten', 9: 'across50' };

export function composeProblems(
  grade: Grade,
  mode: Mode,
  count: number,
  random: Random,
): Problem[] {
  switch (mode) {
    case 'mitori': {
      const latest = LATEST_TECHNIQUE[grade];
      return composeLists(
        LADDER[mode][grade],
        count,
        random,
        latest && ((hardest) => !isLaterThan(hardest, latest)),
      );
    }
    case 'mental_mitori':
    case 'flash':
      return composeLists(LADDER[mode][grade], count, random);
    case 'mul':
    case 'mental_mul':
      return composeProducts('mul', LADDER[mode][grade], count, random);
    case 'div':
    case 'mental_div':
      return composeProducts('div', LADDER[mode][grade], count, random);
  }
}
