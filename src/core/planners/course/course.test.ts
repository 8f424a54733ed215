import { playPlan, startOf } from '@test/course';

import { dateOf, NO_HISTORY, withSession } from '../../../../bench/support/course/school';
import { seededRandom } from '../../number/random';
import { planSchema } from '../../session/plan';
import { restore } from '../../session/session';
import { isLaterThan, TECHNIQUES } from '../../soroban/moves';
import { gateSubjects } from '../../syllabus/course/gates';
import { HEAD_UNITS, PATH_UNITS } from '../../syllabus/course/path';
import { unitOf } from '../../syllabus/course/units';
import { skillsOf, techniqueOf } from '../../tasks/skills';
import { writeTask } from '../../tasks/task';
import { needsPro } from '../locks';
import { planNext } from '../plan-next';
import { factMap } from './facts';
import { judge } from './judge';
import { spentMs } from './pace';
import { placedStart } from './placement';
import { startAt, startFromRecords, stopAimedAt } from './start';
import { keyOf, stonesOf } from './stones';
import { takeStock } from './take-stock';
import { nextStep } from './unit';

const TODAY = { kind: 'today' };
const PLUS_4 = { kind: 'unit', unit: 'five-add-4' };

/** A learner whose answers are scripted. */
function learner(changes = {}, hasPro = true) {
  const random = seededRandom(7);
  const child = {
    history: { ...NO_HISTORY, ...changes },
    day: 1,
    record: () => takeStock(child.history, dateOf(child.day), hasPro),
    plan: (wish = TODAY, earlier = []) =>
      planNext(wish, earlier, { course: child.record() }, random),
    follow(wish, how?, msEach?) {
      const chain = [];
      for (let plan = child.plan(wish); plan; plan = child.plan(wish, chain)) {
        const session = playPlan(planSchema.parse(plan), how, msEach);
        chain.push({ ...session, round: judge(session, child.history.rounds, dateOf(child.day)) });
        child.history = withSession(child.history, chain.at(-1), dateOf(child.day));
      }
      return chain;
    },
    /** Does the day's first plan alone. */
    begin(how?) {
      const round = judge(playPlan(child.plan(), how), child.history.rounds, dateOf(child.day));
      child.history = { ...child.history, rounds: [...child.history.rounds, round] };
      return round;
    },
  };
  return child;
}

const inTurn =
  (...hows) =>
  () =>
    hows.shift() ?? 'right';
const stepsOf = (chain) => chain.map(({ round }) => `${round.step} ${round.verdict}`);
const slip = (skill) => ({ skill, tries: 1, slips: 1, doubts: 0, activeMs: 0 });
const right = (skill, activeMs) => ({ skill, tries: 1, slips: 0, doubts: 0, activeMs });
const worked = (subject, correct, msEach = 15_000, day = 0) => ({
  ...subject,
  correct,
  answered: 10,
  activeMs: 10 * msEach,
  localDate: dateOf(day),
});
const gatesPassed = (...grades) => grades.flatMap(gateSubjects);
const afterNewWork = (child) => [
  playPlan({ ...child.plan(PLUS_4), dayPart: 'new' }, undefined, 135_000),
];

describe('a unit', () => {
  test('is watched, guided three times and done ten times alone, and one mistake passes', () => {
    const chain = learner().follow(PLUS_4, inTurn('wrong'));
    expect(chain.flatMap(({ plan }) => plan.items.map(({ help }) => help[0])).join('')).toBe(
      'wgggaaaaaaaaaa',
    );
    expect(stepsOf(chain)).toEqual(['teach taught', 'alone open', 'alone passed']);
  });

  test('brings the example and easier work after two mistakes, and a fresh ten', () => {
    const chain = learner().follow(PLUS_4, inTurn('wrong', 'wrong'));
    expect(stepsOf(chain).slice(1)).toEqual([
      'alone missed',
      'easier taught',
      'alone open',
      'alone passed',
    ]);
    expect(chain[2].plan.items[0]).toEqual(chain[0].plan.items[0]);
  });

  test('goes back to the unit that it rests on after a second miss, and stops there', () => {
    const chain = learner().follow(PLUS_4, () => 'wrong');
    expect(chain.map(({ round }) => round.step)).toEqual([
      'teach',
      'alone',
      'easier',
      'alone',
      'review',
    ]);
    expect(chain[4].round.unit).toBe('five-pairs');
  });

  test('gives no credit for totals, and asks the child to show those very sums', () => {
    const [, totals, show] = learner().follow({ kind: 'unit', unit: 'ten-add-9' }, () => 'total');
    expect(totals.attempts.every(({ isCorrect }) => isCorrect)).toBe(true);
    expect(totals.round).toMatchObject({ verdict: 'unseen', credited: 0 });
    expect(show.plan.items.slice(1)).toEqual(
      totals.plan.items.slice(0, 3).map((item) => ({ ...item, help: 'guided', isToShow: true })),
    );
  });

  test('is learnt only when a later day agrees', () => {
    const child = learner();
    child.follow(PLUS_4);
    expect(child.follow(PLUS_4).at(-1).round.verdict).toBe('passed');
    child.day = 2;
    expect(child.begin(inTurn('wrong'))).toMatchObject({
      unit: 'five-add-4',
      step: 'review',
      verdict: 'shaky',
    });
    child.day = 5;
    expect(child.begin().verdict).toBe('learnt');
  });

  test('is not learnt by one lucky pass and one lucky review after many misses', () => {
    const child = learner();
    child.follow(PLUS_4, () => 'wrong');
    child.follow(PLUS_4);
    child.history.skills = [];
    child.day = 2;
    expect(child.begin()).toMatchObject({ unit: 'five-add-4', verdict: 'passed' });
  });

  test.each([
    [3, 'learnt'],
    [4, 'passed'],
  ])('with %i misses in its last thirty answers is %s by a clean review', (misses, verdict) => {
    const child = learner();
    child.follow(PLUS_4);
    const { rounds } = child.history;
    const struggle = { ...rounds.at(-1), verdict: 'missed', asked: 16, credited: 16 - misses };
    child.history = { ...child.history, rounds: [struggle, ...rounds] };
    child.day = 2;
    expect(child.begin()).toMatchObject({ step: 'review', credited: 4, verdict });
  });

  test.each([
    [3, 'alone'],
    [4, 'teach'],
  ])('that was left halfway goes on after %i days with the step %s', (days, step) => {
    const child = learner({ start: startOf('five-add-4') });
    child.begin();
    child.day += days;
    expect(child.plan().source).toEqual({ ...PLUS_4, step });
  });

  test('that keeps being missed is put aside for the next day too', () => {
    const child = learner();
    const stepOn = (day) => {
      child.day = day;
      return nextStep(unitOf('five-add-4'), child.record())?.step;
    };
    child.follow(PLUS_4, () => 'wrong');
    expect([1, 2].map(stepOn)).toEqual([undefined, 'teach']);
    child.follow(PLUS_4, () => 'wrong');
    expect([3, 4].map(stepOn)).toEqual([undefined, 'teach']);
  });

  test('waits no more than three days for a review until it is learnt', () => {
    const review = { unit: 'five-add-4', step: 'review', verdict: 'passed' };
    const rounds = [1, 2, 5].map((day) => ({ ...review, localDate: dateOf(day) }));
    const history = { ...NO_HISTORY, passed: ['five-add-4'], rounds };
    expect([7, 8].map((day) => takeStock(history, dateOf(day), true).due)).toEqual([
      [],
      ['five-add-4'],
    ]);
  });

  test('is still reviewed after the date has been set back between two of its rounds', () => {
    const child = learner();
    for (child.day of [9, 1]) child.follow(PLUS_4);
    child.day = 30;
    expect(child.record().due).toEqual(['five-add-4']);
  });

  test('comes up for review at longer and longer intervals', () => {
    const child = learner({ learnt: ['five-pairs'] });
    child.follow({ kind: 'unit', unit: 'five-pairs' });
    const days = [1];
    for (child.day = 2; child.day < 250; child.day++) {
      if (child.record().due.length > 0 && child.begin()) days.push(child.day);
    }
    const gaps = days.slice(1).map((day, at) => day - days[at]);
    expect(gaps.length).toBeGreaterThan(2);
    gaps.slice(1).forEach((gap, at) => expect(gap).toBeGreaterThan(2 * gaps[at]));
  });
});

describe('the views', () => {
  test.each(TECHNIQUES)('the %s drill has ten sums that need it and nothing later', (technique) => {
    const { items } = learner().plan({ kind: 'drill', technique });
    expect(items).toHaveLength(10);
    for (const { task } of items) {
      const needed = skillsOf(task).flatMap((skill) => techniqueOf(skill) ?? []);
      expect(needed).toContain(technique);
      expect(needed.filter((one) => isLaterThan(one, technique))).toEqual([]);
    }
  });

  test.each([
    ['mul', ['30 × 6', '62 × 3', '27 × 43']],
    ['div', ['84 ÷ 2', '126 ÷ 3', '864 ÷ 27']],
  ])('the %s lesson is wholly free, and shows %j', (lesson, examples) => {
    const plans = learner({}, false)
      .follow({ kind: 'lesson', lesson })
      .map(({ plan }) => plan);
    expect(plans.filter(({ source }) => needsPro(source))).toEqual([]);
    expect(plans.flatMap(({ items }) => items.map(({ task }) => writeTask(task)))).toEqual(
      expect.arrayContaining(examples),
    );
  });
});

describe('Today', () => {
  test('goes review, new, head in about ten minutes, with no clock', () => {
    const child = learner();
    child.follow(TODAY);
    child.day = 2;
    const day = child.follow(TODAY);
    expect([...new Set(day.map(({ plan }) => plan.dayPart))]).toEqual(['review', 'new', 'head']);
    expect(Math.abs(spentMs(day) / 60_000 - 10)).toBeLessThan(3);
    for (const { plan } of day) expect(plan.policy).toEqual({ marks: 'each', order: 'fixed' });
    const before = child.history.passed.length;
    child.follow({ kind: 'extra' });
    expect(child.history.passed.length).toBeGreaterThan(before);
  });

  test('opens on the very move that has been slipping, but not on one that is untaught', () => {
    const skills = ['combined+7', 'combined+7', 'ten+6', 'ten+6'].map(slip);
    const { source, items } = learner({ start: startOf('ten-mixed'), skills }).plan();
    expect(source).toEqual({ kind: 'unit', unit: 'ten-add-7-6', step: 'review' });
    expect(items.map(({ help }) => help[0]).join('')).toBe('wgaaaa');
    for (const { task } of items) expect(skillsOf(task)).toContain('ten+6');
  });

  const DECIMALS = ['point-in-products', 'point-in-quotients', 'rounding'];
  test.each([
    [4, 'passes', []],
    [3, 'passes', DECIMALS],
    [2, 'passes', [...DECIMALS, 'below-zero']],
    [4, 'a parent', []],
    [3, 'a parent', DECIMALS],
    [2, 'a parent', [...DECIMALS, 'below-zero']],
    [1, 'a parent', [...DECIMALS, 'below-zero']],
  ])('before grade %i, reached through %s, teaches %j', (grade, way, units) => {
    const passes = way === 'passes' ? gatesPassed(grade + 1) : [];
    const start =
      way === 'passes' ? startFromRecords({ ...NO_HISTORY, passes }, []) : startOf(grade);
    const child = learner({ passes, start });
    const plans = [];
    for (; !plans.some(({ source }) => source.grade === grade) && child.day < 20; child.day++)
      plans.push(...child.follow(TODAY).map(({ plan }) => plan));
    const first = plans.findIndex(({ source }) => source.grade === grade);
    const taught = plans
      .slice(0, first)
      .filter(({ source, dayPart }) => source.step === 'teach' && dayPart === 'new');
    expect([first >= 0, taught.map(({ source }) => source.unit)]).toEqual([true, units]);
  });

  test.each([
    [true, 'rounding'],
    [false, undefined],
  ])('goes back over rounding that slips only while there is Pro: %s', (hasPro, unit) => {
    const skills = ['rounding', 'rounding'].map(slip);
    expect(learner({ start: startOf('below-zero'), skills }, hasPro).plan().source.unit).toBe(unit);
  });

  test('turns to the tables when a unit of sums is put aside', () => {
    const day = learner({ start: startOf('combined-add-6-7') }).follow(TODAY, ({ source }) =>
      source.unit === 'combined-add-6-7' ? 'wrong' : 'right',
    );
    const units = [...new Set(day.map(({ plan }) => plan.source.unit))];
    expect(units.slice(0, 3)).toEqual(['combined-add-6-7', 'ten-add-7-6', 'table-2']);
    expect(units).not.toContain('combined-add-8-9');
  });

  test('warms up at a gate, and then passes it with an ordinary session', () => {
    const child = learner({ start: startOf(10) });
    const [warmUp, whole, next] = child.follow(TODAY).map(({ plan }) => plan);
    expect([warmUp.items.length, warmUp.policy.earns]).toEqual([4, undefined]);
    expect(whole.items).toHaveLength(10);
    expect(child.history.passes).toMatchObject(gateSubjects(10));
    expect(next.source.unit).toBe('combined-add-6-7');
  });

  test('is not blocked by a gate that went badly, and tries it again two days later', () => {
    const child = learner({ start: startOf(10), work: [worked(gateSubjects(10)[0], 5)] });
    expect(child.plan().source.unit).toBe('combined-add-6-7');
    child.day = 2;
    expect(child.plan().source).toMatchObject({ kind: 'graded', grade: 10 });
  });

  describe('after the units', () => {
    const skills = factMap([]).flatMap(({ skill }) => [right(skill, 2000), right(skill, 2000)]);
    const at = (grade, changes, hasPro?) =>
      learner({ start: startOf(grade), skills, ...changes }, hasPro).plan();
    const [lists, times, shares] = gateSubjects(5);

    test('practises the weakest subject, a grade lower after a wall', () => {
      const work = (correct) => [worked(lists, 6), worked(times, correct), worked(shares, 6)];
      expect(at(5, { work: work(5) }).source).toMatchObject(times);
      expect(at(5, { work: work(2) }).source).toMatchObject({ mode: 'mul', grade: 6 });
    });

    test('lets a slow child sit a whole session, though not twice in a fortnight', () => {
      const passes = [times, shares];
      expect(at(5, { passes, work: [worked(lists, 8, 90_000, -20)] }).items).toHaveLength(10);
      expect(at(5, { passes, work: [worked(lists, 8, 90_000, -2)] }).policy.earns).toBeUndefined();
    });

    test('keeps to grade 7 without Pro, and stays at grade 1 at the end', () => {
      expect(at(5, { passes: gatesPassed(7, 6) }, false).source.grade).toBe(7);
      const passed = PATH_UNITS.map(({ id }) => id);
      expect(at(1, { passed, passes: gatesPassed(1) }).source.grade).toBe(1);
    });

    test('brings back a fact that slipped in a real problem', () => {
      const plan = at(5, { skills: [slip('fact:7x8'), ...skills] });
      expect(plan.items.map(({ task }) => writeTask(task))).toEqual(['7 × 8']);
    });
  });

  describe('in the head', () => {
    function headPlan(at, changes = {}, done = HEAD_UNITS) {
      const { known, grade } = startOf(at);
      const child = learner({
        start: { known: [...known, ...done.map(({ id }) => id)], grade },
        ...changes,
      });
      return child.plan(TODAY, afterNewWork(child));
    }

    test('waits until there is something to picture', () => {
      expect(headPlan('numbers-5-9', {}, [])).toBeUndefined();
      expect(headPlan('numbers-10-99', {}, []).source.unit).toBe('picture-one-rod');
    });

    test('uses only moves that are solid on the beads', () => {
      const passed = PATH_UNITS.filter(({ stage }) => stage === 'five').map(({ id }) => id);
      const { source, items } = headPlan('five-pairs', { passed }, HEAD_UNITS.slice(0, 2));
      expect(source.unit).toBe('fading-beads');
      expect(items.flatMap(({ task }) => skillsOf(task)).join()).not.toMatch(/five|ten[+-]/);
    });

    test('turns to the mental grades, but not while one of their moves is slipping', () => {
      expect(headPlan('table-8').source).toMatchObject({ mode: 'mental_mitori', grade: 10 });
      expect(headPlan('table-8', { skills: [slip('five+3'), slip('five+3')] }).source.kind).toBe(
        'unit',
      );
    });
  });
});

test.each([
  ['unmet', []],
  ['slow', [right('fact:7x8', 2000), right('fact:7x8', 6000)]],
  ['quick', [right('fact:7x8', 2000), right('fact:7x8', 3000), slip('fact:7x8')]],
  ['slipped', [right('fact:7x8', 2000), slip('fact:7x8'), right('fact:7x8', 2000)]],
])('the map of 81 facts calls one %s', (state, skills) => {
  const map = factMap(skills);
  expect(map).toHaveLength(81);
  expect(map.find(({ left, right }) => left === 7 && right === 8).state).toBe(state);
});

describe('the starting point', () => {
  const hereOf = (changes) => {
    const stone = stonesOf({ ...NO_HISTORY, ...changes }, false).find(({ isHere }) => isHere);
    return stone.unit?.id ?? keyOf(stone);
  };
  const solid = (...moves) => moves.flatMap((move) => Array(15).fill(right(move, 2000)));

  test.each([
    ['a pass in grade 10 lists', gatesPassed(10), [], 'combined-add-6-7'],
    [
      'lists at grade 5, but no multiplying',
      [...gatesPassed(10), { grade: 5, mode: 'mitori' }],
      [],
      'table-2',
    ],
    ['all of grade 8', gatesPassed(8), [], 'multiply-2x2'],
    ['sound drills of the first two techniques', [], solid('direct+1', 'five+4'), 'ten-pairs'],
  ])('follows from %s', (_, passes, skills, here) => {
    expect(hereOf({ passes, start: startFromRecords({ ...NO_HISTORY, passes }, skills) })).toBe(
      here,
    );
  });

  test('is asked for when the records show nothing known', () => {
    expect(startFromRecords(NO_HISTORY, [slip('direct+1'), ...solid('ten+9')])).toBeUndefined();
  });

  test.each(['five-add-3', 'table-7', 8])('is where a parent puts it: %s', (at) => {
    expect(hereOf({ start: startOf(at) })).toBe(at === 8 ? 'gate-8' : at);
  });

  test('stays at the grade that a parent chose, and repeats no decimals that were passed', () => {
    const [gate, place] = [
      { kind: 'gate', grade: 2 },
      { ...NO_HISTORY, finished: ['rounding'] },
    ];
    const start = startAt(gate, place);
    expect(start.known).toContain('rounding');
    expect(stopAimedAt({ ...place, start }, true)).toEqual(gate);
  });

  test.each(['numbers-1-4', 'ten-add-5', 'two-rods-left'])(
    'is found by the check for a child at %s',
    (id) => {
      const how = ({ source }) =>
        unitOf(source.unit).number < unitOf(id).number ? 'right' : 'wrong';
      const chain = learner().follow({ kind: 'placement' }, how);
      expect(placedStart(chain).known).toEqual(startOf(id).known);
      expect(spentMs(chain)).toBeLessThan(5 * 60_000);
    },
  );

  test('is no further than the first sums for a child who sets only totals', () => {
    const { known } = placedStart(learner().follow({ kind: 'placement' }, () => 'total'));
    expect(known).not.toContain('five-add-4');
    expect(known).toContain('table-2');
  });

  test('takes no account of a problem that was left', () => {
    const left = { ...restore(learner().plan({ kind: 'placement' })), ending: 'quit' };
    expect(placedStart([left])).toEqual(placedStart([]));
  });
});
