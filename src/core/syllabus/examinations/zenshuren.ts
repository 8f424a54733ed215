import { MINUTE_MS } from '../../number/days';
import type { Grade, Mode } from '../grades';
import { LADDER } from '../ladder';
import type { Paper, PaperTable, Section } from './paper';

const FIRST_EXAMINED: Partial<Record<Mode, Grade>> = {
  mul: 9,
  div: 8,
  mental_mul: 6,
  mental_div: 6,
};
const FIRST_WITH_DECIMALS: Grade = 3;
const FIRST_BELOW_ZERO: Grade = 2;

/** Each subject is a paper of its own. */
function papers(
  grade: Grade,
  rules: Omit<Paper, 'subjects'>,
  sections: readonly (readonly [Mode, Section])[],
): Paper[] {
  return sections
    .filter(([mode]) => grade <= (FIRST_EXAMINED[mode] ?? grade))
    .map(([mode, section]) => ({ ...rules, subjects: [{ mode, points: 1, sections: [section] }] }));
}

/** Modelled on 全珠連, whose sizes are those of the app's own grades. */
export const ZENSHUREN: PaperTable = {
  abacus(grade) {
    const hasDecimals = grade <= FIRST_WITH_DECIMALS;
    const lists = { ...LADDER.mitori[grade], goesBelowZero: grade <= FIRST_BELOW_ZERO };
    return papers(grade, { passScore: 10, limitMs: 7 * MINUTE_MS }, [
      ['mitori', { op: 'list', count: 15, row: lists }],
      ['mul', { op: 'mul', count: 15, row: LADDER.mul[grade], hasDecimals }],
      ['div', { op: 'div', count: 15, row: LADDER.div[grade], hasDecimals }],
    ]);
  },
  mental: (grade) =>
    papers(grade, { passScore: 14, limitMs: 3 * MINUTE_MS }, [
      ['mental_mitori', { op: 'list', count: 20, row: LADDER.mental_mitori[grade] }],
      ['mental_mul', { op: 'mul', count: 20, row: LADDER.mental_mul[grade] }],
      ['mental_div', { op: 'div', count: 20, row: LADDER.mental_div[grade] }],
    ]),
  flash: (grade) =>
    papers(grade, { passScore: 10, answerLimitMs: 10_000 }, [
      ['flash', { op: 'list', count: 15, row: LADDER.flash[grade] }],
    ]),
};
