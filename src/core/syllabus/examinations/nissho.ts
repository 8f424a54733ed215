import { MINUTE_MS } from '../../number/days';
import type { ListRow } from '../../tasks/compose-lists';
import type { ProductRow } from '../../tasks/compose-products';
import type { Grade, Mode } from '../grades';
import type { PaperSubject, PaperTable } from './paper';
import { ZENSHUREN } from './zenshuren';

/** "3·2 2·3": the digits of the two factors, or of the quotient and the divisor, for each shape. */
type Shapes = string;

type AbacusRow = readonly [
  digits: number,
  terms: number,
  minusTerms: number,
  productsEach: number,
  mul: Shapes,
  div: Shapes | undefined,
  minutes: number,
  passScore: number,
];

const ABACUS: Readonly<Record<Grade, AbacusRow>> = {
  10: [2, 5, 1, 20, '2·1', undefined, 20, 60],
  9: [2, 5, 1, 20, '2·1', undefined, 20, 120],
  8: [2, 8, 2, 10, '3·1', '2·1', 20, 120],
  7: [2, 10, 3, 10, '2·2', '3·1', 20, 120],
  6: [3, 10, 4, 20, '2·3 3·2', '2·2', 30, 210],
  5: [4, 10, 4, 20, '2·4 3·3 4·2', '2·3 3·2', 30, 210],
  4: [5, 10, 4, 20, '3·4 4·3 5·2', '2·4 3·3 4·2', 30, 210],
  3: [6, 10, 4, 20, '3·4 4·3 5·2', '2·4 3·3 4·2', 30, 240],
  2: [8, 10, 4, 20, '4·5 5·4 6·3', '3·5 4·4 5·3', 30, 240],
  1: [10, 10, 4, 20, '5·6 6·5 7·4', '4·6 5·5 6·4', 30, 240],
};
const FIRST_WITH_DECIMALS: Grade = 3;
const FIRST_BELOW_ZERO: Grade = 2;
const SUBTRACTING_LISTS = [3, 5, 7, 9];

const listRow = (digits: number, terms: number): ListRow => ({
  digitsMin: digits,
  digitsMax: digits,
  terms,
});

interface MentalRow {
  readonly lists: readonly { readonly count: number; readonly row: ListRow }[];
  readonly products?: Shapes;
  readonly passScore: number;
}

const FIRST_LISTS = [
  { count: 15, row: listRow(1, 3) },
  { count: 15, row: listRow(1, 4) },
  { count: 20, row: listRow(1, 5) },
];
const later = (row: ListRow, products: Shapes): MentalRow => ({
  lists: [{ count: 20, row }],
  products,
  passScore: 400,
});

const MENTAL: Readonly<Record<Grade, MentalRow>> = {
  10: { lists: FIRST_LISTS, passScore: 250 },
  9: { lists: FIRST_LISTS, passScore: 300 },
  8: { lists: FIRST_LISTS, passScore: 350 },
  7: { lists: FIRST_LISTS, passScore: 400 },
  6: later({ digitsMin: 1, digitsMax: 2, terms: 5, totalDigits: 6 }, '2·1'),
  5: later({ digitsMin: 1, digitsMax: 2, terms: 5, totalDigits: 8 }, '2·1'),
  4: later(listRow(2, 5), '2·1'),
  3: later(listRow(3, 5), '3·1'),
  2: later(listRow(3, 7), '2·2'),
  1: later({ ...listRow(3, 10), minusTerms: 4 }, '3·2 2·3'),
};

/** Of three shapes, the middle one takes eight turns in ten. */
function productRow(written: Shapes): ProductRow {
  const shapes = written.split(' ').flatMap((shape, index, all) => {
    const [left = 0, right = 0] = shape.split('·').map(Number);
    return Array.from(
      { length: all.length === 3 && index === 1 ? 8 : 1 },
      () => [left, right] as const,
    );
  });
  return { shapes };
}

function products(mode: Mode, count: number, shapes?: Shapes, hasDecimals = false): PaperSubject[] {
  if (!shapes) return [];
  const op = mode.endsWith('mul') ? 'mul' : 'div';
  return [{ mode, points: 5, sections: [{ op, count, row: productRow(shapes), hasDecimals }] }];
}

/** Modelled on 日商 and 日珠連, where one paper holds every subject and only the total counts. */
export const NISSHO: PaperTable = {
  abacus(grade) {
    const [digits, terms, minusTerms, count, mul, div, minutes, passScore] = ABACUS[grade];
    const hasDecimals = grade <= FIRST_WITH_DECIMALS;
    const row = {
      ...listRow(digits, terms),
      minusTerms,
      subtractingLists: SUBTRACTING_LISTS,
      addedTerms: [2, 1],
      goesBelowZero: grade <= FIRST_BELOW_ZERO,
    } as const;
    const subjects: PaperSubject[] = [
      { mode: 'mitori', points: 10, sections: [{ op: 'list', count: 10, row }] },
      ...products('mul', count, mul, hasDecimals),
      ...products('div', count, div, hasDecimals),
    ];
    return [{ subjects, passScore, limitMs: minutes * MINUTE_MS }];
  },
  mental(grade) {
    const { lists, products: shapes, passScore } = MENTAL[grade];
    const subjects: PaperSubject[] = [
      {
        mode: 'mental_mitori',
        points: 10,
        sections: lists.map((size) => ({ op: 'list', ...size })),
      },
      ...products('mental_mul', 30, shapes),
      ...products('mental_div', 30, shapes),
    ];
    return [{ subjects, passScore, limitMs: 12 * MINUTE_MS }];
  },
  // Flash has one paper, whichever body a child sits with.
  flash: ZENSHUREN.flash,
};
