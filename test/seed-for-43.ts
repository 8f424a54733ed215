import { seededRandom } from '../src/core/number/random';
import { composeTasks } from '../src/core/planners/compose';
import { solve } from './solve';

/** The first grade 10 list that this seed deals adds up to 43. */
export const SEED_FOR_43 = [...Array(1000).keys()].find(
  (seed) => solve(composeTasks(10, 'mitori', 10, seededRandom(seed))[0].operands) === 43,
);
