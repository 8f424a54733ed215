import type { ListRow } from '../tasks/compose-lists';
import type { ProductRow } from '../tasks/compose-products';
import type { Grade, Mode } from './grades';

export interface FlashRow extends ListRow {
  /** From the appearance of one term to that of the next. */
  readonly flashIntervalMs: number;
}

type RowOf<M extends Mode> = M extends 'flash'
  ? FlashRow
  : M extends `${string}mitori`
    ? ListRow
    : ProductRow;

/** What each grade asks, modelled on Japanese examinations. These are not official questions. */
export const LADDER: { readonly [M in Mode]: Readonly<Record<Grade, RowOf<M>>> } = {
  mitori: {
    10: {
      digitsMin: 1,
      digitsMax: 2,
      terms: 4,
      totalDigits: 6,
      minusTerms: 1,
      hardest: ['direct', 'ten'],
    },
    9: {
      digitsMin: 1,
      digitsMax: 2,
      terms: 5,
      totalDigits: 8,
      minusTerms: 2,
      hardest: ['direct', 'across50'],
    },
    8: { digitsMin: 2, digitsMax: 2, terms: 5, minusTerms: 2 },
    7: { digitsMin: 2, digitsMax: 3, terms: 5, totalDigits: 12, minusTerms: 2 },
    6: { digitsMin: 2, digitsMax: 3, terms: 7, totalDigits: 19, minusTerms: 3 },
    5: { digitsMin: 3, digitsMax: 4, terms: 7, totalDigits: 24, minusTerms: 3 },
    4: { digitsMin: 3, digitsMax: 5, terms: 7, totalDigits: 28, minusTerms: 3 },
    3: { digitsMin: 3, digitsMax: 5, terms: 8, totalDigits: 32, minusTerms: 3 },
    2: { digitsMin: 4, digitsMax: 6, terms: 8, totalDigits: 38, minusTerms: 3 },
    1: { digitsMin: 4, digitsMax: 7, terms: 8, totalDigits: 44, minusTerms: 3 },
  },
  mul: {
    10: { shapes: [[1, 1]] },
    9: { shapes: [[2, 1]] },
    8: { shapes: [[3, 1]] },
    7: { shapes: [[2, 2]] },
    6: {
      shapes: [
        [3, 2],
        [2, 3],
      ],
    },
    5: {
      shapes: [
        [4, 2],
        [3, 3],
        [2, 4],
      ],
    },
    4: {
      shapes: [
        [5, 2],
        [4, 3],
        [2, 5],
      ],
    },
    3: {
      shapes: [
        [4, 3],
        [3, 4],
      ],
    },
    2: {
      shapes: [
        [5, 3],
        [4, 4],
        [3, 5],
      ],
    },
    1: {
      shapes: [
        [6, 3],
        [5, 4],
        [4, 5],
      ],
    },
  },
  div: {
    10: { shapes: [[1, 1]] },
    9: { shapes: [[2, 1]], singleDigit: [2, 5] },
    8: { shapes: [[2, 1]] },
    7: { shapes: [[3, 1]] },
    6: { shapes: [[2, 2]] },
    5: {
      shapes: [
        [3, 2],
        [2, 3],
      ],
    },
    4: {
      shapes: [
        [4, 2],
        [3, 3],
      ],
    },
    3: {
      shapes: [
        [3, 3],
        [2, 4],
      ],
    },
    2: {
      shapes: [
        [4, 3],
        [3, 4],
      ],
    },
    1: {
      shapes: [
        [5, 3],
        [4, 4],
        [3, 5],
      ],
    },
  },
  mental_mitori: {
    10: { digitsMin: 1, digitsMax: 1, terms: 3 },
    9: { digitsMin: 1, digitsMax: 1, terms: 4 },
    8: { digitsMin: 1, digitsMax: 1, terms: 5 },
    7: { digitsMin: 1, digitsMax: 2, terms: 3, totalDigits: 4 },
    6: { digitsMin: 1, digitsMax: 2, terms: 3, totalDigits: 5 },
    5: { digitsMin: 2, digitsMax: 2, terms: 3 },
    4: { digitsMin: 2, digitsMax: 2, terms: 4 },
    3: { digitsMin: 2, digitsMax: 2, terms: 5 },
    2: { digitsMin: 2, digitsMax: 3, terms: 5, totalDigits: 12, minusTerms: 2 },
    1: { digitsMin: 3, digitsMax: 3, terms: 5, minusTerms: 2 },
  },
  mental_mul: {
    10: { shapes: [[1, 1]], singleDigit: [2, 5] },
    9: { shapes: [[1, 1]] },
    8: { shapes: [[2, 1]], singleDigit: [2, 3] },
    7: { shapes: [[2, 1]], singleDigit: [2, 5] },
    6: { shapes: [[2, 1]] },
    5: { shapes: [[2, 1]], singleDigit: [4, 9] },
    4: {
      shapes: [
        [2, 1],
        [3, 1],
      ],
    },
    3: { shapes: [[3, 1]] },
    2: {
      shapes: [
        [3, 1],
        [2, 2],
      ],
    },
    1: {
      shapes: [
        [2, 2],
        [3, 2],
      ],
    },
  },
  mental_div: {
    10: { shapes: [[1, 1]], singleDigit: [2, 5] },
    9: { shapes: [[1, 1]] },
    8: { shapes: [[2, 1]], singleDigit: [2, 3] },
    7: { shapes: [[2, 1]], singleDigit: [2, 5] },
    6: { shapes: [[2, 1]] },
    5: { shapes: [[2, 1]], singleDigit: [4, 9] },
    4: {
      shapes: [
        [2, 1],
        [3, 1],
      ],
    },
    3: { shapes: [[3, 1]] },
    2: {
      shapes: [
        [3, 1],
        [2, 2],
      ],
    },
    1: {
      shapes: [
        [2, 2],
        [3, 2],
      ],
    },
  },
  flash: {
    10: { digitsMin: 1, digitsMax: 1, terms: 4, flashIntervalMs: 1000 },
    9: { digitsMin: 1, digitsMax: 1, terms: 5, flashIntervalMs: 1000 },
    8: { digitsMin: 1, digitsMax: 1, terms: 6, flashIntervalMs: 1000 },
    7: { digitsMin: 1, digitsMax: 2, terms: 4, totalDigits: 6, flashIntervalMs: 1000 },
    6: { digitsMin: 2, digitsMax: 2, terms: 3, flashIntervalMs: 1000 },
    5: { digitsMin: 2, digitsMax: 2, terms: 4, flashIntervalMs: 1000 },
    4: { digitsMin: 2, digitsMax: 2, terms: 5, flashIntervalMs: 1000 },
    3: { digitsMin: 2, digitsMax: 2, terms: 6, flashIntervalMs: 850 },
    2: { digitsMin: 2, digitsMax: 2, terms: 8, flashIntervalMs: 850 },
    1: { digitsMin: 2, digitsMax: 2, terms: 10, flashIntervalMs: 800 },
  },
};
