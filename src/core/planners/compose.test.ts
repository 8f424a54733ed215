import fc from 'fast-check';

import { composeTasks } from './compose';
import { disciplineOf, GRADES, MODES, rodCountOf } from '../syllabus/grades';
import { LADDER } from '../syllabus/ladder';
import { quotientRod } from '../session/marking';
import { termSteps } from '../soroban/moves';
import { answerOf } from '../tasks/task';
import { runningTotals } from '../number/decimal';
import { sum } from '../number/counts';
import { seededRandom } from '../number/random';

const rows = MODES.flatMap((mode) =>
  GRADES.map((grade) => ({ mode, grade, row: LADDER[mode][grade] })),
);
const listRows = rows.filter(({ row }) => 'terms' in row);
const productRows = rows.filter(({ row }) => 'shapes' in row);

const session = (grade, mode, seed, count = 10) =>
  composeTasks(grade, mode, count, seededRandom(seed));
const forSeeds = (check) => fc.assert(fc.property(fc.integer(), check), { seed: 1, numRuns: 12 });
const sessions = (grade, mode, count) =>
  Array.from({ length: count }, (_, seed) => session(grade, mode, seed)).flat();
const factorsOf = (problem) =>
  (problem.op === 'div' ? [answerOf(problem), problem.operands[1]] : problem.operands).map(Number);
const digitCount = (number) => String(Math.abs(number)).length;
const techniquesOf = ({ operands }) =>
  operands.flatMap((term, index) =>
    termSteps(runningTotals(operands)[index - 1] ?? '0', term).map((step) => step.technique),
  );

test.each(rows)(
  '$mode $grade: a seed gives one set of distinct problems that fit the rods',
  ({ mode, grade }) => {
    const count = disciplineOf(mode) === 'mental' ? 20 : 15;
    forSeeds((seed) => {
      const problems = session(grade, mode, seed, count);
      expect(session(grade, mode, seed, count)).toEqual(problems);
      expect(new Set(problems.map(({ operands }) => operands.join())).size).toBe(count);
      const widest = Math.max(
        ...problems.map((problem) => digitCount(answerOf(problem)) + (quotientRod(problem) ?? 0)),
      );
      expect(widest).toBeLessThanOrEqual(rodCountOf(grade));
    });
  },
);

test.each(listRows)('$mode $grade: lists have the shape of their row', ({ mode, grade, row }) => {
  forSeeds((seed) => {
    const lists = session(grade, mode, seed).map(({ operands }) => operands.map(Number));
    for (const terms of lists) {
      const lengths = terms.map(digitCount);
      expect(terms).toHaveLength(row.terms);
      expect(Math.min(...lengths)).toBeGreaterThanOrEqual(row.digitsMin);
      expect(Math.max(...lengths)).toBeLessThanOrEqual(row.digitsMax);
      expect(sum(lengths)).toBe(row.totalDigits ?? row.terms * row.digitsMin);
      expect(
        terms.filter((term, index) => term === 0 || Math.abs(term) === Math.abs(terms[index + 1])),
      ).toEqual([]);
      expect(terms[0]).toBeGreaterThan(0);
      expect(Math.min(...runningTotals(terms))).toBeGreaterThanOrEqual(0);
      expect(digitCount(Math.max(...runningTotals(terms)))).toBeLessThanOrEqual(rodCountOf(grade));
      expect(sum(terms)).toBeGreaterThan(0);
    }
    const minusCounts = lists
      .map((terms) => terms.filter((term) => term < 0).length)
      .filter(Boolean);
    expect(minusCounts).toEqual(row.minusTerms ? Array(4).fill(row.minusTerms) : []);
  });
});

test.each(productRows)(
  '$mode $grade: every shape is used, and no number is trivial',
  ({ mode, grade, row }) => {
    const [least, most] = row.singleDigit ?? [2, 9];
    forSeeds((seed) => {
      const problems = session(grade, mode, seed);
      const pairs = problems.map(factorsOf);
      expect(new Set(pairs.map((pair) => pair.map(digitCount).join()))).toEqual(
        new Set(row.shapes.map(String)),
      );
      expect(
        pairs.flat().filter((number) => !Number.isInteger(number) || /^10*$/.test(number)),
      ).toEqual([]);
      expect(pairs.filter(([, right]) => right < 10 && (right < least || right > most))).toEqual(
        [],
      );
      expect(
        problems.filter((problem) => problem.op === 'div' && answerOf(problem) % 100 === 0),
      ).toEqual([]);
    });
  },
);

test.each([
  [10, ['direct', 'five', 'ten']],
  [9, ['direct', 'five', 'ten', 'combined', 'across50']],
  [8, ['direct', 'five', 'ten', 'combined', 'across50', 'across100']],
])('abacus lists at grade %d use exactly %j', (grade, techniques) => {
  expect(new Set(sessions(grade, 'mitori', 30).flatMap(techniquesOf))).toEqual(new Set(techniques));
});

const evenlyDealt = rows.filter(
  ({ mode, grade, row }) =>
    !(mode === 'mitori' && grade > 8) && (row.digitsMax ?? Math.max(...row.shapes.flat())) > 1,
);

test.each(evenlyDealt)(
  '$mode $grade: non-leading digits are even in the long run',
  ({ mode, grade }) => {
    const digits = sessions(grade, mode, 100)
      .flatMap(factorsOf)
      .flatMap((number) => [...String(Math.abs(number)).slice(1)]);
    const shares = [...'0123456789'].map(
      (digit) => digits.filter((dealt) => dealt === digit).length / digits.length,
    );
    expect(Math.min(...shares)).toBeGreaterThan(0.07);
    expect(Math.max(...shares)).toBeLessThan(0.13);
  },
);
