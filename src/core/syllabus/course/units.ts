import type { Exercise } from '../../tasks/course/exercise';
import { TABLES } from '../../tasks/course/facts';
import type { Task } from '../../tasks/task';
import type { Grade } from '../grades';
import {
  ADDED,
  either,
  moves,
  numbers,
  over,
  pair,
  plain,
  products,
  quotients,
  read,
  set,
  sum,
  table,
  TAKEN,
  times,
  yen,
  type Ground,
} from './notation';
import { STAGES, type Stage } from './stages';

interface Row<Id> {
  /** Records are stored under it, so it never changes. */
  readonly id: Id;
  readonly stage: Stage;
  /** What its stone on the path shows, in any language. */
  readonly figure: string;
  readonly exercise: Exercise;
  /** What the child watches. */
  readonly examples: readonly [Task] | readonly [Task, Task];
  /** Where a child who struggles goes back to. A unit in the head also waits for it. */
  readonly restsOn?: Id;
}

const ONE_ROD: Ground = { rods: [0], from: [1, 9], lengths: [1, 1], most: 9 };
const OVER_TEN: Ground = { rods: [0], from: [1, 29], lengths: [1, 1], most: 49 };
const TWO_RODS: Ground = { rods: [0, 1], from: [10, 99], lengths: [2, 2], most: 99 };
const across = (line: number): Ground => ({
  rods: [0],
  from: [line - 9, line + 8],
  lengths: [1, 2],
  most: 2 * line - 1,
});

/** In teaching order. A unit's problems need nothing that comes after it. */
const ROWS = [
  {
    id: 'numbers-1-4',
    stage: 'numbers',
    figure: '1–4',
    exercise: numbers('0', '1', '2', '3', '4'),
    examples: [set(3), set(0)],
  },
  {
    id: 'numbers-5-9',
    stage: 'numbers',
    figure: '5–9',
    exercise: numbers('5', '6', '7', '8', '9'),
    examples: [set(5), set(7)],
    restsOn: 'numbers-1-4',
  },
  {
    id: 'numbers-10-99',
    stage: 'numbers',
    figure: '10–99',
    exercise: numbers('#0', 'LL', 'LH', 'HL', 'HH'),
    examples: [set(26), read(40)],
    restsOn: 'numbers-5-9',
  },
  {
    id: 'numbers-100-999',
    stage: 'numbers',
    figure: '100',
    exercise: numbers('#00', '###', '##0', '#0#'),
    examples: [set(305), read(120)],
    restsOn: 'numbers-10-99',
  },

  {
    id: 'one-beads',
    stage: 'simple',
    figure: '±1–4',
    exercise: moves('direct', either([1, 2, 3, 4]), { ...ONE_ROD, from: [1, 4], most: 4 }),
    examples: [sum(1, 2), sum(4, -3)],
    restsOn: 'numbers-1-4',
  },
  {
    id: 'five-bead',
    stage: 'simple',
    figure: '±5',
    exercise: moves('direct', either([5]), ONE_ROD),
    examples: [sum(2, 5), sum(8, -5)],
    restsOn: 'numbers-5-9',
  },
  {
    id: 'pinch',
    stage: 'simple',
    figure: '±6–9',
    exercise: moves('direct', either([6, 7, 8, 9]), ONE_ROD),
    examples: [sum(1, 7), sum(9, -6)],
    restsOn: 'five-bead',
  },
  {
    id: 'two-digits',
    stage: 'simple',
    figure: '±12',
    exercise: moves('direct', either(ADDED), TWO_RODS),
    examples: [sum(21, 13), sum(48, -26)],
    restsOn: 'numbers-10-99',
  },

  {
    id: 'five-pairs',
    stage: 'five',
    figure: '5',
    exercise: { kind: 'pairs', whole: 5 },
    examples: [pair(4, 5), pair(3, 5)],
    restsOn: 'numbers-5-9',
  },
  {
    id: 'five-add-4',
    stage: 'five',
    figure: '+4',
    exercise: moves('five', [4], ONE_ROD),
    examples: [sum(3, 4)],
    restsOn: 'five-pairs',
  },
  {
    id: 'five-add-3',
    stage: 'five',
    figure: '+3',
    exercise: moves('five', [3], ONE_ROD),
    examples: [sum(4, 3)],
    restsOn: 'five-pairs',
  },
  {
    id: 'five-add-2-1',
    stage: 'five',
    figure: '+2 +1',
    exercise: moves('five', [2, 1], ONE_ROD),
    examples: [sum(4, 2), sum(4, 1)],
    restsOn: 'five-pairs',
  },
  {
    id: 'five-take-4',
    stage: 'five',
    figure: '−4',
    exercise: moves('five', [-4], ONE_ROD),
    examples: [sum(7, -4)],
    restsOn: 'five-pairs',
  },
  {
    id: 'five-take-3',
    stage: 'five',
    figure: '−3',
    exercise: moves('five', [-3], ONE_ROD),
    examples: [sum(7, -3)],
    restsOn: 'five-pairs',
  },
  {
    id: 'five-take-2-1',
    stage: 'five',
    figure: '−2 −1',
    exercise: moves('five', [-2, -1], ONE_ROD),
    examples: [sum(6, -2), sum(5, -1)],
    restsOn: 'five-pairs',
  },
  {
    id: 'five-mixed',
    stage: 'five',
    figure: '±34',
    exercise: moves('five', either([1, 2, 3, 4]), TWO_RODS),
    examples: [sum(23, 14), sum(67, -31)],
    restsOn: 'two-digits',
  },

  {
    id: 'ten-pairs',
    stage: 'ten',
    figure: '10',
    exercise: { kind: 'pairs', whole: 10 },
    examples: [pair(9, 10), pair(7, 10)],
    restsOn: 'five-pairs',
  },
  {
    id: 'ten-add-9',
    stage: 'ten',
    figure: '+9',
    exercise: moves('ten', [9], OVER_TEN),
    examples: [sum(3, 9)],
    restsOn: 'ten-pairs',
  },
  {
    id: 'ten-add-8',
    stage: 'ten',
    figure: '+8',
    exercise: moves('ten', [8], OVER_TEN),
    examples: [sum(4, 8)],
    restsOn: 'ten-pairs',
  },
  {
    id: 'ten-add-7-6',
    stage: 'ten',
    figure: '+7 +6',
    exercise: moves('ten', [7, 6], OVER_TEN),
    examples: [sum(4, 7), sum(9, 6)],
    restsOn: 'ten-pairs',
  },
  {
    id: 'ten-add-5',
    stage: 'ten',
    figure: '+5',
    exercise: moves('ten', [5], OVER_TEN),
    examples: [sum(7, 5)],
    restsOn: 'ten-pairs',
  },
  {
    id: 'ten-add-4-3',
    stage: 'ten',
    figure: '+4 +3',
    exercise: moves('ten', [4, 3], OVER_TEN),
    examples: [sum(8, 4), sum(9, 3)],
    restsOn: 'ten-pairs',
  },
  {
    id: 'ten-add-2-1',
    stage: 'ten',
    figure: '+2 +1',
    exercise: moves('ten', [2, 1], OVER_TEN),
    examples: [sum(9, 2), sum(9, 1)],
    restsOn: 'ten-pairs',
  },
  {
    id: 'ten-take-9',
    stage: 'ten',
    figure: '−9',
    exercise: moves('ten', [-9], OVER_TEN),
    examples: [sum(12, -9)],
    restsOn: 'ten-pairs',
  },
  {
    id: 'ten-take-8',
    stage: 'ten',
    figure: '−8',
    exercise: moves('ten', [-8], OVER_TEN),
    examples: [sum(11, -8)],
    restsOn: 'ten-pairs',
  },
  {
    id: 'ten-take-7-6',
    stage: 'ten',
    figure: '−7 −6',
    exercise: moves('ten', [-7, -6], OVER_TEN),
    examples: [sum(11, -7), sum(15, -6)],
    restsOn: 'ten-pairs',
  },
  {
    id: 'ten-take-5',
    stage: 'ten',
    figure: '−5',
    exercise: moves('ten', [-5], OVER_TEN),
    examples: [sum(12, -5)],
    restsOn: 'ten-pairs',
  },
  {
    id: 'ten-take-4-3',
    stage: 'ten',
    figure: '−4 −3',
    exercise: moves('ten', [-4, -3], OVER_TEN),
    examples: [sum(12, -4), sum(11, -3)],
    restsOn: 'ten-pairs',
  },
  {
    id: 'ten-take-2-1',
    stage: 'ten',
    figure: '−2 −1',
    exercise: moves('ten', [-2, -1], OVER_TEN),
    examples: [sum(11, -2), sum(10, -1)],
    restsOn: 'ten-pairs',
  },
  {
    id: 'ten-mixed',
    stage: 'ten',
    figure: '±28',
    exercise: moves('ten', either(ADDED), TWO_RODS),
    examples: [sum(14, 28), sum(42, -19)],
    restsOn: 'ten-pairs',
  },
  {
    id: 'hundreds',
    stage: 'ten',
    figure: '+70',
    exercise: moves('ten', either(ADDED), { ...TWO_RODS, rods: [1], from: [10, 189], most: 299 }),
    examples: [sum(41, 72), sum(125, -90)],
    restsOn: 'ten-mixed',
  },

  {
    id: 'combined-add-6-7',
    stage: 'combined',
    figure: '+6 +7',
    exercise: moves('combined', [6, 7], OVER_TEN),
    examples: [sum(5, 6), sum(6, 7)],
    restsOn: 'ten-add-7-6',
  },
  {
    id: 'table-2',
    stage: 'tables',
    figure: '2×',
    exercise: table(2),
    examples: [times(2, 3), times(2, 7)],
    restsOn: 'numbers-10-99',
  },
  {
    id: 'combined-add-8-9',
    stage: 'combined',
    figure: '+8 +9',
    exercise: moves('combined', [8, 9], OVER_TEN),
    examples: [sum(6, 8), sum(5, 9)],
    restsOn: 'ten-add-8',
  },
  {
    id: 'table-5',
    stage: 'tables',
    figure: '5×',
    exercise: table(5),
    examples: [times(5, 3), times(5, 8)],
    restsOn: 'table-2',
  },
  {
    id: 'combined-take-6-7',
    stage: 'combined',
    figure: '−6 −7',
    exercise: moves('combined', [-6, -7], OVER_TEN),
    examples: [sum(14, -6), sum(13, -7)],
    restsOn: 'ten-take-7-6',
  },
  {
    id: 'table-3',
    stage: 'tables',
    figure: '3×',
    exercise: table(3),
    examples: [times(3, 4), times(3, 7)],
    restsOn: 'table-5',
  },
  {
    id: 'combined-take-8-9',
    stage: 'combined',
    figure: '−8 −9',
    exercise: moves('combined', [-8, -9], OVER_TEN),
    examples: [sum(13, -8), sum(14, -9)],
    restsOn: 'ten-take-8',
  },
  {
    id: 'table-4',
    stage: 'tables',
    figure: '4×',
    exercise: table(4),
    examples: [times(4, 3), times(4, 7)],
    restsOn: 'table-3',
  },
  {
    id: 'combined-mixed',
    stage: 'combined',
    figure: '±67',
    exercise: moves('combined', either([6, 7, 8, 9]), { ...TWO_RODS, most: 199 }),
    examples: [sum(16, 27), sum(43, -16)],
    restsOn: 'ten-mixed',
  },
  {
    id: 'table-6',
    stage: 'tables',
    figure: '6×',
    exercise: table(6),
    examples: [times(6, 4), times(6, 7)],
    restsOn: 'table-4',
  },
  {
    id: 'across-50-add',
    stage: 'across50',
    figure: '49+',
    exercise: moves('across50', ADDED, across(50)),
    examples: [sum(49, 1), sum(46, 7)],
    restsOn: 'five-add-2-1',
  },
  {
    id: 'table-7',
    stage: 'tables',
    figure: '7×',
    exercise: table(7),
    examples: [times(7, 3), times(7, 8)],
    restsOn: 'table-6',
  },
  {
    id: 'across-50-take',
    stage: 'across50',
    figure: '50−',
    exercise: moves('across50', TAKEN, across(50)),
    examples: [sum(50, -1), sum(53, -7)],
    restsOn: 'five-take-2-1',
  },
  {
    id: 'table-8',
    stage: 'tables',
    figure: '8×',
    exercise: table(8),
    examples: [times(8, 4), times(8, 7)],
    restsOn: 'table-7',
  },
  {
    id: 'table-9-1',
    stage: 'tables',
    figure: '9× 1×',
    exercise: table(9, 1),
    examples: [times(9, 6), times(1, 7)],
    restsOn: 'table-8',
  },
  {
    id: 'tables-mixed',
    stage: 'tables',
    figure: '9×9',
    exercise: table(...TABLES),
    examples: [times(6, 8), times(8, 6)],
    restsOn: 'table-9-1',
  },

  {
    id: 'starting-rod',
    stage: 'multiplying',
    figure: '30×6',
    exercise: products(['#', '#0', '#00'], ['product:first']),
    examples: [times(3, 6), times(30, 6)],
    restsOn: 'tables-mixed',
  },
  {
    id: 'multiply-2x1',
    stage: 'multiplying',
    figure: '34×6',
    exercise: products(['##'], ['product:later']),
    examples: [times(43, 6)],
    restsOn: 'starting-rod',
  },
  {
    id: 'small-products',
    stage: 'multiplying',
    figure: '06',
    exercise: products(['##'], ['product:small']),
    examples: [times(62, 3), times(27, 3)],
    restsOn: 'multiply-2x1',
  },

  {
    id: 'across-100-add',
    stage: 'bigger',
    figure: '99+',
    exercise: moves('across100', ADDED, across(100)),
    examples: [sum(99, 1), sum(96, 7)],
    restsOn: 'hundreds',
  },
  {
    id: 'across-100-take',
    stage: 'bigger',
    figure: '100−',
    exercise: moves('across100', TAKEN, across(100)),
    examples: [sum(100, -1), sum(103, -7)],
    restsOn: 'across-100-add',
  },
  {
    id: 'three-digits',
    stage: 'bigger',
    figure: '1,000',
    exercise: moves('across100', either(ADDED), { ...across(1000), rods: [0, 1], lengths: [3, 3] }),
    examples: [sum(875, 126), sum(1203, -205)],
    restsOn: 'across-100-take',
  },
  {
    id: 'multiply-3x1',
    stage: 'bigger',
    figure: '307×4',
    exercise: products(['###', '##0', '#0#'], ['product:later']),
    examples: [times(346, 7), times(307, 4)],
    restsOn: 'small-products',
  },

  {
    id: 'tables-backwards',
    stage: 'dividing',
    figure: '42÷6',
    exercise: { kind: 'facts', op: 'div', tables: TABLES.slice(1) },
    examples: [over(12, 3), over(42, 6)],
    restsOn: 'tables-mixed',
  },
  {
    id: 'two-rods-left',
    stage: 'dividing',
    figure: '84÷2',
    exercise: quotients(['LL'], ['quotient:two-left', 'quotient:digit'], {
      by: [2, 4],
      carries: false,
    }),
    examples: [over(84, 2)],
    restsOn: 'tables-backwards',
  },
  {
    id: 'one-rod-left',
    stage: 'dividing',
    figure: '126÷3',
    exercise: quotients(['#L'], ['quotient:one-left'], { carries: false }),
    examples: [over(126, 3)],
    restsOn: 'two-rods-left',
  },
  {
    id: 'remainders',
    stage: 'dividing',
    figure: '72÷3',
    exercise: quotients(['##'], ['quotient:digit'], { carries: true }),
    examples: [over(72, 3), over(138, 6)],
    restsOn: 'one-rod-left',
  },

  {
    id: 'multiply-2x2',
    stage: 'longer',
    figure: '27×43',
    exercise: products(['##'], ['product:later'], { by: [11, 99] }),
    examples: [times(27, 43)],
    restsOn: 'multiply-3x1',
  },
  {
    id: 'long-quotients',
    stage: 'longer',
    figure: '812÷4',
    exercise: quotients(['###', '##0', '#0#'], ['quotient:digit']),
    examples: [over(952, 4), over(812, 4)],
    restsOn: 'remainders',
  },

  {
    id: 'two-digit-divisor',
    stage: 'longDivision',
    figure: '÷21',
    exercise: quotients(['##'], ['quotient:digit'], { by: [21, 99] }),
    examples: [over(672, 21)],
    restsOn: 'remainders',
  },
  {
    id: 'correcting-a-guess',
    stage: 'longDivision',
    figure: '÷27',
    exercise: quotients(['##'], ['quotient:corrected'], { by: [21, 99] }),
    examples: [over(864, 27)],
    restsOn: 'two-digit-divisor',
  },

  {
    id: 'point-in-products',
    stage: 'decimals',
    figure: '×0.4',
    exercise: {
      kind: 'point',
      op: 'mul',
      shapes: [
        ['#.#', '#'],
        ['##', '0.#'],
        ['#.#', '0.#'],
        ['0.##', '0.#'],
        ['##', '0.0#'],
        ['#.#', '0.0#'],
        ['#.#', '#.#'],
        ['##0', '0.00#'],
      ],
    },
    examples: [plain(4.3, '×', 0.6), plain(72, '×', 0.04)],
    restsOn: 'starting-rod',
  },
  {
    id: 'point-in-quotients',
    stage: 'decimals',
    figure: '÷0.4',
    exercise: {
      kind: 'point',
      op: 'div',
      shapes: [
        ['#.#', '#'],
        ['##', '0.#'],
        ['#.#', '0.#'],
        ['0.##', '0.#'],
        ['##', '0.0#'],
        ['#.#', '0.0#'],
        ['0.#', '#.#'],
        ['##', '0.00#'],
      ],
    },
    examples: [plain(1.26, '÷', 0.3), plain(0.084, '÷', 0.004)],
    restsOn: 'point-in-products',
  },
  {
    id: 'rounding',
    stage: 'decimals',
    figure: '≈',
    exercise: {
      kind: 'rounding',
      mul: [
        ['¥###', '0.#'],
        ['0.###', '0.#'],
        ['¥H#', '0.0#'],
      ],
      div: [
        ['¥L#', '0.H'],
        ['0.##', '#'],
      ],
    },
    examples: [yen(2045, '×', 0.7), plain(0.37, '÷', 3)],
    restsOn: 'point-in-quotients',
  },

  {
    id: 'below-zero',
    stage: 'belowZero',
    figure: '−16',
    exercise: { kind: 'below-zero' },
    examples: [sum(37, -63, 10), sum(21, -45, 67)],
    restsOn: 'three-digits',
  },

  {
    id: 'picture-one-rod',
    stage: 'head',
    figure: '7',
    exercise: { kind: 'picture', patterns: ADDED.map(String), shownMs: 1500 },
    examples: [read(7)],
    restsOn: 'numbers-5-9',
  },
  {
    id: 'picture-two-rods',
    stage: 'head',
    figure: '26',
    exercise: { kind: 'picture', patterns: ['#0', 'LL', 'LH', 'HL', 'HH'], shownMs: 2000 },
    examples: [read(26)],
    restsOn: 'numbers-10-99',
  },
  {
    id: 'fading-beads',
    stage: 'head',
    figure: '2+5',
    exercise: { kind: 'fading' },
    examples: [sum(2, 5, -1)],
    restsOn: 'pinch',
  },
  {
    id: 'slow-flash',
    stage: 'head',
    figure: '1, 2, 5',
    exercise: { kind: 'flash', intervalMs: 2000 },
    examples: [sum(1, 2, 5)],
    restsOn: 'pinch',
  },
] as const satisfies readonly Row<string>[];

export type UnitId = (typeof ROWS)[number]['id'];

export interface Unit extends Row<UnitId> {
  /** Its place in the course, from 1. */
  readonly number: number;
  /** The grade that it leads up to. */
  readonly grade: Grade;
}

export const UNITS: readonly Unit[] = ROWS.map((row, index) => ({
  ...row,
  number: index + 1,
  grade: STAGES[row.stage],
}));

export const UNIT_IDS = UNITS.map(({ id }) => id);

const BY_ID = Object.fromEntries(UNITS.map((unit) => [unit.id, unit])) as Record<UnitId, Unit>;

export function unitOf(id: UnitId): Unit {
  return BY_ID[id];
}
