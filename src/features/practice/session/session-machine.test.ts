import { examWish, gradedWish } from '@test/sample-records';
import { createActor } from 'xstate';

import { seededRandom } from '@/core/number/random';
import { planNext } from '@/core/planners/plan-next';
import { planPrinted } from '@/core/planners/printed';
import { isTimed } from '@/core/session/plan';
import { isPassed, scoreOf } from '@/core/session/score';
import { draftOf, itemOf, restore, workOf } from '@/core/session/session';
import { timeLeftMs } from '@/core/session/timing';
import { lastValueOf } from '@/core/soroban/trace';
import { answerOf } from '@/core/tasks/task';
import { now } from '@/platform/clock';

import { sessionMachine } from './session-machine';
import { viewOf } from './session-view';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const MINUTE = 60_000;
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const setClock = (byMs) => jest.setSystemTime(Date.now() + byMs);
const planOf = (wish) => planNext(wish, [], {}, seededRandom(1));

function run(session, isInForeground = true) {
  const store = { session, gate: undefined };
  const save = async (changed) => {
    await store.gate;
    store.session = changed;
  };
  const input = { session, save, now, random: seededRandom(2), isInForeground };
  const actor = createActor(sessionMachine, { input }).start();
  const current = () => actor.getSnapshot().context.session;
  const task = () => workOf(current()).freshTask ?? itemOf(current()).task;
  const send = (...types) => types.forEach((type) => actor.send({ type }));

  function enter(offBy = 0) {
    const value = String(Number(answerOf(task())) + offBy);
    actor.send({ type: 'MOVE_BEADS', index: current().index, change: { value } });
    actor.send({ type: 'TYPE', change: () => value });
    return value;
  }

  return {
    store,
    current,
    task,
    send,
    enter,
    type: (text) => actor.send({ type: 'TYPE', change: () => text }),
    goTo: (index) => actor.send({ type: 'GO_TO', index }),
    hasQuit: () => actor.getSnapshot().context.hasQuit === true,
    view: () => viewOf(actor.getSnapshot()),
    /** A second for each. */
    async play(offsets) {
      for (const offBy of offsets) {
        send('LAST_TERM');
        enter(offBy);
        send('CHECK');
        await wait(1000);
        send('NEXT');
      }
    },
    async goAway(ms) {
      send('BACKGROUND');
      setClock(ms);
      send('FOREGROUND');
      await wait(0);
    },
    /** Goes on from what was stored, that much later. */
    async kill(ms) {
      actor.stop();
      setClock(ms);
      const { plan, attempts } = store.session;
      const next = run(restore(plan, attempts.filter(Boolean), draftOf(store.session)));
      await wait(0);
      return next;
    },
  };
}

const start = (wish) => run(restore(planOf(wish)));

test('an answer is written before it is marked, and no late key changes it', async () => {
  const session = start(gradedWish('mental_mul'));
  let finishWriting;
  session.store.gate = new Promise((resolve) => (finishWriting = resolve));
  const given = session.enter();
  session.send('CHECK');
  session.enter(1);
  await wait(1000);
  expect(session.view().phase).toBe('writing');
  finishWriting();
  await wait(0);
  session.enter(2);
  expect(session.view()).toMatchObject({ phase: 'ringed', typed: given });
  expect(session.store.session.attempts[0]).toMatchObject({ given, isCorrect: true });
});

test('Check with no answer, a repeated answer and a repeated Next do nothing', async () => {
  const session = start(gradedWish());
  session.send('CHECK', 'NEXT', 'SKIP', 'HAND_IN');
  await session.play([1]);
  session.send('NEXT', 'CHECK');
  expect(session.view()).toMatchObject({ phase: 'answering', index: 1 });
  expect(scoreOf(session.current())).toMatchObject({ answered: 1, correct: 0 });
});

test('one plan can mix an example, beads, a keypad and a flash', async () => {
  const [beads, typed, flashed] = ['mitori', 'mental_div', 'flash'].map(
    (mode) => planOf(gradedWish(mode)).items[0],
  );
  const zero = { ...typed, task: { op: 'list', operands: ['4', '-4'] } };
  const items = [{ ...beads, help: 'watch' }, beads, zero, flashed];
  const session = run(restore({ ...planOf(gradedWish()), items }));
  session.send('NEXT');
  await wait(0);
  await session.play([0, 0, 1]);
  await wait(0);
  expect(session.view().phase).toBe('result');
  expect(scoreOf(session.store.session)).toMatchObject({ correct: 2, answered: 3, total: 3 });
});

test.each([
  ['a kill', (session) => session.kill(60 * MINUTE)],
  ['Stop', async (session) => (session.send('ASK_TO_QUIT', 'QUIT'), await wait(0), session)],
])('%s during the last review leads to the result, with its pass', async (_, close) => {
  const session = start(gradedWish('mul'));
  await session.play([0, 0, 0, 1, 0, 0, 1, 0, 0]);
  expect(isPassed(session.store.session)).toBe(false);
  session.enter(1);
  session.send('CHECK');
  await wait(0);
  const after = await close(session);
  expect([after.view().phase, isPassed(after.store.session)]).toEqual(['result', true]);
});

test('stopping keeps the answers and does not pass', async () => {
  const session = start(gradedWish());
  await session.play(Array(8).fill(0));
  session.send('ASK_TO_QUIT', 'QUIT');
  await wait(0);
  const stored = session.store.session;
  expect([stored.ending, scoreOf(stored).correct, isPassed(stored)]).toEqual(['quit', 8, false]);
  expect(session.hasQuit()).toBe(true);
});

test('a paper whose time runs out behind "Stop now?" was not stopped', async () => {
  const paper = start(examWish());
  paper.send('ASK_TO_QUIT');
  await wait(8 * MINUTE);
  expect([paper.view().phase, paper.hasQuit()]).toEqual(['result', false]);
});

test('after a kill the same item stands with its work, or its review', async () => {
  const first = start(gradedWish('mental_mitori', 'faint'));
  await first.play([0]);
  const value = first.enter(1);
  await wait(1000);
  const second = await first.kill(5 * MINUTE - 1000);
  expect(second.view()).toMatchObject({ phase: 'answering', index: 1, typed: value });
  expect(lastValueOf(workOf(second.current()).trace)).toBe(value);
  second.send('CHECK');
  await wait(0);
  expect((await second.kill(0)).view()).toMatchObject({ phase: 'review', index: 1 });
});

describe('practice time', () => {
  test.each([
    ['five minutes away', (session) => session.goAway(5 * MINUTE), 0],
    ['a day set back while away', (session) => session.goAway(-1440 * MINUTE), 0],
    ['a clock set a day on', () => setClock(1440 * MINUTE), 0],
    ['a clock set a day back', () => setClock(-1440 * MINUTE), 0],
    ['two idle hours', () => wait(120 * MINUTE), 3 * MINUTE],
    [
      'a long review with touches',
      async (session) => {
        session.enter(1);
        for (const type of ['CHECK', 'TOUCH']) await (session.send(type), wait(2 * MINUTE));
        session.send('NEXT');
      },
      4 * MINUTE,
    ],
  ])('of %s', async (_, spend, countedMs) => {
    const session = start(gradedWish());
    await session.play([1]);
    await spend(session);
    await session.play([1]);
    expect(session.current().stopwatch.activeMs).toBe(2000 + countedMs);
  });

  test('of a flash paper that is left behind "Stop now?" is at most three minutes', async () => {
    const paper = start(examWish('flash'));
    paper.send('ASK_TO_QUIT');
    await wait(120 * MINUTE);
    paper.send('STAY');
    expect(paper.current().stopwatch.activeMs).toBe(3 * MINUTE);
  });

  test('of a paper is not lengthened by setting the clock back while away', async () => {
    const paper = start(examWish());
    await paper.goAway(-60 * MINUTE);
    expect(timeLeftMs(paper.current())).toBe(7 * MINUTE);
  });

  test('begins when a session that was opened unseen comes to the front', async () => {
    const session = run(restore(planOf(examWish())), false);
    await wait(60 * MINUTE);
    session.send('FOREGROUND');
    await wait(3000);
    await session.play([0]);
    expect(session.store.session.attempts[0].activeMs).toBe(3000);
    expect(timeLeftMs(session.store.session)).toBe(7 * MINUTE - 3000);
  });

  test('ends with the session after more than five minutes away', async () => {
    const session = start(gradedWish());
    await session.play([1]);
    session.enter();
    await session.goAway(5 * MINUTE + 1);
    expect(session.view().phase).toBe('result');
    expect(session.store.session).toMatchObject({
      ending: 'longBreak',
      stopwatch: { activeMs: 1000 },
    });
    expect(scoreOf(session.store.session).answered).toBe(1);
  });
});

describe.each([
  ['the background', async (session) => (await session.goAway(1000), session)],
  ['Keep going', async (session) => (session.send('ASK_TO_QUIT', 'LAST_TERM', 'STAY'), session)],
  ['a kill', (session) => session.kill(1000)],
])('after %s a flash starts again', (_, interrupt) => {
  test.each([
    [examWish('flash'), false],
    [gradedWish('flash', 'plain', 7), false],
    [{ kind: 'free-flash', digits: 2, terms: 3, intervalMs: 1000 }, true],
  ])('%j, with the same terms: %s', async (wish, isSame) => {
    const before = start(wish);
    const seen = before.task().operands;
    before.send('FIRST_TERM');
    await wait(0);
    const after = await interrupt(before);
    const terms = after.task().operands;
    expect(after.view()).toMatchObject({ phase: 'flashing', index: 0 });
    expect([terms.join() === seen.join(), terms.join('').length]).toEqual([
      isSame,
      seen.join('').length,
    ]);
    await after.play([0]);
    expect(after.store.session.attempts[0]).toMatchObject({
      isCorrect: true,
      task: { operands: terms },
    });
  });
});

describe('an examination paper', () => {
  test('shows no marks, keeps skipped work, and counts it when handed in', async () => {
    const paper = start(examWish());
    const skipped = paper.enter();
    paper.send('SKIP');
    await paper.play(Array(14).fill(1));
    expect(paper.view()).toMatchObject({ phase: 'answering', index: 0 });
    expect(lastValueOf(workOf(paper.current()).trace)).toBe(skipped);
    paper.send('SKIP');
    expect(paper.view().asking).toBe('handIn');
    paper.send('HAND_IN');
    await wait(0);
    expect(scoreOf(paper.store.session)).toMatchObject({ correct: 1, answered: 15 });
  });

  test('runs on while the app is away or dead, and takes the answer in hand at its end', async () => {
    const first = start(examWish());
    await first.play(Array(9).fill(0));
    await first.goAway(4 * MINUTE);
    const paper = await first.kill(2 * MINUTE);
    paper.enter();
    await wait(MINUTE - 9001);
    expect(paper.view().phase).toBe('answering');
    await wait(1);
    const stored = paper.store.session;
    expect(stored).toMatchObject({ ending: 'timeUp', stopwatch: { activeMs: MINUTE } });
    expect([scoreOf(stored).answered, isPassed(stored)]).toEqual([10, true]);
  });

  test.each([
    ['abacus', 6 * MINUTE, 'longBreak'],
    ['mental', 4 * MINUTE, 'timeUp'],
    ['flash', 6 * MINUTE, 'longBreak'],
  ])('of %s is marked as it stands after %d ms away', async (discipline, awayMs, ending) => {
    const paper = start(examWish(discipline));
    await paper.play(Array(14).fill(0));
    await paper.goAway(awayMs);
    expect([paper.store.session.ending, isPassed(paper.store.session)]).toEqual([ending, true]);
  });

  test('of flash allows ten seconds for each answer, from the last term', async () => {
    const paper = start(examWish('flash'));
    for (const index of [0, 1]) {
      await wait(20_000);
      paper.send('LAST_TERM');
      await wait(9999);
      expect(paper.view()).toMatchObject({ phase: 'answering', index });
      await wait(1);
      expect(paper.store.session.attempts[index]).toMatchObject({ given: null, isCorrect: false });
    }
    expect(paper.view().phase).toBe('flashing');
  });
});

describe('a paper in any order', () => {
  test('takes a changed answer, and keeps one that was only rubbed out', async () => {
    const paper = start(examWish('mental'));
    await paper.play([1, 0]);
    paper.goTo(0);
    paper.enter();
    paper.goTo(1);
    paper.type('');
    paper.goTo(7);
    paper.goTo(1);
    expect(paper.view().typed).toBe(answerOf(paper.task()));
    paper.send('HAND_IN');
    await wait(0);
    expect(scoreOf(paper.store.session)).toEqual({ correct: 2, answered: 2, total: 20 });
  });
});

describe('a paper sat on paper', () => {
  const exam = { syllabus: 'nissho', grade: 10, discipline: 'abacus' };
  const sit = () => run(restore(planPrinted(exam, seededRandom(1))[0]));

  test('keeps its clock through a locked screen and a kill, and then waits days for its answers', async () => {
    let paper = sit();
    await paper.goAway(8 * MINUTE);
    paper = await paper.kill(6 * MINUTE);
    expect([timeLeftMs(paper.current()), paper.view().pensDown]).toEqual([6 * MINUTE, undefined]);
    await wait(6 * MINUTE);
    expect(paper.view()).toMatchObject({ phase: 'answering', pensDown: { ending: 'timeUp' } });

    for (let typed = 0; typed < 6; typed++) {
      paper.enter();
      paper.send('SKIP');
    }
    await wait(0);
    paper = await paper.kill(3 * 24 * 60 * MINUTE);
    paper.goTo(20);
    paper.send('GO_ROUND');
    expect(paper.view().index).toBe(6);
    paper.send('HAND_IN');
    await wait(0);
    const { session } = paper.store;
    expect([session.ending, isPassed(session)]).toEqual(['timeUp', true]);
    expect(session.attempts[0].activeMs).toBe((20 * MINUTE) / 6);
  });

  test('is not ended by leaving, and its clock can be stopped early', async () => {
    let paper = sit();
    paper.send('ASK_TO_QUIT', 'QUIT');
    await wait(0);
    paper = await paper.kill(9 * MINUTE);
    paper.send('HAND_IN');
    await wait(30 * MINUTE);
    expect(paper.view()).toMatchObject({
      phase: 'answering',
      pensDown: { ending: 'finished', workedMs: 9 * MINUTE },
    });
  });
});

describe('a problem of the placement check', () => {
  const wish = { kind: 'placement' };

  test('is taken as it stands after two minutes, with no clock and no count of time away', async () => {
    const problem = start(wish);
    const given = problem.enter();
    await problem.goAway(4 * MINUTE);
    await wait(2 * MINUTE - 1);
    expect([problem.view().phase, isTimed(problem.current().plan.policy)]).toEqual([
      'answering',
      false,
    ]);
    await wait(1);
    expect(problem.store.session).toMatchObject({ ending: 'finished', attempts: [{ given }] });
  });

  test('ends with the check’s five minutes', async () => {
    const first = restore(planOf(wish));
    const earlier = Array(20).fill({
      ...first,
      stopwatch: { ...first.stopwatch, activeMs: 10_000 },
    });
    const last = run(restore(planNext(wish, earlier, {}, seededRandom(1))));
    await wait(10 * MINUTE);
    expect(last.store.session).toMatchObject({
      ending: 'finished',
      stopwatch: { activeMs: 100_000 },
    });
    expect(planNext(wish, [...earlier, last.store.session], {}, seededRandom(1))).toBeUndefined();
  });
});
