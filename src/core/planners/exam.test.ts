import { startOf } from '@test/course';
import { answered, playedOut } from '@test/sample-records';
import { solveExactly } from '@test/solve';

import { NO_HISTORY } from '../../../bench/support/course/school';
import { range } from '../number/counts';
import { divide, isNegative, runningTotals } from '../number/decimal';
import { seededRandom } from '../number/random';
import { handIn } from '../session/answering';
import { mark } from '../session/marking';
import { planSchema } from '../session/plan';
import { isPassed } from '../session/score';
import { restore } from '../session/session';
import { pointsOf } from '../session/subjects';
import { verdictOf } from '../session/verdict';
import { papersOf, SYLLABUSES } from '../syllabus/examinations';
import { project } from '../syllabus/examinations/projection';
import { GRADES, MODES_OF } from '../syllabus/grades';
import { answerOf, writeTask } from '../tasks/task';
import { takeStock } from './course/take-stock';
import { planNext } from './plan-next';
import { planPrinted } from './printed';
import { projectedMarks } from './projected-marks';

const planOf = (wish, seed = 1, record = {}) => planNext(wish, [], record, seededRandom(seed));
const nissho = (grade, discipline = 'abacus') => ({
  kind: 'exam',
  syllabus: 'nissho',
  grade,
  discipline,
});
const tasksOf = ({ items }, op) => items.flatMap(({ task }) => (task.op === op ? task : []));
const linesOf = (task) => (task.op === 'list' ? task.operands : [writeTask(task)]);
const lengthOf = (value) => value.replace(/[-.]/g, '').replace(/^0+/, '').length;
const shapeOf = (task) =>
  [task.op === 'div' ? answerOf(task) : task.operands[0], task.operands[1]].map(lengthOf).join('·');

test.each([
  ['168 × 0.0225', '3.78'],
  ['1,562.9 × 40.9', '63,922.61'],
  ['0.665 × 83,364.7', '55,437.526'],
  ['0.258 × 0.036', '.009'],
  ['¥6,100 × 0.145', '¥885'],
  ['9.5128 ÷ 0.23', '41.36'],
  ['31.0899 ÷ 6.49', '4.790'],
  ['0.0453246 ÷ 0.89169', '0.051'],
  ['0.936 ÷ 0.0048', '195'],
  ['¥2,817 ÷ 0.64', '4402'],
])('%s is marked right as %s', (line, typed) => {
  const [left, sign, right] = line.replace(/[¥,]/g, '').split(' ');
  const isYen = line.includes('¥');
  const task = {
    op: sign === '×' ? 'mul' : 'div',
    operands: [left, right],
    places: isYen ? 0 : 3,
    isYen,
  };
  const item = { task, input: { kind: 'keypad', decimals: true }, help: 'alone' };
  expect(writeTask(task)).toBe(line);
  expect(mark(item, { typed })).toMatchObject({ isCorrect: true, given: solveExactly([line]) });
});

test.each(SYLLABUSES)(
  'every answer of every %s paper agrees with whole-number arithmetic',
  (syllabus) => {
    for (const grade of GRADES) {
      const disciplines = ['mental', ...Array(grade <= 3 ? 12 : 1).fill('abacus')];
      const plans = disciplines.flatMap((discipline, seed) =>
        planPrinted({ syllabus, grade, discipline }, seededRandom(seed)),
      );
      expect(planSchema.parse(JSON.parse(JSON.stringify(plans.at(-1))))).toEqual(plans.at(-1));
      const refused = plans
        .flatMap(({ items }) => items)
        .filter((item) => !mark(item, { typed: solveExactly(linesOf(item.task)) }).isCorrect);
      expect(refused).toEqual([]);
    }
  },
);

test.each([
  [10, 2, 5, 1, ['2·1'], []],
  [8, 2, 8, 2, ['3·1'], ['2·1']],
  [7, 2, 10, 3, ['2·2'], ['3·1']],
  [5, 4, 10, 4, ['2·4', '3·3', '4·2'], ['2·3', '3·2']],
  [3, 6, 10, 4, ['3·4', '4·3', '5·2'], ['2·4', '3·3', '4·2']],
  [2, 8, 10, 4, ['4·5', '5·4', '6·3'], ['3·5', '4·4', '5·3']],
  [1, 10, 10, 4, ['5·6', '6·5', '7·4'], ['4·6', '5·5', '6·4']],
])(
  'a Nissho grade %d paper has %d digits × %d terms, %d minus, %j and %j',
  (grade, digits, terms, minus, mul, div) => {
    for (const seed of range(1, 5)) {
      const plan = planOf(nissho(grade), seed);
      const lists = tasksOf(plan, 'list').map(({ operands }) => operands);
      expect(lists.map((list) => list.map(lengthOf))).toEqual(
        Array(10).fill(Array(terms).fill(digits)),
      );
      expect(lists.map((list) => list.slice(2, -1).filter(isNegative).length)).toEqual([
        0,
        0,
        minus,
        0,
        minus,
        0,
        minus,
        0,
        minus,
        0,
      ]);
      expect(lists.filter((list) => runningTotals(list).some(isNegative))).toHaveLength(
        Number(grade <= 2),
      );
      const shapes = ['mul', 'div'].map((op) =>
        [...new Set(tasksOf(plan, op).map(shapeOf))].sort(),
      );
      expect(shapes).toEqual([mul, div]);
    }
  },
);

test('a decimal subject is plain and then yen, half with a point, and a quarter of ÷ rounded', () => {
  const papers = range(1, 10).map((seed) => tasksOf(planOf(nissho(3), seed), 'div'));
  const shareOf = (holds) => papers.flat().filter(holds).length / papers.flat().length;
  expect(papers[0].map(({ places }) => places)).toEqual([
    ...Array(10).fill(3),
    ...Array(10).fill(0),
  ]);
  expect(shareOf(({ isYen, operands }) => isYen && !operands[0].includes('.'))).toBe(0.5);
  expect(shareOf(({ operands }) => operands.join().includes('.'))).toBeCloseTo(0.5, 1);
  expect(shareOf((task) => divide(...task.operands) !== answerOf(task))).toBeCloseTo(0.25, 1);
});

test.each([
  [4, ['beads', 'beads', 'beads']],
  [3, ['beads', 'keypad', 'keypad']],
  [2, ['keypad', 'keypad', 'keypad']],
])('at grade %d lists, × and ÷ are answered on %j', (grade, kinds) => {
  const inputs = planOf(nissho(grade)).items.map(({ task, input }) => `${task.op} ${input.kind}`);
  expect([...new Set(inputs)]).toEqual(
    ['list', 'mul', 'div'].map((op, at) => `${op} ${kinds[at]}`),
  );
});

test.each([
  ['the lists and 28 others', 0, 38, 240, 'passed'],
  ['the lists and 27 others', 0, 37, 235, 'nearly'],
  ['40, but no list', 10, 50, 200, 'some'],
  ['nothing', 0, 0, 0, 'none'],
])('a Nissho grade 3 paper with %s right', (_, from, to, earned, verdict) => {
  const plan = planOf(nissho(3));
  const worked = plan.items.reduce(
    (before, _, at) => answered(before, at >= from && at < to),
    restore(plan),
  );
  const paper = handIn(worked, 'finished');
  expect([pointsOf(paper), verdictOf(paper)]).toEqual([{ earned, most: 300 }, verdict]);
});

test('a paper stored without subjects still passes by its count of right answers', () => {
  const { policy, ...plan } = planOf({ ...nissho(8), syllabus: 'zenshuren' });
  const stored = planSchema.parse({ ...plan, policy: { ...policy, subjects: undefined } });
  expect([9, 10].map((right) => isPassed(playedOut(stored, right)))).toEqual([false, true]);
});

describe('projected marks', () => {
  test.each([
    ['zenshuren', { mitori: [0.8, 28] }, [12, 15, 10]],
    ['zenshuren', { mitori: [1, 42] }, [10, 15, 10]],
    ['nissho', { mul: [0.9, 60] }, [45, 100, 80]],
    // Time saved on the lists goes to the other subjects.
    ['nissho', { mitori: [1, 20], mul: [1, 40], div: [0.5, 40] }, [250, 300, 240]],
  ])('%s grade 3, at %j right and seconds', (syllabus, paces, expected) => {
    const [paper] = papersOf({ syllabus, grade: 3, discipline: 'abacus' });
    const { points, fullMarks, passScore } = project(
      paper,
      (mode) => paces[mode] && { accuracy: paces[mode][0], msEach: 1000 * paces[mode][1] },
    );
    expect([points, fullMarks, passScore]).toEqual(expected);
  });

  test('round a subject’s share of the pass mark up', () => {
    const [paper] = papersOf(nissho(3));
    const paceOf = (mode) => (mode === 'mul' ? { accuracy: 1, msEach: 1000 } : undefined);
    expect(project({ ...paper, passScore: 200 }, paceOf).passScore).toBe(67);
  });

  test('follow a whole practice of one subject, and not a retry or half of one', () => {
    const session = playedOut(
      planOf({ kind: 'subject', syllabus: 'nissho', grade: 9, mode: 'mental_mitori' }),
      7,
    );
    expect(session.plan.items.map(({ task }) => task.operands.length).join('')).toBe('3334445555');
    expect(projectedMarks(session)).toMatchObject({
      points: 350,
      passScore: 300,
      examMsEach: 14_400,
    });
    expect(projectedMarks({ ...session, ending: 'quit' })).toBeUndefined();
    expect(projectedMarks({ ...session, plan: { ...session.plan, retryOf: 'a' } })).toBeUndefined();
  });
});

describe('Today', () => {
  /** The learner started at the first of the grades, and has passed them all. */
  function rehearsed(grades, hasPro) {
    const passes = grades.flatMap((grade) => MODES_OF.abacus.map((mode) => ({ grade, mode })));
    const history = { ...NO_HISTORY, start: startOf(grades[0]), passes };
    return range(1, 6).flatMap((day) => {
      const course = { ...takeStock(history, `2026-03-0${day}`, hasPro, 'nissho'), due: [] };
      const { source } = planOf({ kind: 'extra' }, day, { course });
      return source.kind === 'subject' ? `${source.syllabus} ${source.grade} ${source.mode}` : [];
    });
  }

  test('rehearses the learner’s own paper every other day, one subject after another', () => {
    expect(rehearsed([6], true).sort()).toEqual([
      'nissho 6 div',
      'nissho 6 mitori',
      'nissho 6 mul',
    ]);
  });

  test('rehearses no decimals before their units are taught', () => {
    expect(rehearsed([4, 3], true).sort()).toEqual([
      'nissho 4 div',
      'nissho 4 mitori',
      'nissho 4 mul',
    ]);
  });

  test('rehearses none before grade 6, or once Pro has lapsed', () => {
    expect([...rehearsed([7], true), ...rehearsed([6], false)]).toEqual([]);
  });
});
