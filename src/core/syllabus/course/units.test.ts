import { playMoves } from '@test/attempts';

import { examplesOf, problemsOf } from '../../planners/course/items';
import { seededRandom } from '../../number/random';
import { frameOf, isWrittenOut, itemSchema } from '../../session/item';
import { casesOf } from '../../tasks/course/cases';
import { deal } from '../../tasks/course/deal';
import { ownSkills } from '../../tasks/course/exercise';
import { quantityOn } from '../../tasks/quantity';
import { skillsOf, skillsOfPart } from '../../tasks/skills';
import { solve } from '../../tasks/solution';
import { answerOf, roundedFor, writeTask } from '../../tasks/task';
import { gateSubjects, isGatePassed } from './gates';
import { PATH, PATH_UNITS, skillsTaughtBy, unitTeaching } from './path';
import { UNIT_IDS, unitOf, UNITS } from './units';
import { isOnlyInExams } from './views';

/** A unit as a child goes through it: watch, guided, and ten alone in two halves. */
function goThrough(unit, seed) {
  const random = seededRandom(seed);
  const orders = [
    { help: 'guided', count: 3 },
    { help: 'alone', count: 5 },
    { help: 'alone', count: 5, asked: 5 },
  ];
  return orders.reduce(
    (after, order) => [...after, ...problemsOf(unit, { ...order, after }, random)],
    examplesOf(unit, random),
  );
}
const aloneIn = (id, seed = 1) =>
  goThrough(unitOf(id), seed).filter(({ help }) => help === 'alone');

test.each([
  ['numbers', 4],
  ['simple', 4],
  ['five', 8],
  ['ten', 15],
  ['combined', 5],
  ['across50', 2],
  ['tables', 9],
  ['multiplying', 3],
  ['bigger', 4],
  ['dividing', 4],
  ['longer', 2],
  ['longDivision', 2],
  ['decimals', 3],
  ['belowZero', 1],
  ['head', 4],
])('the stage %s keeps its %i units', (stage, count) => {
  expect(UNITS.filter((unit) => unit.stage === stage).length).toBeGreaterThanOrEqual(count);
});

test('ids are unique, the path keeps their order, and a unit rests on an earlier one', () => {
  expect(new Set(UNIT_IDS).size).toBe(UNITS.length);
  expect(PATH.flatMap((stop) => stop.unit?.id ?? [])).toEqual(PATH_UNITS.map(({ id }) => id));
  expect(UNITS.slice(1).filter(({ restsOn, number }) => unitOf(restsOn).number >= number)).toEqual(
    [],
  );
});

test.each(UNITS.map((unit) => [unit.id, unit]))('the problems of %s keep the rules', (_, unit) => {
  const items = goThrough(unit, unit.number);
  const easier = problemsOf(
    unit,
    { help: 'alone', count: 3, level: 'easy', after: items },
    seededRandom(1),
  );
  const taught = skillsTaughtBy(UNITS.slice(0, unit.number));

  [...items, ...easier].forEach((item, at, all) => {
    const { task, input, help } = item;
    expect(itemSchema.safeParse(item).success).toBe(true);
    expect(task).not.toEqual(all[at - 1]?.task);
    if (input.kind === 'choices') {
      expect(new Set(input.choices).size).toBe(3);
      expect(input.choices).toContain(answerOf(task));
    }
    if (!['moves', 'long-work'].includes(unit.exercise.kind)) return;

    const parts = solve(task);
    const needed = parts.slice(Number(task.op !== 'mul')).flatMap(skillsOfPart);
    expect(needed.filter((skill) => !taught.has(skill))).toEqual([]);
    expect(needed.filter((skill) => ownSkills(unit.exercise).includes(skill))).not.toEqual([]);
    expect(Math.max(...parts.map(({ after }) => after.length))).toBeLessThanOrEqual(
      frameOf(item).rodCount,
    );
    expect(input.start).toBeUndefined();
    if (task.op === 'list' && help === 'alone') expect(task.operands.length).toBeGreaterThan(2);
  });

  const uses = casesOf(unit.exercise).map(
    ({ id }) => items.filter(({ caseId }) => caseId === id).length,
  );
  expect(Math.max(...uses) - Math.min(...uses)).toBeLessThanOrEqual(1);
});

test.each([
  ['five-add-4', ['five+4/1', 'five+4/2', 'five+4/3', 'five+4/4']],
  ['five-take-2-1', ['five-2/5', 'five-2/6', 'five-1/5']],
  ['combined-add-8-9', ['combined+8/5', 'combined+8/6', 'combined+9/5']],
])('the cases of %s', (id, cases) => {
  expect(casesOf(unitOf(id).exercise).map((one) => one.id)).toEqual(cases);
});

test.each(UNITS.filter(isOnlyInExams))(
  '$id needs its own skill and no later one, and fits its rods',
  (unit) => {
    const taught = skillsTaughtBy(UNITS.slice(0, unit.number));
    for (const item of [1, 2, 3, 4, 5].flatMap((seed) => goThrough(unit, seed))) {
      const { task, help } = item;
      expect(skillsOf(task).filter((skill) => !taught.has(skill))).toEqual([]);
      expect(skillsOf(task)).toEqual(expect.arrayContaining(ownSkills(unit.exercise)));
      expect(roundedFor(task, quantityOn(task, playMoves(solve(task), frameOf(item))))).toBe(
        answerOf(task),
      );
      expect(isWrittenOut(item)).toBe(help !== 'watch');
    }
  },
);

test('the first divisions leave no remainder between digits, and the next all do', () => {
  const carries = ({
    task: {
      operands: [dividend, divisor],
    },
  }) => Math.floor(dividend / 10) % divisor > 0;
  expect([...aloneIn('two-rods-left'), ...aloneIn('one-rod-left')].some(carries)).toBe(false);
  expect(aloneIn('remainders').every(carries)).toBe(true);
});

test('the first unit clears, sets and reads, and offers no number beyond 4', () => {
  const items = goThrough(UNITS[0], 1).filter(({ help }) => help !== 'watch');
  expect(new Set(items.map(({ task }) => task.op))).toEqual(new Set(['set', 'read']));
  expect(items.find(({ task }) => writeTask(task) === '0').input.start).toMatch(/^[1-4]$/);
  expect(items.flatMap(({ input }) => input.choices ?? []).join('')).toMatch(/^[1-4]+$/);
});

test('the right choice stands in each place about as often', () => {
  const items = problemsOf(
    unitOf('ten-pairs'),
    { help: 'alone', count: 90, after: [] },
    seededRandom(1),
  );
  for (const place of [0, 1, 2])
    expect(
      items.filter(({ task, input }) => input.choices[place] === answerOf(task)).length,
    ).toBeGreaterThan(18);
});

test('the beads fade through the ten', () => {
  expect([...new Set(aloneIn('fading-beads').map(({ input }) => input.fade))]).toEqual([
    'faint',
    'touch',
    'frame',
  ]);
});

test('a row that nothing fits fails, and does not hang', () => {
  const cases = casesOf(unitOf('five-add-4').exercise);
  expect(() => deal(cases, 1, { level: 'full', allowed: new Set() }, [], seededRandom(1))).toThrow(
    RangeError,
  );
});

test.each([
  ['ten+8', 'ten-add-8'],
  ['five-1', 'five-take-2-1'],
  ['direct+4', 'two-digits'],
  ['enter', 'two-digits'],
  ['fact:7x8', 'table-7'],
  ['product:small', 'small-products'],
  ['mitori:8', undefined],
])('%s is practised in %s', (skill, id) => {
  expect(unitTeaching(skill)?.id).toBe(id);
});

test.each([
  [10, ['mitori']],
  [9, ['mitori', 'mul']],
  [8, ['mitori', 'mul', 'div']],
  [1, ['mitori', 'mul', 'div']],
])('the gate of grade %i asks for %j', (grade, modes) => {
  const passes = modes.map((mode) => ({ grade, mode }));
  expect(gateSubjects(grade)).toEqual(passes);
  expect([isGatePassed(grade, passes), isGatePassed(grade, passes.slice(1))]).toEqual([
    true,
    false,
  ]);
});
